import { getChinaDate } from '@milepost/rules/chinaTime';
import { lockUser } from '../database/lockUser.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { isShopVisible } from '../shops/visibility.js';
import { selectUserCoupons } from './userCoupons.js';

function lockCoupon(transaction, couponId, userId) {
  const userClaimCount = transaction
    .selectFrom('userCoupons')
    .select((eb) => eb.fn.countAll().as('count'))
    .where((eb) => eb.and({ userId, couponId }));
  return transaction
    .selectFrom('coupons')
    .innerJoin('shops', 'shops.id', 'shopId')
    .selectAll('coupons')
    .select([isShopVisible().as('isShopVisible'), userClaimCount.as('userClaimCount')])
    .where('coupons.id', '=', couponId)
    .where('coupons.status', '<>', 'Draft')
    .forNoKeyUpdate('coupons')
    .executeTakeFirstOrThrow(createNotFoundError);
}

function assertClaimable(coupon, today) {
  if (coupon.status !== 'Published' || !coupon.isShopVisible) {
    throw new ApiError('COUPON_UNAVAILABLE');
  }
  if (today > coupon.validTo) throw new ApiError('COUPON_EXPIRED');
  if (coupon.userClaimCount >= coupon.perUserLimit) {
    throw new ApiError('COUPON_LIMIT_REACHED', { params: { perUserLimit: coupon.perUserLimit } });
  }
  if (coupon.claimedQty >= coupon.totalQty) throw new ApiError('COUPON_SOLD_OUT');
}

async function findReplayedClaim(userCouponsQuery, { couponId, idempotencyKey }) {
  if (!idempotencyKey) return undefined;
  const claim = await userCouponsQuery
    .where('userCoupons.idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
  if (claim && claim.couponId !== couponId) {
    throw new ApiError('CLAIM_KEY_REUSED', {
      params: { title: claim.title },
      details: { userCouponId: claim.id },
    });
  }
  return claim;
}

export function claimCoupon({ db, clock }, userId, { couponId, idempotencyKey }) {
  const now = clock.now();
  const today = getChinaDate(now);

  return db.transaction().execute(async (transaction) => {
    // This lock keeps the idempotency look-up and the per-user count valid until the commit.
    await lockUser(transaction, userId);
    const userCouponsQuery = selectUserCoupons(transaction, userId, today);
    const replayedClaim = await findReplayedClaim(userCouponsQuery, { couponId, idempotencyKey });
    if (replayedClaim) return replayedClaim;

    assertClaimable(await lockCoupon(transaction, couponId, userId), today);
    await transaction
      .updateTable('coupons')
      .set((eb) => ({ claimedQty: eb('claimedQty', '+', 1) }))
      .where('id', '=', couponId)
      .execute();
    const { id } = await transaction
      .insertInto('userCoupons')
      .values({ couponId, userId, idempotencyKey, claimedAt: now })
      .returning('id')
      .executeTakeFirstOrThrow();
    return userCouponsQuery.where('userCoupons.id', '=', id).executeTakeFirstOrThrow();
  });
}
