import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/controls/Button';
import { Sheet } from '../../common/overlays/Sheet';
import { MileageForm } from './MileageForm';

export function MileageButton({ car }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasMileage = car.mileageKm !== null;
  const label = hasMileage ? t('cars.mileage.update') : t('cars.mileage.add');
  return (
    <>
      <Button
        isCompact
        variant="neutral"
        icon="speedometer-outline"
        title={hasMileage ? t('cars.mileage.button') : label}
        label={label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <MileageForm car={car} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
