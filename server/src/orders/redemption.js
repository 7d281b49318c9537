// Each limiter is bound to the transaction, whose row lock makes parallel guesses take turns on
// every server. A failed guess is refused after the commit, because a rollback would uncount it.
import { isOrderOpen, OPEN_ORDER_STATUSES } from '@milepost/rules/orderStates';
import { ApiError } from '../http/ApiError.js';
import { createRateLimiter } from '../http/rateLimiter.js';
import { createStatusConflictError, getNextStatus, lockOrder, updateOrder } from './transitions.js';

const WINDOW_SECONDS = 15 * 60;
const WRONG_CODE_LIMIT = { name: 'redeem-code', maxAttempts: 5, windowSeconds: WINDOW_SECONDS };
const FAILED_LOOKUP_LIMIT = { name: 'code-lookup', maxAttempts: 30, windowSeconds: WINDOW_SECONDS };

/** `selector` is `{ id, shopId }`. */
export async function completeOrder({ db, clock }, selector, { redeemCode, mileageKm }) {
  const completedOrder = await db.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, selector);
    const status = getNextStatus(order, 'complete');
    await createRateLimiter(transaction, WRONG_CODE_LIMIT).consumeAttempt(order.id);
    if (redeemCode !== order.redeemCode) return undefined;

    const now = clock.now();
    const changes = { status, completedAt: now, mileageKm: order.car ? mileageKm : null };
    return updateOrder(transaction, order, changes, now);
  });
  if (!completedOrder) throw new ApiError('REDEEM_CODE_WRONG', { field: 'redeemCode' });
  return completedOrder;
}

/** Codes are reissued in time, so an open order takes precedence, and then the newest. */
function findOrderByCode(db, shopId, redeemCode) {
  return db
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and({ shopId, redeemCode }))
    .orderBy((eb) => eb('status', 'in', OPEN_ORDER_STATUSES), 'desc')
    .orderBy('createdAt', 'desc')
    .limit(1)
    .executeTakeFirst();
}

/** Returns the shop's open order that has `redeemCode`, without changing it. */
export async function lookUpOrder({ db }, shopId, { redeemCode }) {
  const order = await db.transaction().execute(async (transaction) => {
    const limiter = createRateLimiter(transaction, FAILED_LOOKUP_LIMIT);
    await limiter.consumeAttempt(shopId);
    const matchingOrder = await findOrderByCode(transaction, shopId, redeemCode);
    if (matchingOrder) await limiter.refundAttempt(shopId);
    return matchingOrder;
  });
  if (!order) throw new ApiError('REDEEM_CODE_UNKNOWN', { field: 'redeemCode' });
  if (!isOrderOpen(order)) throw createStatusConflictError(order);
  return order;
}
