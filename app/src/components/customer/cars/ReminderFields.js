import { DUE_SOON_DAYS } from '@milepost/rules/reminders/carReminders';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../common/fields/DateField';
import { TextField } from '../../common/fields/TextField';

/** The settings of the reminder `type`. */
export function ReminderFields({ control, type }) {
  const { t } = useTranslation();

  if (type === 'insurance') {
    return (
      <DateField
        control={control}
        name="insuranceEndDate"
        label={t('cars.insurance.endDate')}
        hint={t('cars.reminders.leadTime', { days: DUE_SOON_DAYS })}
      />
    );
  }
  if (type === 'inspection') {
    return (
      <>
        <TextField
          control={control}
          name="registrationMonth"
          label={t('cars.inspection.registrationMonth')}
          hint={t('cars.inspection.registrationMonthHint')}
          placeholder={t('cars.inspection.monthPlaceholder')}
          keyboardType="numbers-and-punctuation"
        />
        <DateField
          isOptional
          control={control}
          name="inspectionCustomDate"
          label={t('cars.inspection.customDate')}
          hint={t('cars.inspection.customDateHint')}
        />
      </>
    );
  }
  return (
    <>
      <TextField
        control={control}
        name="maintenanceIntervalKm"
        label={t('cars.maintenance.intervalKm')}
        unit={t('cars.mileage.unit')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="maintenanceIntervalMonths"
        label={t('cars.maintenance.intervalMonths')}
        hint={t('cars.maintenance.intervalHint')}
        unit={t('cars.maintenance.monthUnit')}
        inputMode="numeric"
      />
    </>
  );
}
