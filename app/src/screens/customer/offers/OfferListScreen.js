import { useDeferredValue, useState } from 'react';
import { Screen } from '../../../components/common/layout/Screen';
import { CityGate } from '../../../components/customer/city/CityGate';
import { CityOfferList } from '../../../components/customer/offers/CityOfferList';
import { OfferListHeader } from '../../../components/customer/offers/OfferListHeader';
import { useCityOffers } from '../../../hooks/customer/offers/useCityOffers';

function buildInitialFilters({ kind = null, isSearching = false } = {}) {
  return { kind, sort: 'nearest', searchText: '', isSearching };
}

export function OfferListScreen({ route }) {
  const cityOffers = useCityOffers();
  const [filters, setFilters] = useState(buildInitialFilters(route.params));
  // The header responds first, and the rows follow in a later task. On mount they wait only for a
  // search, which builds an index.
  const listFilters = useDeferredValue(filters, filters.isSearching ? null : filters);

  function updateFilters(changes) {
    setFilters({ ...filters, ...changes });
  }

  return (
    <Screen
      query={cityOffers.query}
      header={<OfferListHeader filters={filters} onChange={updateFilters} />}
    >
      <CityGate>
        {listFilters && (
          <CityOfferList
            cityOffers={cityOffers}
            filters={listFilters}
            carId={route.params?.carId}
            onShowAllKinds={() => updateFilters({ kind: null })}
          />
        )}
      </CityGate>
    </Screen>
  );
}
