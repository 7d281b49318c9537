import { filterOffersByKind } from '@milepost/rules/offerFilters';
import { buildSearchIndex, searchOffers } from '@milepost/rules/offerLists';
import { useDeferredValue, useMemo } from 'react';
import { useCityOffers } from './useCityOffers';

/** Returns the browsed city's `offers` that match the filters, in the order of `sort`. */
export function useOfferSearch({ kind, sort, isSearching, searchText }) {
  const { query, shopsById, offersBySort } = useCityOffers();
  const deferredSearchText = useDeferredValue(searchText);

  // The index is built when the search field opens, so that a keystroke only compares strings.
  const searchIndex = useMemo(
    () => (isSearching && query.data ? buildSearchIndex(query.data) : null),
    [isSearching, query.data],
  );

  const offers = useMemo(() => {
    const kindOffers = filterOffersByKind(offersBySort[sort], kind);
    return searchIndex ? searchOffers(kindOffers, searchIndex, deferredSearchText) : kindOffers;
  }, [offersBySort, sort, kind, searchIndex, deferredSearchText]);

  return { query, shopsById, offers };
}
