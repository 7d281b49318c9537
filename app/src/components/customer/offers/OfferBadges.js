import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../common/display/Badge';

/** The pills of an available offer: its type, its low stock and its price with a coupon. */
export function OfferBadges({ offer, couponPriceCents }) {
  const { t } = useTranslation();
  if (offer.offerType === 'coupon') return <Badge label={t('offers.coupon.badge')} />;
  if (offer.lowStock === 0) return <Badge tone="gray" label={t('offers.soldOut')} />;
  return (
    <>
      {offer.lowStock > 0 && (
        <Badge tone="amber" label={t('offers.lowStock', { stock: offer.lowStock })} />
      )}
      {couponPriceCents !== null && (
        <Badge label={t('offers.priceWithCoupon', { price: formatCents(couponPriceCents) })} />
      )}
    </>
  );
}
