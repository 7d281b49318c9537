import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiClient, expectSuccess } from '../support/apiClient.js';
import { countOutcomes } from '../support/countOutcomes.js';
import {
  acceptOrder,
  fulfilOrder,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  requestOrder,
} from '../support/factories.js';
import { assertOrderBalances } from '../support/orderBalances.js';
import {
  claimNewCoupon,
  createOrderFixture,
  getStock,
  getWrongCode,
  insertCustomer,
} from '../support/orderFixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

// The in-process server prepares the data; the racing requests go to two processes that share it.
const testServer = await startTestServer();
const serverProcesses = await Promise.all([
  startServerProcess(testServer),
  startServerProcess(testServer),
]);
after(async () => {
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stopProcess()));
  await testServer.stopServer();
});

/** Returns `account` with a client for one of the two processes, alternating by `index`. */
function routeToProcess(account, index) {
  const { url } = serverProcesses[index % serverProcesses.length];
  return { ...account, api: createApiClient(url, account.accessToken) };
}

/** Calls `sendRequest(account, index)` for all `accounts` at once and counts the outcomes. */
function raceRequests(accounts, sendRequest) {
  return countOutcomes(accounts.length, (index) =>
    sendRequest(routeToProcess(accounts[index], index), index),
  );
}

function insertCustomers(count, phonePrefix) {
  const phones = Array.from(
    { length: count },
    (_, index) => phonePrefix + String(index).padStart(8, '0'),
  );
  return Promise.all(phones.map((phone) => insertCustomer(testServer, phone)));
}

async function placeCouponOrder(fixture) {
  const { id: userCouponId } = await claimNewCoupon(fixture);
  return placeOrder(fixture.customer, fixture.product, { userCouponId, expectedTotalCents: 9000 });
}

test('200 customers racing for a stock of 10 place 10 orders', async () => {
  const { merchant, product } = await createOrderFixture(testServer, { stock: 10 });
  const customers = await insertCustomers(200, '150');
  const outcomes = await raceRequests(customers, (customer) => requestOrder(customer, product));
  assert.deepEqual(outcomes, { 201: 10, NOT_ENOUGH_STOCK: 190 });
  assert.equal(await getStock(merchant, product), 0);
  await assertOrderBalances(testServer.db, [product]);
});

test('50 customers racing for 5 coupons make 5 claims', async () => {
  const coupon = await publishCoupon(await registerApprovedMerchant(testServer), { totalQty: 5 });
  const customers = await insertCustomers(50, '151');
  const outcomes = await raceRequests(customers, ({ api }) =>
    api.post(`/coupons/${coupon.id}/claim`),
  );
  assert.deepEqual(outcomes, { 201: 5, COUPON_SOLD_OUT: 45 });
  await assertOrderBalances(testServer.db, []);
});

test('one customer’s 10 concurrent claims with a limit of 1 make 1 claim', async () => {
  const { merchant, customer } = await createOrderFixture(testServer);
  const coupon = await publishCoupon(merchant, { perUserLimit: 1 });
  const outcomes = await raceRequests(Array(10).fill(customer), ({ api }) =>
    api.post(`/coupons/${coupon.id}/claim`),
  );
  assert.deepEqual(outcomes, { 201: 1, COUPON_LIMIT_REACHED: 9 });
});

test('of concurrent orders with one coupon, one succeeds and the rest reserve nothing', async () => {
  const fixture = await createOrderFixture(testServer);
  const products = [fixture.product, await publishProduct(fixture.merchant)];
  const { id: userCouponId } = await claimNewCoupon(fixture);
  const outcomes = await raceRequests(Array(8).fill(fixture.customer), (customer, index) =>
    requestOrder(customer, products[index % 2], { userCouponId, expectedTotalCents: 9000 }),
  );
  assert.deepEqual(outcomes, { 201: 1, COUPON_ALREADY_USED: 7 });
  await assertOrderBalances(testServer.db, products);
});

for (const stock of [1, 10]) {
  test(`concurrent requests with one Idempotency-Key place one order from a stock of ${stock}`, async () => {
    const { merchant, customer, product } = await createOrderFixture(testServer, { stock });
    const orders = await Promise.all(
      Array.from({ length: 8 }, (_, index) =>
        placeOrder(routeToProcess(customer, index), product, { idempotencyKey: 'key' }),
      ),
    );
    assert.equal(new Set(orders.map((order) => order.id)).size, 1);
    assert.equal(await getStock(merchant, product), stock - 1);
  });
}

test('a concurrent accept and cancel have one winner', async () => {
  const fixture = await createOrderFixture(testServer);
  for (let round = 0; round < 10; round += 1) {
    const { id } = await placeCouponOrder(fixture);
    const responses = await Promise.all([
      routeToProcess(fixture.merchant, round).api.post(`/merchant/orders/${id}/accept`),
      routeToProcess(fixture.customer, round + 1).api.post(`/orders/${id}/cancel`),
    ]);
    assert.deepEqual(responses.map((response) => response.status).sort(), [200, 409]);
    assert.equal(responses[0].body.status, responses[1].body.status);
  }
  await assertOrderBalances(testServer.db, [fixture.product]);
});

test('concurrent cancellations return the stock and the coupon once', async () => {
  const fixture = await createOrderFixture(testServer);
  const { id } = await placeCouponOrder(fixture);
  const outcomes = await raceRequests(Array(6).fill(fixture.customer), ({ api }) =>
    api.post(`/orders/${id}/cancel`),
  );
  assert.deepEqual(outcomes, { 200: 1, ORDER_ALREADY_CANCELLED: 5 });
  await assertOrderBalances(testServer.db, [fixture.product]);
});

test('the shop’s average is exact when reviews and their duplicates arrive together', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  const reviews = [];
  for (const stars of [5, 4, 4, 1, 3, 5, 2]) {
    const { id } = await fulfilOrder(merchant, await placeOrder(customer, product));
    reviews.push({ id, stars }, { id, stars });
  }
  const outcomes = await raceRequests(Array(reviews.length).fill(customer), ({ api }, index) =>
    api.post(`/orders/${reviews[index].id}/review`, { stars: reviews[index].stars }),
  );
  const shop = await expectSuccess(merchant.api.get('/merchant/shop'));
  assert.deepEqual(outcomes, { 201: 7, REVIEW_ALREADY_EXISTS: 7 });
  assert.deepEqual([shop.ratingCount, shop.ratingAvg], [7, 24 / 7]);
});

test('concurrent wrong codes are limited to 5 per order', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  const order = await placeOrder(customer, product);
  await acceptOrder(merchant, order);
  const outcomes = await raceRequests(Array(20).fill(merchant), ({ api }) =>
    api.post(`/merchant/orders/${order.id}/complete`, { redeemCode: getWrongCode(order) }),
  );
  assert.deepEqual(outcomes, { REDEEM_CODE_WRONG: 5, RATE_LIMITED: 15 });
});

test('concurrent failed look-ups are limited to 30 per shop', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const outcomes = await raceRequests(Array(50).fill(merchant), ({ api }) =>
    api.post('/merchant/orders/lookup', { redeemCode: '123456' }),
  );
  assert.deepEqual(outcomes, { REDEEM_CODE_UNKNOWN: 30, RATE_LIMITED: 20 });
});
