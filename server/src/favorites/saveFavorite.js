import { MAX_FAVORITES } from '@milepost/rules/limits';
import { sql } from 'kysely';
import { assertBelowLimit } from '../database/assertBelowLimit.js';
import { runOwnerTransaction } from '../database/ownedRecords.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import {
  buildFavorite,
  isTargetAvailable,
  joinTarget,
  selectFavoriteRows,
} from './favoriteRows.js';

const FAVORITE_LIMIT = { max: MAX_FAVORITES, errorCode: 'FAVORITE_LIMIT_REACHED' };

/** Excludes a Draft, and everything of a shop that has never been approved. */
function wasTargetPublished() {
  return sql`(
    coalesce(products.status, coupons.status) is distinct from 'Draft'
    and exists (
      select from shop_decisions
      where shop_decisions.shop_id = shops.id and shop_decisions.status = 'Approved'
    )
  )`;
}

/** Returns the `priceCents` of `target` (null unless a product), or a 404 unless `condition` holds. */
function getTarget(db, { targetType, targetId }, condition) {
  const targetRow = sql`(select ${targetType}::text as target_type, ${targetId}::uuid as target_id)`;
  return joinTarget(db.selectFrom(targetRow.as('target')))
    .select('products.priceCents')
    .where(condition)
    .executeTakeFirstOrThrow(createNotFoundError);
}

async function insertFavorite(transaction, { userId, target, restoredFields, now }) {
  const { createdAt, savedPriceCents } = restoredFields;
  const condition = createdAt ? wasTargetPublished() : isTargetAvailable(now);
  const { priceCents } = await getTarget(transaction, target, condition);
  const favoritesQuery = transaction.selectFrom('favorites').where('userId', '=', userId);
  await assertBelowLimit(favoritesQuery, FAVORITE_LIMIT);

  await transaction
    .insertInto('favorites')
    .values({
      ...target,
      userId,
      savedPriceCents: target.targetType === 'product' ? (savedPriceCents ?? priceCents) : null,
      createdAt: new Date(createdAt ?? now),
    })
    .execute();
}

/**
 * Saves `target` unless it is already saved, and returns `{ favorite, isCreated }`. An undo passes
 * the removed entry's `createdAt` and `savedPriceCents` as `restoredFields`; its target may be
 * unavailable.
 */
export function saveFavorite({ db, clock }, userId, target, restoredFields) {
  return runOwnerTransaction(db, userId, async (transaction) => {
    const now = clock.now();
    if (restoredFields.createdAt && new Date(restoredFields.createdAt) > now) {
      throw new ApiError('FAVORITE_TIME_IN_FUTURE', { field: 'createdAt' });
    }

    const rowQuery = selectFavoriteRows(transaction, userId, now).where((eb) => eb.and(target));
    const existingRow = await rowQuery.executeTakeFirst();
    if (existingRow) return { favorite: buildFavorite(existingRow), isCreated: false };

    await insertFavorite(transaction, { userId, target, restoredFields, now });
    return { favorite: buildFavorite(await rowQuery.executeTakeFirstOrThrow()), isCreated: true };
  });
}
