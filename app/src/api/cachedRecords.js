import { buildQueryKey } from './queryOptions';
import { updateCachedPages } from './updateCachedPages';

/** Returns the rows of the cached paged lists at `path` that match the query `filters`. */
export function listCachedRows(queryClient, path, filters) {
  return queryClient
    .getQueriesData({ queryKey: buildQueryKey(path, { isPaged: true }), ...filters })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items);
}

/** Writes `record` to its detail query and over its rows in the paged lists at `path`. */
export function replaceCachedRecord(queryClient, path, record) {
  queryClient.setQueryData(buildQueryKey(`${path}/${record.id}`), record);
  updateCachedPages(queryClient, path, (items) =>
    items.map((item) => (item.id === record.id ? record : item)),
  );
}
