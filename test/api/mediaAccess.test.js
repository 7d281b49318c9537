import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertMediaOwned } from '@milepost/server/media/mediaOwnership';
import pg from 'pg';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { registerAccount, signInAdministrator, uploadPhoto } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api } = testServer;
after(testServer.stopServer);

const owner = await registerAccount(testServer, 'merchant');
const otherMerchant = await registerAccount(testServer, 'merchant');
const photoKey = await uploadPhoto(owner);
const licenceKey = await uploadPhoto(owner, 'licence');
const otherPhotoKey = await uploadPhoto(otherMerchant);

function assertPhotosOwned(keys) {
  return assertMediaOwned(testServer.db, {
    ownerId: owner.user.id,
    keys,
    purpose: 'photo',
    field: 'imageKeys',
  });
}

test('a photo opens without a token and is cached as immutable', async () => {
  const { headers } = await api.get(`/media/${photoKey}`);
  assert.equal(headers.get('content-type'), 'image/jpeg');
  assert.equal(headers.get('cache-control'), 'public, max-age=31536000, immutable');
});

test('serving a photo makes no database query', async (t) => {
  const query = t.mock.method(pg.Client.prototype, 'query');
  await expectSuccess(api.get(`/media/${photoKey}?size=thumb`));
  assert.equal(query.mock.callCount(), 0);
});

test('an unknown key answers 404', async () => {
  await expectError(api.get(`/media/${randomUUID()}`), 404, 'NOT_FOUND');
});

test('a key cannot be a file path', async () => {
  await expectError(api.get(`/media/..%2Flicence%2F${licenceKey}`), 400, 'INVALID_INPUT');
});

test('a licence photo opens for its owner and is never cached', async () => {
  const { status, headers } = await owner.api.get(`/media/${licenceKey}`);
  assert.deepEqual([status, headers.get('cache-control')], [200, 'private, no-store']);
});

test('a licence photo opens for an administrator', async () => {
  const administrator = await signInAdministrator(testServer);
  await expectSuccess(administrator.api.get(`/media/${licenceKey}`));
});

for (const size of ['full', 'thumb']) {
  test(`a licence photo at size ${size} needs a token`, async () => {
    await expectError(api.get(`/media/${licenceKey}?size=${size}`), 401, 'INVALID_TOKEN');
  });

  test(`a licence photo at size ${size} is hidden from another account`, async () => {
    await expectError(otherMerchant.api.get(`/media/${licenceKey}?size=${size}`), 404, 'NOT_FOUND');
  });
}

test('assertMediaOwned accepts a repeated key of the owner', async () => {
  await assert.doesNotReject(assertPhotosOwned([photoKey, photoKey]));
});

test('assertMediaOwned makes no query for an empty list', async (t) => {
  const query = t.mock.method(pg.Client.prototype, 'query');
  await assertPhotosOwned([]);
  assert.equal(query.mock.callCount(), 0);
});

for (const [description, key] of [
  ['the upload of another account', otherPhotoKey],
  ['an upload with another purpose', licenceKey],
  ['an unknown key', randomUUID()],
]) {
  test(`assertMediaOwned refuses ${description}`, async () => {
    await assert.rejects(assertPhotosOwned([photoKey, key]), {
      code: 'PHOTO_NOT_UPLOADED',
      field: 'imageKeys',
    });
  });
}
