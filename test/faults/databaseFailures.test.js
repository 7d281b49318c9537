import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
  requestOrder,
  TEST_PASSWORD,
} from '../support/factories.js';
import { createOrderFixture } from '../support/orderFixtures.js';
import { startServerOnStorage, startTestServer } from '../support/testServer.js';
import { countBlockedConnections, failAllWrites } from '../support/databaseState.js';
import { waitUntil } from '../support/waitUntil.js';

const testServer = await startTestServer();
after(testServer.stopServer);
const { db } = testServer;

async function registerMerchantWithCustomerRole() {
  const merchant = await registerApprovedMerchant(testServer);
  await expectSuccess(merchant.api.post('/me/roles', { role: 'customer' }));
  return { ...merchant, product: await publishProduct(merchant) };
}

async function placeCancelledOrder(customer, product) {
  const order = await placeOrder(customer, product);
  await expectSuccess(customer.api.post(`/orders/${order.id}/cancel`));
}

test('two accounts that ordered from each other can be deleted at once', async () => {
  const accounts = [
    await registerMerchantWithCustomerRole(),
    await registerMerchantWithCustomerRole(),
  ];
  await placeCancelledOrder(accounts[0], accounts[1].product);
  await placeCancelledOrder(accounts[1], accounts[0].product);

  // The shop locks pause each deletion between its own orders and those of its shop.
  const pendingResponses = await db.transaction().execute(async (transaction) => {
    await transaction.selectFrom('shops').select('id').forNoKeyUpdate().execute();
    const deletions = accounts.map(({ api }) => api.delete('/me', { password: TEST_PASSWORD }));
    await waitUntil(async () => (await countBlockedConnections(db)) === deletions.length);
    return deletions;
  });
  const responses = await Promise.all(pendingResponses);
  assert.deepEqual(
    responses.map(({ status }) => status),
    [204, 204],
  );
});

test('PostgreSQL is told to end an abandoned transaction', async () => {
  const { rows } = await sql`show idle_in_transaction_session_timeout`.execute(db);
  assert.deepEqual(rows, [{ idleInTransactionSessionTimeout: '30s' }]);
});

for (const conditionName of ['deadlock_detected', 'disk_full']) {
  test(`a write that fails with ${conditionName} answers 503`, async (t) => {
    const { customer, product } = await createOrderFixture(testServer);
    t.mock.method(console, 'error', () => {});
    t.after(await failAllWrites(db, conditionName));
    await expectError(requestOrder(customer, product), 503, 'DATABASE_UNAVAILABLE');
  });
}

test(
  'a missing PostgreSQL socket file answers 503',
  { skip: process.platform === 'win32' && 'pg has no Unix sockets on Windows' },
  async (t) => {
    const { mediaDirectory } = testServer;
    const databaseUrl = `postgres:///milepost?host=${encodeURIComponent(mediaDirectory)}`;
    const disconnectedServer = await startServerOnStorage({ databaseUrl, mediaDirectory });
    t.after(disconnectedServer.stopServer);
    t.mock.method(console, 'error', () => {});
    assert.equal((await fetch(`${disconnectedServer.url}/health`)).status, 503);
  },
);
