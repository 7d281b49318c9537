// PLACEHOLDER { coupon }: a shop's coupon (with myClaimCount) as a dashed tinted ticket with a Claim button that claims in place.
export function CouponTicket() {
  return null;
}
