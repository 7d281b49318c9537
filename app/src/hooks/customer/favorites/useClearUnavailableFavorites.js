import { useTranslation } from 'react-i18next';
import { api } from '../../../api/httpClient';
import { useConfirm } from '../../../context/ConfirmContext';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';

export function useClearUnavailableFavorites(unavailableCount) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const mutation = useApiMutation({
    mutationFn: () => api.delete('/favorites/unavailable'),
    invalidates: ['/favorites'],
    onSuccess: () => showToast(t('favorites.clear.done')),
  });

  async function clearFavorites() {
    const isConfirmed = await confirmAction({
      title: t('favorites.clear.title', { count: unavailableCount }),
      message: t('favorites.clear.message'),
      confirmLabel: t('favorites.clear.action'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate();
  }

  return { clearFavorites, isClearing: mutation.isPending };
}
