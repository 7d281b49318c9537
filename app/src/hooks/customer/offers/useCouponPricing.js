import { calculateCouponPriceCents } from '@milepost/rules/offerPrices';
import { useMemo } from 'react';
import { getToday } from '../../../utils/formatDates';
import { useApiQuery } from '../../common/useApiQuery';
import { useUnusedCoupons } from '../coupons/useUnusedCoupons';

/**
 * Returns `getCouponPriceCents(offer)` for the rows of an offer list. It counts the customer's Unused
 * coupons, and the coupons among `offers` that the customer may still claim.
 */
export function useCouponPricing(offers) {
  const unusedCoupons = useUnusedCoupons().data?.items;
  const exhaustedCoupons = useApiQuery('/me/coupons/exhausted').data?.items;

  return useMemo(() => {
    const exhaustedIds = new Set(exhaustedCoupons?.map(({ couponId }) => couponId));
    const claimableCoupons = (offers ?? []).filter(
      (offer) => offer.offerType === 'coupon' && !exhaustedIds.has(offer.id),
    );
    const coupons = claimableCoupons.concat(unusedCoupons ?? []);

    return function getCouponPriceCents(offer) {
      if (offer.offerType !== 'product') return null;
      const shopCoupons = coupons.filter((coupon) => coupon.shopId === offer.shopId);
      return calculateCouponPriceCents(offer, shopCoupons, getToday());
    };
  }, [offers, unusedCoupons, exhaustedCoupons]);
}
