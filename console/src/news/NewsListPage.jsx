import { useTranslation } from 'react-i18next';
import { Link } from 'wouter';
import { EmptyState } from '../components/EmptyState';
import { PagedList } from '../components/PagedList';
import { PageHeader } from '../components/PageHeader';
import { NewsRow } from './NewsRow';
import { NEWS_PATH } from './queries';

export function NewsListPage() {
  const { t } = useTranslation();
  return (
    <>
      <PageHeader title={t('news.title')} subtitle={t('news.subtitle')}>
        <Link to="/news/new" className="button primary">
          {t('news.write')}
        </Link>
      </PageHeader>
      <div className="card stack news-list">
        <PagedList
          path={NEWS_PATH}
          renderItem={(news) => <NewsRow news={news} />}
          emptyState={<EmptyState title={t('news.emptyTitle')} message={t('news.emptyMessage')} />}
        />
      </div>
    </>
  );
}
