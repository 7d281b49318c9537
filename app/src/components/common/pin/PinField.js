import { formatCoordinates } from '@milepost/rules/coordinates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField } from '../fields/PickerField';
import { Sheet } from '../overlays/Sheet';
import { PinForm } from './PinForm';

/** Edits `pin`, a WGS-84 `{ lat, lng }` or null. Without a pin, the map opens on `center`. */
export function PinField({ label, pin, onChange, center, isOptional, ...fieldProps }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function savePin(newPin) {
    onChange(newPin);
    setIsOpen(false);
  }

  return (
    <>
      <PickerField
        label={label}
        isOptional={isOptional}
        displayValue={pin && formatCoordinates(pin)}
        placeholder={t('pin.placeholder')}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet isVisible={isOpen} onClose={() => setIsOpen(false)} title={label}>
        <PinForm
          initialPin={pin}
          center={center}
          onSave={savePin}
          onRemove={isOptional && pin ? () => savePin(null) : undefined}
        />
      </Sheet>
    </>
  );
}
