import { defineOptional } from '@milepost/rules/fields/optional';
import { reviewSchema, starsSchema } from '@milepost/rules/schemas/review';
import { requireShopId } from '../http/accessControl.js';
import { idParamsSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { reviewResponse } from './responses.js';
import { createReview, listPublicShopReviews, listShopReviews } from './reviews.js';

const tags = ['Reviews'];
const reviewListSchema = {
  tags,
  querystring: pageQuerySchema.extend({ stars: defineOptional(starsSchema) }),
  response: { 200: definePage(reviewResponse) },
};

export function registerReviewRoutes(api, context) {
  api.post('/orders/:id/review', {
    config: { access: 'customer' },
    schema: {
      summary: 'Review a Completed order',
      tags,
      params: idParamsSchema,
      body: reviewSchema,
      response: { 201: reviewResponse },
    },
    handler: ({ actor, params, body }, reply) => {
      reply.status(201);
      return createReview(context, { orderId: params.id, userId: actor.userId }, body);
    },
  });

  api.get('/shops/:id/reviews', {
    config: { access: 'customer' },
    schema: {
      ...reviewListSchema,
      summary: 'List a shop’s reviews, newest first',
      params: idParamsSchema,
    },
    handler: ({ params, query }) => listPublicShopReviews(context, params.id, query),
  });

  api.get('/merchant/reviews', {
    config: { access: 'merchant' },
    schema: { ...reviewListSchema, summary: 'List my shop’s reviews, newest first' },
    handler: ({ actor, query }) => listShopReviews(context, requireShopId(actor), query),
  });
}
