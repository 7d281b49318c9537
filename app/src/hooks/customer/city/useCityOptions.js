import { searchCities } from '@milepost/rules/citySearch';
import { CITIES } from '@milepost/rules/regions';
import { useMemo } from 'react';
import { useCitiesWithShops } from './useCitiesWithShops';
import { useLanguage } from '../../../context/LanguageContext';

const SORT_PROPERTIES = { en: 'en', zh: 'py' };

function listCitiesAlphabetically(language) {
  const property = SORT_PROPERTIES[language];
  return [...CITIES].sort((a, b) => (a[property] < b[property] ? -1 : 1));
}

function buildSection(sectionName, cities) {
  return cities.map((city, index) => ({ city, sectionName: index === 0 ? sectionName : null }));
}

/**
 * Returns `{ city, sectionName }` for each city that matches `searchText`, those with shops first.
 * Only the first row of a section has a `sectionName`.
 */
export function useCityOptions(searchText) {
  const language = useLanguage();
  const citiesWithShops = useCitiesWithShops();

  return useMemo(() => {
    const citiesWithShopsByCode = new Map(citiesWithShops.map((city) => [city.code, city]));
    const matches = searchText.trim()
      ? searchCities(searchText)
      : listCitiesAlphabetically(language);
    const cities = matches.map((city) => citiesWithShopsByCode.get(city.code) ?? city);
    const servedCities = cities.filter((city) => city.shopCount);
    const otherCities = cities.filter((city) => !city.shopCount);
    return [
      ...buildSection('withShops', servedCities),
      ...buildSection(servedCities.length > 0 ? 'other' : 'all', otherCities),
    ];
  }, [citiesWithShops, language, searchText]);
}
