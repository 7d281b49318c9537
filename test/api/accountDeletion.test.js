import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { addDaysToDate, createChinaInstant, DAY_MS, getChinaDate } from '@milepost/rules/chinaTime';
import { sql } from 'kysely';
import { createApiClient, expectError, expectSuccess } from '../support/apiClient.js';
import {
  acceptOrder,
  claimCoupon,
  createAddress,
  createCar,
  fulfilOrder,
  generatePhone,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
  SHENZHEN_CODE,
  TEST_PASSWORD,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api, clock, db, media, sms } = testServer;
afterEach(clock.resetTime);
after(testServer.stopServer);

function deleteAccount(account, password = TEST_PASSWORD) {
  return account.api.delete('/me', { password });
}

async function createParties({ shopOverrides, productOverrides } = {}) {
  const customer = await registerCustomer(testServer);
  const merchant = await registerApprovedMerchant(testServer, shopOverrides);
  return { customer, merchant, product: await publishProduct(merchant, productOverrides) };
}

/** Advances the clock and refreshes the access token of each of `accounts`. */
async function advanceDays(dayCount, accounts) {
  clock.advanceTime(dayCount * DAY_MS);
  for (const account of accounts) {
    const { refreshToken } = account;
    const { accessToken } = await expectSuccess(api.post('/auth/refresh', { refreshToken }));
    account.api = createApiClient(testServer.url, accessToken);
  }
}

/** Returns those of `values` that occur in any row of any table. */
async function findStoredValues(values) {
  const { rows } = await sql`select schema_to_xml('public', false, false, '') as dump`.execute(db);
  return values.filter((value) => rows[0].dump.includes(value));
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
  const { customer, merchant, product } = await createParties();
  await placeOrder(customer, product);
  await expectError(deleteAccount(customer), 409, 'ACCOUNT_HAS_OPEN_ORDERS');
  await expectError(deleteAccount(merchant), 409, 'ACCOUNT_HAS_OPEN_SHOP_ORDERS');
});

test('an Accepted order prevents deletion until it is 30 days old', async () => {
  const { customer, merchant, product } = await createParties();
  await acceptOrder(merchant, await placeOrder(customer, product));
  await advanceDays(29, [customer]);
  await expectError(deleteAccount(customer), 409, 'ACCOUNT_HAS_OPEN_ORDERS');
  await advanceDays(1, [customer]);
  await expectSuccess(deleteAccount(customer));
});

test('a customer’s abandoned Pending order is cancelled and returns its stock', async () => {
  const { customer, merchant, product } = await createParties();
  const order = await placeOrder(customer, product, { qty: 2 });
  await advanceDays(30, [customer, merchant]);
  await expectSuccess(deleteAccount(customer));
  const { status } = await expectSuccess(merchant.api.get(`/merchant/orders/${order.id}`));
  const { stock } = await expectSuccess(merchant.api.get(`/merchant/products/${product.id}`));
  assert.deepEqual({ status, stock }, { status: 'Cancelled', stock: product.stock });
});

test('a shop’s abandoned Pending order is rejected and returns its coupon', async () => {
  const { customer, merchant, product } = await createParties();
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
  const { customer, product } = await createParties();
  const abandonedOrder = await placeOrder(customer, product);
  await advanceDays(30, [customer]);
  await placeOrder(customer, product);
  await expectError(deleteAccount(customer), 409, 'ACCOUNT_HAS_OPEN_ORDERS');
  const { status } = await expectSuccess(customer.api.get(`/orders/${abandonedOrder.id}`));
  assert.equal(status, 'Pending');
});

