import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  acceptOrder,
  createCar,
  fulfilOrder,
  placeOrder,
  registerApprovedMerchant,
} from '../support/factories.js';
import {
  createOrderFixture,
  getStock,
  insertCustomer,
  resubmitShop,
} from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

async function createPendingOrder() {
  const fixture = await createOrderFixture(testServer);
  return { ...fixture, order: await placeOrder(fixture.customer, fixture.product, { qty: 2 }) };
}

test('rejecting returns the stock and shows the customer the reason', async () => {
  const { merchant, customer, product, order } = await createPendingOrder();
  await expectSuccess(
    merchant.api.post(`/merchant/orders/${order.id}/reject`, { reason: 'Closed' }),
  );
  const { status, reason } = await expectSuccess(customer.api.get(`/orders/${order.id}`));
  assert.deepEqual([status, reason], ['Rejected', 'Closed']);
  assert.equal(await getStock(merchant, product), product.stock);
});

test('rejecting requires a reason', async () => {
  const { merchant, order } = await createPendingOrder();
  await expectError(merchant.api.post(`/merchant/orders/${order.id}/reject`), 400, 'INVALID_INPUT');
});

test('cancelling an Accepted order says that the shop has just accepted', async () => {
  const { merchant, customer, order } = await createPendingOrder();
  await acceptOrder(merchant, order);
  const response = customer.api.post(`/orders/${order.id}/cancel`);
  const error = await expectError(response, 409, 'ORDER_JUST_ACCEPTED');
  assert.equal(error.status, 'Accepted');
});

test('a Pending order cannot be completed', async () => {
  const { merchant, order } = await createPendingOrder();
  const { id, redeemCode } = order;
  const response = merchant.api.post(`/merchant/orders/${id}/complete`, { redeemCode });
  await expectError(response, 409, 'ORDER_NOT_ACCEPTED');
});

test('an order can be completed after its product is delisted', async () => {
  const { merchant, product, order } = await createPendingOrder();
  await expectSuccess(merchant.api.post(`/merchant/products/${product.id}/delist`));
  assert.equal((await fulfilOrder(merchant, order)).status, 'Completed');
});

test('an order can be completed while its shop is under review', async () => {
  const { merchant, order } = await createPendingOrder();
  await resubmitShop(merchant);
  assert.equal((await fulfilOrder(merchant, order)).status, 'Completed');
});

test('updatedAt grows even when the clock has gone back', async (testContext) => {
  const { merchant, order } = await createPendingOrder();
  testServer.clock.setTime(Date.parse(order.updatedAt) - 1000);
  testContext.after(testServer.clock.resetTime);
  const acceptedOrder = await acceptOrder(merchant, order);
  assert.ok(acceptedOrder.updatedAt > order.updatedAt);
});

test('mileage is stored only on an order with a car', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer, {
    kind: 'insurance',
  });
  const { id: carId } = await createCar(customer);
  const orderWithCar = await placeOrder(customer, product, { carId });
  const orderWithoutCar = await placeOrder(customer, product);
  const completion = { mileageKm: '68,400' };
  assert.equal((await fulfilOrder(merchant, orderWithCar, completion)).mileageKm, 68_400);
  assert.equal((await fulfilOrder(merchant, orderWithoutCar, completion)).mileageKm, null);
});

test('the shop sees the customer’s phone but not the redemption code', async () => {
  const { merchant, customer, order } = await createPendingOrder();
  const { items } = await expectSuccess(merchant.api.get('/merchant/orders'));
  const detail = await expectSuccess(merchant.api.get(`/merchant/orders/${order.id}`));
  for (const merchantOrder of [items[0], detail, await acceptOrder(merchant, order)]) {
    assert.equal(merchantOrder.customerPhone, customer.phone);
    assert.equal(merchantOrder.redeemCode, undefined);
  }
});

test('another customer’s order answers 404', async () => {
  const { order } = await createPendingOrder();
  const { api } = await insertCustomer(testServer);
  await expectError(api.get(`/orders/${order.id}`), 404, 'NOT_FOUND');
  await expectError(api.post(`/orders/${order.id}/cancel`), 404, 'NOT_FOUND');
  await expectError(api.post(`/orders/${order.id}/review`, { stars: 5 }), 404, 'NOT_FOUND');
});

test('another shop’s order answers 404', async () => {
  const { order } = await createPendingOrder();
  const { api } = await registerApprovedMerchant(testServer);
  const body = { reason: 'Closed', redeemCode: order.redeemCode, feeCents: 100 };
  await expectError(api.get(`/merchant/orders/${order.id}`), 404, 'NOT_FOUND');
  await expectError(api.post('/merchant/orders/lookup', body), 404, 'REDEEM_CODE_UNKNOWN');
  for (const action of ['accept', 'reject', 'complete', 'fee']) {
    await expectError(api.post(`/merchant/orders/${order.id}/${action}`, body), 404, 'NOT_FOUND');
  }
});
