import { useMutation, useQueryClient } from '@tanstack/react-query';
import { replaceCachedRecord } from '../../../api/cachedRecords';
import { api } from '../../../api/httpClient';
import { ORDERS_PATH } from './orderPaths';

/** `mutate({ redeemCode })` finds the shop's open order. The caller displays a failure. */
export function useOrderLookup() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => api.post(`${ORDERS_PATH}/lookup`, body),
    onSuccess: (order) => replaceCachedRecord(queryClient, ORDERS_PATH, order),
  });
}
