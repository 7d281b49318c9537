import { formatPlate } from '@milepost/rules/plates';
import { useNavigation } from '@react-navigation/native';
import { CARS_PATH } from '../../../hooks/customer/cars/useCars';
import { RecordMenuSheet } from '../records/RecordMenuSheet';

export function CarMenuSheet({ car, ...menuProps }) {
  const navigation = useNavigation();
  return (
    <RecordMenuSheet
      path={CARS_PATH}
      record={car}
      title={formatPlate(car.plate)}
      keyPrefix="cars.menu"
      onEdit={() => navigation.navigate('CarForm', { carId: car.id })}
      {...menuProps}
    />
  );
}
