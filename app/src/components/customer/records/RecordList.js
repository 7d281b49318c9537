import { Button } from '../../common/controls/Button';
import { Footer } from '../../common/layout/Footer';
import { Header } from '../../common/layout/Header';
import { QueryList } from '../../common/layout/QueryList';
import { Screen } from '../../common/layout/Screen';

/** A screen that lists `query` above an add button. Other props go to QueryList. */
export function RecordList({ title, query, addTitle, onAdd, children, ...listProps }) {
  return (
    <Screen
      header={<Header title={title} />}
      query={query}
      footer={
        <Footer>
          <Button icon="add" title={addTitle} onPress={onAdd} />
        </Footer>
      }
    >
      <QueryList query={query} {...listProps} />
      {children}
    </Screen>
  );
}
