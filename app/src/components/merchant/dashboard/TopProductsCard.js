import { formatCents } from '@milepost/rules/money';
import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

export function TopProductsCard({ products }) {
  const { t } = useTranslation();
  return (
    <Card>
      <AppText role="heading" variant="subheading">
        {t('dashboard.topProducts')}
      </AppText>
      {products.length === 0 && (
        <AppText color={COLORS.textSecondary}>{t('dashboard.noTopProducts')}</AppText>
      )}
      {products.map(({ productId, title, qty, revenueCents }, index) => (
        <Row key={productId} accessible testID="top-product">
          <View style={styles.rank}>
            <AppText variant="priceSmall" color={COLORS.accent}>
              {index + 1}
            </AppText>
          </View>
          <TextColumn>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <Row isSpread canWrap>
              <AppText variant="caption">
                {t('dashboard.unitsSold', { qty: formatInteger(qty) })}
              </AppText>
              <AppText variant="priceSmall">{formatCents(revenueCents)}</AppText>
            </Row>
          </TextColumn>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rank: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 32,
    minHeight: 32,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accentTint,
  },
});
