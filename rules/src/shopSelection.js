import { detectCity } from './cityDetection.js';
import { calculateDistanceKm, NEARBY_RADIUS_KM, sortByDistance } from './distance.js';
import { findDistrict } from './regions.js';

/**
 * Selects the `shops` of a city's list to display, nearest first, with the map area that holds them.
 * `scope` is 'nearby' (within 20 km of a `position` in `city`), 'noneNearby' (the whole city,
 * because nothing is that near) or 'city' (`position` is null or in another city).
 */
export function selectShopsToDisplay(shops, { city, position }) {
  const sortedShops = sortByDistance(shops, position ?? city);
  const isInCity = position !== null && detectCity(position)?.code === city.code;
  const nearbyShops = isInCity
    ? sortedShops.filter((shop) => calculateDistanceKm(position, shop) <= NEARBY_RADIUS_KM)
    : [];
  if (nearbyShops.length > 0) {
    return { scope: 'nearby', shops: nearbyShops, center: position, radiusKm: NEARBY_RADIUS_KM };
  }

  const cityShops = sortedShops.filter((shop) => shop.cityCode === city.code);
  return {
    scope: isInCity ? 'noneNearby' : 'city',
    shops: cityShops,
    center: { lat: city.lat, lng: city.lng },
    radiusKm: cityShops.reduce(
      (radiusKm, shop) => Math.max(radiusKm, Math.ceil(calculateDistanceKm(city, shop))),
      NEARBY_RADIUS_KM,
    ),
  };
}

/** Keeps `maxCount` of `shops`: first those that `selectShopsToDisplay` selects, in its order. */
export function truncateShops(shops, { city, position }, maxCount) {
  const displayedShops = selectShopsToDisplay(shops, { city, position }).shops;
  return [...new Set([...displayedShops, ...shops])].slice(0, maxCount);
}

/**
 * Returns the `shops` that can pick up a parcel at the address `sender`, nearest first. Each has a
 * `distanceKm` from the address's pin. Without a pin it is null, and the city's center sets the order.
 */
export function listParcelShops(shops, sender) {
  const { city } = findDistrict(sender.regionCode);
  const hasPin = sender.lat !== null;
  const parcelShops = shops.filter((shop) => shop.acceptsParcels && shop.cityCode === city.code);
  return sortByDistance(parcelShops, hasPin ? sender : city).map((shop) => ({
    ...shop,
    distanceKm: hasPin ? calculateDistanceKm(sender, shop) : null,
  }));
}
