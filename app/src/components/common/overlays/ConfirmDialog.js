import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Button } from '../controls/Button';
import { AppText } from '../display/AppText';
import { BottomModal } from './BottomModal';

export function ConfirmDialog({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}) {
  const { t } = useTranslation();
  return (
    <BottomModal isVisible={isVisible} label={title} onClose={() => onAnswer(false)}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message ? (
          <AppText color={COLORS.textSecondary} align="center">
            {message}
          </AppText>
        ) : null}
        <Button
          title={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
          style={styles.confirmButton}
        />
        <Button
          title={cancelLabel ?? t('common.actions.cancel')}
          variant="neutral"
          onPress={() => onAnswer(false)}
        />
      </ScrollView>
    </BottomModal>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.xl },
  confirmButton: { marginTop: SPACING.md },
});
