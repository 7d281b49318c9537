import { arrangeCityOffers, truncateCityOffers } from '@milepost/rules/offerLists';
import { lruMemoize } from '@reduxjs/toolkit';
import { fetchCityList } from '../../../api/fetchCityList';
import { useApiQuery } from '../../common/useApiQuery';
import { useBrowsingCity } from '../city/useBrowsingCity';

const NO_OFFERS = { shopsById: new Map(), offersBySort: { nearest: [], newest: [] } };

// Memoized outside React, so that the offer list reuses the result computed for Home.
const arrangeOffersOnce = lruMemoize((offerList, city, position) =>
  arrangeCityOffers(offerList, { city, position }),
);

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

  const arrangedOffers = query.data ? arrangeOffersOnce(query.data, city, position) : NO_OFFERS;
  return { query, ...arrangedOffers };
}
