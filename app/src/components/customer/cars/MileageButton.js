import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/controls/Button';
import { Sheet } from '../../common/overlays/Sheet';
import { MileageForm } from './MileageForm';

export function MileageButton({ car }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        isCompact
        variant="neutral"
        icon="speedometer-outline"
        title={t('cars.mileage.button')}
        label={t('cars.mileage.update')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={t('cars.mileage.update')}>
        <MileageForm car={car} onSaved={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}
