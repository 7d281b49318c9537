import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';

/** Renders `children(data)`, or the loading or error state of `query`. */
export function QueryBoundary({ query, children }) {
  const { t } = useTranslation();
  if (query.isPending) return <div role="status" aria-label={t('loading')} className="spinner" />;
  if (query.isSuccess) return children(query.data);
  return (
    <div role="alert">
      <EmptyState title={t('errors.loadTitle')} message={query.error.message}>
        <button
          type="button"
          className="button"
          disabled={query.isFetching}
          onClick={() => query.refetch()}
        >
          {t('actions.retry')}
        </button>
      </EmptyState>
    </div>
  );
}
