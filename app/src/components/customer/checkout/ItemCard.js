import { MAX_ORDER_QTY } from '@milepost/rules/limits';
import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { QuantityStepper } from './QuantityStepper';

function getLimitKey(maxQty) {
  if (maxQty === 0) return 'offers.soldOut';
  return maxQty < MAX_ORDER_QTY ? 'checkout.quantity.lowStock' : 'checkout.quantity.limit';
}

export function ItemCard({ product, quote: { priceCents, qty, maxQty }, onChangeQty }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Row>
        <Thumbnail mediaKey={product.imageKeys[0]} size={56} {...KIND_APPEARANCE[product.kind]} />
        <Row canWrap gap="sm" style={styles.heading}>
          <TextColumn style={styles.titles}>
            <AppText variant="subheading">{product.title}</AppText>
            <AppText variant="caption">{product.shop.name}</AppText>
          </TextColumn>
          <AppText variant="priceSmall">{formatCents(priceCents)}</AppText>
        </Row>
      </Row>
      <DashedDivider />
      <Row>
        <TextColumn>
          <AppText variant="subheading">{t('checkout.quantity.label')}</AppText>
          <AppText variant="caption">{t(getLimitKey(maxQty), { maxQty })}</AppText>
        </TextColumn>
        <QuantityStepper qty={qty} maxQty={maxQty} onChange={onChangeQty} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  // Below this width the price wraps under the title.
  titles: { flexBasis: 150 },
});
