import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  registerAccount,
  registerApprovedMerchant,
  submitShop,
  uploadPhoto,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

function patchShop(merchant, changes) {
  return merchant.api.patch('/merchant/shop', changes);
}

test('a merchant without a shop gets SHOP_NOT_REGISTERED', async () => {
  const merchant = await registerAccount(testServer, 'merchant');
  for (const path of ['/merchant/shop', '/merchant/products', '/merchant/dashboard']) {
    await expectError(merchant.api.get(path), 404, 'SHOP_NOT_REGISTERED');
  }
});

test('a registered shop is Submitted', async () => {
  const merchant = await registerAccount(testServer, 'merchant');
  await submitShop(merchant);
  const shop = await expectSuccess(merchant.api.get('/merchant/shop'));
  assert.equal(shop.status, 'Submitted');
});

test('an account cannot register a second shop', async () => {
  const { api, shop } = await registerApprovedMerchant(testServer);
  await expectError(api.post('/merchant/shop', shop), 409, 'SHOP_ALREADY_REGISTERED');
});

test('a registration cannot use another account’s licence photo', async () => {
  const { shop } = await registerApprovedMerchant(testServer);
  const merchant = await registerAccount(testServer, 'merchant');
  await expectError(merchant.api.post('/merchant/shop', shop), 400, 'PHOTO_NOT_UPLOADED');
});

test('a licence photo cannot become a storefront photo', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const changes = { photoKeys: [merchant.shop.licencePhotoKey] };
  await expectError(patchShop(merchant, changes), 400, 'PHOTO_NOT_UPLOADED');
});

test('a registration with swapped coordinates names the cause', async () => {
  const { api, shop } = await registerApprovedMerchant(testServer);
  const kashgarShop = { ...shop, cityCode: '653100', lat: 75.99, lng: 39.47 };
  const error = await expectError(api.post('/merchant/shop', kashgarShop), 400, 'INVALID_INPUT');
  assert.match(error.fields.lat, /swapped/);
});

test('a new city is checked against the saved pin', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const error = await expectError(
    patchShop(merchant, { cityCode: '110100' }),
    400,
    'INVALID_INPUT',
  );
  assert.match(error.fields.lat, /far from the chosen city/);
});

test('new opening hours apply without a review', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const shop = await expectSuccess(patchShop(merchant, { hours: '24 hours' }));
  assert.deepEqual([shop.hours, shop.status], ['24 hours', 'Approved']);
});

const REVIEWED_VALUE_FACTORIES = {
  name: () => 'Harbour Car Care',
  licenceNo: () => '91350100M000100Y43',
  licencePhotoKey: (merchant) => uploadPhoto(merchant, 'licence'),
};

for (const [field, createValue] of Object.entries(REVIEWED_VALUE_FACTORIES)) {
  test(`a new ${field} returns the shop to Submitted`, async () => {
    const merchant = await registerApprovedMerchant(testServer);
    const shop = await expectSuccess(patchShop(merchant, { [field]: await createValue(merchant) }));
    assert.equal(shop.status, 'Submitted');
  });
}

test('the same name and licence, typed differently, change nothing', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const { name, licenceNo, version } = merchant.shop;
  const changes = { name: ` ${name} `, licenceNo: licenceNo.toLowerCase() };
  const shop = await expectSuccess(patchShop(merchant, changes));
  assert.deepEqual([shop.status, shop.version], ['Approved', version]);
});

test('a merchant cannot set the status', async () => {
  const merchant = await registerAccount(testServer, 'merchant');
  await submitShop(merchant, { status: 'Approved' });
  const shop = await expectSuccess(patchShop(merchant, { hours: '24 hours', status: 'Approved' }));
  assert.equal(shop.status, 'Submitted');
});
