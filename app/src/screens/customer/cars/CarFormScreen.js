import { useTranslation } from 'react-i18next';
import { CarForm } from '../../../components/customer/cars/CarForm';
import { RecordGate } from '../../../components/customer/records/RecordGate';
import { useCars } from '../../../hooks/customer/cars/useCars';
import { hasOtherDefault } from '../../../hooks/customer/records/useOwnedRecords';

export function CarFormScreen({ route }) {
  const { t } = useTranslation();
  const carId = route.params?.carId;
  const carsQuery = useCars();
  const title = carId ? t('cars.edit') : t('cars.add');
  return (
    <RecordGate query={carsQuery} recordId={carId} title={title}>
      {(car) => (
        <CarForm title={title} car={car} canBecomeDefault={hasOtherDefault(carsQuery, carId)} />
      )}
    </RecordGate>
  );
}
