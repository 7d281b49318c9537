import { BEST_COUPON, buildOrderQuote, listQuoteChanges } from '@milepost/rules/orderQuote';
import { useState } from 'react';
import { getToday } from '../../../utils/formatDates';

/**
 * Prices the chosen quantity and coupon against the latest `offer`. `changes` lists how the result
 * differs from the offer that the customer last acted on.
 */
export function useOrderQuote(offer, { qty = 1, userCouponId }) {
  const today = getToday();
  const [reviewed, setReviewed] = useState(() => {
    const attachedCoupon = offer.heldCoupons.find(({ id }) => id === userCouponId);
    const couponChoice = attachedCoupon?.couponId ?? BEST_COUPON;
    return { offer, selection: { requestedQty: qty, couponChoice, today } };
  });
  const reviewedQuote = buildOrderQuote(reviewed.offer, reviewed.selection);
  const quote = buildOrderQuote(offer, { ...reviewed.selection, today });

  /** Accepts the current quote, and applies `edits` to `requestedQty` or `couponChoice`. */
  function updateSelection(edits) {
    const selection = { ...reviewed.selection, requestedQty: quote.qty, today, ...edits };
    setReviewed({ offer, selection });
  }

  return { quote, reviewedQuote, changes: listQuoteChanges(reviewedQuote, quote), updateSelection };
}
