// PLACEHOLDER
export function ListMap() {
  return null;
}
