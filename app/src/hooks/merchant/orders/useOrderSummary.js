import { useQuery } from '@tanstack/react-query';
import { buildQueryOptions } from '../../../api/queryOptions';
import { useMerchantShop } from '../shop/useMerchantShop';
import { ORDERS_PATH } from './orderCache';

/** Returns the shop's `{ counts, newestPending }`, or undefined until it loads. */
export function useOrderSummary({ refetchInterval } = {}) {
  const enabled = Boolean(useMerchantShop().data);
  return useQuery({ ...buildQueryOptions(`${ORDERS_PATH}/summary`), enabled, refetchInterval })
    .data;
}
