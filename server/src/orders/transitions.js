// A `selector` holds the column values that identify one order and its owner: `{ id, userId }` or
// `{ id, shopId }`.
import { getChinaDate, getChinaTime } from '@milepost/rules/chinaTime';
import { isOrderOpen, ORDER_TRANSITIONS } from '@milepost/rules/orderStates';
import { ApiError, createNotFoundError } from '../http/ApiError.js';

const STATUS_CONFLICT_CODES = {
  Pending: 'ORDER_NOT_ACCEPTED',
  Accepted: 'ORDER_ALREADY_ACCEPTED',
  Completed: 'ORDER_ALREADY_COMPLETED',
  Cancelled: 'ORDER_ALREADY_CANCELLED',
  Rejected: 'ORDER_ALREADY_REJECTED',
};

/** Creates the 409 for an action that the current status of the order does not allow. */
export function createStatusConflictError({ id, status, completedAt }) {
  const details = { orderId: id, status, completedAt };
  const params = completedAt
    ? { date: getChinaDate(completedAt), time: getChinaTime(completedAt) }
    : undefined;
  return new ApiError(STATUS_CONFLICT_CODES[status], { params, details });
}

/** Returns the status of `order` after `transitionName`. Throws if that transition is not allowed. */
export function getNextStatus(order, transitionName) {
  const { from, to } = ORDER_TRANSITIONS[transitionName];
  if (order.status === from) return to;
  if (transitionName === 'cancel' && order.status === 'Accepted') {
    const details = { orderId: order.id, status: order.status };
    throw new ApiError('ORDER_JUST_ACCEPTED', { details });
  }
  throw createStatusConflictError(order);
}

/** Locks the order, so that of concurrent transitions exactly one finds its starting status. */
export function lockOrder(transaction, selector) {
  return transaction
    .selectFrom('orders')
    .selectAll()
    .where((eb) => eb.and(selector))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Applies `changes` to the locked `order`. */
export function updateOrder(transaction, order, changes, now) {
  // Clients detect a change by updatedAt, so it must grow even when server clocks disagree.
  const updatedAt = new Date(Math.max(now.getTime(), order.updatedAt.getTime() + 1));
  return transaction
    .updateTable('orders')
    .set({ ...changes, updatedAt })
    .where('id', '=', order.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Closes a Pending order inside `transaction` and returns its stock and coupon. `transitionName` is
 * 'cancel' or 'reject'.
 */
export async function releaseOrder(transaction, selector, { transitionName, reason, now }) {
  const order = await lockOrder(transaction, selector);
  const status = getNextStatus(order, transitionName);

  // The order row is written last, as in placement: the reverse sequence could deadlock with it.
  if (order.productId) {
    await transaction
      .updateTable('products')
      .set((eb) => ({ stock: eb('stock', '+', order.qty) }))
      .where('id', '=', order.productId)
      .execute();
  }
  if (order.userCouponId) {
    await transaction
      .updateTable('userCoupons')
      .set({ state: 'Unused' })
      .where('id', '=', order.userCouponId)
      .execute();
  }
  return updateOrder(transaction, order, { status, reason, cancelledAt: now }, now);
}

export async function cancelOrder({ db, clock }, selector, { reason }) {
  const release = { transitionName: 'cancel', reason, now: clock.now() };
  const order = await db
    .transaction()
    .execute((transaction) => releaseOrder(transaction, selector, release));
  return { ...order, review: null };
}

export function rejectOrder({ db, clock }, selector, { reason }) {
  const release = { transitionName: 'reject', reason, now: clock.now() };
  return db.transaction().execute((transaction) => releaseOrder(transaction, selector, release));
}

export function acceptOrder({ db, clock }, selector) {
  return db.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, selector);
    const status = getNextStatus(order, 'accept');
    const now = clock.now();
    return updateOrder(transaction, order, { status, acceptedAt: now }, now);
  });
}

export function adjustMailingFee({ db, clock }, selector, { feeCents }) {
  return db.transaction().execute(async (transaction) => {
    const order = await lockOrder(transaction, selector);
    if (!order.mailing) throw new ApiError('FEE_NOT_ADJUSTABLE');
    if (!isOrderOpen(order)) throw createStatusConflictError(order);
    if (feeCents === order.totalCents) return order;

    const changes = { subtotalCents: feeCents, totalCents: feeCents };
    return updateOrder(transaction, order, changes, clock.now());
  });
}
