import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../context/ConfirmContext';
import { formatMileage } from '../../../utils/formatValues';

/** Returns `confirmMileage(mileageKm, previousKm)`, which asks only about a lower reading. */
export function useConfirmMileage() {
  const { t } = useTranslation();
  const confirmAction = useConfirm();

  return async function confirmMileage(mileageKm, previousKm) {
    const isLower = mileageKm !== null && mileageKm < (previousKm ?? 0);
    if (!isLower) return true;

    const mileage = formatMileage(mileageKm);
    return confirmAction({
      title: t('cars.mileage.lowerTitle'),
      message: t('cars.mileage.lowerMessage', {
        mileage,
        previousMileage: formatMileage(previousKm),
      }),
      confirmLabel: t('cars.mileage.lowerConfirm', { mileage }),
    });
  };
}
