import { QueryBoundary } from '../components/QueryBoundary';
import { NewsForm } from './NewsForm';
import { useNews } from './queries';

export function NewsEditPage({ params: { newsId } }) {
  const query = useNews(newsId);
  return (
    <QueryBoundary query={query}>{(news) => <NewsForm key={news.id} news={news} />}</QueryBoundary>
  );
}
