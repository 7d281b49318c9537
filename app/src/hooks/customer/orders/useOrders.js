import { normalizeInput } from '@milepost/rules/text';
import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryOptions';
import { useDebouncedValue } from '../../common/useDebouncedValue';
import { usePagedQuery } from '../../common/usePagedQuery';
import { useOrderSummary } from './useOrderSummary';

/** Returns paged data for the open `status` if `summary` holds all of its orders, else undefined. */
function buildPagesFromSummary(summary, status) {
  if (!summary) return undefined;
  const items = summary.openOrders.filter((order) => order.status === status);
  if (items.length !== summary.counts[status]) return undefined;
  return { pages: [{ items, nextCursor: null }], pageParams: [null] };
}

/** Reads the orders of `tab` ('All' or a status) that match `searchText`, and the summary. */
export function useOrders({ tab, searchText }) {
  const searchTerm = useDebouncedValue(searchText.trim());
  const isSearching = normalizeInput(searchTerm) !== '';
  const summaryQuery = useOrderSummary();
  const initialDataOptions = {
    initialData: () => buildPagesFromSummary(summaryQuery.data, tab),
    initialDataUpdatedAt: summaryQuery.dataUpdatedAt,
  };
  const listQuery = usePagedQuery('/orders', {
    params: { status: tab === 'All' ? undefined : tab, q: isSearching ? searchTerm : undefined },
    ...(isSearching ? TRANSIENT_QUERY_OPTIONS : initialDataOptions),
  });

  function refetchWithSummary(options) {
    summaryQuery.refetch(options);
    return listQuery.refetch(options);
  }

  return {
    query: { ...listQuery, refetch: refetchWithSummary },
    summary: summaryQuery.data,
    isSearching,
  };
}
