import { formatCents } from '@milepost/rules/money';
import { calculateOrderPrice, findCouponViolation } from '@milepost/rules/pricing';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { COLORS } from '../../../constants/theme';
import { getToday } from '../../../utils/formatDates';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Icon } from '../../common/display/Icon';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { describeCouponViolation } from './describeCouponViolation';

function getBadgeProps(t, { shopId, priceCents, lowStock }, coupon) {
  if (lowStock === 0) return { tone: 'gray', label: t('offers.soldOut') };
  if (!coupon) return null;
  const purchase = { shopId, subtotalCents: priceCents, today: getToday() };
  const violation = findCouponViolation(coupon, purchase);
  if (violation) return { tone: 'amber', label: describeCouponViolation(coupon, violation) };
  const { totalCents } = calculateOrderPrice({ priceCents, qty: 1, coupon });
  return { label: t('offers.priceWithCoupon', { price: formatCents(totalCents) }) };
}

/** A row of a shop's offer list, with what `coupon` does to its price. */
export function ProductChoiceCard({ product, coupon, onPress }) {
  const { t } = useTranslation();
  const badgeProps = getBadgeProps(t, product, coupon);
  const isSoldOut = product.lowStock === 0;
  return (
    <Card disabled={isSoldOut} onPress={onPress}>
      <Row>
        <Thumbnail mediaKey={product.imageKey} size={56} {...KIND_APPEARANCE[product.kind]} />
        <TextColumn>
          <AppText variant="subheading">{product.title}</AppText>
          <Row canWrap gap="sm">
            <AppText variant="price">{formatCents(product.priceCents)}</AppText>
            {badgeProps && <Badge {...badgeProps} />}
          </Row>
        </TextColumn>
        {!isSoldOut && <Icon name="chevron-forward" size={18} color={COLORS.textSecondary} />}
      </Row>
    </Card>
  );
}
