import { NEARBY_RADIUS_KM } from '@milepost/rules/distance';
import { useCouponPricing } from '../offers/useCouponPricing';

const FEATURED_OFFER_COUNT = 3;

/** Returns the first in-stock product of each of the first FEATURED_OFFER_COUNT shops in `offers`. */
function selectFeaturedOffers(offers) {
  const offersByShopId = new Map();
  for (const offer of offers) {
    const isOrderable = offer.offerType === 'product' && offer.lowStock !== 0;
    if (isOrderable && !offersByShopId.has(offer.shopId)) offersByShopId.set(offer.shopId, offer);
    if (offersByShopId.size === FEATURED_OFFER_COUNT) break;
  }
  return [...offersByShopId.values()];
}

function isRowNearby({ distanceKm }) {
  return distanceKm !== null && distanceKm <= NEARBY_RADIUS_KM;
}

/** Given the result of useCityOffers, returns `rows`, each the props of an OfferRow. */
export function useFeaturedOffers({ query, shopsById, offersBySort }) {
  const getCouponPriceCents = useCouponPricing(query.data?.items);
  const rows = selectFeaturedOffers(offersBySort.nearest).map((offer) => {
    const shop = shopsById.get(offer.shopId);
    const couponPriceCents = getCouponPriceCents(offer);
    return { offer, shop, distanceKm: shop.distanceKm, couponPriceCents };
  });
  return { rows, isNearby: rows.some(isRowNearby) };
}
