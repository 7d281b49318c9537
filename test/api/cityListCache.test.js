import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { createCityListCache } from '@milepost/server/cityLists/cityListCache';
import { createServer } from '@milepost/server/createServer';
import { expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  fulfilOrder,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
  SHENZHEN_CODE,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const OFFERS_PATH = `/offers?city=${SHENZHEN_CODE}`;

const testServer = await startTestServer();
const secondServer = await createServer(testServer);
const merchant = await registerApprovedMerchant(testServer);
const customer = await registerCustomer(testServer);
afterEach(testServer.clock.resetTime);
after(async () => {
  await secondServer.close();
  await testServer.stopServer();
});

async function getEtag() {
  const { headers } = await testServer.api.get(OFFERS_PATH);
  return headers.get('etag');
}

async function getRevalidationStatus(server, etag) {
  const headers = { 'if-none-match': etag };
  const { statusCode } = await server.inject({ url: `/api/v1${OFFERS_PATH}`, headers });
  return statusCode;
}

function createListReader(buildList) {
  const cache = createCityListCache(testServer);
  return () => cache.getBody({ listName: 'offers', cityCode: SHENZHEN_CODE, buildList });
}

test('an unchanged list answers 304 on any server', async () => {
  await publishProduct(merchant);
  const etag = await getEtag();
  assert.equal(await getRevalidationStatus(testServer.server, etag), 304);
  assert.equal(await getRevalidationStatus(secondServer, etag), 304);
});

test('publishing through one server invalidates the list of another', async () => {
  const etag = await getEtag();
  assert.equal(await getRevalidationStatus(secondServer, etag), 304);
  await publishProduct(merchant);
  assert.equal(await getRevalidationStatus(secondServer, etag), 200);
});

for (const [acceptEncoding, expectedEncoding] of [
  ['gzip, deflate, br', 'br'],
  ['gzip', 'gzip'],
  ['identity', null],
]) {
  test(`Accept-Encoding "${acceptEncoding}" gets a readable list`, async () => {
    const product = await publishProduct(merchant);
    const response = await testServer.api.get(OFFERS_PATH, { 'accept-encoding': acceptEncoding });
    assert.equal(response.headers.get('content-encoding'), expectedEncoding);
    assert.equal(response.body.items[0].id, product.id);
  });
}

test('ordinary orders, claims, reviews and drafts do not rebuild a list', async (t) => {
  const product = await publishProduct(merchant);
  const coupon = await publishCoupon(merchant);
  testServer.clock.setTime(Date.now());
  const buildList = t.mock.fn(() => ({ items: [] }));
  const readList = createListReader(buildList);
  await readList();

  await claimCoupon(customer, coupon);
  const order = await placeOrder(customer, product);
  await fulfilOrder(merchant, order);
  await expectSuccess(customer.api.post(`/orders/${order.id}/review`, { stars: 4 }));
  await expectSuccess(merchant.api.post('/merchant/products', product));
  await readList();

  assert.equal(buildList.mock.callCount(), 1);
});

test('a list of many chunks decompresses to its JSON', async () => {
  const items = Array.from({ length: 5001 }, (_, index) => ({ title: `精致洗车 "${index}" 🚗` }));
  const list = { items, nextCursor: null };
  const { br, gzip } = await createListReader(() => list)();
  assert.equal(brotliDecompressSync(br).toString(), JSON.stringify(list));
  assert.equal(gunzipSync(gzip).toString(), JSON.stringify(list));
});

test('concurrent misses share one build', async (t) => {
  testServer.clock.setTime(Date.now());
  const buildList = t.mock.fn(() => ({ items: [] }));
  await Promise.all(Array.from({ length: 10 }, createListReader(buildList)));
  assert.equal(buildList.mock.callCount(), 1);
});

test('a failed build is not cached', async (t) => {
  const buildList = t.mock.fn(() => ({ items: [] }));
  buildList.mock.mockImplementationOnce(() => Promise.reject(new Error('Connection terminated')));
  const readList = createListReader(buildList);
  await assert.rejects(readList, /Connection terminated/);
  assert.ok((await readList()).contentHash);
});

test('transactions that change two cities in opposite orders both commit', async () => {
  const beijing = { cityCode: '110100', lat: 39.99, lng: 116.3 };
  const beijingMerchant = await registerApprovedMerchant(testServer, beijing);
  const first = await testServer.db.startTransaction().execute();
  const second = await testServer.db.startTransaction().execute();
  for (const [transaction, owner] of [
    [first, merchant],
    [second, beijingMerchant],
    [first, beijingMerchant],
    [second, merchant],
  ]) {
    const { id } = await publishProduct(owner);
    await transaction.updateTable('products').set({ stock: 0 }).where('id', '=', id).execute();
  }

  await Promise.all([first.commit().execute(), second.commit().execute()]);

  const { items } = await expectSuccess(testServer.api.get(OFFERS_PATH));
  assert.equal(items.filter((offer) => offer.lowStock === 0).length, 2);
});

test('a low-stock hint appears after a minute at most', async () => {
  const product = await publishProduct(merchant, { stock: 6 });
  await expectSuccess(testServer.api.get(OFFERS_PATH));
  await placeOrder(customer, product);

  testServer.clock.advanceTime(MINUTE_MS + 1);

  const { items } = await expectSuccess(testServer.api.get(OFFERS_PATH));
  assert.equal(items.find((offer) => offer.id === product.id).lowStock, 5);
});
