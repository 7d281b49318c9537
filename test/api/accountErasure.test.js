import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDaysToDate, createChinaInstant, getChinaDate } from '@milepost/rules/chinaTime';
import { sql } from 'kysely';
import { expectSuccess } from '../support/apiClient.js';
import {
  createAddress,
  createCar,
  deleteAccount,
  fulfilOrder,
  generatePhone,
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
  registerOrderParties,
  SHENZHEN_CODE,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api, clock, db, media } = testServer;
after(testServer.stopServer);

/** Returns those of `values` that occur in any row of any table. */
async function findStoredValues(values) {
  const { rows } = await sql`select schema_to_xml('public', false, false, '') as dump`.execute(db);
  return values.filter((value) => rows[0].dump.includes(value));
}

test('no table keeps the personal details of a deleted customer', async () => {
  const productOverrides = { kind: 'vehicle', fulfilment: 'delivered' };
  const { customer, merchant, product } = await registerOrderParties(testServer, productOverrides);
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
  const { customer, product } = await registerOrderParties(testServer);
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
  const { customer, merchant } = await registerOrderParties(testServer, { kind: 'mailing' });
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
  const { customer, merchant, product } = await registerOrderParties(testServer);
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
  const customer = await registerCustomer(testServer);
  const merchant = await registerApprovedMerchant(testServer, shopOverrides);
  const product = await publishProduct(merchant);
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
