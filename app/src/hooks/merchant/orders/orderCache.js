import { buildQueryKey } from '../../../api/queryOptions';

export const ORDERS_PATH = '/merchant/orders';

const LIST_FILTER = { queryKey: buildQueryKey(ORDERS_PATH, { isPaged: true }) };

/** Returns the most recently updated copy of an order in the cached lists. */
export function findListedOrder(queryClient, orderId) {
  return queryClient
    .getQueriesData(LIST_FILTER)
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .filter((order) => order.id === orderId)
    .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))[0];
}

/** Writes `order` to its detail query and over its cached list rows. */
export function cacheOrder(queryClient, order) {
  const replaceInPage = (page) => ({
    ...page,
    items: page.items.map((item) => (item.id === order.id ? order : item)),
  });
  queryClient.setQueryData(buildQueryKey(`${ORDERS_PATH}/${order.id}`), order);
  queryClient.setQueriesData(
    LIST_FILTER,
    (list) => list && { ...list, pages: list.pages.map(replaceInPage) },
  );
}
