import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { AppText } from '../display/AppText';
import { Button } from './Button';

/** The main action of a form. While the app is offline it is disabled, and says why. */
export function SubmitButton(buttonProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <View style={styles.container}>
      <Button requiresNetwork {...buttonProps} />
      {!isOnline && (
        <AppText variant="caption" align="center">
          {t('common.offline.cannotSubmit')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.xs } });
