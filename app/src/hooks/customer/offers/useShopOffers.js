import { useApiQuery } from '../../common/useApiQuery';

export function useShopOffers(shopId) {
  return useApiQuery(`/shops/${shopId}/offers`);
}
