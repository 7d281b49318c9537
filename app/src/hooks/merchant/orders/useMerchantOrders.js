import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { invalidatePaths, TRANSIENT_QUERY_OPTIONS } from '../../../api/queryOptions';
import { usePagedQuery } from '../../common/usePagedQuery';
import { ORDER_SUMMARY_PATH, ORDERS_PATH } from './orderPaths';

/** Reads the shop's orders in `status` or, with `searchText`, the matching orders in any status. */
export function useMerchantOrders({ status, searchText, enabled }) {
  const queryClient = useQueryClient();
  const options = searchText
    ? { params: { q: searchText }, ...TRANSIENT_QUERY_OPTIONS }
    : { params: { status } };
  const query = usePagedQuery(ORDERS_PATH, { ...options, enabled, isPolled: true });

  // The summary polls on its own timer, so its counts would otherwise lag behind the rows.
  useEffect(() => {
    if (query.data) invalidatePaths(queryClient, [ORDER_SUMMARY_PATH]);
  }, [query.data, queryClient]);

  return query;
}
