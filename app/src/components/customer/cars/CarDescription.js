import { View } from 'react-native';
import { formatCarName, formatMileage, joinDetails } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';

/** The name, year and mileage of `car`, as far as it has them. */
export function CarDescription({ car, style }) {
  const carName = formatCarName(car);
  const details = joinDetails(car.year, car.mileageKm !== null && formatMileage(car.mileageKm));
  if (!carName && !details) return null;
  return (
    <View testID="car-description" style={style}>
      {carName ? <AppText variant="heading">{carName}</AppText> : null}
      {details ? <AppText variant="caption">{details}</AppText> : null}
    </View>
  );
}
