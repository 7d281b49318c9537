import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { useMutationState, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/httpClient';
import { buildQueryKey } from '../../../api/queryOptions';
import { RequestError } from '../../../api/RequestError';
import { updateCachedPages } from '../../../api/updateCachedPages';
import { i18n } from '../../../locales/i18n';
import { hideToast, showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';

const MUTATION_KEY = ['favorites'];

export function isSameTarget(favorite, target) {
  return favorite.targetType === target.targetType && favorite.targetId === target.targetId;
}

function rethrowSaveError(error) {
  if (error.status !== 404) throw error;
  throw new RequestError(
    { code: error.code, message: i18n.t('favorites.cannotSave') },
    error.status,
  );
}

/** Resolves to the saved favorite, or to null after a removal. */
async function sendChange({ favorite, isSaved }) {
  const { targetType, targetId, savedPriceCents, createdAt } = favorite;
  const path = `/favorites/${targetType}/${targetId}`;
  if (isSaved) return api.put(path, { savedPriceCents, createdAt }).catch(rethrowSaveError);
  await api.delete(path);
  return null;
}

async function updateCachedFavorites(queryClient, target, savedFavorite) {
  // A response that is already on its way may predate the change.
  await queryClient.cancelQueries({ queryKey: buildQueryKey('/favorites') });
  const excludeTarget = (items) => items.filter((item) => !isSameTarget(item, target));

  queryClient.setQueryData(buildQueryKey('/favorites/ids'), (data) => {
    if (!data) return undefined;
    const otherItems = excludeTarget(data.items);
    return { ...data, items: savedFavorite ? [...otherItems, savedFavorite] : otherItems };
  });
  if (!savedFavorite) updateCachedPages(queryClient, '/favorites', excludeTarget);
}

/**
 * Saves and removes favorites. The cache holds only confirmed changes, and screens apply
 * `findPendingChange(target)` over it, so a refused change rolls back by no longer being pending.
 */
export function useFavoriteChanges() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const { mutate } = useApiMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: sendChange,
    allowsConcurrentCalls: true,
    // Mutations of one scope run in sequence, so the last of several fast taps wins on the server.
    scope: { id: 'favorites' },
    gcTime: MINUTE_MS,
    invalidates: ['/favorites'],
    onSuccess: (savedFavorite, { favorite }) =>
      updateCachedFavorites(queryClient, favorite, savedFavorite),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: MUTATION_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });

  function findPendingChange(target) {
    return pendingChanges.findLast((change) => isSameTarget(change.favorite, target));
  }

  /** A removed `favorite` returns with its `savedPriceCents` and `createdAt`. */
  function saveFavorite(favorite) {
    hideToast();
    mutate({ favorite, isSaved: true });
  }

  function removeFavorite(favorite) {
    showToast(t('favorites.removed'), {
      label: t('common.actions.undo'),
      onPress: () => saveFavorite(favorite),
    });
    mutate({ favorite, isSaved: false });
  }

  return { findPendingChange, saveFavorite, removeFavorite };
}
