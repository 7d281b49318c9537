// PLACEHOLDER
export function DrawnMap() {
  return null;
}
