import { getUsableData } from '../feedback/QueryBoundary';
import { QueryFallback } from '../feedback/QueryFallback';
import { QueryList } from './QueryList';
import { ScrollBody } from './ScrollBody';

/** A QueryList whose `ListHeaderComponent` element also shows while `query` has no data. */
export function QueryListWithHeader({ query, ListHeaderComponent, ...listProps }) {
  if (getUsableData(query)) {
    return <QueryList query={query} ListHeaderComponent={ListHeaderComponent} {...listProps} />;
  }
  return (
    <ScrollBody>
      {ListHeaderComponent}
      <QueryFallback query={query} />
    </ScrollBody>
  );
}
