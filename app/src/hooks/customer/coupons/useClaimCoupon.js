// PLACEHOLDER () => useApiMutation result; mutate(couponId, { onSuccess(userCoupon) }). Keeps the Idempotency-Key with the draft.
export function useClaimCoupon() {
  return { mutate() {} };
}
