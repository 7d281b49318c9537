import { SHOP_STATUSES } from '@milepost/rules/enums';
import { defineOptional } from '@milepost/rules/fields/optional';
import { shopApprovalSchema, shopRejectionSchema } from '@milepost/rules/schemas/shop';
import { z } from 'zod';
import { idParamsSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { adminShopDetailResponse, adminShopResponse } from './responses.js';
import { decideRegistration, getRegistration, listRegistrations } from './shopApproval.js';

const config = { access: 'administrator' };
const tags = ['Shop approval'];
const detailSchema = { tags, params: idParamsSchema, response: { 200: adminShopDetailResponse } };

export function registerAdminShopRoutes(api, context) {
  function handleDecision({ actor, params, body }, status) {
    const { administratorId } = actor;
    return decideRegistration(context, { ...body, shopId: params.id, administratorId, status });
  }

  api.get('/admin/shops', {
    config,
    schema: {
      summary: 'List registrations: Submitted ones oldest first, others newest first',
      tags,
      querystring: pageQuerySchema.extend({ status: defineOptional(z.enum(SHOP_STATUSES)) }),
      response: { 200: definePage(adminShopResponse) },
    },
    handler: ({ query }) => listRegistrations(context, query),
  });

  api.get('/admin/shops/:id', {
    config,
    schema: { ...detailSchema, summary: 'Read a registration and its decisions' },
    handler: ({ params }) => getRegistration(context, params.id),
  });

  api.post('/admin/shops/:id/approve', {
    config,
    schema: { ...detailSchema, summary: 'Approve a shop', body: shopApprovalSchema },
    handler: (request) => handleDecision(request, 'Approved'),
  });

  api.post('/admin/shops/:id/reject', {
    config,
    schema: {
      ...detailSchema,
      summary: 'Reject a shop, or take an approved one off the network',
      body: shopRejectionSchema,
    },
    handler: (request) => handleDecision(request, 'Rejected'),
  });
}
