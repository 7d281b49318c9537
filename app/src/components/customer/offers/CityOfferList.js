import { useEffect, useRef } from 'react';
import { useCouponPricing } from '../../../hooks/customer/offers/useCouponPricing';
import { useOfferSearch } from '../../../hooks/customer/offers/useOfferSearch';
import { QueryListWithHeader } from '../../common/layout/QueryListWithHeader';
import { NoOffersState } from './NoOffersState';
import { OfferRow } from './OfferRow';
import { SelectedCarLabel } from './SelectedCarLabel';
import { SendParcelCard } from './SendParcelCard';

/** The rows of `cityOffers`, from useCityOffers, that match `filters`. */
export function CityOfferList({ cityOffers, filters, carId, onShowAllKinds }) {
  const { query, shopsById } = cityOffers;
  const listRef = useRef(null);
  const offers = useOfferSearch(cityOffers, filters);
  const getCouponPriceCents = useCouponPricing(query.data?.items);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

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
          onShowAllKinds={onShowAllKinds}
        />
      }
    />
  );
}
