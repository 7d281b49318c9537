import { mailingOrderSchema } from '@milepost/rules/schemas/mailing';
import { orderCancellationSchema, orderSchema } from '@milepost/rules/schemas/order';
import { idParamsSchema } from '../http/commonSchemas.js';
import { getIdempotencyKey, idempotencyHeadersSchema } from '../http/idempotency.js';
import { definePage } from '../http/pagination.js';
import { getCustomerOrder, getCustomerSummary, listCustomerOrders } from './customerOrders.js';
import { placeMailingOrder, placeProductOrder } from './placeOrder.js';
import { orderListQuerySchema } from './querySchemas.js';
import { customerOrderResponse, customerSummaryResponse } from './responses.js';
import { cancelOrder } from './transitions.js';

const config = { access: 'customer' };
const tags = ['Orders'];

function getPlacement(request) {
  return {
    customer: request.actor,
    input: request.body,
    idempotencyKey: getIdempotencyKey(request),
  };
}

function getOrderSelector({ params, actor }) {
  return { id: params.id, userId: actor.userId };
}

export function registerCustomerOrderRoutes(api, context) {
  api.post('/orders', {
    config,
    schema: {
      summary: 'Order a product',
      tags,
      headers: idempotencyHeadersSchema,
      body: orderSchema,
      response: { 201: customerOrderResponse },
    },
    handler: (request, reply) => {
      reply.status(201);
      return placeProductOrder(context, getPlacement(request));
    },
  });

  api.post('/orders/mailing', {
    config,
    schema: {
      summary: 'Order a parcel pickup',
      tags,
      headers: idempotencyHeadersSchema,
      body: mailingOrderSchema,
      response: { 201: customerOrderResponse },
    },
    handler: (request, reply) => {
      reply.status(201);
      return placeMailingOrder(context, getPlacement(request));
    },
  });

  api.get('/orders', {
    config,
    schema: {
      summary: 'List my orders, newest first; q matches number, title, shop or plate',
      tags,
      querystring: orderListQuerySchema,
      response: { 200: definePage(customerOrderResponse) },
    },
    handler: ({ actor, query }) => listCustomerOrders(context, actor.userId, query),
  });

  api.get('/orders/summary', {
    config,
    schema: {
      summary: 'Read my open orders and the latest changes made by shops',
      tags,
      response: { 200: customerSummaryResponse },
    },
    handler: ({ actor }) => getCustomerSummary(context, actor.userId),
  });

  api.get('/orders/:id', {
    config,
    schema: {
      summary: 'Read one of my orders',
      tags,
      params: idParamsSchema,
      response: { 200: customerOrderResponse },
    },
    handler: (request) => getCustomerOrder(context, getOrderSelector(request)),
  });

  api.post('/orders/:id/cancel', {
    config,
    schema: {
      summary: 'Cancel a Pending order',
      tags,
      params: idParamsSchema,
      body: orderCancellationSchema,
      response: { 200: customerOrderResponse },
    },
    handler: (request) => cancelOrder(context, getOrderSelector(request), request.body),
  });
}
