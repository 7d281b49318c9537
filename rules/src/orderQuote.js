import { MAX_ORDER_QTY } from './limits.js';
import {
  calculateDiscountCents,
  calculateOrderPrice,
  findCouponViolation,
  rankApplicableCoupons,
} from './pricing.js';

/** A coupon choice is one of these values, or a coupon's ID. */
export const BEST_COUPON = 'best';
export const NO_COUPON = 'none';

export function canClaimCoupon({ myClaimCount, perUserLimit, claimedQty, totalQty }) {
  return myClaimCount < perUserLimit && claimedQty < totalQty;
}

/** Lists each held or claimable coupon once. `userCouponId` is null for one not yet claimed. */
function listCouponOptions({ product, heldCoupons }) {
  const options = [
    ...heldCoupons.map((claim) => ({ ...claim, id: claim.couponId, userCouponId: claim.id })),
    ...product.coupons.filter(canClaimCoupon).map((coupon) => ({ ...coupon, userCouponId: null })),
  ];
  return options.filter((option) => option === options.find(({ id }) => id === option.id));
}

/** Orders the applicable `options` best first. An unclaimed coupon must beat the held ones. */
function rankCouponOptions(options, purchase) {
  const getClaimRank = (option) => (option.userCouponId ? 0 : 1);
  return rankApplicableCoupons(options, purchase)
    .map((option) => ({
      ...option,
      discountCents: calculateDiscountCents(option, purchase.subtotalCents),
    }))
    .sort((a, b) => b.discountCents - a.discountCents || getClaimRank(a) - getClaimRank(b));
}

/**
 * Prices a selection against `offer`, which is `{ product, heldCoupons }`. The quantity is limited
 * to the stock. `selectedCoupon` is the picked coupon or, if that is no longer offered, the best
 * one; it is also the applied `coupon` unless it has a `violation`.
 */
export function buildOrderQuote(offer, { requestedQty, couponChoice, today }) {
  const { shopId, priceCents, stock } = offer.product;
  const maxQty = Math.min(stock, MAX_ORDER_QTY);
  const qty = Math.max(1, Math.min(requestedQty, maxQty));
  const purchase = { shopId, subtotalCents: priceCents * qty, today };

  const options = listCouponOptions(offer).map((option) => ({
    ...option,
    violation: findCouponViolation(option, purchase),
  }));
  const applicableCoupons = rankCouponOptions(options, purchase);
  const inapplicableCoupons = options.filter((option) => option.violation);
  const bestCoupon = couponChoice === NO_COUPON ? undefined : applicableCoupons[0];
  const selectedCoupon = options.find(({ id }) => id === couponChoice) ?? bestCoupon;
  const coupon = selectedCoupon?.violation ? undefined : selectedCoupon;

  return {
    priceCents,
    stock,
    requestedQty,
    maxQty,
    qty,
    applicableCoupons,
    inapplicableCoupons,
    selectedCoupon,
    coupon,
    ...calculateOrderPrice({ priceCents, qty, coupon }),
  };
}

/** Lists what the customer must be told about `quote`, having last seen `previousQuote`. */
export function listQuoteChanges(previousQuote, quote) {
  const changes = [];
  if (quote.priceCents !== previousQuote.priceCents) {
    changes.push({ type: 'price', fromCents: previousQuote.priceCents, toCents: quote.priceCents });
  }
  if (quote.stock < quote.requestedQty) changes.push({ type: 'stock', stock: quote.stock });
  if (quote.coupon?.id !== previousQuote.coupon?.id) {
    const previousCoupon = previousQuote.coupon;
    if (previousCoupon && !quote.applicableCoupons.some(({ id }) => id === previousCoupon.id)) {
      changes.push({ type: 'couponRemoved', coupon: previousCoupon });
    }
    if (quote.coupon) changes.push({ type: 'couponApplied', coupon: quote.coupon });
  }
  if (quote.totalCents !== previousQuote.totalCents) {
    changes.push({ type: 'total', fromCents: previousQuote.totalCents, toCents: quote.totalCents });
  }
  return changes;
}
