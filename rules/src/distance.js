export const NEARBY_RADIUS_KM = 20;
const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance between two `{ lat, lng }` points. */
export function calculateDistanceKm(from, to) {
  const latitudeTerm = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm =
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
    Math.cos(to.lat * RADIANS_PER_DEGREE) *
    Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(latitudeTerm + longitudeTerm)));
}

/** Returns the length in km of one degree of `lat` and of `lng` at `position`. */
export function getKmPerDegree(position) {
  const lat = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;
  return { lat, lng: lat * Math.cos(position.lat * RADIANS_PER_DEGREE) };
}

/** Returns a copy of `points`, nearest to `origin` first. */
export function sortByDistance(points, origin) {
  return points
    .map((point) => ({ point, distanceKm: calculateDistanceKm(origin, point) }))
    .sort((a, b) => a.distanceKm - b.distanceKm)
    .map(({ point }) => point);
}
