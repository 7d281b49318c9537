import { USER_COUPON_STATES } from '@milepost/rules/enums';
import { z } from 'zod';
import { couponResponse } from '../catalog/responses.js';
import { timestampSchema } from '../http/commonSchemas.js';

/** A claimed coupon with its terms. `id` is the claim's ID. */
export const userCouponResponse = couponResponse
  .pick({
    id: true,
    shopId: true,
    title: true,
    type: true,
    value: true,
    minSpendCents: true,
    validFrom: true,
    validTo: true,
  })
  .extend({
    couponId: z.string(),
    userId: z.string(),
    shopName: z.string(),
    state: z.enum(USER_COUPON_STATES),
    claimedAt: timestampSchema,
  });

export const exhaustedCouponsResponse = z.object({
  items: z.array(z.object({ couponId: z.string() })),
  nextCursor: z.null(),
});
