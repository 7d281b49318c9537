import { formatPlate } from '@milepost/rules/plates';
import { listCarReminders } from '@milepost/rules/reminders/carReminders';
import { mapReminderFields, reminderFormSchemas } from '@milepost/rules/schemas/reminder';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../context/ConfirmContext';
import { useDiscardGuard } from '../../../hooks/common/useDiscardGuard';
import { useSchemaForm } from '../../../hooks/common/useSchemaForm';
import { useSaveCar } from '../../../hooks/customer/cars/useCars';
import { useToday } from '../../../hooks/customer/cars/useToday';
import { formatDate } from '../../../utils/formatDates';
import { showToast } from '../../../utils/toasts';
import { Button } from '../../common/controls/Button';
import { Notice } from '../../common/feedback/Notice';
import { Card } from '../../common/layout/Card';
import { RecordFormLayout } from '../records/RecordFormLayout';
import { ReminderFields } from './ReminderFields';
import { ReminderStatusCard } from './ReminderStatusCard';

function describeBaseline(t, { date, isService }) {
  const key = isService ? 'cars.maintenance.sinceService' : 'cars.maintenance.sinceSetup';
  return t(key, { date: formatDate(date) });
}

export function ReminderForm({ title, car, type }) {
  const { t } = useTranslation();
  const confirmAction = useConfirm();
  const today = useToday();
  // `values` follows the car, which the status card can change while this form is open.
  const form = useSchemaForm(reminderFormSchemas[type], {
    values: mapReminderFields(type, (fieldName) => String(car[fieldName] ?? '')),
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const saveCar = useSaveCar(form);
  const reminder = listCarReminders(car, today).find((candidate) => candidate.type === type);

  function saveSettings(settings, message) {
    saveCar.mutate(
      { id: car.id, ...settings },
      {
        onSuccess() {
          showToast(message);
          closeScreen();
        },
      },
    );
  }

  async function turnOffReminder() {
    const isConfirmed = await confirmAction({
      title: t('cars.reminders.turnOffTitle'),
      message: t('cars.reminders.turnOffMessage'),
      confirmLabel: t('cars.reminders.turnOff'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const clearedSettings = mapReminderFields(type, () => null);
    saveSettings(clearedSettings, t('cars.reminders.turnedOff'));
  }

  return (
    <RecordFormLayout
      title={title}
      subtitle={formatPlate(car.plate)}
      isSaving={saveCar.isPending}
      onSave={form.handleSubmit((settings) => saveSettings(settings, t('cars.reminders.saved')))}
    >
      {reminder && <ReminderStatusCard car={car} reminder={reminder} />}
      <Card>
        <ReminderFields control={form.control} type={type} />
      </Card>
      {type === 'inspection' && <Notice tone="gray" message={t('cars.inspection.schedule')} />}
      {type === 'maintenance' && (
        <Notice
          tone="gray"
          title={describeBaseline(t, car.maintenanceBaseline ?? { date: today })}
          message={t('cars.maintenance.restartHint')}
        />
      )}
      {reminder && (
        <Button
          requiresNetwork
          isCompact
          variant="link"
          title={t('cars.reminders.turnOff')}
          onPress={turnOffReminder}
        />
      )}
    </RecordFormLayout>
  );
}
