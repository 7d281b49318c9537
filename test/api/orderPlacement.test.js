import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { createAddress, createCar, placeOrder, requestOrder } from '../support/factories.js';
import {
  createOrderFixture,
  getStock,
  insertCustomer,
  resubmitShop,
} from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

test('an order answers 201 as Pending, with a redemption code', async () => {
  const { customer, product } = await createOrderFixture(testServer);
  const { status, body: order } = await requestOrder(customer, product, { note: ' After 3 pm ' });
  assert.deepEqual([status, order.status, order.note], [201, 'Pending', 'After 3 pm']);
  assert.match(order.redeemCode, /^\d{6}$/);
  assert.deepEqual(await expectSuccess(customer.api.get(`/orders/${order.id}`)), order);
});

test('a new description saved after a sale leaves the stock reduced', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer, { stock: 2 });
  await placeOrder(customer, product);
  await expectSuccess(
    merchant.api.patch(`/merchant/products/${product.id}`, { description: 'New' }),
  );
  assert.equal(await getStock(merchant, product), 1);
});

test('insufficient stock is reported before a changed total', async () => {
  const { customer, product } = await createOrderFixture(testServer, { stock: 1 });
  const response = requestOrder(customer, product, { qty: 2, expectedTotalCents: 1 });
  const error = await expectError(response, 409, 'NOT_ENOUGH_STOCK');
  assert.deepEqual([error.message, error.stock], ['Not enough stock', 1]);
});

test('an order at a stale price is refused with the new total', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  await expectSuccess(
    merchant.api.patch(`/merchant/products/${product.id}`, { priceCents: 12_000 }),
  );
  const error = await expectError(
    requestOrder(customer, product, { qty: 2 }),
    409,
    'TOTAL_CHANGED',
  );
  assert.deepEqual([error.priceCents, error.totalCents], [12_000, 24_000]);
  assert.match(error.message, /¥240\.00/);
});

test('a delisted product cannot be ordered', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  await expectSuccess(merchant.api.post(`/merchant/products/${product.id}/delist`));
  await expectError(requestOrder(customer, product), 409, 'PRODUCT_UNAVAILABLE');
});

test('a hidden shop’s product cannot be ordered', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  await resubmitShop(merchant);
  await expectError(requestOrder(customer, product), 409, 'PRODUCT_UNAVAILABLE');
});

test('a vehicle service requires a car', async () => {
  const { customer, product } = await createOrderFixture(testServer, { kind: 'vehicle' });
  await expectError(requestOrder(customer, product), 400, 'ORDER_CAR_REQUIRED');
});

test('a car is optional for insurance', async () => {
  const { customer, product } = await createOrderFixture(testServer, { kind: 'insurance' });
  const { id: carId } = await createCar(customer);
  assert.equal((await placeOrder(customer, product)).carId, null);
  assert.equal((await placeOrder(customer, product, { carId })).carId, carId);
});

test('a delivered product requires an address', async () => {
  const { customer, product } = await createOrderFixture(testServer, { fulfilment: 'delivered' });
  await expectError(requestOrder(customer, product), 400, 'ORDER_ADDRESS_REQUIRED');
});

test('a car and address that the product does not need are not stored', async () => {
  const { customer, product } = await createOrderFixture(testServer);
  const { id: carId } = await createCar(customer);
  const { id: addressId } = await createAddress(customer);
  const order = await placeOrder(customer, product, { carId, addressId });
  assert.deepEqual([order.car, order.address], [null, null]);
});

test('another person’s car is refused and nothing is reserved', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer, { kind: 'vehicle' });
  const { id: carId } = await createCar(await insertCustomer(testServer));
  await expectError(requestOrder(customer, product, { carId }), 404, 'ORDER_CAR_NOT_FOUND');
  assert.equal(await getStock(merchant, product), product.stock);
});

test('another person’s address is refused and nothing is reserved', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer, {
    fulfilment: 'delivered',
  });
  const { id: addressId } = await createAddress(await insertCustomer(testServer));
  await expectError(requestOrder(customer, product, { addressId }), 404, 'ORDER_ADDRESS_NOT_FOUND');
  assert.equal(await getStock(merchant, product), product.stock);
});

test('both sides keep the original plate and title after a deletion and a rename', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer, { kind: 'vehicle' });
  const car = await createCar(customer);
  const { id } = await placeOrder(customer, product, { carId: car.id });
  await expectSuccess(customer.api.delete(`/cars/${car.id}`));
  await expectSuccess(merchant.api.patch(`/merchant/products/${product.id}`, { title: 'Renamed' }));

  for (const response of [
    customer.api.get(`/orders/${id}`),
    merchant.api.get(`/merchant/orders/${id}`),
  ]) {
    const order = await expectSuccess(response);
    assert.deepEqual([order.car.plate, order.item.title], [car.plate, product.title]);
  }
});

test('a retry returns the first order and reserves stock once', async () => {
  const { merchant, customer, product } = await createOrderFixture(testServer, { stock: 2 });
  const order = await placeOrder(customer, product, { idempotencyKey: 'key' });
  assert.deepEqual(await placeOrder(customer, product, { idempotencyKey: 'key', note: '' }), order);
  assert.equal(await getStock(merchant, product), 1);
});

test('a retry succeeds although the first attempt took the last unit', async () => {
  const { customer, product } = await createOrderFixture(testServer, { stock: 1 });
  const order = await placeOrder(customer, product, { idempotencyKey: 'key' });
  assert.deepEqual(await placeOrder(customer, product, { idempotencyKey: 'key' }), order);
});

test('an Idempotency-Key reused with another body names the first order', async () => {
  const { customer, product } = await createOrderFixture(testServer);
  const order = await placeOrder(customer, product, { idempotencyKey: 'key' });
  const response = requestOrder(customer, product, { idempotencyKey: 'key', qty: 2 });
  const error = await expectError(response, 409, 'ORDER_KEY_REUSED');
  assert.deepEqual([error.orderId, error.number], [order.id, order.number]);
});

test('a refusal does not consume the Idempotency-Key', async () => {
  const { customer, product } = await createOrderFixture(testServer, { stock: 1 });
  const refusedResponse = requestOrder(customer, product, { idempotencyKey: 'key', qty: 2 });
  await expectError(refusedResponse, 409, 'NOT_ENOUGH_STOCK');
  await expectSuccess(requestOrder(customer, product, { idempotencyKey: 'key' }));
});

test('an Idempotency-Key is scoped to the account', async () => {
  const { customer, product } = await createOrderFixture(testServer);
  const otherCustomer = await insertCustomer(testServer);
  await placeOrder(customer, product, { idempotencyKey: 'key' });
  const order = await placeOrder(otherCustomer, product, { idempotencyKey: 'key' });
  assert.equal(order.userId, otherCustomer.user.id);
});

test('requests without an Idempotency-Key place separate orders', async () => {
  const { customer, product } = await createOrderFixture(testServer);
  const body = { productId: product.id, qty: 1, expectedTotalCents: product.priceCents };
  const firstOrder = await expectSuccess(customer.api.post('/orders', body));
  const secondOrder = await expectSuccess(customer.api.post('/orders', body));
  assert.notEqual(firstOrder.number, secondOrder.number);
});
