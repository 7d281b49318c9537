import { useTranslation } from 'react-i18next';
import { HistoryEntryForm } from '../../../components/customer/cars/HistoryEntryForm';
import { RecordGate } from '../../../components/customer/records/RecordGate';
import { useCarHistory } from '../../../hooks/customer/cars/useCarHistory';
import { useCars } from '../../../hooks/customer/cars/useCars';

export function HistoryEntryFormScreen({ route }) {
  const { t } = useTranslation();
  const { carId, entryId, isService } = route.params;
  const carsQuery = useCars();
  const historyQuery = useCarHistory(carId);
  const title = entryId ? t('cars.history.edit') : t('cars.history.add');
  return (
    <RecordGate query={carsQuery} recordId={carId} title={title}>
      {(car) => (
        <RecordGate query={historyQuery} recordId={entryId} title={title}>
          {(entry) => (
            <HistoryEntryForm title={title} car={car} entry={entry} isService={isService} />
          )}
        </RecordGate>
      )}
    </RecordGate>
  );
}
