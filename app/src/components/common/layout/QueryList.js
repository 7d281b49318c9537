import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../../constants/theme';
import { useRefreshControl } from '../../../hooks/common/useRefreshControl';
import { LoadingState } from '../feedback/LoadingState';
import { QueryBoundary } from '../feedback/QueryBoundary';

// One screen of rows, and the number of screen heights that stay mounted.
const BATCH_ROW_COUNT = 6;
const WINDOW_SCREEN_COUNT = 7;

function getItemId(item) {
  return item.id;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A virtualized list of `query.data.items`, or of `items` derived from them, with loading, error
 * and empty states, pull to refresh and paging. Other props go to FlatList.
 */
export function QueryList({ query, items, emptyState, ref, ...listProps }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query);
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  useScrollToTop(listRef);

  async function loadNextPage() {
    if (!query.hasNextPage || query.isFetchingNextPage) return;
    // Fetching a page would cancel a refetch in progress and leave the loaded pages stale.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    query.fetchNextPage();
  }

  return (
    <QueryBoundary query={query}>
      {(data) => (
        <FlatList
          ref={listRef}
          data={items ?? data.items}
          keyExtractor={getItemId}
          ItemSeparatorComponent={RowSeparator}
          ListEmptyComponent={emptyState}
          ListHeaderComponentStyle={styles.header}
          ListFooterComponent={query.isFetchingNextPage ? <LoadingState /> : null}
          onEndReached={loadNextPage}
          refreshControl={refreshControl}
          initialNumToRender={BATCH_ROW_COUNT}
          maxToRenderPerBatch={BATCH_ROW_COUNT}
          windowSize={WINDOW_SCREEN_COUNT}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          {...listProps}
        />
      )}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  header: { paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
});
