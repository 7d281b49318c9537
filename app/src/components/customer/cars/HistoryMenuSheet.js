import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDeleteHistoryEntry } from '../../../hooks/customer/cars/useCarHistory';
import { useToggleService } from '../../../hooks/customer/cars/useToggleService';
import { showToast } from '../../../utils/toasts';
import { MenuSheet } from '../records/MenuSheet';

export function HistoryMenuSheet({ carId, entry, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const toggleService = useToggleService(carId);
  const deleteEntry = useDeleteHistoryEntry(carId);
  const isOrder = entry.source === 'order';

  async function requestDeletion() {
    const isConfirmed = await confirmAction({
      title: t('cars.history.deleteTitle'),
      message: entry.title,
      confirmLabel: t('common.actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteEntry.mutate(entry.id, { onSuccess: () => showToast(t('cars.history.deleted')) });
  }

  const actions = [
    {
      icon: 'construct',
      title: entry.isService ? t('cars.history.unmarkService') : t('cars.history.markService'),
      onPress: () => toggleService(entry),
    },
    isOrder && {
      icon: 'receipt',
      title: t('cars.history.viewOrder'),
      onPress: () => navigation.navigate('OrderDetail', { orderId: entry.orderId }),
    },
    {
      icon: 'pencil',
      title: t('common.actions.edit'),
      onPress: () => navigation.navigate('HistoryEntryForm', { carId, entryId: entry.id }),
    },
    !isOrder && {
      icon: 'trash',
      title: t('common.actions.delete'),
      isDestructive: true,
      onPress: requestDeletion,
    },
  ];
  return <MenuSheet title={entry.title} actions={actions} {...sheetProps} />;
}
