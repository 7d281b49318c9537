import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { ConfirmProvider } from '../../../context/ConfirmContext';
import { IconButton } from '../controls/IconButton';
import { AppText } from '../display/AppText';
import { Row } from '../layout/Row';
import { BottomModal } from './BottomModal';

/**
 * A bottom sheet whose `children` scroll between an optional fixed `toolbar` and `footer`. They are
 * mounted only while it is open. A change of `contentKey` scrolls them back to the top.
 */
export function Sheet({ isVisible, onClose, title, toolbar, footer, contentKey, children }) {
  const { t } = useTranslation();
  return (
    <BottomModal isVisible={isVisible} onClose={onClose} label={title}>
      {/* iOS stacks a modal on another only when it is rendered inside it. */}
      <ConfirmProvider>
        <Row isSpread style={styles.titleRow}>
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <IconButton icon="close" label={t('common.actions.close')} onPress={() => onClose()} />
        </Row>
        {toolbar && <View style={styles.section}>{toolbar}</View>}
        <ScrollView
          key={contentKey}
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.section}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.section, styles.footer]}>{footer}</View>}
      </ConfirmProvider>
    </BottomModal>
  );
}

const styles = StyleSheet.create({
  titleRow: { padding: SPACING.lg, paddingLeft: 20 },
  section: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  footer: { paddingTop: SPACING.sm },
});
