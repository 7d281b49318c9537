import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { buildQueryKey, buildQueryOptions, invalidatePaths } from '../../../api/queryOptions';
import { POLL_INTERVAL_MS } from '../../../constants/timing';
import { usePagedQuery } from '../../common/usePagedQuery';
import { ORDER_SUMMARY_META, ORDER_SUMMARY_PATH } from './useOrderSummary';

function getPollInterval({ state }) {
  // After a failed request, the data may lack an order that has just been placed.
  const mayHaveOpenOrder = state.status === 'error' || state.data?.openOrders.length > 0;
  return mayHaveOpenOrder ? POLL_INTERVAL_MS : false;
}

function invalidateDependentQueries(queryClient) {
  queryClient.invalidateQueries({
    queryKey: buildQueryKey('/orders'),
    predicate: ({ queryKey }) => queryKey[1] !== 'summary',
  });
  // A rejection returns the coupon, and a completion adds to the car's history.
  invalidatePaths(queryClient, ['/me/coupons', '/cars']);
}

/** Polls the order summary while an order is open, refetches what a change affects, and returns it. */
export function useOrderPolling() {
  const queryClient = useQueryClient();
  const { data: summary } = useQuery({
    ...buildQueryOptions(ORDER_SUMMARY_PATH),
    meta: ORDER_SUMMARY_META,
    refetchInterval: getPollInterval,
  });

  // Keeps the saved list current before the Orders tab mounts, so it holds new orders offline.
  usePagedQuery('/orders', { enabled: summary?.openOrders.length > 0 });

  // A poll that returns equal data keeps the identity of `summary`.
  const previousSummaryRef = useRef(summary);
  useEffect(() => {
    if (summary !== previousSummaryRef.current) invalidateDependentQueries(queryClient);
    previousSummaryRef.current = summary;
  }, [queryClient, summary]);

  return summary;
}
