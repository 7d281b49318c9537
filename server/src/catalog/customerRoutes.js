import { idParamsSchema } from '../http/commonSchemas.js';
import { getCouponDetail, getProductDetail, listShopOffers } from './publicOffers.js';
import { couponDetailResponse, offerListResponse, productDetailResponse } from './responses.js';

const config = { access: 'customer' };

function defineReadSchema(summary, responseSchema) {
  return { summary, tags: ['Offers'], params: idParamsSchema, response: { 200: responseSchema } };
}

export function registerCustomerCatalogRoutes(api, context) {
  api.get('/shops/:id/offers', {
    config,
    schema: defineReadSchema('List all of a shop’s offers', offerListResponse),
    handler: ({ params }) => listShopOffers(context, params.id),
  });

  api.get('/products/:id', {
    config,
    schema: defineReadSchema('Read a product, with its shop and coupons', productDetailResponse),
    handler: ({ actor, params }) => getProductDetail(context, actor.userId, params.id),
  });

  api.get('/coupons/:id', {
    config,
    schema: defineReadSchema('Read a coupon, with its shop', couponDetailResponse),
    handler: ({ actor, params }) => getCouponDetail(context, actor.userId, params.id),
  });
}
