// PLACEHOLDER {}: for Home; the open orders, each with its code one tap away.
export function OpenOrderCards() {
  return null;
}