test('no table keeps the personal details of a deleted customer', async () => {
  const productOverrides = { kind: 'vehicle', fulfilment: 'delivered' };
  const { customer, merchant, product } = await createParties({ productOverrides });
  const [note, comment, reason] = ['Ring the bell', 'Regards from Zhao', 'I moved house'];
  const car = await createCar(customer, { plate: '川A98765' });
  const address = await createAddress(customer, { contactName: 'Zhao Lei', detail: '3 Pine Lane' });
  const orderFields = { carId: car.id, addressId: address.id, note };
  const cancelledOrder = await placeOrder(customer, product, orderFields);
  await expectSuccess(customer.api.post(`/orders/${cancelledOrder.id}/cancel`, { reason }));
  const order = await placeOrder(customer, product, orderFields);
  await fulfilOrder(merchant, order, { mileageKm: 1_987_654 });
  await expectSuccess(customer.api.post(`/orders/${order.id}/review`, { stars: 4, comment }));
  const details = [
    customer.phone,
    car.plate,
    address.contactName,
    address.detail,
    note,
    comment,
    reason,
    '1987654',
  ];
  assert.deepEqual(await findStoredValues(details), details);

  await expectSuccess(deleteAccount(customer));

  assert.deepEqual(await findStoredValues(details), []);
});

test('deletion removes the favorites', async () => {
  const { customer, product } = await createParties();
  await expectSuccess(customer.api.put(`/favorites/product/${product.id}`));
  await expectSuccess(deleteAccount(customer));
  const favorites = await db
    .selectFrom('favorites')
    .selectAll()
    .where('userId', '=', customer.user.id)
    .execute();
  assert.deepEqual(favorites, []);
});

test('a mailing order loses both addresses and keeps its weight', async () => {
  const { customer, merchant } = await createParties({ productOverrides: { kind: 'mailing' } });
  const parcel = {
    shopId: merchant.shop.id,
    senderAddressId: (await createAddress(customer)).id,
    recipientAddressId: (await createAddress(customer, { detail: '9 Harbour Road' })).id,
    parcelType: 'package',
    weightKg: 2.4,
    pickupAt: createChinaInstant(addDaysToDate(getChinaDate(clock.now()), 1), '11:00'),
  };
  const order = await expectSuccess(
    customer.api.post('/orders/mailing', parcel, { 'idempotency-key': randomUUID() }),
  );
  await fulfilOrder(merchant, order);
  await expectSuccess(deleteAccount(customer));
  const { mailing } = await expectSuccess(merchant.api.get(`/merchant/orders/${order.id}`));
  assert.deepEqual([mailing.sender, mailing.recipient, mailing.weightKg], [null, null, 2.4]);
});

test('the shop keeps the revenue and rating from a deleted customer', async () => {
  const { customer, merchant, product } = await createParties();
  const order = await placeOrder(customer, product);
  await fulfilOrder(merchant, order);
  await expectSuccess(customer.api.post(`/orders/${order.id}/review`, { stars: 4 }));
  await expectSuccess(deleteAccount(customer));
  const { revenueCents } = await expectSuccess(merchant.api.get('/merchant/dashboard?period=7d'));
  const { items: reviews } = await expectSuccess(merchant.api.get('/merchant/reviews'));
  assert.deepEqual([revenueCents, reviews[0].stars], [order.totalCents, 4]);
});

test('the shop of a deleted merchant leaves the city list at once', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const isListed = async () => {
    const { items } = await expectSuccess(api.get(`/shops?city=${SHENZHEN_CODE}`));
    return items.some((shop) => shop.id === merchant.shop.id);
  };
  assert.equal(await isListed(), true);
  await expectSuccess(deleteAccount(merchant));
  assert.equal(await isListed(), false);
});

test('no table keeps the phones or the licence number of a deleted merchant', async () => {
  const shopOverrides = { phone: generatePhone(), licenceNo: '91440300MA5DE1ETE1' };
  const { customer, merchant, product } = await createParties({ shopOverrides });
  await fulfilOrder(merchant, await placeOrder(customer, product));
  await expectSuccess(deleteAccount(merchant));
  assert.deepEqual(await findStoredValues([merchant.phone, ...Object.values(shopOverrides)]), []);
});

test('the licence photo of a deleted merchant is removed from storage', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  await expectSuccess(deleteAccount(merchant));
  const licencePhoto = { key: merchant.shop.licencePhotoKey, purpose: 'licence' };
  assert.equal(await media.readPhoto(licencePhoto, 'full'), null);
});
