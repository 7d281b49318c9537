import { getChinaDate } from '@milepost/rules/chinaTime';
import { sql } from 'kysely';
import { fetchPage } from '../http/pagination.js';
import { buildReviewedShopName } from '../shops/visibility.js';

function buildStateExpression(today) {
  return sql`case when state = 'Unused' and valid_to < ${today} then 'Expired' else state end`;
}

/** Selects the claims of `userId` with their terms, and their state on the China date `today`. */
export function selectUserCoupons(db, userId, today) {
  return db
    .selectFrom('userCoupons')
    .innerJoin('coupons', 'coupons.id', 'couponId')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(['userCoupons.id', 'couponId', 'userId', 'claimedAt'])
    .select(['title', 'type', 'value', 'minSpendCents', 'validFrom', 'validTo'])
    .select([
      'shopId',
      buildReviewedShopName().as('shopName'),
      buildStateExpression(today).as('state'),
    ])
    .where('userId', '=', userId);
}

export function listUserCoupons({ db, clock }, userId, { state, shopId, ...page }) {
  const today = getChinaDate(clock.now());
  let query = selectUserCoupons(db, userId, today);
  if (state) query = query.where(buildStateExpression(today), '=', state);
  if (shopId) query = query.where('shopId', '=', shopId);

  const direction = state === 'Used' || state === 'Expired' ? 'desc' : 'asc';
  return fetchPage(query, page, { sortColumn: 'validTo', idColumn: 'userCoupons.id', direction });
}

/** Lists the coupons, not yet ended, that `userId` has claimed `perUserLimit` times. */
export async function listExhaustedCoupons({ db, clock }, userId) {
  const items = await db
    .selectFrom('userCoupons')
    .innerJoin('coupons', 'coupons.id', 'couponId')
    .select('couponId')
    .where('userId', '=', userId)
    .where('validTo', '>=', getChinaDate(clock.now()))
    .groupBy(['couponId', 'perUserLimit'])
    .having((eb) => eb(eb.fn.countAll(), '>=', eb.ref('perUserLimit')))
    .orderBy('couponId')
    .execute();
  return { items, nextCursor: null };
}
