import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { expectError } from '../support/apiClient.js';
import { countBlockedConnections } from '../support/databaseState.js';
import { createCar, requestOrder } from '../support/factories.js';
import { createOrderFixture, getStock } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const testServer = await startTestServer();
after(testServer.stopServer);

/**
 * Commits `statement` after an order has passed its checks but before it is written: the order's
 * write waits for the row that `statement` locks. Returns the response to the order.
 */
async function requestOrderDuring(statement, { customer, product }, overrides) {
  const transaction = await testServer.db.startTransaction().execute();
  await statement.execute(transaction);
  let hasResponse = false;
  const response = requestOrder(customer, product, overrides).finally(() => {
    hasResponse = true;
  });
  await waitUntil(async () => hasResponse || (await countBlockedConnections(testServer.db)) > 0);
  await transaction.commit().execute();
  return response;
}

function buildUserDeletion({ user }) {
  return sql`
    update users set deleted_at = created_at, phone = null, password_hash = null
    where id = (select id from users where id = ${user.id} for update)`;
}

test('an order cannot be placed past the deletion of its customer', async () => {
  const fixture = await createOrderFixture(testServer);
  const response = requestOrderDuring(buildUserDeletion(fixture.customer), fixture);
  await expectError(response, 401, 'INVALID_TOKEN');
  assert.equal(await getStock(fixture.merchant, fixture.product), fixture.product.stock);
});

test('an order cannot be placed past the deletion of its merchant', async () => {
  const fixture = await createOrderFixture(testServer);
  const deletion = sql`
    with deleted_user as (${buildUserDeletion(fixture.merchant)})
    update shops set status = 'Rejected' where id = ${fixture.merchant.shop.id}`;
  await expectError(requestOrderDuring(deletion, fixture), 409, 'PRODUCT_UNAVAILABLE');
});

test('an order cannot be placed past a price change', async () => {
  const fixture = await createOrderFixture(testServer);
  const priceChange = sql`update products set price_cents = 1 where id = ${fixture.product.id}`;
  await expectError(requestOrderDuring(priceChange, fixture), 409, 'TOTAL_CHANGED');
});

test('an order cannot be placed past a delisting', async () => {
  const fixture = await createOrderFixture(testServer);
  const delisting = sql`update products set status = 'Delisted' where id = ${fixture.product.id}`;
  await expectError(requestOrderDuring(delisting, fixture), 409, 'PRODUCT_UNAVAILABLE');
});

test('an order cannot be placed past the deletion of its car', async () => {
  const fixture = await createOrderFixture(testServer, { kind: 'vehicle' });
  const { id: carId } = await createCar(fixture.customer);
  const deletion = sql`delete from cars where id = ${carId}`;
  await expectError(requestOrderDuring(deletion, fixture, { carId }), 404, 'ORDER_CAR_NOT_FOUND');
});
