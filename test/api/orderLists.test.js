import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectSuccess } from '../support/apiClient.js';
import {
  acceptOrder,
  createCar,
  fulfilOrder,
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
} from '../support/factories.js';
import { createOrderFixture, insertCustomer, listIds } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

/** Places one order per status, a second apart, and returns their IDs by status. */
async function createOrderPerStatus({ merchant, customer, product }) {
  const transitions = {
    Pending: () => {},
    Accepted: (order) => acceptOrder(merchant, order),
    Completed: (order) => fulfilOrder(merchant, order),
    Cancelled: ({ id }) => expectSuccess(customer.api.post(`/orders/${id}/cancel`)),
    Rejected: ({ id }) =>
      expectSuccess(merchant.api.post(`/merchant/orders/${id}/reject`, { reason: 'Closed' })),
  };
  const orderIds = {};
  for (const [status, applyTransition] of Object.entries(transitions)) {
    testServer.clock.advanceTime(1000);
    const order = await placeOrder(customer, product);
    await applyTransition(order);
    orderIds[status] = order.id;
  }
  return orderIds;
}

/** Returns an `order` for a car, after giving its customer and its shop one other order each. */
async function createSearchFixture(phone) {
  const other = await createOrderFixture(testServer);
  const merchant = await registerApprovedMerchant(testServer, { name: '顺达汽修（南山店）' });
  const product = await publishProduct(merchant, { kind: 'insurance', title: 'Full Cover 100%' });
  const customer = await insertCustomer(testServer, phone);
  const car = await createCar(customer, { plate: '粤B12345' });
  await placeOrder(customer, other.product);
  await placeOrder(other.customer, product);
  return { merchant, customer, order: await placeOrder(customer, product, { carId: car.id }) };
}

for (const [status, expectedStatuses] of [
  ['', ['Rejected', 'Cancelled', 'Completed', 'Accepted', 'Pending']],
  ['Open', ['Accepted', 'Pending']],
  ['Completed', ['Completed']],
  ['Cancelled', ['Rejected', 'Cancelled']],
]) {
  test(`status=${status} lists ${expectedStatuses.join(', ')} for both sides`, async () => {
    const fixture = await createOrderFixture(testServer);
    const orderIds = await createOrderPerStatus(fixture);
    const expectedIds = expectedStatuses.map((expectedStatus) => orderIds[expectedStatus]);
    assert.deepEqual(await listIds(fixture.customer, '/orders', { status }), expectedIds);
    assert.deepEqual(await listIds(fixture.merchant, '/merchant/orders', { status }), expectedIds);
  });
}

test('the shop’s Pending orders are listed oldest first', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  const olderOrder = await placeOrder(customer, product);
  testServer.clock.advanceTime(1000);
  const newerOrder = await placeOrder(customer, product);
  const listedIds = await listIds(merchant, '/merchant/orders', { status: 'Pending' });
  assert.deepEqual(listedIds, [olderOrder.id, newerOrder.id]);
});

test('25 orders with one timestamp each appear once while new orders arrive between pages', async () => {
  const { customer, product } = await createOrderFixture(testServer, { stock: 30 });
  testServer.clock.setTime(testServer.clock.now());
  const orders = await Promise.all(Array.from({ length: 25 }, () => placeOrder(customer, product)));

  const listedIds = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await expectSuccess(customer.api.get(`/orders?limit=10&cursor=${cursor}`));
    listedIds.push(...page.items.map((order) => order.id));
    cursor = page.nextCursor;
    testServer.clock.advanceTime(1000);
    await placeOrder(customer, product);
  }
  assert.deepEqual(listedIds.sort(), orders.map((order) => order.id).sort());
});

test('a customer finds an order by number, title, shop or plate as typed', async () => {
  const { customer, order } = await createSearchFixture();
  const numbers = [`#${order.number}`, order.number.replace('-', ' ')];
  for (const q of [...numbers, 'ｆｕｌｌ  cover', '汽修(南山', '粤b·12345', 'b 123']) {
    assert.deepEqual(await listIds(customer, '/orders', { q }), [order.id], `q=${q}`);
  }
});

test('a shop finds an order by number, plate or phone as typed', async () => {
  const { merchant, order } = await createSearchFixture('18612345678');
  for (const q of [order.number, '粤Ｂ 12345', '+86 186-1234-5678', '6 1234 5678']) {
    assert.deepEqual(await listIds(merchant, '/merchant/orders', { q }), [order.id], `q=${q}`);
  }
});

test('punctuation in a search matches only itself', async () => {
  const { customer, order } = await createSearchFixture();
  assert.deepEqual(await listIds(customer, '/orders', { q: '%' }), [order.id]);
  for (const q of ['_', '\\', '.', "'"]) {
    assert.deepEqual(await listIds(customer, '/orders', { q }), [], `q=${q}`);
  }
});

test('the customer’s summary counts the open orders and holds them whole', async () => {
  const fixture = await createOrderFixture(testServer);
  await createOrderPerStatus(fixture);
  const { counts, openOrders } = await expectSuccess(fixture.customer.api.get('/orders/summary'));
  const { items } = await expectSuccess(fixture.customer.api.get('/orders?status=Open'));
  assert.deepEqual(counts, { Pending: 1, Accepted: 1 });
  assert.deepEqual(openOrders, items);
});

test('shopUpdates lists only the orders that the shop changed last', async () => {
  const fixture = await createOrderFixture(testServer);
  const orderIds = await createOrderPerStatus(fixture);
  const { shopUpdates } = await expectSuccess(fixture.customer.api.get('/orders/summary'));
  const updatedIds = shopUpdates.map((update) => update.id);
  assert.deepEqual(updatedIds, [orderIds.Rejected, orderIds.Completed, orderIds.Accepted]);
});

test('the customer’s summary holds at most 200 orders but counts them all', async () => {
  const { customer, product } = await createOrderFixture(testServer, { stock: 201 });
  for (let index = 0; index < 201; index += 1) await placeOrder(customer, product);
  const { counts, openOrders } = await expectSuccess(customer.api.get('/orders/summary'));
  assert.deepEqual([counts.Pending, openOrders.length], [201, 200]);
});

test('the shop’s summary has the counts and the newest Pending order', async () => {
  const fixture = await createOrderFixture(testServer);
  await createOrderPerStatus(fixture);
  const { id, createdAt } = await placeOrder(fixture.customer, fixture.product);
  const summary = await expectSuccess(fixture.merchant.api.get('/merchant/orders/summary'));
  assert.deepEqual(summary, {
    counts: { Pending: 2, Accepted: 1 },
    newestPending: { id, createdAt },
  });
});

test('the summary of a shop without orders is empty', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const summary = await expectSuccess(merchant.api.get('/merchant/orders/summary'));
  assert.deepEqual(summary, { counts: { Pending: 0, Accepted: 0 }, newestPending: null });
});
