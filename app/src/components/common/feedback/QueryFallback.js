import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../../api/RequestError';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { useManualRefetch } from '../../../hooks/common/useManualRefetch';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** What a screen shows while `query` has no usable data. */
export function QueryFallback({ query }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isRefetching, refetchQuery } = useManualRefetch(query);

  if (query.error?.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('common.errors.notFoundTitle')}
        message={t('common.errors.notFoundMessage')}
      />
    );
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.offline.noDataTitle')}
        message={t('common.offline.noDataMessage')}
      />
    );
  }
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errors.loadTitle')}
      message={getErrorMessage(query.error)}
      action={{ title: t('common.actions.retry'), isLoading: isRefetching, onPress: refetchQuery }}
    />
  );
}
