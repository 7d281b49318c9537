import { formatPlate } from '@milepost/rules/plates';
import { listCarReminders, listDueReminders } from '@milepost/rules/reminders/carReminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/controls/Button';
import { IconButton } from '../../../components/common/controls/IconButton';
import { Footer } from '../../../components/common/layout/Footer';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { CarMenuSheet } from '../../../components/customer/cars/CarMenuSheet';
import { CarOverviewCard } from '../../../components/customer/cars/CarOverviewCard';
import { HistoryList } from '../../../components/customer/cars/HistoryList';
import { ReminderStatusCard } from '../../../components/customer/cars/ReminderStatusCard';
import { RecordGate } from '../../../components/customer/records/RecordGate';
import { useCars } from '../../../hooks/customer/cars/useCars';
import { useToday } from '../../../hooks/customer/cars/useToday';

export function CarDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { carId } = route.params;
  // Refetched with the history, from which the mileage and the spend derive.
  const carsQuery = useCars({ staleTime: 0 });
  const today = useToday();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function renderCar(car) {
    const menuButton = (
      <IconButton
        icon="ellipsis-horizontal"
        label={t('cars.menu.open', { name: formatPlate(car.plate) })}
        onPress={() => setIsMenuOpen(true)}
      />
    );
    return (
      <Screen
        header={<Header title={t('cars.detailTitle')} trailing={menuButton} />}
        query={carsQuery}
        footer={
          <Footer>
            <Button
              icon="add"
              title={t('cars.history.add')}
              onPress={() => navigation.navigate('HistoryEntryForm', { carId })}
            />
          </Footer>
        }
      >
        <HistoryList car={car} refetchCar={carsQuery.refetch}>
          <CarOverviewCard car={car} reminders={listCarReminders(car, today)} />
          {listDueReminders([car], today).map((reminder) => (
            <ReminderStatusCard key={reminder.type} car={car} reminder={reminder} />
          ))}
        </HistoryList>
        <CarMenuSheet
          car={car}
          isVisible={isMenuOpen}
          onClose={() => setIsMenuOpen(false)}
          onDeleted={() => navigation.popTo('Cars')}
        />
      </Screen>
    );
  }

  return (
    <RecordGate query={carsQuery} recordId={carId} title={t('cars.detailTitle')}>
      {renderCar}
    </RecordGate>
  );
}
