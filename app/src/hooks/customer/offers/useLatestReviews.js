import { useApiQuery } from '../../common/useApiQuery';

const LATEST_REVIEW_COUNT = 2;

export function useLatestReviews(shopId) {
  return useApiQuery(`/shops/${shopId}/reviews`, { params: { limit: LATEST_REVIEW_COUNT } });
}
