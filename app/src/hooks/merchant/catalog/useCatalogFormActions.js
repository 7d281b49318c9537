import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/httpClient';
import { useConfirm } from '../../../context/ConfirmContext';
import { showFirstFieldError } from '../../../utils/showFirstFieldError';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { getItemPath, listAffectedPaths } from './catalogPaths';
import { useSaveCatalogItem } from './useSaveCatalogItem';

/** Saves or deletes the item of `form`, then returns to its list. `item` is undefined for a new one. */
export function useCatalogFormActions({ itemType, item, form }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { isDirty } = useFormState({ control: form.control });
  const closeScreen = useDiscardGuard(isDirty, { onClose: showInCatalog });
  const saveMutation = useSaveCatalogItem({ itemType, item, form });
  const deleteMutation = useApiMutation({
    mutationFn: () => api.delete(getItemPath(itemType, item.id)),
    invalidates: listAffectedPaths(itemType),
    onSuccess: () => showToast(t('catalog.deleted')),
  });

  function showInCatalog({ id, status }) {
    const params = item ? { itemType, status } : { itemType, status, createdItemId: id };
    navigation.popTo('Tabs', { screen: 'Catalog', params, merge: true });
  }

  function submitForm({ shouldPublish }) {
    function handleSuccess(savedItem) {
      showToast(shouldPublish ? t('catalog.savedAndPublished') : t('catalog.saved'));
      closeScreen(savedItem);
    }
    const saveValues = (values) =>
      saveMutation.mutate({ values, shouldPublish }, { onSuccess: handleSuccess });
    form.handleSubmit(saveValues, (errors) => showFirstFieldError(form, errors))();
  }

  async function deleteItem() {
    const isConfirmed = await confirmAction({
      title: t('catalog.deleteTitle', { title: item.title }),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(undefined, { onSuccess: () => closeScreen(item) });
  }

  return {
    submitForm,
    deleteItem,
    isSaving: saveMutation.isPending && !saveMutation.variables.shouldPublish,
    isPublishing: saveMutation.isPending && saveMutation.variables.shouldPublish,
  };
}
