import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../../api/httpClient';
import { buildQueryKey } from '../../api/queryOptions';
import { useScreenRefetch } from './useScreenRefetch';

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

export function buildPagedQueryOptions(path, params) {
  return {
    // The marker keeps paged data apart from a plain query of the same path.
    queryKey: buildQueryKey(path, { ...params, isPaged: true }),
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
  };
}

/** Like `useApiQuery`, for a list paged by cursor. `data.items` holds the rows of all loaded pages. */
export function usePagedQuery(path, { params, isPolled, ...options } = {}) {
  const queryOptions = buildPagedQueryOptions(path, params);
  const query = useInfiniteQuery({ ...queryOptions, select: flattenPages, ...options });
  useScreenRefetch(queryOptions.queryKey, { isPolled });
  return query;
}
