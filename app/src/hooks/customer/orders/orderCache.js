import { buildQueryKey } from '../../../api/queryOptions';
import { updateCachedPages } from '../../../api/updateCachedPages';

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

/** Shows the changed `order` in its detail and in the lists without waiting for a refetch. */
export function replaceCachedOrder(queryClient, order) {
  queryClient.setQueryData(buildQueryKey(`/orders/${order.id}`), order);
  updateCachedPages(queryClient, '/orders', (items) =>
    items.map((item) => (item.id === order.id ? order : item)),
  );
}
