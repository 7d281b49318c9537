import { calculateDistanceKm, NEARBY_RADIUS_KM } from './distance.js';
import { normalizeInput, normalizeSearchText } from './text.js';

/** Returns a Map from shop ID to the shop with its `distanceKm`, for the shops that are in range. */
function measureShopsInRange(shops, { city, position }) {
  const shopsById = new Map();
  for (const shop of shops) {
    const distanceKm = calculateDistanceKm(position ?? city, shop);
    if (shop.cityCode === city.code || distanceKm <= NEARBY_RADIUS_KM) {
      shopsById.set(shop.id, { ...shop, distanceKm: position ? distanceKm : null });
    }
  }
  return shopsById;
}

/** Sorts the shops rather than their far more numerous offers. */
function sortByShopDistance(offers, shopsById) {
  const shops = [...shopsById.values()].sort((a, b) => a.distanceKm - b.distanceKm);
  const offersByShopId = new Map(shops.map((shop) => [shop.id, []]));
  for (const offer of offers) offersByShopId.get(offer.shopId).push(offer);
  return [...offersByShopId.values()].flat();
}

/**
 * Narrows a city's offer list to the shops in `city` or within 20 km of `position`. Returns
 * `{ shopsById, offersBySort: { nearest, newest } }`. When `position` is null, the range is measured
 * from the city's centre, distances are null, and both orders are newest first.
 */
export function arrangeCityOffers({ items, shops }, { city, position }) {
  const shopsById = measureShopsInRange(shops, { city, position });
  const newest = items.filter((offer) => shopsById.has(offer.shopId));
  const nearest = position ? sortByShopDistance(newest, shopsById) : newest;
  return { shopsById, offersBySort: { nearest, newest } };
}

/**
 * Keeps the first `maxRowCount` offers that the list shows at `location` (`{ city, position }`), in
 * their original order. A truncated list drops every other field, such as an ETag.
 */
export function truncateCityOffers(offerList, location, maxRowCount) {
  if (offerList.items.length <= maxRowCount) return offerList;

  const { offersBySort } = arrangeCityOffers(offerList, location);
  const keptOffers = new Set(offersBySort.nearest.slice(0, maxRowCount));
  const items = offerList.items.filter((offer) => keptOffers.has(offer));
  const shopIds = new Set(items.map((offer) => offer.shopId));
  const shops = offerList.shops.filter((shop) => shopIds.has(shop.id));
  return { items, shops, isTruncated: true };
}

/** Returns a Map from each offer to the normalized text of its title and its shop's name. */
export function buildSearchIndex({ items, shops }) {
  const shopNamesById = new Map(shops.map((shop) => [shop.id, normalizeSearchText(shop.name)]));
  return new Map(
    items.map((offer) => [
      offer,
      `${normalizeSearchText(offer.title)} ${shopNamesById.get(offer.shopId)}`,
    ]),
  );
}

/** Returns the `offers` that match every whitespace-separated term of `searchText`. */
export function searchOffers(offers, searchIndex, searchText) {
  const terms = normalizeInput(searchText).split(/\s+/).map(normalizeSearchText);
  return offers.filter((offer) => terms.every((term) => searchIndex.get(offer).includes(term)));
}
