import { useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from '../../common/useApiQuery';
import { findListedOrder, ORDERS_PATH } from './orderCache';

export function useMerchantOrder(orderId) {
  const queryClient = useQueryClient();
  return useApiQuery(`${ORDERS_PATH}/${orderId}`, {
    isPolled: true,
    placeholderData: () => findListedOrder(queryClient, orderId),
  });
}
