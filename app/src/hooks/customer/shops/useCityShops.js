import { truncateShops } from '@milepost/rules/shopSelection';
import { fetchCityList } from '../../../api/fetchCityList';
import { useApiQuery } from '../../common/useApiQuery';
import { useBrowsingCity } from '../city/useBrowsingCity';

/** Reads the shops in and just outside `city`, without a token. It is disabled without a `city`. */
export function useCityShops(city) {
  const { position } = useBrowsingCity();
  const params = { city: city?.code };

  function truncateData(data, maxRowCount) {
    if (data.items.length <= maxRowCount) return data;
    // Without its ETag, the truncated copy is replaced in full by the next fetch.
    return { items: truncateShops(data.items, { city, position }, maxRowCount) };
  }

  return useApiQuery('/shops', {
    params,
    queryFn: (context) => fetchCityList('/shops', params, context),
    enabled: Boolean(city),
    meta: { truncateData },
  });
}
