import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { Row } from '../../common/layout/Row';

/** Shows the browsed city and opens the picker: large in a DarkHeader (`isOnFill`), else a pill. */
export function CityButton({ isOnFill = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const { city } = useBrowsingCity();
  const title = city ? city[language] : t('city.choose');
  const buttonProps = {
    label: city ? t('city.change', { city: title }) : title,
    onPress: () => navigation.navigate('CityPicker'),
  };

  if (!isOnFill) {
    return (
      <Touchable {...buttonProps} style={styles.pill}>
        <Icon name="location" size={14} color={COLORS.accent} />
        <AppText variant="captionStrong" numberOfLines={1}>
          {title}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Touchable {...buttonProps} style={styles.large}>
      <View style={styles.disc}>
        <Icon name="location" color={COLORS.onFillAccent} />
      </View>
      <View style={styles.titles}>
        <AppText variant="caption" color={COLORS.onFillSecondary}>
          {t('city.yourCity')}
        </AppText>
        <Row gap="xs">
          <AppText variant="heading" color={COLORS.onFill} numberOfLines={1}>
            {title}
          </AppText>
          <Icon name="chevron-down" size={16} color={COLORS.onFill} />
        </Row>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '37%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceMuted,
  },
  large: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    aspectRatio: 1,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.onFillOverlay,
  },
  titles: { flexShrink: 1 },
});
