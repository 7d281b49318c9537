import { calculateDistanceKm } from '@milepost/rules/distance';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useLanguage } from '../../../context/LanguageContext';
import { useCitiesWithShops } from '../../../hooks/customer/city/useCitiesWithShops';
import { setManualCity } from '../../../store/citySlice';
import { MenuRow } from '../../common/controls/MenuRow';

const MAX_SUGGESTION_COUNT = 3;

/** Rows that switch to the cities with shops that are nearest to `currentCity`. */
export function CitySuggestions({ currentCity }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const language = useLanguage();
  const nearestCities = useCitiesWithShops()
    .filter((city) => city.code !== currentCity.code)
    .sort((a, b) => calculateDistanceKm(currentCity, a) - calculateDistanceKm(currentCity, b))
    .slice(0, MAX_SUGGESTION_COUNT);

  return nearestCities.map((city) => (
    <MenuRow
      key={city.code}
      icon="location"
      tone="accent"
      title={city[language]}
      value={t('city.shopCount', { count: city.shopCount })}
      onPress={() => dispatch(setManualCity(city.code))}
    />
  ));
}
