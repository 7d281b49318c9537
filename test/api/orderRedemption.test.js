import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, getChinaDate, getChinaTime } from '@milepost/rules/chinaTime';
import { insertOrder } from '@milepost/server/orders/insertOrder';
import { buildProductDraft } from '@milepost/server/orders/productDraft';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { acceptOrder, placeOrder } from '../support/factories.js';
import { createOrderFixture, getStock, getWrongCode } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

async function createAcceptedOrder() {
  const fixture = await createOrderFixture(testServer);
  const order = await placeOrder(fixture.customer, fixture.product);
  await acceptOrder(fixture.merchant, order);
  return { ...fixture, order };
}

function requestCompletion(merchant, order, redeemCode = order.redeemCode) {
  return merchant.api.post(`/merchant/orders/${order.id}/complete`, { redeemCode });
}

function requestLookup(merchant, redeemCode) {
  return merchant.api.post('/merchant/orders/lookup', { redeemCode });
}

/** Tries to insert a second order with the code of `order`, `dayCount` days from now. */
async function insertOrderWithSameCode(order, dayCount) {
  const { userId, productId, qty, totalCents: expectedTotalCents, redeemCode } = order;
  const now = new Date(Date.now() + dayCount * DAY_MS);
  const input = { productId, qty, expectedTotalCents };
  const draft = await buildProductDraft(testServer.db, { userId, input, now });
  return insertOrder(testServer.db, { ...draft, userId, redeemCode, createdAt: now });
}

test('a wrong code is refused and the right code then completes the order', async () => {
  const { merchant, order } = await createAcceptedOrder();
  await expectError(
    requestCompletion(merchant, order, getWrongCode(order)),
    400,
    'REDEEM_CODE_WRONG',
  );
  const { status } = await expectSuccess(requestCompletion(merchant, order));
  assert.equal(status, 'Completed');
});

test('after five wrong codes even the right code is rate limited', async () => {
  const { merchant, order } = await createAcceptedOrder();
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await requestCompletion(merchant, order, getWrongCode(order));
  }
  await expectError(requestCompletion(merchant, order), 429, 'RATE_LIMITED');
});

test('a look-up finds a Pending order by its code as typed, and leaves it unchanged', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  const { id, redeemCode, updatedAt } = await placeOrder(customer, product);
  const typedCode = ` ${redeemCode.slice(0, 3)} ${redeemCode.slice(3)}`;
  const order = await expectSuccess(requestLookup(merchant, typedCode));
  assert.deepEqual([order.id, order.status, order.updatedAt], [id, 'Pending', updatedAt]);
});

test('a look-up of a used code says when it was used, in China time', async () => {
  const { merchant, order } = await createAcceptedOrder();
  const { completedAt } = await expectSuccess(requestCompletion(merchant, order));
  const response = requestLookup(merchant, order.redeemCode);
  const error = await expectError(response, 409, 'ORDER_ALREADY_COMPLETED');
  assert.equal(error.completedAt, completedAt);
  assert.ok(error.message.endsWith(`${getChinaDate(completedAt)} at ${getChinaTime(completedAt)}`));
});

test('a look-up of a cancelled order’s code says that it is cancelled', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  const order = await placeOrder(customer, product);
  await expectSuccess(customer.api.post(`/orders/${order.id}/cancel`));
  await expectError(requestLookup(merchant, order.redeemCode), 409, 'ORDER_ALREADY_CANCELLED');
});

test('successful look-ups do not count toward the limit, even in parallel', async () => {
  const { merchant, order } = await createAcceptedOrder();
  const responses = Array.from({ length: 40 }, () => requestLookup(merchant, order.redeemCode));
  await Promise.all(responses.map(expectSuccess));
});

test('the code of an open order is never reissued', async () => {
  const { merchant, product, order } = await createAcceptedOrder();
  assert.equal(await insertOrderWithSameCode(order, 365), undefined);
  assert.equal(await getStock(merchant, product), product.stock - 1);
});

test('the code of a recently completed order is not reissued', async () => {
  const { merchant, order } = await createAcceptedOrder();
  await expectSuccess(requestCompletion(merchant, order));
  assert.equal(await insertOrderWithSameCode(order, 29), undefined);
});

test('a look-up of a reissued code finds the open order', async () => {
  const { merchant, order } = await createAcceptedOrder();
  await expectSuccess(requestCompletion(merchant, order));
  const newOrder = await insertOrderWithSameCode(order, 31);
  const { id } = await expectSuccess(requestLookup(merchant, order.redeemCode));
  assert.equal(id, newOrder.id);
});
