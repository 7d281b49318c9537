import { shopChangesSchema, shopSchema } from '@milepost/rules/schemas/shop';
import { getMerchantShop, registerShop, updateShop } from './merchantShop.js';
import { merchantShopResponse } from './responses.js';

const config = { access: 'merchant' };
const tags = ['Merchant shop'];

export function registerMerchantShopRoutes(api, context) {
  api.get('/merchant/shop', {
    config,
    schema: { summary: 'Read your shop', tags, response: { 200: merchantShopResponse } },
    handler: ({ actor }) => getMerchantShop(context, actor.userId),
  });

  api.post('/merchant/shop', {
    config,
    schema: {
      summary: 'Register your shop and submit it for approval',
      tags,
      body: shopSchema,
      response: { 201: merchantShopResponse },
    },
    handler: async ({ actor, body }, reply) =>
      reply.status(201).send(await registerShop(context, actor.userId, body)),
  });

  api.patch('/merchant/shop', {
    config,
    schema: {
      summary: 'Edit your shop',
      description:
        'A new name or licence returns the shop to Submitted, as does any edit of a Rejected shop.',
      tags,
      body: shopChangesSchema,
      response: { 200: merchantShopResponse },
    },
    handler: ({ actor, body }) => updateShop(context, actor.userId, body),
  });
}
