import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { IconButton } from '../../../components/common/controls/IconButton';
import { EmptyState } from '../../../components/common/feedback/EmptyState';
import { Header } from '../../../components/common/layout/Header';
import { QueryList } from '../../../components/common/layout/QueryList';
import { Screen } from '../../../components/common/layout/Screen';
import { NewsRow } from '../../../components/customer/news/NewsRow';
import { useNewsList } from '../../../hooks/customer/news/useNewsList';
import { markNewsRead, selectReadNewsIds } from '../../../store/readMarksSlice';

export function NewsListScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const query = useNewsList();
  const readNewsIds = useSelector(selectReadNewsIds);
  const newsIds = query.data?.items.map((news) => news.id) ?? [];
  const unreadIds = newsIds.filter((newsId) => !readNewsIds.includes(newsId));

  return (
    <Screen
      query={query}
      header={
        <Header
          title={t('news.title')}
          trailing={
            unreadIds.length > 0 && (
              <IconButton
                icon="checkmark-done"
                label={t('news.markAllRead')}
                onPress={() => dispatch(markNewsRead(unreadIds))}
              />
            )
          }
        />
      }
    >
      <QueryList
        query={query}
        renderItem={({ item }) => <NewsRow news={item} isUnread={unreadIds.includes(item.id)} />}
        emptyState={
          <EmptyState
            icon="megaphone-outline"
            title={t('news.emptyTitle')}
            message={t('news.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
