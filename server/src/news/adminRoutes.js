import { newsSchema, newsUpdateSchema } from '@milepost/rules/schemas/news';
import { idParamsSchema, noContentSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import {
  createNews,
  getNews,
  listNews,
  restoreNews,
  updateNews,
  withdrawNews,
} from './adminNews.js';
import { adminNewsResponse } from './responses.js';

const config = { access: 'administrator' };
const tags = ['News'];

export function registerAdminNewsRoutes(api, context) {
  api.get(
    '/admin/news',
    {
      config,
      schema: {
        summary: 'List news of every status, latest publication time first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: definePage(adminNewsResponse) },
      },
    },
    ({ query }) => listNews(context, query),
  );

  api.post(
    '/admin/news',
    {
      config,
      schema: {
        summary: 'Publish or schedule a news item',
        tags,
        body: newsSchema,
        response: { 201: adminNewsResponse },
      },
    },
    async ({ actor, body }, reply) =>
      reply.status(201).send(await createNews(context, actor.administratorId, body)),
  );

  api.get(
    '/admin/news/:id',
    {
      config,
      schema: {
        summary: 'Read a news item of any status',
        tags,
        params: idParamsSchema,
        response: { 200: adminNewsResponse },
      },
    },
    ({ params }) => getNews(context, params.id),
  );

  api.patch(
    '/admin/news/:id',
    {
      config,
      schema: {
        summary: 'Edit a news item',
        tags,
        params: idParamsSchema,
        body: newsUpdateSchema,
        response: { 200: adminNewsResponse },
      },
    },
    ({ actor, params, body }) => updateNews(context, actor.administratorId, params.id, body),
  );

  api.delete(
    '/admin/news/:id',
    {
      config,
      schema: {
        summary: 'Withdraw a news item; administrators can still read it',
        tags,
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ params }, reply) => {
      await withdrawNews(context, params.id);
      return reply.status(204).send();
    },
  );

  api.post(
    '/admin/news/:id/publish',
    {
      config,
      schema: {
        summary: 'Restore a withdrawn news item',
        tags,
        params: idParamsSchema,
        response: { 200: adminNewsResponse },
      },
    },
    ({ params }) => restoreNews(context, params.id),
  );
}
