import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY_MS, HOUR_MS } from '@milepost/rules/chinaTime';
import { describePickupSlot, listPickupSlots } from '@milepost/rules/mailing';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { acceptOrder, createAddress, fulfilOrder, placeOrder } from '../support/factories.js';
import { createOrderFixture, insertCustomer, resubmitShop } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

const GUANGZHOU_DISTRICT_CODE = '440106';

/** Adds a valid request `body` for a 2.4 kg package, which costs ¥17.00. */
async function createMailingFixture() {
  const fixture = await createOrderFixture(testServer, { kind: 'mailing' });
  const sender = await createAddress(fixture.customer);
  const recipient = await createAddress(fixture.customer, { regionCode: GUANGZHOU_DISTRICT_CODE });
  const body = {
    shopId: fixture.merchant.shop.id,
    senderAddressId: sender.id,
    recipientAddressId: recipient.id,
    parcelType: 'package',
    weightKg: 2.4,
    pickupAt: listPickupSlots(testServer.clock.now())[1].pickupAt,
  };
  return { ...fixture, body };
}

function requestMailing({ customer, body }, overrides, headers) {
  return customer.api.post('/orders/mailing', { ...body, ...overrides }, headers);
}

function requestFee({ merchant }, order, feeCents) {
  return merchant.api.post(`/merchant/orders/${order.id}/fee`, { feeCents });
}

test('a mailing order holds its route, pickup slot and estimated fee', async () => {
  const fixture = await createMailingFixture();
  const { mailing, totalCents } = await expectSuccess(requestMailing(fixture));
  assert.equal(mailing.sender.regionCode, '440305');
  assert.equal(mailing.recipient.regionCode, GUANGZHOU_DISTRICT_CODE);
  assert.equal(mailing.pickupAt, fixture.body.pickupAt);
  assert.deepEqual([mailing.estimatedFeeCents, totalCents], [1700, 1700]);
});

test('a retry returns the first mailing order', async () => {
  const fixture = await createMailingFixture();
  const headers = { 'idempotency-key': 'key' };
  const order = await expectSuccess(requestMailing(fixture, {}, headers));
  assert.deepEqual(await expectSuccess(requestMailing(fixture, {}, headers)), order);
});

test('pickupAt may have a UTC offset', async () => {
  const fixture = await createMailingFixture();
  const { date, startTime } = describePickupSlot(fixture.body.pickupAt);
  const pickupAt = `${date}T${startTime}:00+08:00`;
  const { mailing } = await expectSuccess(requestMailing(fixture, { pickupAt }));
  assert.equal(mailing.pickupAt, fixture.body.pickupAt);
});

test('a pickupAt that is past, mid-slot or over 7 days ahead is refused', async () => {
  const fixture = await createMailingFixture();
  for (const offsetMs of [-2 * DAY_MS, HOUR_MS, 7 * DAY_MS]) {
    const pickupAt = new Date(Date.parse(fixture.body.pickupAt) + offsetMs);
    await expectError(requestMailing(fixture, { pickupAt }), 400, 'PICKUP_SLOT_UNAVAILABLE');
  }
});

test('a shop without a published mailing product is refused', async () => {
  const fixture = await createMailingFixture();
  await expectSuccess(fixture.merchant.api.post(`/merchant/products/${fixture.product.id}/delist`));
  await expectError(requestMailing(fixture), 409, 'MAILING_SHOP_UNAVAILABLE');
});

test('a hidden shop is refused', async () => {
  const fixture = await createMailingFixture();
  await resubmitShop(fixture.merchant);
  await expectError(requestMailing(fixture), 409, 'MAILING_SHOP_UNAVAILABLE');
});

test('a shop outside the sender’s city is refused', async () => {
  const fixture = await createMailingFixture();
  const sender = await createAddress(fixture.customer, { regionCode: '110101' });
  const response = requestMailing(fixture, { senderAddressId: sender.id });
  await expectError(response, 409, 'MAILING_SHOP_WRONG_CITY');
});

test('another person’s address is refused with its field name', async () => {
  const fixture = await createMailingFixture();
  const address = await createAddress(await insertCustomer(testServer));
  const response = requestMailing(fixture, { recipientAddressId: address.id });
  const { fields } = await expectError(response, 404, 'ORDER_ADDRESS_NOT_FOUND');
  assert.deepEqual(Object.keys(fields), ['recipientAddressId']);
});

test('the customer sees both the estimate and the adjusted fee', async () => {
  const fixture = await createMailingFixture();
  const order = await expectSuccess(requestMailing(fixture));
  await acceptOrder(fixture.merchant, order);
  await expectSuccess(requestFee(fixture, order, 2100));
  const { mailing, totalCents } = await expectSuccess(
    fixture.customer.api.get(`/orders/${order.id}`),
  );
  assert.deepEqual([mailing.estimatedFeeCents, totalCents], [1700, 2100]);
});

test('a fee adjustment on a Pending order appears in shopUpdates', async () => {
  const fixture = await createMailingFixture();
  const order = await expectSuccess(requestMailing(fixture));
  const { id, updatedAt } = await expectSuccess(requestFee(fixture, order, 2100));
  const { shopUpdates } = await expectSuccess(fixture.customer.api.get('/orders/summary'));
  assert.deepEqual(shopUpdates, [{ id, updatedAt }]);
});

test('setting the same fee leaves updatedAt unchanged', async () => {
  const fixture = await createMailingFixture();
  const order = await expectSuccess(requestMailing(fixture));
  const { updatedAt } = await expectSuccess(requestFee(fixture, order, order.totalCents));
  assert.equal(updatedAt, order.updatedAt);
});

test('completing an order ignores a fee in the request', async () => {
  const fixture = await createMailingFixture();
  const order = await expectSuccess(requestMailing(fixture));
  await acceptOrder(fixture.merchant, order);
  const body = { redeemCode: order.redeemCode, feeCents: 9900 };
  const response = fixture.merchant.api.post(`/merchant/orders/${order.id}/complete`, body);
  assert.equal((await expectSuccess(response)).totalCents, 1700);
});

test('the fee of a Completed order cannot be adjusted', async () => {
  const fixture = await createMailingFixture();
  const order = await expectSuccess(requestMailing(fixture));
  await fulfilOrder(fixture.merchant, order);
  await expectError(requestFee(fixture, order, 2100), 409, 'ORDER_ALREADY_COMPLETED');
});

test('the total of a product order cannot be adjusted', async () => {
  const fixture = await createMailingFixture();
  const order = await placeOrder(fixture.customer, fixture.product);
  await expectError(requestFee(fixture, order, 2100), 409, 'FEE_NOT_ADJUSTABLE');
});
