import { idSchema } from '@milepost/rules/fields/identifiers';
import { historyEntrySchema, historyEntryUpdateSchema } from '@milepost/rules/schemas/car';
import { idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import {
  createHistoryEntry,
  deleteHistoryEntry,
  listHistory,
  updateHistoryEntry,
} from './history.js';
import { historyEntryResponse } from './responses.js';

const config = { access: 'customer' };
const tags = ['Cars'];

const entryParamsSchema = idParamsSchema.extend({ entryId: idSchema });

function getRequestIds({ actor, params }) {
  return { ownerId: actor.userId, carId: params.id, entryId: params.entryId };
}

export function registerHistoryRoutes(api, context) {
  api.get(
    '/cars/:id/history',
    {
      config,
      schema: {
        summary: 'List a car’s completed orders and the owner’s entries, newest first',
        tags,
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: definePage(historyEntryResponse) },
      },
    },
    (request) => listHistory(context, getRequestIds(request), request.query),
  );

  api.post(
    '/cars/:id/history',
    {
      config,
      schema: {
        summary: 'Add an entry for work done elsewhere',
        tags,
        params: idParamsSchema,
        body: historyEntrySchema,
        response: { 201: historyEntryResponse },
      },
    },
    async (request, reply) => {
      const entry = await createHistoryEntry(context, getRequestIds(request), request.body);
      return reply.status(201).send(entry);
    },
  );

  api.patch(
    '/cars/:id/history/:entryId',
    {
      config,
      schema: {
        summary: 'Edit an entry; that of an order takes only mileageKm and isService',
        tags,
        params: entryParamsSchema,
        body: historyEntryUpdateSchema,
        response: { 200: historyEntryResponse },
      },
    },
    (request) => updateHistoryEntry(context, getRequestIds(request), request.body),
  );

  api.delete(
    '/cars/:id/history/:entryId',
    {
      config,
      schema: {
        summary: 'Delete one of the owner’s entries',
        tags,
        params: entryParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteHistoryEntry(context, getRequestIds(request));
      return reply.status(204).send();
    },
  );
}
