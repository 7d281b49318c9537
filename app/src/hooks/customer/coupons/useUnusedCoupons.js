import { MAX_PAGE_SIZE } from '@milepost/rules/limits';
import { buildQueryKey } from '../../../api/queryOptions';
import { useApiQuery } from '../../common/useApiQuery';

function buildParams(shopId) {
  return { state: 'Unused', limit: MAX_PAGE_SIZE, shopId };
}

/** Reads the account's Unused coupons, optionally only those of `shopId`. */
export function useUnusedCoupons({ shopId, ...options } = {}) {
  return useApiQuery('/me/coupons', { params: buildParams(shopId), ...options });
}

/** Adds a new claim to the cached lists, so that prices include it before they are refetched. */
export function cacheUnusedCoupon(queryClient, userCoupon) {
  for (const shopId of [undefined, userCoupon.shopId]) {
    queryClient.setQueryData(buildQueryKey('/me/coupons', buildParams(shopId)), (page) => {
      if (!page || page.items.some((item) => item.id === userCoupon.id)) return undefined;
      return { ...page, items: [...page.items, userCoupon] };
    });
  }
}
