import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { TRANSIENT_QUERY_OPTIONS } from '../../../api/queryOptions';
import { updateCachedPages } from '../../../api/updateCachedPages';
import { useApiQuery } from '../../common/useApiQuery';
import { useNewsList } from './useNewsList';

/** Starts from the item's copy in the saved list, and removes that copy if the server answers 404. */
export function useNewsItem(newsId) {
  const queryClient = useQueryClient();
  const listQuery = useNewsList();
  const query = useApiQuery(`/news/${newsId}`, {
    // The list is the only saved copy, so an edited item cannot return from an older detail.
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
    staleTime: 0,
    initialData: listQuery.data?.items.find((news) => news.id === newsId),
    initialDataUpdatedAt: listQuery.dataUpdatedAt,
  });

  const isWithdrawn = query.error?.status === 404;
  useEffect(() => {
    if (!isWithdrawn) return;
    updateCachedPages(queryClient, '/news', (items) => items.filter((news) => news.id !== newsId));
  }, [queryClient, newsId, isWithdrawn]);

  return query;
}
