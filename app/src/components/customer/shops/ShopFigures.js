import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatDistance } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';

export function ShopFigures({ shop: { ratingAvg, ratingCount }, distanceKm }) {
  const { t } = useTranslation();
  const figures = [
    {
      label: t('shops.figures.rating'),
      value: ratingCount > 0 ? ratingAvg.toFixed(1) : t('shops.figures.unrated'),
      hasStar: ratingCount > 0,
    },
    {
      label: t('shops.figures.reviews', { count: ratingCount }),
      value: formatInteger(ratingCount),
    },
  ];
  if (distanceKm !== null) {
    figures.push({ label: t('shops.figures.distance'), value: formatDistance(distanceKm) });
  }

  return (
    <Card testID="shop-figures" style={styles.strip}>
      {figures.map(({ label, value, hasStar }, index) => (
        <View key={label} accessible style={[styles.figure, index > 0 && styles.divider]}>
          <Row gap="xs">
            {hasStar && <Icon name="star" size={14} color={COLORS.star} />}
            <AppText variant="subheading">{value}</AppText>
          </Row>
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 0, paddingHorizontal: 0, paddingVertical: SPACING.md },
  figure: { flex: 1, alignItems: 'center', paddingHorizontal: SPACING.xs },
  divider: { borderLeftWidth: 1, borderLeftColor: COLORS.line },
});
