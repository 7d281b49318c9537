import townCoordinatesByCity from './data/cityPoints.json' with { type: 'json' };
import { calculateDistanceKm, NEARBY_RADIUS_KM } from './distance.js';
import { findCity } from './regions.js';

// Each city's towns are one flat array: [lat × 100, lng × 100, …].
const COORDINATE_SCALE = 100;
const MIN_KM_PER_LATITUDE_DEGREE = 111;
const MAX_DETECTION_DISTANCE_KM = 60;
const PIN_TOLERANCE_KM = 200;
// The extra 100 m covers the error of treating the ground as a plane.
const LISTING_RADIUS_KM = NEARBY_RADIUS_KM + 0.1;

/** Returns `{ cityCode, lat, lng, distanceKm }` for each town within `radiusKm`, nearest first. */
function findTownsWithin(position, radiusKm) {
  const maxLatitudeDifference = radiusKm / MIN_KM_PER_LATITUDE_DEGREE;
  const towns = [];
  for (const [cityCode, coordinates] of Object.entries(townCoordinatesByCity)) {
    for (let index = 0; index < coordinates.length; index += 2) {
      const lat = coordinates[index] / COORDINATE_SCALE;
      if (Math.abs(lat - position.lat) > maxLatitudeDifference) continue;

      const lng = coordinates[index + 1] / COORDINATE_SCALE;
      const distanceKm = calculateDistanceKm(position, { lat, lng });
      if (distanceKm <= radiusKm) towns.push({ cityCode, lat, lng, distanceKm });
    }
  }
  return towns.sort((a, b) => a.distanceKm - b.distanceKm);
}

/** Returns the city (as in CITIES) of the nearest town, or undefined when no town is near. */
export function detectCity(position) {
  const [nearestTown] = findTownsWithin(position, MAX_DETECTION_DISTANCE_KM);
  return findCity(nearestTown?.cityCode);
}

/**
 * Returns true when `otherTown` is nearer than `town` from every point within LISTING_RADIUS_KM of
 * the searched position, that is, when their perpendicular bisector lies outside that radius.
 */
function isAlwaysNearer(otherTown, town) {
  const bisectorDistanceKm =
    (town.distanceKm ** 2 - otherTown.distanceKm ** 2) / (2 * calculateDistanceKm(town, otherTown));
  return bisectorDistanceKm > LISTING_RADIUS_KM;
}

/** Returns the sorted codes of the cities that `detectCity` may give within 20 km of `position`. */
export function findNearbyCityCodes(position) {
  const towns = findTownsWithin(position, MAX_DETECTION_DISTANCE_KM + LISTING_RADIUS_KM);
  const cityCodes = towns
    .filter((town) => !towns.some((otherTown) => isAlwaysNearer(otherTown, town)))
    .map((town) => town.cityCode);
  return [...new Set(cityCodes)].sort();
}

/**
 * Returns whether `position` can be inside the city. The tolerance around the city's towns grows,
 * up to double, with the distance to the nearest town of any city, because the west has few towns.
 */
export function isPositionPlausible(position, cityCode) {
  const towns = findTownsWithin(position, 2 * PIN_TOLERANCE_KM);
  return towns.some(
    (town) =>
      town.cityCode === cityCode && town.distanceKm <= PIN_TOLERANCE_KM + towns[0].distanceKm,
  );
}
