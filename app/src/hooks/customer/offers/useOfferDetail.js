import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useApiQuery } from '../../common/useApiQuery';

const DETAIL_PATHS = { product: '/products', coupon: '/coupons' };

/** Finds an offer in the cached lists of cities and shops, and shapes it like a detail record. */
function findListedOffer(queryClient, offerId) {
  const cachedLists = queryClient.getQueriesData({
    predicate: ({ queryKey }) => queryKey.includes('offers'),
  });
  for (const [, offerList] of cachedLists) {
    const offer = offerList?.items.find(({ id }) => id === offerId);
    if (!offer) continue;
    const shop = offerList.shops.find(({ id }) => id === offer.shopId);
    return { ...offer, shop, imageKeys: offer.imageKey ? [offer.imageKey] : [] };
  }
  return undefined;
}

/**
 * Reads a product or a coupon. `detail` is the full record. `summary` is that record or, until it
 * loads, the offer's list row. Both are undefined once the offer is no longer available.
 */
export function useOfferDetail(offerType, offerId) {
  const queryClient = useQueryClient();
  const query = useApiQuery(`${DETAIL_PATHS[offerType]}/${offerId}`);
  const listedOffer = useMemo(() => findListedOffer(queryClient, offerId), [queryClient, offerId]);

  if (query.error?.status === 404) return { query };
  return { query, detail: query.data, summary: query.data ?? listedOffer };
}
