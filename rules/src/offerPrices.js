import { calculateOrderPrice, rankApplicableCoupons } from './pricing.js';

/**
 * Returns the price of one unit of `product` with the best of `coupons`, or null when none lowers it
 * on the China date `today`.
 */
export function calculateCouponPriceCents({ shopId, priceCents }, coupons, today) {
  const [coupon] = rankApplicableCoupons(coupons, { shopId, subtotalCents: priceCents, today });
  const { discountCents, totalCents } = calculateOrderPrice({ priceCents, qty: 1, coupon });
  return discountCents > 0 ? totalCents : null;
}
