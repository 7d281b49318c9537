import { USER_COUPON_STATES } from '@milepost/rules/enums';
import { idSchema } from '@milepost/rules/fields/identifiers';
import { defineOptional } from '@milepost/rules/fields/optional';
import { z } from 'zod';
import { idParamsSchema } from '../http/commonSchemas.js';
import { getIdempotencyKey, idempotencyHeadersSchema } from '../http/idempotency.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { claimCoupon } from './claimCoupon.js';
import { exhaustedCouponsResponse, userCouponResponse } from './responses.js';
import { listExhaustedCoupons, listUserCoupons } from './userCoupons.js';

const config = { access: 'customer' };
const tags = ['Claimed coupons'];

const userCouponsQuerySchema = pageQuerySchema.extend({
  state: defineOptional(z.enum(USER_COUPON_STATES)),
  shopId: defineOptional(idSchema),
});

export function registerUserCouponRoutes(api, context) {
  api.post('/coupons/:id/claim', {
    config,
    schema: {
      summary: 'Claim a coupon',
      tags,
      params: idParamsSchema,
      headers: idempotencyHeadersSchema,
      response: { 201: userCouponResponse },
    },
    handler: (request, reply) => {
      const claim = { couponId: request.params.id, idempotencyKey: getIdempotencyKey(request) };
      reply.status(201);
      return claimCoupon(context, request.actor.userId, claim);
    },
  });

  api.get('/me/coupons', {
    config,
    schema: {
      summary: 'List my coupons by end date: soonest first, or latest first for Used and Expired',
      tags,
      querystring: userCouponsQuerySchema,
      response: { 200: definePage(userCouponResponse) },
    },
    handler: ({ actor, query }) => listUserCoupons(context, actor.userId, query),
  });

  api.get('/me/coupons/exhausted', {
    config,
    schema: {
      summary: 'List the current coupons whose per-user limit I have reached',
      tags,
      response: { 200: exhaustedCouponsResponse },
    },
    handler: ({ actor }) => listExhaustedCoupons(context, actor.userId),
  });
}
