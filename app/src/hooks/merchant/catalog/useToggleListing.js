import { useTranslation } from 'react-i18next';
import { api } from '../../../api/httpClient';
import { useConfirm } from '../../../context/ConfirmContext';
import { createDoubleTapDetector } from '../../../utils/createDoubleTapDetector';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { getItemPath, listAffectedPaths } from './catalogPaths';

const isDoubleTap = createDoubleTapDetector();

/** `toggleListing(item)` delists a Published item after a confirmation, and publishes any other. */
export function useToggleListing(itemType) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const mutation = useApiMutation({
    mutationFn: ({ itemId, action }) => api.post(`${getItemPath(itemType, itemId)}/${action}`),
    invalidates: listAffectedPaths(itemType),
    onSuccess: (item) => showToast(t(`catalog.movedTo.${item.status}`)),
  });

  async function toggleListing(item) {
    if (item.status !== 'Published') {
      if (!isDoubleTap()) mutation.mutate({ itemId: item.id, action: 'publish' });
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('catalog.delistTitle', { title: item.title }),
      message: t(`catalog.${itemType}.delistMessage`),
      confirmLabel: t('catalog.delist'),
    });
    if (isConfirmed) mutation.mutate({ itemId: item.id, action: 'delist' });
  }

  return { toggleListing, pendingItemId: mutation.isPending ? mutation.variables.itemId : null };
}
