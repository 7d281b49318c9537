import { createUserSession } from '@milepost/server/accounts/sessions';
import { createApiClient, expectSuccess } from './apiClient.js';
import {
  claimCoupon,
  generatePhone,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
} from './factories.js';

/** Inserts a signed-in customer directly, which avoids the password hashing of registration. */
export async function insertCustomer({ db, clock, url }, phone = generatePhone()) {
  const user = await db
    .insertInto('users')
    .values({ phone, passwordHash: 'unusable', roles: ['customer'], createdAt: clock.now() })
    .returning(['id', 'phone', 'roles'])
    .executeTakeFirstOrThrow();
  const session = await createUserSession(db, clock, user.id);
  return { ...session, user, phone, api: createApiClient(url, session.accessToken) };
}

/** Returns a new `merchant` with one published `product`, and a new `customer`. */
export async function createOrderFixture(testServer, productOverrides) {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, productOverrides);
  return { merchant, product, customer: await insertCustomer(testServer) };
}

/** Publishes a coupon and returns the customer's claim of it. */
export async function claimNewCoupon({ merchant, customer }, couponOverrides) {
  return claimCoupon(customer, await publishCoupon(merchant, couponOverrides));
}

export async function getStock(merchant, product) {
  const { stock } = await expectSuccess(merchant.api.get(`/merchant/products/${product.id}`));
  return stock;
}

export async function getClaimState(customer, claim) {
  const { items } = await expectSuccess(customer.api.get('/me/coupons'));
  return items.find((item) => item.id === claim.id).state;
}

export async function listIds(account, path, query) {
  const { items } = await expectSuccess(account.api.get(`${path}?${new URLSearchParams(query)}`));
  return items.map((item) => item.id);
}

/** Renames the merchant's shop, which returns it to Submitted and hides it from customers. */
export function resubmitShop(merchant) {
  return expectSuccess(merchant.api.patch('/merchant/shop', { name: 'Renamed Car Care' }));
}

export function getWrongCode(order) {
  return order.redeemCode === '000000' ? '000001' : '000000';
}
