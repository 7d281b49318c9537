import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedTabs } from '../../../components/common/controls/SegmentedTabs';
import { Header } from '../../../components/common/layout/Header';
import { QueryList } from '../../../components/common/layout/QueryList';
import { Screen } from '../../../components/common/layout/Screen';
import { ClearUnavailableRow } from '../../../components/customer/favorites/ClearUnavailableRow';
import { FavoriteRow } from '../../../components/customer/favorites/FavoriteRow';
import { FavoritesEmptyState } from '../../../components/customer/favorites/FavoritesEmptyState';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { useFavorites } from '../../../hooks/customer/favorites/useFavorites';

const GROUPS = ['offers', 'shops'];

export function FavoritesScreen() {
  const { t } = useTranslation();
  const [group, setGroup] = useState('offers');
  const { query, favorites, removeFavorite } = useFavorites(group);
  const { getDistanceKm } = useBrowsingCity();
  const counts = query.data?.counts;
  // The unavailable count covers both groups; a group that has none of them omits the action.
  const canClear =
    counts?.unavailable > 0 && (query.hasNextPage || favorites.some(({ available }) => !available));
  const groupOptions = GROUPS.map((value) => ({
    value,
    label: t(`favorites.groups.${value}`),
    count: counts?.[value],
  }));

  return (
    <Screen
      query={query}
      header={
        <Header title={t('favorites.title')}>
          <SegmentedTabs options={groupOptions} value={group} onChange={setGroup} />
        </Header>
      }
    >
      <QueryList
        key={group}
        query={query}
        items={favorites}
        renderItem={({ item }) => (
          <FavoriteRow
            favorite={item}
            distanceKm={getDistanceKm(item.shop)}
            onRemove={() => removeFavorite(item)}
          />
        )}
        ListHeaderComponent={
          canClear ? <ClearUnavailableRow unavailableCount={counts.unavailable} /> : null
        }
        emptyState={<FavoritesEmptyState group={group} />}
      />
    </Screen>
  );
}
