import { useTranslation } from 'react-i18next';
import { usePagedQuery } from '../../../hooks/common/usePagedQuery';
import { EmptyState } from '../feedback/EmptyState';
import { Card } from '../layout/Card';
import { QueryListWithHeader } from '../layout/QueryListWithHeader';
import { ReviewItem } from './ReviewItem';

function renderReview({ item }) {
  return (
    <Card>
      <ReviewItem review={item} />
    </Card>
  );
}

/** The paged reviews at `path`. A null `stars` lists all; other props go to the list. */
export function ReviewList({ path, stars = null, ...listProps }) {
  const { t } = useTranslation();
  const query = usePagedQuery(path, { params: { stars } });
  return (
    <QueryListWithHeader
      query={query}
      renderItem={renderReview}
      {...listProps}
      emptyState={
        <EmptyState
          icon="star-outline"
          title={stars ? t('reviews.emptyFilterTitle', { stars }) : t('common.rating.none')}
          message={stars ? t('reviews.emptyFilterMessage') : t('reviews.emptyMessage')}
        />
      }
    />
  );
}
