import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { addDaysToDate, DAY_MS, getChinaDate } from '@milepost/rules/chinaTime';
import { createApiClient, expectError, expectSuccess } from '../support/apiClient.js';
import {
  acceptOrder,
  claimCoupon,
  deleteAccount,
  placeOrder,
  publishCoupon,
  registerCustomer,
  registerOrderParties,
  TEST_PASSWORD,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api, clock, sms } = testServer;
afterEach(clock.resetTime);
after(testServer.stopServer);

/** Advances the clock and refreshes the access token of each of `accounts`. */
async function advanceDays(dayCount, accounts) {
  clock.advanceTime(dayCount * DAY_MS);
  for (const account of accounts) {
    const { refreshToken } = account;
    const { accessToken } = await expectSuccess(api.post('/auth/refresh', { refreshToken }));
    account.api = createApiClient(testServer.url, accessToken);
  }
}

test('a wrong password deletes nothing', async () => {
  const customer = await registerCustomer(testServer);
  await expectError(deleteAccount(customer, 'incorrect6horse'), 400, 'WRONG_PASSWORD');
  await expectSuccess(customer.api.get('/me'));
});

test('deletion ends the session', async () => {
  const customer = await registerCustomer(testServer);
  await expectSuccess(deleteAccount(customer));
  await expectError(
    api.post('/auth/refresh', { refreshToken: customer.refreshToken }),
    401,
    'INVALID_TOKEN',
  );
});

test('the phone of a deleted account can register a new account', async () => {
  const customer = await registerCustomer(testServer);
  const { phone } = customer;
  await expectSuccess(deleteAccount(customer));
  await expectSuccess(api.post('/auth/codes', { phone, purpose: 'register' }));
  const registration = {
    phone,
    code: sms.getLatestCode(phone),
    password: TEST_PASSWORD,
    role: 'customer',
  };
  const { user } = await expectSuccess(api.post('/auth/register', registration));
  assert.notEqual(user.id, customer.user.id);
});

test('a Pending order prevents deletion on both sides', async () => {
  const { customer, merchant, product } = await registerOrderParties(testServer);
  await placeOrder(customer, product);
  await expectError(deleteAccount(customer), 409, 'ACCOUNT_HAS_OPEN_ORDERS');
  await expectError(deleteAccount(merchant), 409, 'ACCOUNT_HAS_OPEN_SHOP_ORDERS');
});

test('an Accepted order prevents deletion until it is 30 days old', async () => {
  const { customer, merchant, product } = await registerOrderParties(testServer);
  await acceptOrder(merchant, await placeOrder(customer, product));
  await advanceDays(29, [customer]);
  await expectError(deleteAccount(customer), 409, 'ACCOUNT_HAS_OPEN_ORDERS');
  await advanceDays(1, [customer]);
  await expectSuccess(deleteAccount(customer));
});

test('a customer’s abandoned Pending order is cancelled and returns its stock', async () => {
  const { customer, merchant, product } = await registerOrderParties(testServer);
  const order = await placeOrder(customer, product, { qty: 2 });
  await advanceDays(30, [customer, merchant]);
  await expectSuccess(deleteAccount(customer));
  const { status } = await expectSuccess(merchant.api.get(`/merchant/orders/${order.id}`));
  const { stock } = await expectSuccess(merchant.api.get(`/merchant/products/${product.id}`));
  assert.deepEqual({ status, stock }, { status: 'Cancelled', stock: product.stock });
});

test('a shop’s abandoned Pending order is rejected and returns its coupon', async () => {
  const { customer, merchant, product } = await registerOrderParties(testServer);
  const validTo = addDaysToDate(getChinaDate(clock.now()), 90);
  const userCoupon = await claimCoupon(customer, await publishCoupon(merchant, { validTo }));
  const order = await placeOrder(customer, product, {
    userCouponId: userCoupon.id,
    expectedTotalCents: 9000,
  });
  await advanceDays(30, [customer, merchant]);
  await expectSuccess(deleteAccount(merchant));
  const { status } = await expectSuccess(customer.api.get(`/orders/${order.id}`));
  const { items } = await expectSuccess(customer.api.get('/me/coupons'));
  assert.deepEqual([status, items[0].state], ['Rejected', 'Unused']);
});

test('a refused deletion leaves an abandoned order Pending', async () => {
  const { customer, product } = await registerOrderParties(testServer);
  const abandonedOrder = await placeOrder(customer, product);
  await advanceDays(30, [customer]);
  await placeOrder(customer, product);
  await expectError(deleteAccount(customer), 409, 'ACCOUNT_HAS_OPEN_ORDERS');
  const { status } = await expectSuccess(customer.api.get(`/orders/${abandonedOrder.id}`));
  assert.equal(status, 'Pending');
});

test('of a concurrent order and deletion, exactly one succeeds', async () => {
  const { product } = await registerOrderParties(testServer);
  for (let round = 0; round < 5; round++) {
    const customer = await registerCustomer(testServer);
    const results = await Promise.allSettled([
      expectSuccess(deleteAccount(customer)),
      placeOrder(customer, product),
    ]);
    assert.deepEqual(results.map((result) => result.status).sort(), ['fulfilled', 'rejected']);
  }
});
