import { getChinaDate } from '@milepost/rules/chinaTime';
import { formatCents } from '@milepost/rules/money';
import { acceptsCar, requiresAddress, requiresCar } from '@milepost/rules/orderRequirements';
import { calculateOrderPrice, findCouponViolation } from '@milepost/rules/pricing';
import { selectUserCoupons } from '../coupons/userCoupons.js';
import { createPlaceholder, definePreparedQuery } from '../database/preparedStatements.js';
import { ApiError, createNotFoundError } from '../http/ApiError.js';
import { readAddressSnapshot, readCarSnapshot, SHOP_SELECTIONS } from './snapshots.js';

const selectProduct = definePreparedQuery('select_ordered_product', (db) =>
  db
    .selectFrom('products')
    .innerJoin('shops', 'shops.id', 'shopId')
    .select(['shopId', 'title', 'kind', 'fulfilment', 'priceCents', 'imageKeys', 'stock'])
    .select(['products.status', ...SHOP_SELECTIONS])
    .where('products.id', '=', createPlaceholder('productId'))
    .where('products.status', '<>', 'Draft'),
);

async function readOrderableProduct(db, { productId, qty }) {
  const [product] = await selectProduct(db, { productId });
  if (!product) throw createNotFoundError();
  if (product.status !== 'Published' || !product.isShopVisible) {
    throw new ApiError('PRODUCT_UNAVAILABLE');
  }
  if (product.stock < qty) {
    throw new ApiError('NOT_ENOUGH_STOCK', { field: 'qty', details: { stock: product.stock } });
  }
  return product;
}

async function readCarColumns(db, product, { userId, carId }) {
  if (!carId) {
    if (requiresCar(product)) throw new ApiError('ORDER_CAR_REQUIRED', { field: 'carId' });
    return {};
  }
  const car = await readCarSnapshot(db, { userId, carId });
  return acceptsCar(product) ? { carId, car } : {};
}

async function readAddressColumns(db, product, { userId, addressId }) {
  const field = 'addressId';
  if (!addressId) {
    if (requiresAddress(product)) throw new ApiError('ORDER_ADDRESS_REQUIRED', { field });
    return {};
  }
  const address = await readAddressSnapshot(db, { userId, addressId, field });
  return requiresAddress(product) ? { addressId, address } : {};
}

async function readCouponColumns(db, { shopId, priceCents }, { userId, userCouponId, qty, today }) {
  if (!userCouponId) return {};
  const field = 'userCouponId';
  const claim = await selectUserCoupons(db, userId, today)
    .where('userCoupons.id', '=', userCouponId)
    .executeTakeFirstOrThrow(() => new ApiError('COUPON_NOT_CLAIMED', { field }));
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
  const product = await readOrderableProduct(db, purchase);
  const carColumns = await readCarColumns(db, product, purchase);
  const addressColumns = await readAddressColumns(db, product, purchase);
  const couponColumns = await readCouponColumns(db, product, purchase);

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
