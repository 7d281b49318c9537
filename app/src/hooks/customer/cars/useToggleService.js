import { useTranslation } from 'react-i18next';
import { showToast } from '../../../utils/toasts';
import { useSaveHistoryEntry } from './useCarHistory';

/** Returns `toggleService(entry)`, which marks or unmarks a history entry as a service. */
export function useToggleService(carId) {
  const { t } = useTranslation();
  const saveEntry = useSaveHistoryEntry(carId);

  return function toggleService({ id, isService }) {
    const message = isService ? t('cars.history.unmarked') : t('cars.history.marked');
    saveEntry.mutate({ id, isService: !isService }, { onSuccess: () => showToast(message) });
  };
}
