import { useTranslation } from 'react-i18next';
import { useCouponPricing } from '../../../hooks/customer/offers/useCouponPricing';
import { useShopOffers } from '../../../hooks/customer/offers/useShopOffers';
import { EmptyState } from '../../common/feedback/EmptyState';
import { QueryListWithHeader } from '../../common/layout/QueryListWithHeader';
import { OfferRow } from './OfferRow';

/** One shop's offers. `ListHeaderComponent` is an element, which also shows while they load. */
export function ShopOfferList({ shopId, ListHeaderComponent }) {
  const { t } = useTranslation();
  const query = useShopOffers(shopId);
  const getCouponPriceCents = useCouponPricing(query.data?.items);

  return (
    <QueryListWithHeader
      query={query}
      ListHeaderComponent={ListHeaderComponent}
      renderItem={({ item }) => (
        <OfferRow
          offer={item}
          shop={query.data.shops[0]}
          couponPriceCents={getCouponPriceCents(item)}
        />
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
