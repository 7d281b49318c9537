import { MINUTE_MS } from '@milepost/rules/chinaTime';

const MAX_SAVED_ROW_COUNT = 200;

/**
 * Keeps the first `maxRowCount` rows of a paged list. A cut page loses its cursor, which would skip
 * the removed rows; the refetch that follows every restore brings it back.
 */
function truncatePagedData(data, maxRowCount) {
  if (!data?.pages) return data;
  const pages = [];
  let remainingCount = maxRowCount;
  for (const page of data.pages) {
    const items = page.items.slice(0, remainingCount);
    pages.push(items.length < page.items.length ? { ...page, items, nextCursor: null } : page);
    remainingCount -= items.length;
    if (remainingCount === 0) break;
  }
  return { pages, pageParams: data.pageParams.slice(0, pages.length) };
}

/** Saves `query`, halving its row count until the entry fits. */
function saveQuery(cacheStorage, { queryKey, queryHash, state, meta }) {
  const truncateData = meta?.truncateData ?? truncatePagedData;
  for (let rowCount = MAX_SAVED_ROW_COUNT; rowCount > 0; rowCount = Math.floor(rowCount / 2)) {
    const data = truncateData(state.data, rowCount);
    const entry = { queryKey, data, updatedAt: state.dataUpdatedAt, isPinned: meta?.isPinned };
    if (cacheStorage.saveEntry(queryHash, entry)) return;
  }
  cacheStorage.removeEntry(queryHash);
}

/** Loads the saved queries into `queryClient` as stale data. */
export function restoreQueries(queryClient, cacheStorage) {
  for (const { queryKey, data, updatedAt } of cacheStorage.entries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
  }
  queryClient.invalidateQueries();
}

/**
 * Saves each query's last successful data. A query's `meta` may set `isTransient` (never saved),
 * `isPinned` (never evicted) and `truncateData(data, maxRowCount)`. Returns the unsubscribe function.
 */
export function persistQueries(queryClient, cacheStorage) {
  const savedStates = new WeakMap();

  // A poll that returns the same data only needs to renew the saved time now and then.
  function needsSaving(query) {
    const savedState = savedStates.get(query);
    if (savedState?.data !== query.state.data) return true;
    return query.state.dataUpdatedAt - savedState.dataUpdatedAt > MINUTE_MS;
  }

  return queryClient.getQueryCache().subscribe(({ type, action, query }) => {
    if (query.meta?.isTransient) return;
    if (type === 'removed' || action?.error?.status === 404) {
      savedStates.delete(query);
      cacheStorage.removeEntry(query.queryHash);
    } else if (action?.type === 'success' && needsSaving(query)) {
      savedStates.set(query, query.state);
      saveQuery(cacheStorage, query);
    }
  });
}
