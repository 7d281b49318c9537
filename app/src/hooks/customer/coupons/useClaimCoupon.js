import { useQueryClient } from '@tanstack/react-query';
import { api } from '../../../api/httpClient';
import { useApiMutation } from '../../common/useApiMutation';
import { useIdempotencyKey } from '../../common/useIdempotencyKey';
import { cacheUnusedCoupon } from './useUnusedCoupons';

/** `mutate(couponId, { onSuccess(userCoupon) })` claims a coupon. A retry never claims a second one. */
export function useClaimCoupon() {
  const queryClient = useQueryClient();
  const { prepareKeyHeaders, clearKey } = useIdempotencyKey();

  async function postClaim(couponId) {
    const draftKey = `claim:${couponId}`;
    const headers = await prepareKeyHeaders(draftKey);
    const userCoupon = await api.post(`/coupons/${couponId}/claim`, {}, { headers });
    clearKey(draftKey);
    return userCoupon;
  }

  return useApiMutation({
    async mutationFn(couponId) {
      const userCoupon = await postClaim(couponId);
      // A key left by a lost reply can return a claim that has been spent since.
      return userCoupon.state === 'Unused' ? userCoupon : postClaim(couponId);
    },
    onSuccess: (userCoupon) => cacheUnusedCoupon(queryClient, userCoupon),
    invalidates: ['/me/coupons', '/coupons', '/products'],
  });
}
