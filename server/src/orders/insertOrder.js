import { sql } from 'kysely';
import { isUniqueViolation } from '../database/databaseErrors.js';
import { createPlaceholder, definePreparedQuery } from '../database/preparedStatements.js';

const CONTENDED_CONSTRAINTS = [
  'orders_unique_idempotency_key',
  'orders_unique_coupon_use',
  'orders_unique_open_code',
];

const INSERTED_COLUMNS = [
  'userId',
  'shopId',
  'productId',
  'userCouponId',
  'carId',
  'addressId',
  'item',
  'shop',
  'coupon',
  'car',
  'address',
  'mailing',
  'customerPhone',
  'note',
  'qty',
  'subtotalCents',
  'discountCents',
  'totalCents',
  'redeemCode',
  'idempotencyKey',
  'requestHash',
  'createdAt',
];

const TRANSITION_COLUMNS = ['reason', 'mileageKm', 'acceptedAt', 'completedAt', 'cancelledAt'];
const EMPTY_ORDER = Object.fromEntries(
  [...INSERTED_COLUMNS, ...TRANSITION_COLUMNS].map((column) => [column, null]),
);

const parameters = Object.fromEntries(
  [...INSERTED_COLUMNS, 'shopOwnerId', 'priceCents'].map((name) => [name, createPlaceholder(name)]),
);

// Such as 270107-0418: the China date, then at least four digits of a sequence.
const ORDER_NUMBER = sql`
  to_char(${parameters.createdAt}::timestamptz at time zone 'Asia/Shanghai', 'YYMMDD-')
  || to_char(nextval('order_numbers'), 'FM99990000')`;

// FOR KEY SHARE waits for a deletion in progress, and makes a later one wait for this order.
const GUARD = sql`
  not exists (
    select from orders
    where shop_id = ${parameters.shopId} and redeem_code = ${parameters.redeemCode} and (
      status in ('Pending', 'Accepted')
      or updated_at > ${parameters.createdAt}::timestamptz - interval '30 days'
    )
  )
  and exists (select from users where id = ${parameters.userId} and deleted_at is null for key share)
  and exists (
    select from users where id = ${parameters.shopOwnerId} and deleted_at is null for key share
  )
  and ${parameters.carId} is not distinct from (
    select id from cars where id = ${parameters.carId} for key share
  )
  and ${parameters.addressId} is not distinct from (
    select id from addresses where id = ${parameters.addressId} for key share
  )`;

const INSERT_FROM_RESERVATION = sql`
  insert into orders (number, updated_at, ${sql.join(INSERTED_COLUMNS.map(sql.ref))})
  select ${ORDER_NUMBER}, ${parameters.createdAt}, ${sql.join(INSERTED_COLUMNS.map(createPlaceholder))}
  from reservation
  returning id, number, status, updated_at`;

const insertProductOrder = definePreparedQuery(
  'insert_product_order',
  () => sql`
    with reservation as (
      update products set stock = stock - ${parameters.qty}
      where id = ${parameters.productId} and status = 'Published'
        and price_cents = ${parameters.priceCents} and stock >= ${parameters.qty} and ${GUARD}
      returning id
    ), coupon_use as (
      update user_coupons set state = 'Used'
      where id = ${parameters.userCouponId} and exists (select from reservation)
    )
    ${INSERT_FROM_RESERVATION}`,
);

const insertMailingOrder = definePreparedQuery(
  'insert_mailing_order',
  () => sql`with reservation as (select where ${GUARD}) ${INSERT_FROM_RESERVATION}`,
);

/**
 * Reserves the stock, uses the coupon and inserts the order in one statement, so the product's row
 * lock never spans a round trip. Returns undefined, having changed nothing, when the redemption
 * code is taken or a concurrent write has invalidated the data that `draft` was built from.
 */
export async function insertOrder(db, draft) {
  const executeInsert = draft.mailing ? insertMailingOrder : insertProductOrder;
  try {
    const [generatedColumns] = await executeInsert(db, draft);
    return generatedColumns && { ...EMPTY_ORDER, ...draft, ...generatedColumns };
  } catch (error) {
    if (CONTENDED_CONSTRAINTS.some((name) => isUniqueViolation(error, name))) return undefined;
    throw error;
  }
}
