import { useTranslation } from 'react-i18next';
import { getUsableData, QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { Footer } from '../../../components/common/layout/Footer';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { NewsArticle } from '../../../components/customer/news/NewsArticle';
import { NewsLinkButton } from '../../../components/customer/news/NewsLinkButton';
import { useNewsItem } from '../../../hooks/customer/news/useNewsItem';

export function NewsDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useNewsItem(route.params.newsId);
  const link = getUsableData(query)?.link;
  const footer = link && (
    <Footer>
      <NewsLinkButton link={link} />
    </Footer>
  );
  return (
    <Screen query={query} header={<Header title={t('news.title')} />} footer={footer}>
      <QueryBoundary query={query}>
        {(news) => (
          <ScrollBody query={query}>
            <NewsArticle news={news} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
