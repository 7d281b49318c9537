import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDeleteRecord } from '../../../hooks/customer/records/useDeleteRecord';
import { useSaveRecord } from '../../../hooks/customer/records/useSaveRecord';
import { showToast } from '../../../utils/toasts';
import { MenuSheet } from './MenuSheet';

/** Set as default, Edit and Delete for a `record` at `path`. Its texts are under `keyPrefix`. */
export function RecordMenuSheet({
  path,
  record,
  title,
  keyPrefix,
  onEdit,
  onDeleted,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const saveRecord = useSaveRecord(path);
  const deleteRecord = useDeleteRecord(path);

  function setDefault() {
    saveRecord.mutate(
      { id: record.id, isDefault: true },
      { onSuccess: () => showToast(t(`${keyPrefix}.defaultSet`)) },
    );
  }

  async function requestDeletion() {
    const isConfirmed = await confirmAction({
      title: t(`${keyPrefix}.deleteTitle`, { name: title }),
      message: t(`${keyPrefix}.deleteMessage`),
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteRecord.mutate(record.id, {
      onSuccess() {
        showToast(t(`${keyPrefix}.deleted`));
        onDeleted?.();
      },
    });
  }

  const actions = [
    !record.isDefault && { icon: 'star', title: t(`${keyPrefix}.setDefault`), onPress: setDefault },
    { icon: 'pencil', title: t('common.actions.edit'), onPress: onEdit },
    {
      icon: 'trash',
      title: t('common.actions.delete'),
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];
  return <MenuSheet title={title} actions={actions} {...sheetProps} />;
}
