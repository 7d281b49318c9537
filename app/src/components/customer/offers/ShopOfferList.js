import { useTranslation } from 'react-i18next';
import { useCouponPricing } from '../../../hooks/customer/offers/useCouponPricing';
import { useShopOffers } from '../../../hooks/customer/offers/useShopOffers';
import { EmptyState } from '../../common/feedback/EmptyState';
import { QueryListWithHeader } from '../../common/layout/QueryListWithHeader';
import { OfferRow } from './OfferRow';

/** One shop's offers. Each opens with `carId` chosen. Other props go to QueryListWithHeader. */
export function ShopOfferList({ shopId, carId, ...listProps }) {
  const { t } = useTranslation();
  const query = useShopOffers(shopId);
  const getCouponPriceCents = useCouponPricing(query.data?.items);

  return (
    <QueryListWithHeader
      query={query}
      {...listProps}
      renderItem={({ item }) => (
        <OfferRow offer={item} carId={carId} couponPriceCents={getCouponPriceCents(item)} />
      )}
      emptyState={
        <EmptyState
          icon="pricetags-outline"
          title={t('offers.empty.title')}
          message={t('offers.empty.shopMessage')}
        />
      }
    />
  );
}
