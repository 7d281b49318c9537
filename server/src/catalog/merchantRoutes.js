import { CATALOG_STATUSES } from '@milepost/rules/enums';
import { defineOptional } from '@milepost/rules/fields/optional';
import { couponChangesSchema, couponSchema } from '@milepost/rules/schemas/coupon';
import { productChangesSchema, productSchema } from '@milepost/rules/schemas/product';
import { z } from 'zod';
import { requireShopId } from '../http/accessControl.js';
import { idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import { getIdempotencyKey, idempotencyHeadersSchema } from '../http/idempotency.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { deleteDraft, delistItem, getItem, listItems } from './catalogItems.js';
import { createCoupon, publishCoupon, updateCoupon } from './merchantCoupons.js';
import { createProduct, publishProduct, updateProduct } from './merchantProducts.js';
import { couponResponse, productResponse } from './responses.js';

const config = { access: 'merchant' };
const tags = ['Merchant catalog'];

const PRODUCT_RESOURCE = {
  name: 'product',
  table: 'products',
  createSchema: productSchema,
  changesSchema: productChangesSchema,
  responseSchema: productResponse,
  createItem: createProduct,
  updateItem: updateProduct,
  publishItem: publishProduct,
};

const COUPON_RESOURCE = {
  name: 'coupon',
  table: 'coupons',
  createSchema: couponSchema,
  changesSchema: couponChangesSchema,
  responseSchema: couponResponse,
  createItem: createCoupon,
  updateItem: updateCoupon,
  publishItem: publishCoupon,
};

function registerResourceRoutes(api, context, resource) {
  const { name, table, responseSchema } = resource;
  const path = `/merchant/${table}`;
  const itemSchema = { tags, params: idParamsSchema, response: { 200: responseSchema } };
  const getItemKey = ({ actor, params }) => ({
    table,
    shopId: requireShopId(actor),
    id: params.id,
  });

  api.get(path, {
    config,
    schema: {
      summary: `List your ${table}, newest first`,
      tags,
      querystring: pageQuerySchema.extend({ status: defineOptional(z.enum(CATALOG_STATUSES)) }),
      response: { 200: definePage(responseSchema) },
    },
    handler: ({ actor, query }) =>
      listItems(context, { table, shopId: requireShopId(actor) }, query),
  });

  api.post(path, {
    config,
    schema: {
      summary: `Create a draft ${name}`,
      tags,
      headers: idempotencyHeadersSchema,
      body: resource.createSchema,
      response: { 201: responseSchema },
    },
    handler: async (request, reply) => {
      const fields = { ...request.body, idempotencyKey: getIdempotencyKey(request) };
      return reply.status(201).send(await resource.createItem(context, request.actor, fields));
    },
  });

  api.get(`${path}/:id`, {
    config,
    schema: { ...itemSchema, summary: `Read one of your ${table}` },
    handler: (request) => getItem(context, getItemKey(request)),
  });

  api.patch(`${path}/:id`, {
    config,
    schema: { ...itemSchema, summary: `Edit a ${name}`, body: resource.changesSchema },
    handler: ({ actor, params, body }) => resource.updateItem(context, actor, params.id, body),
  });

  api.delete(`${path}/:id`, {
    config,
    schema: {
      ...itemSchema,
      summary: `Delete a draft ${name}`,
      response: { 204: noContentSchema },
    },
    handler: async (request, reply) => {
      await deleteDraft(context, getItemKey(request));
      return reply.status(204).send();
    },
  });

  api.post(`${path}/:id/publish`, {
    config,
    schema: { ...itemSchema, summary: `Publish a ${name}` },
    handler: ({ actor, params }) => resource.publishItem(context, actor, params.id),
  });

  api.post(`${path}/:id/delist`, {
    config,
    schema: { ...itemSchema, summary: `Take a ${name} off sale` },
    handler: (request) => delistItem(context, getItemKey(request)),
  });
}

export function registerMerchantCatalogRoutes(api, context) {
  registerResourceRoutes(api, context, PRODUCT_RESOURCE);
  registerResourceRoutes(api, context, COUPON_RESOURCE);
}
