import { getChinaDate } from '@milepost/rules/chinaTime';
import { formatCents } from '@milepost/rules/money';
import { acceptsCar, requiresAddress, requiresCar } from '@milepost/rules/orderRequirements';
import { calculateOrderPrice, findCouponViolation } from '@milepost/rules/pricing';
import { sql } from 'kysely';
import { buildJsonRow } from '../database/jsonColumns.js';
import { createPlaceholder, definePreparedQuery } from '../database/preparedStatements.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { selectSnapshot, SHOP_SELECTIONS } from './snapshots.js';

const COUPON_COLUMNS = [
  'shopId',
  'title',
  'type',
  'value',
  'minSpendCents',
  'validFrom',
  'validTo',
];

function selectClaim(db, { id, userId }) {
  return db
    .selectFrom('userCoupons')
    .innerJoin('coupons', 'coupons.id', 'couponId')
    .select(buildJsonRow('coupons', COUPON_COLUMNS, { state: sql.ref('state') }).as('claim'))
    .where('userCoupons.id', '=', id)
    .where('userCoupons.userId', '=', userId);
}

function createSelector(idName) {
  // The subquery hides a NULL from the planner. A plan that skips that table would look cheaper than
  // the cached one, and PostgreSQL would then plan every execution again.
  const id = sql`(select ${createPlaceholder(idName)}::uuid)`;
  return { id, userId: createPlaceholder('userId') };
}

// The customer's `car`, `address` and `claim` come with the product, in one round trip.
const selectProduct = definePreparedQuery('select_ordered_product', (db) =>
  db
    .selectFrom('products')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(['shopId', 'title', 'kind', 'fulfilment', 'priceCents', 'imageKeys', 'stock'])
    .select(['products.status', ...SHOP_SELECTIONS])
    .select([
      selectSnapshot(db, 'cars', createSelector('carId')).as('car'),
      selectSnapshot(db, 'addresses', createSelector('addressId')).as('address'),
      selectClaim(db, createSelector('userCouponId')).as('claim'),
    ])
    .where('products.id', '=', createPlaceholder('productId'))
    .where('products.status', '<>', 'Draft'),
);

function assertOrderable(product, qty) {
  if (product.status !== 'Published' || !product.isShopVisible) {
    throw new ApiError('PRODUCT_UNAVAILABLE');
  }
  if (product.stock < qty) {
    throw new ApiError('NOT_ENOUGH_STOCK', { field: 'qty', details: { stock: product.stock } });
  }
}

function buildCarColumns(product, car, { carId }) {
  if (!carId) {
    if (requiresCar(product)) throw new ApiError('ORDER_CAR_REQUIRED', { field: 'carId' });
    return {};
  }
  if (!car) throw new ApiError('ORDER_CAR_NOT_FOUND', { field: 'carId' });
  return acceptsCar(product) ? { carId, car } : {};
}

function buildAddressColumns(product, address, { addressId }) {
  const field = 'addressId';
  if (!addressId) {
    if (requiresAddress(product)) throw new ApiError('ORDER_ADDRESS_REQUIRED', { field });
    return {};
  }
  if (!address) throw new ApiError('ORDER_ADDRESS_NOT_FOUND', { field });
  return requiresAddress(product) ? { addressId, address } : {};
}

function buildCouponColumns({ shopId, priceCents }, claim, { userCouponId, qty, today }) {
  if (!userCouponId) return {};
  const field = 'userCouponId';
  if (!claim) throw new ApiError('COUPON_NOT_CLAIMED', { field });
  if (claim.state === 'Used') throw new ApiError('COUPON_ALREADY_USED', { field });

  const violation = findCouponViolation(claim, { shopId, subtotalCents: priceCents * qty, today });
  if (violation) {
    const { code, shortfallCents } = violation;
    const params = shortfallCents ? { shortfall: formatCents(shortfallCents) } : undefined;
    throw new ApiError(code, { field, params, details: { priceCents, shortfallCents } });
  }
  const { title, type, value, minSpendCents } = claim;
  return { userCouponId, coupon: { title, type, value, minSpendCents } };
}

/**
 * Checks `input` against the current data and returns a draft for `insertOrder`. A car
 * or address that the product has no use for is left out, so the shop never sees it.
 */
export async function buildProductDraft(db, { userId, input, now }) {
  const { productId, qty, expectedTotalCents } = input;
  const purchase = { ...input, userId, today: getChinaDate(now) };
  const [row] = await selectProduct(db, purchase);
  if (!row) throw createNotFoundError();

  const { car, address, claim, ...product } = row;
  assertOrderable(product, qty);
  const carColumns = buildCarColumns(product, car, purchase);
  const addressColumns = buildAddressColumns(product, address, purchase);
  const couponColumns = buildCouponColumns(product, claim, purchase);

  const { shopId, shopOwnerId, shop, title, kind, fulfilment, priceCents, imageKeys } = product;
  const price = calculateOrderPrice({ priceCents, qty, coupon: couponColumns.coupon });
  if (price.totalCents !== expectedTotalCents) {
    throw new ApiError('TOTAL_CHANGED', {
      params: { total: formatCents(price.totalCents) },
      details: { priceCents, totalCents: price.totalCents },
    });
  }

  return {
    shopId,
    shopOwnerId,
    shop,
    productId,
    priceCents,
    item: { title, kind, fulfilment, priceCents, imageKey: imageKeys[0] ?? null },
    qty,
    ...price,
    ...carColumns,
    ...addressColumns,
    ...couponColumns,
  };
}
