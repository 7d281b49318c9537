import { usePagedQuery } from '../../common/usePagedQuery';

export function useNewsList() {
  return usePagedQuery('/news');
}
