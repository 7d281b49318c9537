import { useMutation, useQueryClient } from '@tanstack/react-query';
import { api } from '../../../api/httpClient';
import { cacheOrder, ORDERS_PATH } from './orderCache';

/** `mutate({ redeemCode })` finds the shop's open order. The caller displays a failure. */
export function useOrderLookup() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post(`${ORDERS_PATH}/lookup`, body),
    onSuccess: (order) => cacheOrder(queryClient, order),
  });
}
