import { useUnusedCoupons } from '../coupons/useUnusedCoupons';

/** Returns the customer's Unused claim of `coupon` as `heldCoupon`, if there is one. */
export function useHeldCoupon(coupon) {
  const { data, isLoading } = useUnusedCoupons({ shopId: coupon.shopId });
  return { heldCoupon: data?.items.find(({ couponId }) => couponId === coupon.id), isLoading };
}
