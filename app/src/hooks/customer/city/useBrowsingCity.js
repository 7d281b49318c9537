import { calculateDistanceKm } from '@milepost/rules/distance';
import { findCity } from '@milepost/rules/regions';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectCityCode } from '../../../store/citySlice';
import { selectPosition } from '../../../store/positionSlice';

/**
 * Returns `{ city, position, getDistanceKm(point) }`, each of which gives null while unknown. After a
 * manual choice, `position` may be far from `city`.
 */
export function useBrowsingCity() {
  const cityCode = useSelector(selectCityCode);
  const position = useSelector(selectPosition);
  return useMemo(
    () => ({
      city: findCity(cityCode) ?? null,
      position,
      getDistanceKm: (point) => (position ? calculateDistanceKm(position, point) : null),
    }),
    [cityCode, position],
  );
}
