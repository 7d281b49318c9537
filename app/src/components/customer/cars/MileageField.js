import { useTranslation } from 'react-i18next';
import { TextField } from '../../common/fields/TextField';

export function MileageField(fieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      name="mileageKm"
      label={t('cars.mileage.label')}
      unit={t('cars.mileage.unit')}
      inputMode="numeric"
      {...fieldProps}
    />
  );
}
