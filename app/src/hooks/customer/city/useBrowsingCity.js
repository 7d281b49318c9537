// PLACEHOLDER () => { city, position, getDistanceKm(point) }. `city` is a rules/regions city or null; `position` is { lat, lng } or null (denied, unavailable); getDistanceKm returns null without a position.
export function useBrowsingCity() {
  return { city: null, position: null, getDistanceKm: () => null };
}
