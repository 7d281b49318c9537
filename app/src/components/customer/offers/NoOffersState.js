import { useTranslation } from 'react-i18next';
import { useIsCityEmpty } from '../../../hooks/customer/city/useIsCityEmpty';
import { EmptyState } from '../../common/feedback/EmptyState';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { EmptyCityState } from '../city/EmptyCityState';

/** Says why the offer list has no rows. */
export function NoOffersState({ query, shopsById, filters, onShowAllKinds }) {
  const { t } = useTranslation();
  const isCityEmpty = useIsCityEmpty({ query, shopsById });

  // The rows that a saved copy left out may hold a match.
  if (query.data.isTruncated) return <QueryFallback query={query} />;
  if (isCityEmpty) return <EmptyCityState />;
  if (shopsById.size === 0) {
    return (
      <EmptyState
        icon="pricetags-outline"
        title={t('offers.empty.title')}
        message={t('offers.empty.cityMessage')}
      />
    );
  }
  if (filters.searchText.trim() !== '') {
    return (
      <EmptyState
        icon="search-outline"
        title={t('offers.empty.searchTitle')}
        message={t('offers.empty.searchMessage')}
        action={filters.kind && { title: t('offers.empty.searchAll'), onPress: onShowAllKinds }}
      />
    );
  }
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('offers.empty.kindTitle')}
      message={t('offers.empty.kindMessage')}
      action={{ title: t('offers.empty.showAll'), onPress: onShowAllKinds }}
    />
  );
}
