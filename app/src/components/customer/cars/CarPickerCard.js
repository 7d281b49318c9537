import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CARS_PATH } from '../../../hooks/customer/cars/useCars';
import { formatCarName } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { PlateBadge } from '../../common/display/PlateBadge';
import { Row } from '../../common/layout/Row';
import { RecordPickerCard } from '../records/RecordPickerCard';

function renderCar(car) {
  const carName = formatCarName(car);
  return (
    <Row canWrap gap="sm" style={styles.car}>
      <PlateBadge plate={car.plate} />
      {carName ? <AppText variant="button">{carName}</AppText> : null}
    </Row>
  );
}

/** Chooses or adds a car. With `isOptional`, `onChange` may receive null. */
export function CarPickerCard({ carId, onChange, isOptional, error }) {
  const { t } = useTranslation();
  return (
    <RecordPickerCard
      path={CARS_PATH}
      selectedId={carId}
      onChange={onChange}
      error={error}
      texts={{
        label: isOptional ? t('cars.picker.optionalLabel') : t('cars.picker.label'),
        choose: t('cars.picker.choose'),
        add: t('cars.add'),
        none: isOptional ? t('cars.picker.none') : null,
      }}
      formRouteName="CarForm"
      getOptionProps={(car) => ({ leading: renderCar(car) })}
      renderSelection={renderCar}
    />
  );
}

const styles = StyleSheet.create({ car: { flexShrink: 1 } });
