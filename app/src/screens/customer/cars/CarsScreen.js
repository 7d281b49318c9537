import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/common/feedback/EmptyState';
import { CarCard } from '../../../components/customer/cars/CarCard';
import { CarMenuSheet } from '../../../components/customer/cars/CarMenuSheet';
import { RecordList } from '../../../components/customer/records/RecordList';
import { useCars } from '../../../hooks/customer/cars/useCars';
import { useItemMenu } from '../../../hooks/customer/records/useItemMenu';

export function CarsScreen({ navigation }) {
  const { t } = useTranslation();
  const carsQuery = useCars();
  const { menuItem, openMenu, sheetProps } = useItemMenu();

  return (
    <RecordList
      title={t('cars.title')}
      query={carsQuery}
      addTitle={t('cars.add')}
      onAdd={() => navigation.navigate('CarForm')}
      renderItem={({ item: car }) => (
        <CarCard
          car={car}
          onPress={() => navigation.navigate('CarDetail', { carId: car.id })}
          onOpenMenu={() => openMenu(car)}
        />
      )}
      emptyState={
        <EmptyState
          icon="car-sport-outline"
          title={t('cars.empty.title')}
          message={t('cars.empty.message')}
        />
      }
    >
      {menuItem && <CarMenuSheet car={menuItem} {...sheetProps} />}
    </RecordList>
  );
}
