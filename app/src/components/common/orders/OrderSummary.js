// PLACEHOLDER { order, totalLabel }: a Card with the item, car, addresses or parcel route, note and price breakdown. Both editions use it.
export function OrderSummary() {
  return null;
}
