import { createPlaceholder, definePreparedQuery } from '../database/preparedStatements.js';
import { ApiError } from './ApiError.js';
import { hashToken } from './tokens.js';

const ACCESS_CHECKS = {
  authenticated: () => true,
  user: (actor) => actor.userId !== null,
  customer: (actor) => actor.roles?.includes('customer'),
  merchant: (actor) => actor.roles?.includes('merchant'),
  administrator: (actor) => actor.administratorId !== null,
};

const selectActor = definePreparedQuery('select_actor', (db) =>
  db
    .selectFrom('accessTokens')
    .innerJoin('sessions', 'sessions.id', 'accessTokens.sessionId')
    .leftJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('shops', 'shops.ownerId', 'sessions.userId')
    .select([
      'sessionId',
      'userId',
      'administratorId',
      'roles',
      'users.phone',
      'shops.id as shopId',
    ])
    .where('tokenHash', '=', createPlaceholder('tokenHash'))
    .where('accessTokens.expiresAt', '>', createPlaceholder('now')),
);

async function findActor({ db, clock }, accessToken) {
  const [actor] = await selectActor(db, { tokenHash: hashToken(accessToken), now: clock.now() });
  return actor;
}

/**
 * Enforces each route's `config.access`, which is 'public' or a key of ACCESS_CHECKS, and sets
 * `request.actor` to `{ sessionId, userId, administratorId, roles, phone, shopId }`.
 */
export function enforceAccessControl(api, context) {
  api.decorateRequest('actor', null);

  api.addHook('onRoute', ({ method, url, config }) => {
    if (config?.access !== 'public' && !ACCESS_CHECKS[config?.access]) {
      throw new Error(`${method} ${url} has an invalid config.access: ${config?.access}`);
    }
  });

  api.addHook('onRequest', async (request, reply) => {
    const { access } = request.routeOptions.config;
    if (access === 'public') return;
    // A phone's HTTP cache would otherwise keep the account's data on disk after sign-out.
    reply.header('cache-control', 'no-store');
    request.actor = await authenticateRequest(context, request);
    if (!ACCESS_CHECKS[access](request.actor)) throw new ApiError('WRONG_ROLE');
  });
}

/** Returns the actor for the bearer token of `request`, or throws INVALID_TOKEN. */
export async function authenticateRequest(context, request) {
  const accessToken = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const actor = accessToken && (await findActor(context, accessToken));
  if (!actor) throw new ApiError('INVALID_TOKEN');
  return actor;
}

/** Returns the ID of the merchant's shop, whatever its status. */
export function requireShopId(actor) {
  if (!actor.shopId) throw new ApiError('SHOP_NOT_REGISTERED');
  return actor.shopId;
}
