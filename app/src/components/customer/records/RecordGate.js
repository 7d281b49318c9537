import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../common/feedback/EmptyState';
import { QueryFallback } from '../../common/feedback/QueryFallback';
import { Header } from '../../common/layout/Header';
import { Screen } from '../../common/layout/Screen';

/**
 * Renders the screen `children(record)` for the record `recordId` of the list `query`, or a screen
 * that says why it is missing. Without a `recordId`, the record is undefined.
 */
export function RecordGate({ query, recordId, title, children }) {
  const { t } = useTranslation();
  const record = query.data?.items.find(({ id }) => id === recordId);
  if (record || !recordId) return children(record);

  return (
    <Screen header={<Header title={title} />} query={query}>
      {query.data && !query.isFetching ? (
        <EmptyState icon="eye-off-outline" title={t('common.errors.notFoundTitle')} />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
