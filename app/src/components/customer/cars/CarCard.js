import { formatPlate } from '@milepost/rules/plates';
import { listDueReminders } from '@milepost/rules/reminders/carReminders';
import { useTranslation } from 'react-i18next';
import { REMINDER_STATUS_TONES } from '../../../constants/reminders';
import { useToday } from '../../../hooks/customer/cars/useToday';
import { formatReminderCountdown } from '../../../utils/formatReminders';
import { joinDetails } from '../../../utils/formatValues';
import { Badge } from '../../common/display/Badge';
import { PlateBadge } from '../../common/display/PlateBadge';
import { Row } from '../../common/layout/Row';
import { RecordCard } from '../records/RecordCard';
import { CarDescription } from './CarDescription';

export function CarCard({ car, onPress, onOpenMenu }) {
  const { t } = useTranslation();
  const dueReminders = listDueReminders([car], useToday());
  return (
    <RecordCard
      heading={<PlateBadge isLarge plate={car.plate} />}
      isDefault={car.isDefault}
      menuLabel={t('cars.menu.open', { name: formatPlate(car.plate) })}
      onPress={onPress}
      onOpenMenu={onOpenMenu}
    >
      <CarDescription car={car} />
      {dueReminders.length > 0 && (
        <Row canWrap gap="sm">
          {dueReminders.map((reminder) => (
            <Badge
              key={reminder.type}
              tone={REMINDER_STATUS_TONES[reminder.status]}
              label={joinDetails(
                t(`cars.${reminder.type}.name`),
                formatReminderCountdown(reminder),
              )}
            />
          ))}
        </Row>
      )}
    </RecordCard>
  );
}
