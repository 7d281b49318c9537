// PLACEHOLDER ({ shopId } = {}) => query whose data.items are the account's Unused coupons.
export function useUnusedCoupons() {
  return { data: { items: [] } };
}
