import { formatCentsForInput } from '@milepost/rules/money';
import { formatPlate } from '@milepost/rules/plates';
import { historyEntryFormSchema, orderEntryFormSchema } from '@milepost/rules/schemas/car';
import { useTranslation } from 'react-i18next';
import { useSaveHistoryEntry } from '../../../hooks/customer/cars/useCarHistory';
import { useConfirmMileage } from '../../../hooks/customer/cars/useConfirmMileage';
import { useRecordForm } from '../../../hooks/customer/records/useRecordForm';
import { getToday } from '../../../utils/formatDates';
import { Notice } from '../../common/feedback/Notice';
import { CheckboxField } from '../../common/fields/CheckboxField';
import { DateField } from '../../common/fields/DateField';
import { TextField } from '../../common/fields/TextField';
import { Card } from '../../common/layout/Card';
import { RecordFormLayout } from '../records/RecordFormLayout';
import { MileageField } from './MileageField';

function convertToFormValues(entry) {
  return {
    title: entry.title,
    shopName: entry.shopName ?? '',
    date: entry.date,
    costCents: entry.costCents === null ? '' : formatCentsForInput(entry.costCents),
    mileageKm: String(entry.mileageKm ?? ''),
    isService: entry.isService,
  };
}

/** Edits `entry`, or adds one, which starts as a service when `isService`. */
export function HistoryEntryForm({ title, car, entry, isService = false }) {
  const { t } = useTranslation();
  const isOrder = entry?.source === 'order';
  const schema = isOrder ? orderEntryFormSchema : historyEntryFormSchema;
  const newEntry = {
    title: isService ? t('cars.maintenance.name') : '',
    date: getToday(),
    costCents: null,
    isService,
  };
  const { form, initialRecord, saveValues } = useRecordForm(schema, {
    record: entry,
    defaultValues: convertToFormValues(entry ?? newEntry),
    savedMessage: t('cars.history.saved'),
  });
  const saveEntry = useSaveHistoryEntry(car.id, form);
  const confirmMileage = useConfirmMileage();
  const { control } = form;

  const submitForm = form.handleSubmit(async (values) => {
    // Work done before today is expected to have a lower reading than the car has now.
    const isFromToday = (values.date ?? entry.date) === getToday();
    const previousKm = initialRecord?.mileageKm ?? (isFromToday ? car.mileageKm : null);
    if (await confirmMileage(values.mileageKm, previousKm)) saveValues(saveEntry, values);
  });

  return (
    <RecordFormLayout
      title={title}
      subtitle={formatPlate(car.plate)}
      isSaving={saveEntry.isPending}
      onSave={submitForm}
    >
      {isOrder ? (
        <Notice tone="gray" title={entry.title} message={t('cars.history.fromOrder')} />
      ) : (
        <Card>
          <TextField
            control={control}
            name="title"
            label={t('cars.history.fields.title')}
            placeholder={t('cars.history.fields.titlePlaceholder')}
          />
          <DateField control={control} name="date" label={t('cars.history.fields.date')} />
          <TextField
            isOptional
            control={control}
            name="shopName"
            label={t('cars.history.fields.shopName')}
            autoCapitalize="words"
          />
          <TextField
            isOptional
            control={control}
            name="costCents"
            label={t('cars.history.fields.cost')}
            unit={t('cars.history.fields.costUnit')}
            inputMode="decimal"
          />
        </Card>
      )}
      <Card>
        <MileageField isOptional control={control} />
        <CheckboxField
          control={control}
          name="isService"
          label={t('cars.history.fields.isService')}
          hint={t('cars.history.fields.isServiceHint')}
        />
      </Card>
    </RecordFormLayout>
  );
}
