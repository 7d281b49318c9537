import { getRenewedEndDate } from '@milepost/rules/reminders/insurance';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../context/ConfirmContext';
import { formatDate, getToday } from '../../../utils/formatDates';
import { showToast } from '../../../utils/toasts';
import { useSaveCar } from './useCars';

/** `completeReminder` renews the insurance, marks the inspection done or opens a new service entry. */
export function useCompleteReminder(car, reminder) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const saveCar = useSaveCar();

  function saveWithUndo({ changes, previousValues, message }) {
    const undoAction = {
      label: t('common.actions.undo'),
      onPress: () => saveCar.mutate({ id: car.id, ...previousValues }),
    };
    saveCar.mutate({ id: car.id, ...changes }, { onSuccess: () => showToast(message, undoAction) });
  }

  function renewInsurance() {
    const insuranceEndDate = getRenewedEndDate(car.insuranceEndDate, getToday());
    saveWithUndo({
      changes: { insuranceEndDate },
      previousValues: { insuranceEndDate: car.insuranceEndDate },
      message: t('cars.insurance.completed', { date: formatDate(insuranceEndDate) }),
    });
  }

  function confirmEarlyInspection() {
    return confirmAction({
      title: t('cars.inspection.earlyTitle'),
      message: t('cars.inspection.earlyMessage', { date: formatDate(reminder.windowStartDate) }),
      confirmLabel: t('cars.inspection.complete'),
    });
  }

  async function completeInspection() {
    if (getToday() < reminder.windowStartDate && !(await confirmEarlyInspection())) return;
    const { inspectionCompletedDueDate, inspectionCustomDate } = car;
    saveWithUndo({
      changes: { inspectionCompletedDueDate: reminder.dueDate },
      previousValues: { inspectionCompletedDueDate, inspectionCustomDate },
      message: t('cars.inspection.completed'),
    });
  }

  function logService() {
    navigation.navigate('HistoryEntryForm', { carId: car.id, isService: true });
  }

  const actionsByType = {
    insurance: renewInsurance,
    inspection: completeInspection,
    maintenance: logService,
  };
  return { completeReminder: actionsByType[reminder.type], isPending: saveCar.isPending };
}
