import { selectShopsToDisplay } from '@milepost/rules/shopSelection';
import { api } from '../../../api/httpClient';
import { useApiQuery } from '../../common/useApiQuery';
import { useBrowsingCity } from '../city/useBrowsingCity';

/** Reads the shops in and just outside `city`, without a token. It is disabled without a `city`. */
export function useCityShops(city) {
  const { position } = useBrowsingCity();
  const params = { city: city?.code };

  function truncateData(data, maxRowCount) {
    if (data.items.length <= maxRowCount) return data;
    const displayedShops = selectShopsToDisplay(data.items, { city, position }).shops;
    const items = [...new Set([...displayedShops, ...data.items])].slice(0, maxRowCount);
    return { ...data, items };
  }

  return useApiQuery('/shops', {
    params,
    queryFn: ({ signal }) => api.get('/shops', { params, signal, isAnonymous: true }),
    enabled: Boolean(city),
    meta: { truncateData },
  });
}
