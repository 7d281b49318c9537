import { MAX_PHOTO_BYTES } from '@milepost/rules/limits';
import { formatMessage } from '@milepost/rules/messages';
import { useMutation, useQuery } from '@tanstack/react-query';
import { api } from '../api/httpClient';
import { queryClient, SNAPSHOT_QUERY_OPTIONS } from '../api/queryClient';
import { i18n } from '../locales/i18n';
import { deleteDraft } from './drafts';

export const NEWS_PATH = '/admin/news';
export const COVER_LIMIT_MB = MAX_PHOTO_BYTES / 1024 ** 2;
const UPLOAD_TIMEOUT_MS = 120_000;

function invalidateNewsList() {
  return queryClient.invalidateQueries({ queryKey: [NEWS_PATH] });
}

export function useNews(newsId) {
  const path = `${NEWS_PATH}/${newsId}`;
  return useQuery({ queryKey: [path], queryFn: () => api.get(path), ...SNAPSHOT_QUERY_OPTIONS });
}

/** Updates the item `newsId`, or creates one when it is undefined. */
export function useSaveNews(newsId) {
  return useMutation({
    mutationFn: (body) =>
      newsId ? api.patch(`${NEWS_PATH}/${newsId}`, body) : api.post(NEWS_PATH, body),
    onSuccess() {
      deleteDraft(newsId);
      invalidateNewsList();
    },
  });
}

export function useWithdrawNews(newsId) {
  return useMutation({
    mutationFn: () => api.delete(`${NEWS_PATH}/${newsId}`),
    onSuccess: invalidateNewsList,
  });
}

export function useRestoreNews(newsId) {
  return useMutation({
    mutationFn: () => api.post(`${NEWS_PATH}/${newsId}/publish`, {}),
    onSuccess: invalidateNewsList,
  });
}

export function useUploadCover() {
  return useMutation({
    async mutationFn(file) {
      if (file.size > MAX_PHOTO_BYTES) {
        throw new Error(
          formatMessage('PHOTO_TOO_LARGE', i18n.language, { limitMb: COVER_LIMIT_MB }),
        );
      }
      return api.postForm('/media?purpose=photo', { file }, { timeout: UPLOAD_TIMEOUT_MS });
    },
  });
}

export function useCitiesWithShops() {
  return useQuery({ queryKey: ['/cities'], queryFn: () => api.get('/cities') });
}

export function useCityOffers(cityCode) {
  return useQuery({
    queryKey: ['/offers', cityCode],
    queryFn: () => api.get('/offers', { params: { city: cityCode } }),
  });
}
