import { useTranslation } from 'react-i18next';
import { useCars } from '../../../hooks/customer/cars/useCars';
import { formatCarName } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { PlateBadge } from '../../common/display/PlateBadge';
import { Row } from '../../common/layout/Row';

/** Names the car that the listed offers are being browsed for. */
export function SelectedCarLabel({ carId }) {
  const { t } = useTranslation();
  const car = useCars().data?.items.find(({ id }) => id === carId);
  if (!car) return null;
  return (
    <Row accessible canWrap gap="sm" testID="selected-car">
      <AppText variant="label">{t('offers.forCar')}</AppText>
      <PlateBadge plate={car.plate} />
      <AppText variant="button">{formatCarName(car)}</AppText>
    </Row>
  );
}
