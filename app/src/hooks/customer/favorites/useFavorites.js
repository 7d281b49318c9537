import { useApiQuery } from '../../common/useApiQuery';
import { usePagedQuery } from '../../common/usePagedQuery';
import { useFavoriteChanges } from './useFavoriteChanges';

/** Reads the favorites of `group` ('offers' or 'shops'), without those that are being removed. */
export function useFavorites(group) {
  // Both groups load together, so the other tab opens at once, and offline.
  const offersQuery = usePagedQuery('/favorites', { params: { group: 'offers' }, staleTime: 0 });
  const shopsQuery = usePagedQuery('/favorites', { params: { group: 'shops' }, staleTime: 0 });
  const query = group === 'offers' ? offersQuery : shopsQuery;
  // Loaded with the list, so the heart on a row's detail screen agrees with it from the start.
  useApiQuery('/favorites/ids', { staleTime: 0 });
  const { findPendingChange, removeFavorite } = useFavoriteChanges();
  const favorites = query.data?.items.filter((item) => findPendingChange(item)?.isSaved !== false);
  return { query, favorites, removeFavorite };
}
