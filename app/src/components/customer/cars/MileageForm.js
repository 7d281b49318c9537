import { mileageFormSchema } from '@milepost/rules/schemas/car';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useSaveCar } from '../../../hooks/customer/cars/useCars';
import { useConfirmMileage } from '../../../hooks/customer/cars/useConfirmMileage';
import { formatMileage } from '../../../utils/formatValues';
import { showToast } from '../../../utils/toasts';
import { SubmitButton } from '../../common/controls/SubmitButton';
import { MileageField } from './MileageField';

/** The content of the sheet that updates the mileage of `car`. */
export function MileageForm({ car, onSaved }) {
  const { t } = useTranslation();
  const form = useSchemaForm(mileageFormSchema, { defaultValues: { mileageKm: '' } });
  const saveCar = useSaveCar(form);
  const confirmMileage = useConfirmMileage();

  const submitForm = form.handleSubmit(async ({ mileageKm }) => {
    if (!(await confirmMileage(mileageKm, car.mileageKm))) return;
    saveCar.mutate(
      { id: car.id, mileageKm },
      {
        onSuccess() {
          showToast(t('cars.mileage.saved'));
          onSaved();
        },
      },
    );
  });

  return (
    <>
      <MileageField
        autoFocus
        control={form.control}
        hint={
          car.mileageKm !== null &&
          t('cars.mileage.last', { mileage: formatMileage(car.mileageKm) })
        }
        onSubmitEditing={() => submitForm()}
      />
      <SubmitButton
        title={t('common.actions.save')}
        isLoading={saveCar.isPending}
        onPress={submitForm}
      />
    </>
  );
}
