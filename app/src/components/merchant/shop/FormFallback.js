import { QueryFallback } from '../../common/feedback/QueryFallback';
import { Header } from '../../common/layout/Header';
import { Screen } from '../../common/layout/Screen';

/** Replaces a form until `query` has loaded the record to edit. */
export function FormFallback({ title, query }) {
  return (
    <Screen header={<Header title={title} />}>
      <QueryFallback query={query} />
    </Screen>
  );
}
