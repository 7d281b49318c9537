import { idParamsSchema } from '../http/commonSchemas.js';
import { getPublicShop, listCitiesWithShops } from './publicShops.js';
import { citiesResponse, publicShopResponse } from './responses.js';

const tags = ['Shops'];

export function registerCustomerShopRoutes(api, context) {
  api.get('/cities', {
    config: { access: 'public' },
    schema: {
      summary: 'List the cities that have approved shops, most shops first',
      tags,
      response: { 200: citiesResponse },
    },
    handler: () => listCitiesWithShops(context),
  });

  api.get('/shops/:id', {
    config: { access: 'customer' },
    schema: {
      summary: 'Read an approved shop',
      tags,
      params: idParamsSchema,
      response: { 200: publicShopResponse },
    },
    handler: ({ params }) => getPublicShop(context, params.id),
  });
}
