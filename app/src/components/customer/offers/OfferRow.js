// PLACEHOLDER { offer, shop, distanceKm, couponPriceCents, badge: { label, tone }, isUnavailable, trailing }: `offer` is an offerResponse row; opens ProductDetail or CouponDetail; `trailing` is a sibling control such as a heart.
export function OfferRow() {
  return null;
}
