import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { after, afterEach, test } from 'node:test';
import { DAY_MS } from '@milepost/rules/chinaTime';
import { runMaintenance } from '@milepost/server/maintenance/runMaintenance';
import { scheduleMaintenance } from '@milepost/server/maintenance/scheduleMaintenance';
import { assertMediaOwned } from '@milepost/server/media/mediaOwnership';
import { expectSuccess } from '../support/apiClient.js';
import {
  generatePhone,
  placeOrder,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  registerCustomer,
  signInAdministrator,
  uploadPhoto,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api, clock, db } = testServer;
afterEach(clock.resetTime);
after(testServer.stopServer);

function runMaintenanceAfterDays(dayCount) {
  clock.advanceTime(dayCount * DAY_MS);
  return runMaintenance(testServer);
}

async function hasStoredFiles(key) {
  const filePaths = await readdir(testServer.mediaDirectory, { recursive: true });
  return filePaths.some((filePath) => filePath.includes(key));
}

async function countRows(tableName) {
  return (await db.selectFrom(tableName).selectAll().execute()).length;
}

async function uploadUnusedPhoto() {
  return uploadPhoto(await registerAccount(testServer, 'merchant'));
}

for (const tableName of ['sessions', 'accessTokens', 'smsCodes', 'rateLimits']) {
  test(`rows of ${tableName} are deleted only once they expire`, async () => {
    await registerCustomer(testServer);
    await expectSuccess(api.post('/auth/codes', { phone: generatePhone(), purpose: 'register' }));
    const rowCount = await countRows(tableName);
    await runMaintenance(testServer);
    assert.equal(await countRows(tableName), rowCount);
    await runMaintenanceAfterDays(60);
    assert.equal(await countRows(tableName), 0);
  });
}

test('an unused upload is kept for 7 days', async () => {
  const key = await uploadUnusedPhoto();
  await runMaintenanceAfterDays(6.9);
  assert.equal(await hasStoredFiles(key), true);
  await runMaintenanceAfterDays(0.2);
  assert.equal(await hasStoredFiles(key), false);
});

test('a shop keeps its licence photo', async () => {
  const { shop } = await registerApprovedMerchant(testServer);
  await runMaintenanceAfterDays(8);
  assert.equal(await hasStoredFiles(shop.licencePhotoKey), true);
});

test('a shop keeps its storefront photo', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const key = await uploadPhoto(merchant);
  await expectSuccess(merchant.api.patch('/merchant/shop', { photoKeys: [key] }));
  await runMaintenanceAfterDays(8);
  assert.equal(await hasStoredFiles(key), true);
});

test('a product keeps its image', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const key = await uploadPhoto(merchant);
  await publishProduct(merchant, { imageKeys: [await uploadPhoto(merchant), key] });
  await runMaintenanceAfterDays(8);
  assert.equal(await hasStoredFiles(key), true);
});

test('an order keeps an image that its product no longer has', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const key = await uploadPhoto(merchant);
  const product = await publishProduct(merchant, { imageKeys: [key] });
  await placeOrder(await registerCustomer(testServer), product);
  await expectSuccess(merchant.api.patch(`/merchant/products/${product.id}`, { imageKeys: [] }));
  await runMaintenanceAfterDays(8);
  assert.equal(await hasStoredFiles(key), true);
});

test('a news item keeps its cover', async () => {
  const administrator = await signInAdministrator(testServer);
  const coverKey = await uploadPhoto(administrator);
  await expectSuccess(
    administrator.api.post('/admin/news', { title: 'Spring', body: 'Offers', coverKey }),
  );
  await runMaintenanceAfterDays(8);
  assert.equal(await hasStoredFiles(coverKey), true);
});

test('an old upload is kept while a transaction is saving it in a record', async () => {
  const merchant = await registerAccount(testServer, 'merchant');
  const key = await uploadPhoto(merchant);
  await db.transaction().execute(async (transaction) => {
    await assertMediaOwned(transaction, {
      ownerId: merchant.user.id,
      keys: [key],
      purpose: 'photo',
    });
    await runMaintenanceAfterDays(8);
  });
  assert.equal(await hasStoredFiles(key), true);
});

test('concurrent runs all succeed', async () => {
  const key = await uploadUnusedPhoto();
  clock.advanceTime(60 * DAY_MS);
  await Promise.all(Array.from({ length: 4 }, () => runMaintenance(testServer)));
  assert.equal(await hasStoredFiles(key), false);
});

test('the next run deletes a file that a failed run left', async (t) => {
  const key = await uploadUnusedPhoto();
  t.mock.method(testServer.media, 'deletePhoto', () => Promise.reject(new Error('EIO')), {
    times: 1,
  });
  await assert.rejects(runMaintenanceAfterDays(8), /EIO/);
  await runMaintenance(testServer);
  assert.equal(await hasStoredFiles(key), false);
});

test('the schedule starts with a run, which stopping waits for', async () => {
  const key = await uploadUnusedPhoto();
  clock.advanceTime(8 * DAY_MS);
  const stopMaintenance = scheduleMaintenance(testServer, testServer.server.log);
  await stopMaintenance();
  assert.equal(await hasStoredFiles(key), false);
});
