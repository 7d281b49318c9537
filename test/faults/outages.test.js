import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import { createApiClient, expectSuccess } from '../support/apiClient.js';
import { publishCoupon } from '../support/factories.js';
import { assertOrderBalances } from '../support/orderBalances.js';
import { createOrderFixture, insertCustomer } from '../support/orderFixtures.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';
import { blockConnections } from '../support/databaseState.js';
import { waitUntil } from '../support/waitUntil.js';

const CUSTOMER_COUNT = 16;
const ORDERS_PER_PHASE = 80;
const RETRY_DELAY_MS = 20;
const SUPPLY_QTY = 100_000;

const testServer = await startTestServer();
const { merchant, product } = await createOrderFixture(testServer, { stock: SUPPLY_QTY });
const coupon = await publishCoupon(merchant, { totalQty: SUPPLY_QTY, perUserLimit: SUPPLY_QTY });
const [killedServer, survivingServer] = await Promise.all([
  startServerProcess(testServer),
  startServerProcess(testServer),
]);
after(async () => {
  await Promise.all([killedServer.stopProcess(), survivingServer.stopProcess()]);
  await testServer.stopServer();
});

const acknowledgedClaimIds = [];
const acknowledgedStatusesByOrderId = new Map();
const serverErrors = [];
let healthStatusDuringOutage;
let isLoadRunning = true;

/** Resolves to undefined when the killed server drops the request. */
function sendPost(server, { accessToken }, ...requestArguments) {
  return createApiClient(server.url, accessToken)
    .post(...requestArguments)
    .catch((error) => {
      if (server !== killedServer) throw error;
    });
}

/** Repeats a POST with one Idempotency-Key until a server answers below 500. */
async function postWithRetry(customer, path, body) {
  const headers = { 'idempotency-key': randomUUID() };
  while (true) {
    const server = killedServer.child.killed ? survivingServer : customer.initialServer;
    const response = await sendPost(server, customer, path, body, headers);
    if (response?.status < 500) return response;
    if (response) serverErrors.push(`${response.status} ${response.body.code}`);
    await delay(RETRY_DELAY_MS);
  }
}

async function placeCouponOrder(customer) {
  const claim = await expectSuccess(postWithRetry(customer, `/coupons/${coupon.id}/claim`));
  acknowledgedClaimIds.push(claim.id);
  const fields = {
    productId: product.id,
    qty: 2,
    userCouponId: claim.id,
    expectedTotalCents: 18_000,
  };
  const order = await expectSuccess(postWithRetry(customer, '/orders', fields));
  acknowledgedStatusesByOrderId.set(order.id, order.status);
  return order;
}

async function cancelOrder(customer, order) {
  // The retry of a committed cancellation answers 409, which also carries the order's status.
  const { body } = await postWithRetry(customer, `/orders/${order.id}/cancel`);
  assert.equal(body.status, 'Cancelled');
  acknowledgedStatusesByOrderId.set(order.id, body.status);
}

async function runCustomerLoad(customer) {
  while (isLoadRunning) {
    await placeCouponOrder(customer);
    await cancelOrder(customer, await placeCouponOrder(customer));
  }
}

function waitForMoreOrders() {
  const expectedCount = acknowledgedStatusesByOrderId.size + ORDERS_PER_PHASE;
  return waitUntil(() => acknowledgedStatusesByOrderId.size >= expectedCount);
}

async function injectFaults() {
  await waitForMoreOrders();
  await killedServer.stopProcess('SIGKILL');
  await waitForMoreOrders();

  const unblockConnections = await blockConnections(testServer);
  await waitUntil(() => serverErrors.length >= 3 * CUSTOMER_COUNT);
  healthStatusDuringOutage = (await fetch(`${survivingServer.url}/health`)).status;
  await unblockConnections();
  await waitForMoreOrders();
}

before(async () => {
  const customers = await Promise.all(
    Array.from({ length: CUSTOMER_COUNT }, async (_value, index) => ({
      ...(await insertCustomer(testServer)),
      initialServer: index % 2 === 0 ? killedServer : survivingServer,
    })),
  );
  await Promise.all([
    ...customers.map(runCustomerLoad),
    injectFaults().finally(() => (isLoadRunning = false)),
  ]);
});

test('the stored orders are exactly the acknowledged ones, each in its acknowledged status', async () => {
  const orders = await testServer.db.selectFrom('orders').select(['id', 'status']).execute();
  assert.deepEqual(
    new Map(orders.map(({ id, status }) => [id, status])),
    acknowledgedStatusesByOrderId,
  );
});

test('the stored claims are exactly the acknowledged ones', async () => {
  const claims = await testServer.db.selectFrom('userCoupons').select('id').execute();
  assert.deepEqual(claims.map(({ id }) => id).sort(), acknowledgedClaimIds.toSorted());
});

test('stock and coupons balance', () => assertOrderBalances(testServer.db, [product]));

test('the only server error is 503 DATABASE_UNAVAILABLE', () => {
  assert.deepEqual(new Set(serverErrors), new Set(['503 DATABASE_UNAVAILABLE']));
});

test('/health answers 503 during the outage', () => {
  assert.equal(healthStatusDuringOutage, 503);
});

test('the surviving server recovers without a restart', async () => {
  assert.equal((await fetch(`${survivingServer.url}/health`)).status, 200);
});
