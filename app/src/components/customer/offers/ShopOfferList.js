// PLACEHOLDER { shopId, ListHeaderComponent }: the QueryList of one shop's offers, for Shop detail.
export function ShopOfferList() {
  return null;
}
