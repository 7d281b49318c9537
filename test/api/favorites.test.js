import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  publishCoupon,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  registerCustomer,
  submitShop,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

const START_TIME = '2027-03-10T23:55:00+08:00';
const COUPON_DATES = { validFrom: '2027-03-01', validTo: '2027-03-10' };

testServer.clock.setTime(START_TIME);
const merchant = await registerApprovedMerchant(testServer);

let customer;
beforeEach(async () => {
  testServer.clock.setTime(START_TIME);
  customer = await registerCustomer(testServer);
});

function putFavorite(targetType, { id }, body) {
  testServer.clock.advanceTime(1);
  return customer.api.put(`/favorites/${targetType}/${id}`, body);
}

function saveFavorite(targetType, target, body) {
  return expectSuccess(putFavorite(targetType, target, body));
}

function listFavorites(query = '') {
  return expectSuccess(customer.api.get(`/favorites${query}`));
}

async function getNewestFavorite() {
  return (await listFavorites()).items[0];
}

async function saveThenDelistProduct() {
  const product = await publishProduct(merchant);
  await saveFavorite('product', product);
  return expectSuccess(merchant.api.post(`/merchant/products/${product.id}/delist`));
}

test('concurrent saves of one target create one favorite', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => putFavorite('shop', merchant.shop)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 201]);
  const { items } = await expectSuccess(customer.api.get('/favorites/ids'));
  assert.deepEqual(
    items.map((item) => item.targetId),
    [merchant.shop.id],
  );
});

test('the list of targets holds the fields that undo a removal', async () => {
  const { targetId, createdAt } = await saveFavorite('product', await publishProduct(merchant));
  const { items } = await expectSuccess(customer.api.get('/favorites/ids'));
  assert.deepEqual(items, [
    { targetType: 'product', targetId, savedPriceCents: 10_000, createdAt },
  ]);
});

test('a removal succeeds without a favorite and leaves other accounts unchanged', async () => {
  const favorite = await saveFavorite('shop', merchant.shop);
  const { api } = await registerCustomer(testServer);
  assert.equal((await api.delete(`/favorites/shop/${merchant.shop.id}`)).status, 204);
  assert.deepEqual(await getNewestFavorite(), favorite);
});

test('the offers group pages through products and coupons, newest first', async () => {
  const productFavorite = await saveFavorite('product', await publishProduct(merchant));
  await saveFavorite('shop', merchant.shop);
  const couponFavorite = await saveFavorite('coupon', await publishCoupon(merchant, COUPON_DATES));

  const firstPage = await listFavorites('?group=offers&limit=1');
  const secondPage = await listFavorites(`?group=offers&cursor=${firstPage.nextCursor}`);
  assert.deepEqual([firstPage.items, secondPage.items], [[couponFavorite], [productFavorite]]);
});

test('the counts cover both groups', async () => {
  await saveFavorite('product', await publishProduct(merchant));
  await saveFavorite('shop', merchant.shop);
  await saveThenDelistProduct();
  assert.deepEqual((await listFavorites('?group=shops')).counts, {
    offers: 2,
    shops: 1,
    unavailable: 1,
  });
});

test('a favorite keeps the price at which it was first saved', async () => {
  const product = await publishProduct(merchant);
  await saveFavorite('product', product);
  await expectSuccess(merchant.api.patch(`/merchant/products/${product.id}`, { priceCents: 8000 }));
  const { savedPriceCents, offer } = await saveFavorite('product', product);
  assert.deepEqual([savedPriceCents, offer.priceCents], [10_000, 8000]);
});

test('a delisted product is unavailable until it is published again', async () => {
  const product = await saveThenDelistProduct();
  assert.equal((await getNewestFavorite()).available, false);
  await expectSuccess(merchant.api.post(`/merchant/products/${product.id}/publish`));
  assert.equal((await getNewestFavorite()).available, true);
});

