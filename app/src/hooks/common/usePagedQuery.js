import { useInfiniteQuery } from '@tanstack/react-query';
import { api } from '../../api/httpClient';
import { buildQueryKey } from '../../api/queryOptions';
import { useScreenRefetch } from './useScreenRefetch';

function flattenPages({ pages }) {
  return { ...pages[0], items: pages.flatMap((page) => page.items) };
}

/** Like `useApiQuery`, for a list paged by cursor. `data.items` holds the rows of all loaded pages. */
export function usePagedQuery(path, { params, isPolled, ...options } = {}) {
  // The marker keeps paged data apart from a plain query of the same path.
  const queryKey = buildQueryKey(path, { ...params, isPaged: true });
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      api.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: flattenPages,
    ...options,
  });
  useScreenRefetch(queryKey, { isPolled });
  return query;
}
