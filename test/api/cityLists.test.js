// Each test reads a list before it changes it, so a missed invalidation returns the cached copy.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { offerListResponse } from '@milepost/server/catalog/responses';
import { cityShopsResponse } from '@milepost/server/shops/responses';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  registerCustomer,
  SHENZHEN_CODE,
  signInAdministrator,
  submitShop,
  TEST_PASSWORD,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const BEIJING = { cityCode: '110100', lat: 39.99, lng: 116.3 };
const DONGGUAN_NEAR_SHENZHEN = { cityCode: '441900', lat: 22.82, lng: 113.78 };

const testServer = await startTestServer();
const merchant = await registerApprovedMerchant(testServer);
const customer = await registerCustomer(testServer);
after(testServer.stopServer);

async function findListItem(path, id) {
  const { items } = await expectSuccess(testServer.api.get(path));
  return items.find((item) => item.id === id);
}

function findShop(shop, cityCode = SHENZHEN_CODE) {
  return findListItem(`/shops?city=${cityCode}`, shop.id);
}

function findOffer(offer, kind = '') {
  return findListItem(`/offers?city=${SHENZHEN_CODE}&kind=${kind}`, offer.id);
}

test('an unknown city is refused', async () => {
  await expectError(testServer.api.get('/offers?city=999999'), 400, 'INVALID_INPUT');
});

test('a city without shops has an empty offer list', async () => {
  const list = await expectSuccess(testServer.api.get('/offers?city=540100'));
  assert.deepEqual(list, { items: [], shops: [], nextCursor: null });
});

test('/cities counts approved shops, most first', async (t) => {
  const emptyServer = await startTestServer();
  t.after(emptyServer.stopServer);
  for (const location of [BEIJING, {}, {}]) await registerApprovedMerchant(emptyServer, location);
  await submitShop(await registerAccount(emptyServer, 'merchant'), BEIJING);

  const { items } = await expectSuccess(emptyServer.api.get('/cities'));

  assert.deepEqual(items, [
    { cityCode: SHENZHEN_CODE, shopCount: 2 },
    { cityCode: BEIJING.cityCode, shopCount: 1 },
  ]);
});

for (const [path, responseSchema] of [
  ['/shops', cityShopsResponse],
  ['/offers', offerListResponse],
]) {
  test(`${path} holds exactly the fields of its response schema`, async () => {
    await publishProduct(merchant);
    await publishCoupon(merchant);
    const list = await expectSuccess(testServer.api.get(`${path}?city=${SHENZHEN_CODE}`));
    assert.deepEqual(list, responseSchema.parse(list));
  });
}

test('a shop just across the city border is listed', async () => {
  const { shop } = await registerApprovedMerchant(testServer, DONGGUAN_NEAR_SHENZHEN);
  assert.ok(await findShop(shop, SHENZHEN_CODE));
});

test('approval lists a shop and its published offers', async () => {
  const applicant = await registerAccount(testServer, 'merchant');
  const shop = await submitShop(applicant);
  const product = await publishProduct(applicant);
  assert.deepEqual([await findShop(shop), await findOffer(product)], [undefined, undefined]);

  const { api } = await signInAdministrator(testServer);
  await expectSuccess(api.post(`/admin/shops/${shop.id}/approve`, { version: shop.version }));

  assert.ok(await findShop(shop));
  assert.ok(await findOffer(product));
});

test('a shop that returns to review is unlisted', async () => {
  const { api, shop } = await registerApprovedMerchant(testServer);
  assert.ok(await findShop(shop));
  await expectSuccess(api.patch('/merchant/shop', { name: 'Harbour Car Care' }));
  assert.equal(await findShop(shop), undefined);
});

test('the shop of a deleted account is unlisted', async () => {
  const { api, shop } = await registerApprovedMerchant(testServer);
  assert.ok(await findShop(shop));
  await expectSuccess(api.delete('/me', { password: TEST_PASSWORD }));
  assert.equal(await findShop(shop), undefined);
});

test('a shop that moves changes the lists of both cities', async () => {
  const { api, shop } = await registerApprovedMerchant(testServer);
  assert.ok(await findShop(shop));
  assert.equal(await findShop(shop, BEIJING.cityCode), undefined);

  await expectSuccess(api.patch('/merchant/shop', BEIJING));

  assert.equal(await findShop(shop), undefined);
  assert.ok(await findShop(shop, BEIJING.cityCode));
});

test('a published mailing product sets acceptsParcels', async () => {
  assert.equal((await findShop(merchant.shop)).acceptsParcels, false);
  await publishProduct(merchant, { kind: 'mailing' });
  assert.equal((await findShop(merchant.shop)).acceptsParcels, true);
});

test('a coupon joins a category when its shop publishes a product there', async () => {
  const coupon = await publishCoupon(merchant);
  assert.equal(await findOffer(coupon, 'telecom'), undefined);
  await publishProduct(merchant, { kind: 'telecom' });
  assert.ok(await findOffer(coupon, 'telecom'));
});

for (const [table, publishItem, edits] of [
  ['products', publishProduct, { title: 'Renamed', priceCents: 8800, kind: 'video' }],
  ['coupons', publishCoupon, { title: 'Renamed', value: 15, minSpendCents: 0 }],
]) {
  test(`delisting and publishing ${table} show on the next request`, async () => {
    const item = await publishItem(merchant);
    assert.ok(await findOffer(item));
    await expectSuccess(merchant.api.post(`/merchant/${table}/${item.id}/delist`));
    assert.equal(await findOffer(item), undefined);
    await expectSuccess(merchant.api.post(`/merchant/${table}/${item.id}/publish`));
    assert.ok(await findOffer(item));
  });

  test(`edits of ${table} show on the next request`, async () => {
    const item = await publishItem(merchant);
    assert.ok(await findOffer(item));
    for (const [field, value] of Object.entries(edits)) {
      await expectSuccess(merchant.api.patch(`/merchant/${table}/${item.id}`, { [field]: value }));
      assert.equal((await findOffer(item))[field], value);
    }
  });
}

test('selling out and its reversal show on the next request', async () => {
  const product = await publishProduct(merchant, { stock: 1 });
  assert.equal((await findOffer(product)).lowStock, 1);
  const order = await placeOrder(customer, product);
  assert.equal((await findOffer(product)).lowStock, 0);
  await expectSuccess(customer.api.post(`/orders/${order.id}/cancel`));
  assert.equal((await findOffer(product)).lowStock, 1);
});

test('a coupon running out and its reversal show on the next request', async () => {
  const coupon = await publishCoupon(merchant, { totalQty: 1 });
  assert.ok(await findOffer(coupon));
  await claimCoupon(customer, coupon);
  assert.equal(await findOffer(coupon), undefined);
  await expectSuccess(merchant.api.patch(`/merchant/coupons/${coupon.id}`, { totalQty: 2 }));
  assert.ok(await findOffer(coupon));
});

test('a coupon is unlisted at China midnight after validTo', async (t) => {
  const coupon = await publishCoupon(merchant);
  t.after(testServer.clock.resetTime);
  testServer.clock.setTime(`${coupon.validTo}T15:59:59Z`);
  assert.ok(await findOffer(coupon));
  testServer.clock.setTime(`${coupon.validTo}T16:00:00Z`);
  assert.equal(await findOffer(coupon), undefined);
});
