// PLACEHOLDER {}: says that the city has no shops and offers the cities that have some.
export function EmptyCityState() {
  return null;
}
