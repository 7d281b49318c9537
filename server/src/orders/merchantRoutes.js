import { mailingFeeSchema } from '@milepost/rules/schemas/mailing';
import {
  orderCompletionSchema,
  orderLookupSchema,
  orderRejectionSchema,
} from '@milepost/rules/schemas/order';
import { requireShopId } from '../http/accessControl.js';
import { idParamsSchema } from '../http/commonSchemas.js';
import { definePage } from '../http/pagination.js';
import { getMerchantOrder, getMerchantSummary, listMerchantOrders } from './merchantOrders.js';
import { orderListQuerySchema } from './querySchemas.js';
import { completeOrder, lookUpOrder } from './redemption.js';
import { merchantOrderResponse, merchantSummaryResponse } from './responses.js';
import { acceptOrder, adjustMailingFee, rejectOrder } from './transitions.js';

const config = { access: 'merchant' };
const tags = ['Merchant orders'];
const singleOrderSchema = {
  tags,
  params: idParamsSchema,
  response: { 200: merchantOrderResponse },
};

function getOrderSelector({ params, actor }) {
  return { id: params.id, shopId: requireShopId(actor) };
}

export function registerMerchantOrderRoutes(api, context) {
  api.get('/merchant/orders', {
    config,
    schema: {
      summary: 'List the shop’s orders; q matches number, plate or phone',
      description: 'Oldest first for the status Pending, and newest first otherwise.',
      tags,
      querystring: orderListQuerySchema,
      response: { 200: definePage(merchantOrderResponse) },
    },
    handler: ({ actor, query }) => listMerchantOrders(context, requireShopId(actor), query),
  });

  api.get('/merchant/orders/summary', {
    config,
    schema: {
      summary: 'Count the shop’s open orders and identify the newest Pending one',
      tags,
      response: { 200: merchantSummaryResponse },
    },
    handler: ({ actor }) => getMerchantSummary(context, requireShopId(actor)),
  });

  api.post('/merchant/orders/lookup', {
    config,
    schema: {
      summary: 'Find an open order by its redemption code',
      tags,
      body: orderLookupSchema,
      response: { 200: merchantOrderResponse },
    },
    handler: ({ actor, body }) => lookUpOrder(context, requireShopId(actor), body),
  });

  api.get('/merchant/orders/:id', {
    config,
    schema: { ...singleOrderSchema, summary: 'Read one of the shop’s orders' },
    handler: (request) => getMerchantOrder(context, getOrderSelector(request)),
  });

  api.post('/merchant/orders/:id/accept', {
    config,
    schema: { ...singleOrderSchema, summary: 'Accept a Pending order' },
    handler: (request) => acceptOrder(context, getOrderSelector(request)),
  });

  api.post('/merchant/orders/:id/reject', {
    config,
    schema: { ...singleOrderSchema, summary: 'Reject a Pending order', body: orderRejectionSchema },
    handler: (request) => rejectOrder(context, getOrderSelector(request), request.body),
  });

  api.post('/merchant/orders/:id/complete', {
    config,
    schema: {
      ...singleOrderSchema,
      summary: 'Complete an Accepted order with its redemption code',
      body: orderCompletionSchema,
    },
    handler: (request) => completeOrder(context, getOrderSelector(request), request.body),
  });

  api.post('/merchant/orders/:id/fee', {
    config,
    schema: {
      ...singleOrderSchema,
      summary: 'Adjust the fee of an open mailing order',
      body: mailingFeeSchema,
    },
    handler: (request) => adjustMailingFee(context, getOrderSelector(request), request.body),
  });
}