test('sold-out offers stay available with a lowStock of 0', async () => {
  const coupon = await publishCoupon(merchant, { ...COUPON_DATES, totalQty: 1 });
  await claimCoupon(customer, coupon);
  const favorites = [
    await saveFavorite('coupon', coupon),
    await saveFavorite('product', await publishProduct(merchant, { stock: 0 })),
  ];
  for (const { available, offer } of favorites)
    assert.deepEqual([available, offer.lowStock], [true, 0]);
});

test('a coupon becomes unavailable after its last China day', async () => {
  await saveFavorite('coupon', await publishCoupon(merchant, COUPON_DATES));
  testServer.clock.setTime('2027-03-11T00:00:00+08:00');
  assert.equal((await getNewestFavorite()).available, false);
});

test('a hidden shop is unavailable and its details are redacted', async () => {
  const { api, shop: savedShop } = await registerApprovedMerchant(testServer);
  await saveFavorite('shop', savedShop);
  await expectSuccess(api.patch('/merchant/shop', { name: 'Renamed', address: 'Unreviewed' }));
  const { available, shop } = await getNewestFavorite();
  assert.deepEqual([available, shop.address, shop.phone, shop.hours], [false, '', '', '']);
});

test('clearing the unavailable favorites keeps the others', async () => {
  const availableFavorite = await saveFavorite('shop', merchant.shop);
  await saveThenDelistProduct();
  await expectSuccess(customer.api.delete('/favorites/unavailable'));
  assert.deepEqual((await listFavorites()).items, [availableFavorite]);
});

test('an undo restores the price and time of a delisted favorite', async () => {
  const product = await saveThenDelistProduct();
  await expectSuccess(merchant.api.patch(`/merchant/products/${product.id}`, { priceCents: 8000 }));
  const favorite = await getNewestFavorite();
  await expectSuccess(customer.api.delete(`/favorites/product/${product.id}`));

  const { createdAt, savedPriceCents } = favorite;
  const { status, body } = await putFavorite('product', product, { createdAt, savedPriceCents });
  assert.deepEqual([status, body], [201, { ...favorite, id: body.id }]);
});

test('a delisted product cannot be newly saved', async () => {
  const product = await saveThenDelistProduct();
  const { api } = await registerCustomer(testServer);
  await expectError(api.put(`/favorites/product/${product.id}`), 404, 'NOT_FOUND');
});

test('an ID of another target type answers 404', async () => {
  await expectError(
    putFavorite('product', merchant.shop, { createdAt: START_TIME }),
    404,
    'NOT_FOUND',
  );
});

test('an undo cannot read a Draft', async () => {
  const fields = { kind: 'shop', title: 'Draft', priceCents: 100, stock: 1, imageKeys: [] };
  const draft = await expectSuccess(merchant.api.post('/merchant/products', fields));
  await expectError(putFavorite('product', draft, { createdAt: START_TIME }), 404, 'NOT_FOUND');
});

test('an undo cannot read a shop that was never approved', async () => {
  const shop = await submitShop(await registerAccount(testServer, 'merchant'));
  await expectError(putFavorite('shop', shop, { createdAt: START_TIME }), 404, 'NOT_FOUND');
});

test('a future createdAt is refused', async () => {
  const response = putFavorite('shop', merchant.shop, { createdAt: '2027-03-12T00:00:00Z' });
  await expectError(response, 400, 'FAVORITE_TIME_IN_FUTURE');
});

test('concurrent saves stop at 1,000 favorites', async () => {
  const rows = Array.from({ length: 999 }, () => ({
    userId: customer.user.id,
    targetType: 'product',
    targetId: randomUUID(),
    createdAt: START_TIME,
  }));
  await testServer.db.insertInto('favorites').values(rows).execute();
  const products = await Promise.all([1, 2, 3].map(() => publishProduct(merchant)));

  const responses = await Promise.all(products.map((product) => putFavorite('product', product)));
  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
});
