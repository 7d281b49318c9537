import { useTranslation } from 'react-i18next';
import { ReminderForm } from '../../../components/customer/cars/ReminderForm';
import { RecordGate } from '../../../components/customer/records/RecordGate';
import { useCars } from '../../../hooks/customer/cars/useCars';

export function CarReminderScreen({ route }) {
  const { t } = useTranslation();
  const { carId, type } = route.params;
  const carsQuery = useCars();
  const title = t(`cars.${type}.title`);
  return (
    <RecordGate query={carsQuery} recordId={carId} title={title}>
      {(car) => <ReminderForm title={title} car={car} type={type} />}
    </RecordGate>
  );
}
