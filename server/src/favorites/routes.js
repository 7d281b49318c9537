import { FAVORITE_TARGET_TYPES } from '@milepost/rules/enums';
import { instantSchema } from '@milepost/rules/fields/dates';
import { idSchema } from '@milepost/rules/fields/identifiers';
import { defineInteger } from '@milepost/rules/fields/numbers';
import { defineOptional } from '@milepost/rules/fields/optional';
import { MAX_PRICE_CENTS } from '@milepost/rules/limits';
import { z } from 'zod';
import { noContentSchema } from '../http/commonSchemas.js';
import { pageQuerySchema } from '../http/pagination.js';
import {
  deleteFavorite,
  deleteUnavailableFavorites,
  listFavoriteIds,
  listFavorites,
  TARGET_TYPES_BY_GROUP,
} from './favorites.js';
import { favoriteIdsResponse, favoritePageResponse, favoriteResponse } from './responses.js';
import { saveFavorite } from './saveFavorite.js';

const config = { access: 'customer' };
const tags = ['Favorites'];

const targetParamsSchema = z.object({
  targetType: z.enum(FAVORITE_TARGET_TYPES),
  targetId: idSchema,
});

const favoriteQuerySchema = pageQuerySchema.extend({
  group: defineOptional(z.enum(Object.keys(TARGET_TYPES_BY_GROUP))),
});

const restoredFieldsSchema = z.object({
  savedPriceCents: defineOptional(defineInteger({ min: 0, max: MAX_PRICE_CENTS })),
  createdAt: defineOptional(instantSchema).describe('Restores a removed entry, available or not'),
});

export function registerFavoriteRoutes(api, context) {
  api.get(
    '/favorites',
    {
      config,
      schema: {
        summary: 'List my favorites, newest first',
        tags,
        querystring: favoriteQuerySchema,
        response: { 200: favoritePageResponse },
      },
    },
    ({ actor, query }) => listFavorites(context, actor.userId, query),
  );

  api.get(
    '/favorites/ids',
    {
      config,
      schema: {
        summary: 'List the targets of all my favorites',
        tags,
        response: { 200: favoriteIdsResponse },
      },
    },
    ({ actor }) => listFavoriteIds(context, actor.userId),
  );

  api.put(
    '/favorites/:targetType/:targetId',
    {
      config,
      schema: {
        summary: 'Save a favorite, or undo its removal',
        tags,
        params: targetParamsSchema,
        body: restoredFieldsSchema,
        response: { 200: favoriteResponse, 201: favoriteResponse },
      },
    },
    async ({ actor, params, body }, reply) => {
      const { favorite, isCreated } = await saveFavorite(context, actor.userId, params, body);
      return reply.status(isCreated ? 201 : 200).send(favorite);
    },
  );

  api.delete(
    '/favorites/:targetType/:targetId',
    {
      config,
      schema: {
        summary: 'Remove a favorite, if it is saved',
        tags,
        params: targetParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor, params }, reply) => {
      await deleteFavorite(context, actor.userId, params);
      return reply.status(204).send();
    },
  );

  api.delete(
    '/favorites/unavailable',
    {
      config,
      schema: {
        summary: 'Remove every favorite that is no longer available',
        tags,
        response: { 204: noContentSchema },
      },
    },
    async ({ actor }, reply) => {
      await deleteUnavailableFavorites(context, actor.userId);
      return reply.status(204).send();
    },
  );
}
