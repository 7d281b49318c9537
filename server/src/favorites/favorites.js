import { fetchPage } from '../http/pagination.js';
import {
  buildFavorite,
  isTargetAvailable,
  joinUserFavorites,
  selectFavoriteRows,
} from './favoriteRows.js';

export const TARGET_TYPES_BY_GROUP = { offers: ['product', 'coupon'], shops: ['shop'] };

function countFavorites(db, userId, now) {
  return joinUserFavorites(db, userId)
    .select(({ fn, not }) => [
      fn.countAll().filterWhere('targetType', 'in', TARGET_TYPES_BY_GROUP.offers).as('offers'),
      fn.countAll().filterWhere('targetType', 'in', TARGET_TYPES_BY_GROUP.shops).as('shops'),
      fn
        .countAll()
        .filterWhere(not(isTargetAvailable(now)))
        .as('unavailable'),
    ])
    .executeTakeFirstOrThrow();
}

export async function listFavorites({ db, clock }, userId, { group, ...pageQuery }) {
  const now = clock.now();
  let query = selectFavoriteRows(db, userId, now);
  if (group) query = query.where('targetType', 'in', TARGET_TYPES_BY_GROUP[group]);

  const [page, counts] = await Promise.all([
    fetchPage(query, pageQuery, { sortColumn: 'favorites.createdAt', idColumn: 'favorites.id' }),
    countFavorites(db, userId, now),
  ]);
  return { ...page, items: page.items.map(buildFavorite), counts };
}

export async function listFavoriteIds({ db }, userId) {
  const items = await db
    .selectFrom('favorites')
    .select(['targetType', 'targetId', 'savedPriceCents', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('targetType')
    .orderBy('targetId')
    .execute();
  return { items, nextCursor: null };
}

export async function deleteFavorite({ db }, userId, target) {
  await db
    .deleteFrom('favorites')
    .where((eb) => eb.and({ ...target, userId }))
    .execute();
}

export async function deleteUnavailableFavorites({ db, clock }, userId) {
  const unavailableIds = joinUserFavorites(db, userId)
    .select('favorites.id')
    .where(({ not }) => not(isTargetAvailable(clock.now())));
  await db.deleteFrom('favorites').where('id', 'in', unavailableIds).execute();
}
