import { useQueryClient } from '@tanstack/react-query';
import { buildQueryKey } from '../../../api/queryOptions';
import { useApiQuery } from '../../common/useApiQuery';
import { useBrowsingCity } from '../city/useBrowsingCity';

/** Reads a shop, starting from its row in the browsed city's cached list. */
export function useShop(shopId) {
  const queryClient = useQueryClient();
  const { city } = useBrowsingCity();
  const listState = queryClient.getQueryState(buildQueryKey('/shops', { city: city?.code }));
  return useApiQuery(`/shops/${shopId}`, {
    initialData: () => listState?.data?.items.find((shop) => shop.id === shopId),
    initialDataUpdatedAt: listState?.dataUpdatedAt,
  });
}
