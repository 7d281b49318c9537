import { useApiQuery } from '../../common/useApiQuery';
import { isSameTarget, useFavoriteChanges } from './useFavoriteChanges';

/** The state of the heart of `target`, which is `{ targetType, targetId }`. */
export function useFavorite(target) {
  const { data } = useApiQuery('/favorites/ids');
  const { findPendingChange, saveFavorite, removeFavorite } = useFavoriteChanges();

  const confirmedFavorite = data?.items.find((item) => isSameTarget(item, target));
  const { favorite, isSaved } = findPendingChange(target) ?? {
    favorite: confirmedFavorite,
    isSaved: confirmedFavorite !== undefined,
  };

  function toggleFavorite() {
    if (isSaved) removeFavorite(favorite);
    else saveFavorite(target);
  }

  return { isSaved, toggleFavorite };
}
