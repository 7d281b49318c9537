import { useQueryClient } from '@tanstack/react-query';
import { buildQueryKey } from '../../../api/queryOptions';
import { useApiQuery } from '../../common/useApiQuery';
import { useBrowsingCity } from '../city/useBrowsingCity';

/** Reads a shop. Until it arrives, `data` is its row in the browsed city's cached list. */
export function useShop(shopId) {
  const queryClient = useQueryClient();
  const { city } = useBrowsingCity();
  const cityShops = queryClient.getQueryData(buildQueryKey('/shops', { city: city?.code }));
  return useApiQuery(`/shops/${shopId}`, {
    placeholderData: cityShops?.items.find((shop) => shop.id === shopId),
  });
}
