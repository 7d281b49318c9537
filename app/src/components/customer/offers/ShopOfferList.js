import { useTranslation } from 'react-i18next';
import { useCouponPricing } from '../../../hooks/customer/offers/useCouponPricing';
import { useShopOffers } from '../../../hooks/customer/offers/useShopOffers';
import { EmptyState } from '../../common/feedback/EmptyState';
import { getUsableData } from '../../common/feedback/QueryBoundary';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { QueryList } from '../../common/layout/QueryList';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { OfferRow } from './OfferRow';

/** One shop's offers. `ListHeaderComponent` is an element, which also shows while they load. */
export function ShopOfferList({ shopId, ListHeaderComponent }) {
  const { t } = useTranslation();
  const query = useShopOffers(shopId);
  const offerList = getUsableData(query);
  const getCouponPriceCents = useCouponPricing(offerList?.items);

  if (!offerList) {
    return (
      <ScrollBody>
        {ListHeaderComponent}
        <QueryFallback query={query} />
      </ScrollBody>
    );
  }

  return (
    <QueryList
      query={query}
      ListHeaderComponent={ListHeaderComponent}
      renderItem={({ item }) => (
        <OfferRow
          offer={item}
          shop={offerList.shops[0]}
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
