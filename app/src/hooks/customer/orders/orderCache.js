import { isOrderOpen } from '@milepost/rules/orderStates';
import { replaceCachedRecord } from '../../../api/cachedRecords';
import { buildQueryKey } from '../../../api/queryOptions';
import { buildPagedQueryOptions } from '../../common/usePagedQuery';
import { ORDER_SUMMARY_PATH } from './useOrderSummary';

const EMPTY_SUMMARY = { openOrders: [], shopUpdates: [] };

/** Returns the orders in the `data` of the summary or of a paged list. */
function listOrders(data) {
  return data?.openOrders ?? data?.pages?.flatMap((page) => page.items) ?? [];
}

/** Returns `{ order, fetchedAt }` for the newest copy in the summary or a list, or undefined. */
export function findListedOrder(queryClient, orderId) {
  const queries = queryClient.getQueryCache().findAll({ queryKey: buildQueryKey('/orders') });
  const copies = queries.flatMap(({ state }) => {
    const order = listOrders(state.data).find(({ id }) => id === orderId);
    return order ? [{ order, fetchedAt: state.dataUpdatedAt }] : [];
  });
  return copies.sort((a, b) => Date.parse(b.order.updatedAt) - Date.parse(a.order.updatedAt))[0];
}

/** The summary is what Home displays offline, so it must not depend on a refetch that may fail. */
function updateCachedSummary(queryClient, order) {
  queryClient.setQueryData(buildQueryKey(ORDER_SUMMARY_PATH), (summary = EMPTY_SUMMARY) => {
    const otherOrders = summary.openOrders.filter(({ id }) => id !== order.id);
    const openOrders = isOrderOpen(order) ? [order, ...otherOrders] : otherOrders;
    const countOrders = (status) => openOrders.filter((item) => item.status === status).length;
    const counts = { Pending: countOrders('Pending'), Accepted: countOrders('Accepted') };
    return { ...summary, openOrders, counts };
  });
}

/** Shows the changed `order` in its detail, the summary and the lists without waiting for a refetch. */
export function replaceCachedOrder(queryClient, order) {
  replaceCachedRecord(queryClient, '/orders', order);
  updateCachedSummary(queryClient, order);
}

/** Like `replaceCachedOrder`, and also prepends a newly placed `order` to the unfiltered list. */
export function insertCachedOrder(queryClient, order) {
  queryClient.setQueryData(buildPagedQueryOptions('/orders').queryKey, (data) => {
    if (!data) return undefined;
    const [firstPage, ...otherPages] = data.pages;
    const items = [order, ...firstPage.items.filter(({ id }) => id !== order.id)];
    return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
  });
  replaceCachedOrder(queryClient, order);
}
