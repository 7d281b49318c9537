import { arrangeCityOffers, truncateCityOffers } from '@milepost/rules/offerLists';
import { useMemo } from 'react';
import { fetchCityList } from '../../../api/fetchCityList';
import { useApiQuery } from '../../common/useApiQuery';
import { useBrowsingCity } from '../city/useBrowsingCity';

const NO_OFFERS = { shopsById: new Map(), offersBySort: { nearest: [], newest: [] } };

/** Returns the `query` of the browsed city's offers, with the result of `arrangeCityOffers`. */
export function useCityOffers({ enabled = true } = {}) {
  const { city, position } = useBrowsingCity();
  const params = { city: city?.code };
  const query = useApiQuery('/offers', {
    params,
    enabled: enabled && city !== null,
    queryFn: (queryContext) => fetchCityList('/offers', params, queryContext),
    // A deep comparison of thousands of rows would block the JavaScript thread.
    structuralSharing: false,
    meta: {
      truncateData: (offerList, maxRowCount) =>
        truncateCityOffers(offerList, { city, position }, maxRowCount),
    },
  });

  const arrangedOffers = useMemo(
    () => (query.data ? arrangeCityOffers(query.data, { city, position }) : NO_OFFERS),
    [query.data, city, position],
  );
  return { query, ...arrangedOffers };
}
