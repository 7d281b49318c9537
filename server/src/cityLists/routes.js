import { PRODUCT_KINDS } from '@milepost/rules/enums';
import { cityCodeSchema } from '@milepost/rules/fields/geography';
import { defineOptional } from '@milepost/rules/fields/optional';
import { z } from 'zod';
import { listCityOffers } from '../catalog/publicOffers.js';
import { offerListResponse } from '../catalog/responses.js';
import { listCityShops } from '../shops/publicShops.js';
import { cityShopsResponse } from '../shops/responses.js';
import { createCityListCache } from './cityListCache.js';
import { sendCompressedBody } from './compressedBody.js';

// These requests carry no token, so the server cannot link a browsed city to a person.
const config = { access: 'public' };
const cityQuerySchema = z.object({ city: cityCodeSchema });
const notModifiedSchema = z.null().describe('The list still has the ETag sent in If-None-Match');

export function registerCityListRoutes(api, context) {
  const cache = createCityListCache(context);

  api.get('/shops', {
    config,
    schema: {
      summary: 'List all the shops in and just outside a city',
      tags: ['Shops'],
      querystring: cityQuerySchema,
      response: { 200: cityShopsResponse, 304: notModifiedSchema },
    },
    handler: async (request, reply) => {
      const { city: cityCode } = request.query;
      const body = await cache.getBody({
        listName: 'shops',
        cityCode,
        buildList: () => listCityShops(context, cityCode),
      });
      return sendCompressedBody(request, reply, body);
    },
  });

  api.get('/offers', {
    config,
    schema: {
      summary: 'List all the offers in and just outside a city',
      tags: ['Offers'],
      querystring: cityQuerySchema.extend({ kind: defineOptional(z.enum(PRODUCT_KINDS)) }),
      response: { 200: offerListResponse, 304: notModifiedSchema },
    },
    handler: async (request, reply) => {
      const { city: cityCode, kind } = request.query;
      const body = await cache.getBody({
        listName: `offers:${kind ?? 'all'}`,
        cityCode,
        buildList: () => listCityOffers(context, cityCode, kind),
      });
      return sendCompressedBody(request, reply, body);
    },
  });
}
