import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useCarHistory } from '../../../hooks/customer/cars/useCarHistory';
import { useToggleService } from '../../../hooks/customer/cars/useToggleService';
import { useItemMenu } from '../../../hooks/customer/records/useItemMenu';
import { EmptyState } from '../../common/feedback/EmptyState';
import { QueryBoundary } from '../../common/feedback/QueryBoundary';
import { QueryList } from '../../common/layout/QueryList';
import { HistoryHeader } from './HistoryHeader';
import { HistoryMenuSheet } from './HistoryMenuSheet';
import { HistoryRow } from './HistoryRow';

const EMPTY_PAGE = { items: [] };

/** The history of `car` as one card, scrolling below `children`. */
export function HistoryList({ car, refetchCar, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // A shop can add an entry at any moment, by completing an order.
  const historyQuery = useCarHistory(car.id, { staleTime: 0 });
  const toggleService = useToggleService(car.id);
  const { menuItem, openMenu, sheetProps } = useItemMenu();

  // The list always has data, so that `children` stay visible while the history loads or fails.
  const listQuery = {
    ...historyQuery,
    data: historyQuery.data ?? EMPTY_PAGE,
    refetch: (options) => Promise.all([refetchCar(options), historyQuery.refetch(options)]),
  };

  function openEntry({ id, orderId }) {
    if (orderId) navigation.navigate('OrderDetail', { orderId });
    else navigation.navigate('HistoryEntryForm', { carId: car.id, entryId: id });
  }

  function renderEntry({ item: entry, index }) {
    // Only the owner knows whether the latest work ordered was a service.
    const isPossibleService = index === 0 && entry.kind === 'vehicle' && !entry.isService;
    return (
      <HistoryRow
        entry={entry}
        onPress={() => openEntry(entry)}
        onOpenMenu={() => openMenu(entry)}
        onMarkService={isPossibleService ? () => toggleService(entry) : undefined}
      />
    );
  }

  return (
    <>
      <QueryList
        query={listQuery}
        renderItem={renderEntry}
        ItemSeparatorComponent={null}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <>
            {children}
            <HistoryHeader spend={car.spend} />
          </>
        }
        ListFooterComponent={<View style={[styles.surface, styles.footer]} />}
        emptyState={
          <View style={styles.surface}>
            <QueryBoundary query={historyQuery}>
              {() => (
                <EmptyState
                  icon="time-outline"
                  title={t('cars.history.emptyTitle')}
                  message={t('cars.history.emptyMessage')}
                />
              )}
            </QueryBoundary>
          </View>
        }
      />
      {menuItem && <HistoryMenuSheet carId={car.id} entry={menuItem} {...sheetProps} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  surface: { backgroundColor: COLORS.surface },
  footer: {
    height: RADII.card,
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
  },
});
