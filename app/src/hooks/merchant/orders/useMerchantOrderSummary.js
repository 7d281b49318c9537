import { useQuery } from '@tanstack/react-query';
import { buildQueryOptions } from '../../../api/queryOptions';
import { useMerchantShop } from '../shop/useMerchantShop';
import { ORDER_SUMMARY_PATH } from './orderPaths';

/** Returns the shop's `{ counts, newestPending }`, or undefined until it loads. */
export function useMerchantOrderSummary({ refetchInterval } = {}) {
  const enabled = Boolean(useMerchantShop().data);
  return useQuery({ ...buildQueryOptions(ORDER_SUMMARY_PATH), enabled, refetchInterval }).data;
}
