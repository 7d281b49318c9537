import { useQueryClient } from '@tanstack/react-query';
import { listCachedRows } from '../../../api/cachedRecords';
import { useApiQuery } from '../../common/useApiQuery';
import { ORDERS_PATH } from './orderPaths';

function findNewestCachedOrder(queryClient, orderId) {
  return listCachedRows(queryClient, ORDERS_PATH)
    .filter((order) => order.id === orderId)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}

export function useMerchantOrder(orderId) {
  const queryClient = useQueryClient();
  return useApiQuery(`${ORDERS_PATH}/${orderId}`, {
    isPolled: true,
    placeholderData: () => findNewestCachedOrder(queryClient, orderId),
  });
}
