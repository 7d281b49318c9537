import { DEFAULT_PAGE_SIZE } from '@milepost/rules/limits';
import { useSelector } from 'react-redux';
import { selectReadNewsIds } from '../../../store/readMarksSlice';
import { useNewsList } from './useNewsList';

/** Counts the newest page only, so the count does not grow when older pages load. */
export function useUnreadNewsCount() {
  const readNewsIds = useSelector(selectReadNewsIds);
  const newestItems = useNewsList().data?.items.slice(0, DEFAULT_PAGE_SIZE) ?? [];
  return newestItems.filter((news) => !readNewsIds.includes(news.id)).length;
}
