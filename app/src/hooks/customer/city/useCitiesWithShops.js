import { findCity } from '@milepost/rules/regions';
import { api } from '../../../api/httpClient';
import { useApiQuery } from '../../common/useApiQuery';

const NO_CITIES = [];

function attachCities({ items }) {
  return items.map(({ cityCode, shopCount }) => ({ ...findCity(cityCode), shopCount }));
}

/** Returns the cities that have shops, each with its `shopCount`, most shops first. */
export function useCitiesWithShops() {
  const { data } = useApiQuery('/cities', {
    queryFn: ({ signal }) => api.get('/cities', { signal, isAnonymous: true }),
    select: attachCities,
  });
  return data ?? NO_CITIES;
}
