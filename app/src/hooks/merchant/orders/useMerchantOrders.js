import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryOptions';
import { usePagedQuery } from '../../common/usePagedQuery';
import { ORDERS_PATH } from './orderCache';

/** Reads the shop's orders in `status` or, with `searchText`, the matching orders in any status. */
export function useMerchantOrders({ status, searchText, enabled }) {
  const options = searchText
    ? { params: { q: searchText }, ...TRANSIENT_QUERY_OPTIONS }
    : { params: { status } };
  return usePagedQuery(ORDERS_PATH, { ...options, enabled, isPolled: true });
}
