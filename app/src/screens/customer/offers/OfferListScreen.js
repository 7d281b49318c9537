import { useRef, useState } from 'react';
import { QueryListWithHeader } from '../../../components/common/layout/QueryListWithHeader';
import { Screen } from '../../../components/common/layout/Screen';
import { CityGate } from '../../../components/customer/city/CityGate';
import { NoOffersState } from '../../../components/customer/offers/NoOffersState';
import { OfferListHeader } from '../../../components/customer/offers/OfferListHeader';
import { OfferRow } from '../../../components/customer/offers/OfferRow';
import { SelectedCarLabel } from '../../../components/customer/offers/SelectedCarLabel';
import { SendParcelCard } from '../../../components/customer/offers/SendParcelCard';
import { useCouponPricing } from '../../../hooks/customer/offers/useCouponPricing';
import { useOfferSearch } from '../../../hooks/customer/offers/useOfferSearch';

function buildInitialFilters({ kind = null, searchText = '', isSearching = false } = {}) {
  return { kind, sort: 'nearest', searchText, isSearching: isSearching || searchText !== '' };
}

export function OfferListScreen({ route }) {
  const carId = route.params?.carId;
  const listRef = useRef(null);
  const [filters, setFilters] = useState(buildInitialFilters(route.params));
  const { query, shopsById, offers } = useOfferSearch(filters);
  const getCouponPriceCents = useCouponPricing(query.data?.items);

  function updateFilters(changes) {
    setFilters({ ...filters, ...changes });
    listRef.current?.scrollToTop({ animated: false });
  }

  function renderListHeader() {
    if (filters.kind === 'mailing') return <SendParcelCard />;
    return carId ? <SelectedCarLabel carId={carId} /> : null;
  }

  function renderOffer({ item: offer }) {
    const shop = shopsById.get(offer.shopId);
    return (
      <OfferRow
        offer={offer}
        shop={shop}
        distanceKm={shop.distanceKm}
        couponPriceCents={getCouponPriceCents(offer)}
        carId={carId}
      />
    );
  }

  return (
    <Screen query={query} header={<OfferListHeader filters={filters} onChange={updateFilters} />}>
      <CityGate>
        <QueryListWithHeader
          ref={listRef}
          query={query}
          items={offers}
          renderItem={renderOffer}
          ListHeaderComponent={renderListHeader()}
          emptyState={
            <NoOffersState
              query={query}
              shopsById={shopsById}
              filters={filters}
              onShowAllKinds={() => updateFilters({ kind: null })}
            />
          }
        />
      </CityGate>
    </Screen>
  );
}
