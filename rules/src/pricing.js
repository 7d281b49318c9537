/** Returns the discount of `coupon` on `subtotalCents`. It never exceeds the subtotal. */
export function calculateDiscountCents(coupon, subtotalCents) {
  const discountCents =
    coupon.type === 'percent' ? Math.floor((subtotalCents * coupon.value) / 100) : coupon.value;
  return Math.min(discountCents, subtotalCents);
}

/** Prices an order. `coupon` is optional and must have passed `findCouponViolation`. */
export function calculateOrderPrice({ priceCents, qty, coupon }) {
  const subtotalCents = priceCents * qty;
  const discountCents = coupon ? calculateDiscountCents(coupon, subtotalCents) : 0;
  return { subtotalCents, discountCents, totalCents: subtotalCents - discountCents };
}

/**
 * Returns why `coupon` does not apply, as `{ code, shortfallCents? }`, or null when it applies.
 * `today` is a China date (YYYY-MM-DD).
 */
export function findCouponViolation(coupon, { shopId, subtotalCents, today }) {
  if (coupon.shopId !== shopId) return { code: 'COUPON_WRONG_SHOP' };
  if (today > coupon.validTo) return { code: 'COUPON_EXPIRED' };
  if (today < coupon.validFrom) return { code: 'COUPON_NOT_STARTED' };
  if (subtotalCents < coupon.minSpendCents) {
    return { code: 'COUPON_BELOW_MIN_SPEND', shortfallCents: coupon.minSpendCents - subtotalCents };
  }
  return null;
}

/**
 * Returns the `coupons` that apply to `purchase` (`{ shopId, subtotalCents, today }`), ordered by
 * descending discount and then by ascending `validTo`.
 */
export function rankApplicableCoupons(coupons, purchase) {
  const getDiscount = (coupon) => calculateDiscountCents(coupon, purchase.subtotalCents);
  return coupons
    .filter((coupon) => findCouponViolation(coupon, purchase) === null)
    .sort(
      (a, b) => getDiscount(b) - getDiscount(a) || Date.parse(a.validTo) - Date.parse(b.validTo),
    );
}
