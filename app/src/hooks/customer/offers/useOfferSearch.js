import { filterOffersByKind } from '@milepost/rules/offerFilters';
import { buildSearchIndex, searchOffers } from '@milepost/rules/offerLists';
import { useMemo } from 'react';

/** Given the result of useCityOffers, returns the offers that match the filters, sorted by `sort`. */
export function useOfferSearch({ query, offersBySort }, { kind, sort, isSearching, searchText }) {
  // The index is built when the search field opens, so that a keystroke only compares strings.
  const searchIndex = useMemo(
    () => (isSearching && query.data ? buildSearchIndex(query.data) : null),
    [isSearching, query.data],
  );

  return useMemo(() => {
    const kindOffers = filterOffersByKind(offersBySort[sort], kind);
    return searchIndex ? searchOffers(kindOffers, searchIndex, searchText) : kindOffers;
  }, [offersBySort, sort, kind, searchIndex, searchText]);
}
