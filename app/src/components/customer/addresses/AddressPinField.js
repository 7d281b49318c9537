import { findDistrict } from '@milepost/rules/regions';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinField } from '../../common/pin/PinField';

/** Sets the form fields `lat` and `lng`, on a map of the chosen region or of `suggestedCity`. */
export function AddressPinField({ control, suggestedCity }) {
  const { t } = useTranslation();
  const { field: latField, fieldState } = useController({ control, name: 'lat' });
  // The two fields are validated as a pair, so changing the second revalidates the first.
  const { field: lngField } = useController({ control, name: 'lng', rules: { deps: 'lat' } });
  const regionCode = useWatch({ control, name: 'regionCode' });

  function setPin(pin) {
    latField.onChange(pin?.lat ?? null);
    lngField.onChange(pin?.lng ?? null);
  }

  return (
    <PinField
      isOptional
      label={t('addresses.form.pin')}
      pin={latField.value === null ? null : { lat: latField.value, lng: lngField.value }}
      center={findDistrict(regionCode)?.city ?? suggestedCity}
      error={fieldState.error?.message}
      onChange={setPin}
    />
  );
}
