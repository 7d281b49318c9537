import { DAY_MS, getChinaDate } from '@milepost/rules/chinaTime';
import { OPEN_ORDER_STATUSES } from '@milepost/rules/orderStates';
import { sql } from 'kysely';
import { isUniqueViolation } from '../database/databaseErrors.js';

const CODE_REUSE_DELAY_MS = 30 * DAY_MS;
const CONTENDED_CONSTRAINTS = [
  'orders_unique_idempotency_key',
  'orders_unique_coupon_use',
  'orders_unique_open_code',
];

/** Builds a number such as 270107-0418: the China date, then at least four sequence digits. */
function buildOrderNumber(createdAt) {
  const prefix = `${getChinaDate(createdAt).slice(2).replaceAll('-', '')}-`;
  return sql`${prefix} || to_char(nextval('order_numbers'), 'FM99990000')`;
}

/** Builds a condition that holds when no open or recently closed order of the shop has the code. */
function buildUnusedCodeGuard({ shopId, redeemCode, now }) {
  const recentSince = new Date(now.getTime() - CODE_REUSE_DELAY_MS);
  return sql`not exists (
    select from orders
    where shop_id = ${shopId} and redeem_code = ${redeemCode}
      and (status = any(${OPEN_ORDER_STATUSES}) or updated_at > ${recentSince})
  )`;
}

// FOR KEY SHARE waits for a deletion in progress, and makes a later one wait for this order.
function buildActiveUserGuard(userId) {
  return sql`exists (select from users where id = ${userId} and deleted_at is null for key share)`;
}

function buildExistingRowGuard(tableName, id) {
  return sql`exists (select from ${sql.table(tableName)} where id = ${id} for key share)`;
}

function buildGuard(order, shopOwnerId) {
  const { userId, shopId, carId, addressId, redeemCode, createdAt } = order;
  const guards = [
    buildUnusedCodeGuard({ shopId, redeemCode, now: createdAt }),
    buildActiveUserGuard(userId),
    buildActiveUserGuard(shopOwnerId),
  ];
  if (carId) guards.push(buildExistingRowGuard('cars', carId));
  if (addressId) guards.push(buildExistingRowGuard('addresses', addressId));
  return sql.join(guards, sql` and `);
}

/** Builds the CTE list. `reservation` has a row only if `guard` holds and the stock is reserved. */
function buildReservation({ productId, item, qty, userCouponId }, guard) {
  if (!productId) return sql`reservation as (select where ${guard})`;

  const stockReservation = sql`reservation as (
    update products set stock = stock - ${qty}
    where id = ${productId} and status = 'Published' and price_cents = ${item.priceCents}
      and stock >= ${qty} and ${guard}
    returning id
  )`;
  if (!userCouponId) return stockReservation;

  return sql`${stockReservation}, coupon_use as (
    update user_coupons set state = 'Used'
    where id = ${userCouponId} and exists (select from reservation)
  )`;
}

/**
 * Reserves the stock, uses the coupon and inserts `order` in one statement, so the product's row
 * lock never spans a round trip. Returns undefined, having changed nothing, when the redemption
 * code is taken or a concurrent write has invalidated the data that `order` was built from.
 */
export async function insertOrder(db, { shopOwnerId, ...order }) {
  const row = { ...order, number: buildOrderNumber(order.createdAt), updatedAt: order.createdAt };
  const columns = Object.keys(row).map((columnName) => sql.id(columnName));
  const statement = sql`
    with ${buildReservation(order, buildGuard(order, shopOwnerId))}
    insert into orders (${sql.join(columns)})
    select ${sql.join(Object.values(row))} from reservation
    returning *`;
  try {
    const { rows } = await statement.execute(db);
    return rows[0];
  } catch (error) {
    if (CONTENDED_CONSTRAINTS.some((name) => isUniqueViolation(error, name))) return undefined;
    throw error;
  }
}
