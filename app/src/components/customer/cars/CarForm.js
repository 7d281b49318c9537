import { PLATE_PROVINCES } from '@milepost/rules/plates';
import { carSchema } from '@milepost/rules/schemas/car';
import { useTranslation } from 'react-i18next';
import { useSaveCar } from '../../../hooks/customer/cars/useCars';
import { useConfirmMileage } from '../../../hooks/customer/cars/useConfirmMileage';
import { useBrowsingCity } from '../../../hooks/customer/city/useBrowsingCity';
import { useRecordForm } from '../../../hooks/customer/records/useRecordForm';
import { CheckboxField } from '../../common/fields/CheckboxField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { RecordFormLayout } from '../records/RecordFormLayout';
import { BrandField } from './BrandField';
import { MileageField } from './MileageField';
import { PlateField } from './PlateField';

function buildDefaultValues(car, city) {
  const localProvince = PLATE_PROVINCES.find(
    ({ provinceCode }) => provinceCode === city?.province.code,
  );
  return {
    plate: car?.plate ?? localProvince?.character ?? '',
    brand: car?.brand ?? '',
    model: car?.model ?? '',
    year: String(car?.year ?? ''),
    mileageKm: String(car?.mileageKm ?? ''),
    isDefault: car?.isDefault ?? false,
  };
}

export function CarForm({ title, car, canBecomeDefault }) {
  const { t } = useTranslation();
  const { city } = useBrowsingCity();
  const { form, initialRecord, saveValues } = useRecordForm(carSchema, {
    record: car,
    defaultValues: buildDefaultValues(car, city),
    savedMessage: t('cars.saved'),
  });
  const saveCar = useSaveCar(form);
  const confirmMileage = useConfirmMileage();
  const { control } = form;

  const submitForm = form.handleSubmit(async (values) => {
    const isConfirmed = await confirmMileage(values.mileageKm, initialRecord?.mileageKm);
    if (isConfirmed) saveValues(saveCar, values);
  });

  return (
    <RecordFormLayout title={title} isSaving={saveCar.isPending} onSave={submitForm}>
      <Card>
        <PlateField control={control} name="plate" />
      </Card>
      <Card>
        <BrandField control={control} name="brand" />
        <TextField
          isOptional
          control={control}
          name="model"
          label={t('cars.form.model')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <TextField
          isOptional
          control={control}
          name="year"
          label={t('cars.form.year')}
          inputMode="numeric"
        />
        <MileageField isOptional control={control} />
      </Card>
      {canBecomeDefault && (
        <Card>
          <CheckboxField
            control={control}
            name="isDefault"
            label={t('cars.form.isDefault')}
            hint={t('cars.form.isDefaultHint')}
          />
        </Card>
      )}
    </RecordFormLayout>
  );
}
