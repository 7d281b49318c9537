import { buildQueryKey } from './queryOptions';

/** Replaces the rows of each cached page of the paged lists at `path` with `updateItems(items)`. */
export function updateCachedPages(queryClient, path, updateItems) {
  queryClient.setQueriesData({ queryKey: buildQueryKey(path, { isPaged: true }) }, (data) => {
    if (!data) return undefined;
    const pages = data.pages.map((page) => ({ ...page, items: updateItems(page.items) }));
    return { ...data, pages };
  });
}
