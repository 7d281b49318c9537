import { idParamsSchema } from '../http/commonSchemas.js';
import { definePage, pageQuerySchema } from '../http/pagination.js';
import { registerAdminNewsRoutes } from './adminRoutes.js';
import { getPublishedNews, listPublishedNews } from './publishedNews.js';
import { newsResponse } from './responses.js';

const config = { access: 'user' };
const tags = ['News'];

export function registerNewsRoutes(api, context) {
  api.get(
    '/news',
    {
      config,
      schema: {
        summary: 'List published news, newest first',
        tags,
        querystring: pageQuerySchema,
        response: { 200: definePage(newsResponse) },
      },
    },
    ({ query }) => listPublishedNews(context, query),
  );

  api.get(
    '/news/:id',
    {
      config,
      schema: {
        summary: 'Read a published news item',
        tags,
        params: idParamsSchema,
        response: { 200: newsResponse },
      },
    },
    ({ params }) => getPublishedNews(context, params.id),
  );

  registerAdminNewsRoutes(api, context);
}
