import { useQueryClient } from '@tanstack/react-query';
import { useApiQuery } from '../../common/useApiQuery';
import { findListedOrder } from './orderCache';

/** Starts from the summary or a cached list, so the order opens at once, and offline. */
export function useOrder(orderId) {
  const listedCopy = findListedOrder(useQueryClient(), orderId);
  return useApiQuery(`/orders/${orderId}`, {
    initialData: listedCopy?.order,
    initialDataUpdatedAt: listedCopy?.fetchedAt,
    staleTime: 0,
    // A detail saved on an earlier visit can be older than the polled summary.
    select: (order) =>
      listedCopy && listedCopy.order.updatedAt > order.updatedAt ? listedCopy.order : order,
  });
}
