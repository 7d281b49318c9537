import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import logoImage from '../../../../assets/logo.png';
import { COLORS, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';

export function Logo({ isOnFill = false }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <Image source={logoImage} accessibilityLabel="" style={styles.image} />
      <AppText role="heading" variant="display" color={isOnFill ? COLORS.onFill : COLORS.text}>
        {t('common.appName')}
      </AppText>
      <AppText align="center" color={isOnFill ? COLORS.onFillSecondary : COLORS.textSecondary}>
        {t('account.tagline')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.xl },
  image: { width: 88, height: 88, marginBottom: SPACING.md },
});
