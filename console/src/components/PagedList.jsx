import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../api/httpClient';
import { QueryBoundary } from './QueryBoundary';

/** Lists the records at `path`, a page at a time. Its query key starts with `path`. */
export function PagedList({ path, params, renderItem, emptyState }) {
  const { t } = useTranslation();
  const query = useInfiniteQuery({
    queryKey: [path, params],
    queryFn: ({ pageParam }) => api.get(path, { params: { ...params, cursor: pageParam } }),
    select: ({ pages }) => pages.flatMap((page) => page.items),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });

  if (query.isSuccess && query.data.length === 0) return emptyState;
  return (
    <QueryBoundary query={query}>
      {(items) => (
        <>
          <ul className="list">
            {items.map((item) => (
              <li key={item.id}>{renderItem(item)}</li>
            ))}
          </ul>
          {query.hasNextPage && (
            <button
              type="button"
              className="button"
              disabled={query.isFetching}
              onClick={() => query.fetchNextPage()}
            >
              {t('actions.loadMore')}
            </button>
          )}
        </>
      )}
    </QueryBoundary>
  );
}
