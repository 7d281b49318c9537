import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  registerAccount,
  signInAdministrator,
  submitShop,
  TEST_PASSWORD,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const REASON = 'The licence photo is blurred';

const testServer = await startTestServer();
const administrator = await signInAdministrator(testServer);
after(testServer.stopServer);

async function registerApplicant(shopOverrides) {
  const merchant = await registerAccount(testServer, 'merchant');
  return { ...merchant, shop: await submitShop(merchant, shopOverrides) };
}

function approveShop({ id, version }) {
  return administrator.api.post(`/admin/shops/${id}/approve`, { version });
}

function rejectShop({ id, version }, reason = REASON) {
  return administrator.api.post(`/admin/shops/${id}/reject`, { version, reason });
}

function getRegistration(shop) {
  return expectSuccess(administrator.api.get(`/admin/shops/${shop.id}`));
}

test('the Submitted queue pages oldest first, without decided shops', async () => {
  const first = await registerApplicant();
  const decided = await registerApplicant();
  const last = await registerApplicant();
  await expectSuccess(approveShop(decided.shop));

  const path = '/admin/shops?status=Submitted&limit=1';
  const firstPage = await expectSuccess(administrator.api.get(path));
  const lastPage = await expectSuccess(
    administrator.api.get(`${path}&cursor=${firstPage.nextCursor}`),
  );

  const ownerPhones = [...firstPage.items, ...lastPage.items].map((shop) => shop.ownerPhone);
  assert.deepEqual(ownerPhones, [first.phone, last.phone]);
});

test('a failed check digit is flagged', async () => {
  const { shop } = await registerApplicant({ licenceNo: '91350100M000100Y44' });
  const { licenceFlags } = await getRegistration(shop);
  assert.deepEqual(licenceFlags, { hasInvalidCheckDigit: true, isDuplicate: false });
});

test('a licence number in use is flagged', async () => {
  await registerApplicant({ licenceNo: '91350100M000100Y43' });
  const { shop } = await registerApplicant({ licenceNo: '91350100M000100Y43' });
  const { licenceFlags } = await getRegistration(shop);
  assert.deepEqual(licenceFlags, { hasInvalidCheckDigit: false, isDuplicate: true });
});

test('an approval is refused when the shop was edited after it was read', async () => {
  const { api, shop } = await registerApplicant();
  await expectSuccess(api.patch('/merchant/shop', { hours: '24 hours' }));
  await expectError(approveShop(shop), 409, 'SHOP_VERSION_CHANGED');
});

test('of two concurrent decisions, exactly one applies', async () => {
  const { shop } = await registerApplicant();
  const responses = await Promise.all([approveShop(shop), rejectShop(shop)]);
  assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 409]);
});

test('a rejection requires a reason', async () => {
  const { shop } = await registerApplicant();
  await expectError(rejectShop(shop, ' '), 400, 'INVALID_INPUT');
});

test('the merchant reads the reason for a rejection', async () => {
  const { api, shop } = await registerApplicant();
  await expectSuccess(rejectShop(shop));
  const { status, rejectReason } = await expectSuccess(api.get('/merchant/shop'));
  assert.deepEqual([status, rejectReason], ['Rejected', REASON]);
});

test('any PATCH resubmits a Rejected shop', async () => {
  const { api, shop } = await registerApplicant();
  await expectSuccess(rejectShop(shop));
  const { status, rejectReason } = await expectSuccess(api.patch('/merchant/shop', {}));
  assert.deepEqual([status, rejectReason], ['Submitted', null]);
});

test('each decision records its administrator and time', async (t) => {
  const { shop } = await registerApplicant();
  const now = new Date();
  testServer.clock.setTime(now);
  t.after(testServer.clock.resetTime);
  await expectSuccess(rejectShop(await expectSuccess(approveShop(shop))));

  const { decisions } = await getRegistration(shop);

  assert.deepEqual(
    decisions.map((entry) => [entry.status, entry.administratorUsername, entry.decidedAt]),
    [
      ['Rejected', administrator.username, now.toISOString()],
      ['Approved', administrator.username, now.toISOString()],
    ],
  );
});

test('the shop of a deleted account cannot be approved', async () => {
  const { api, shop } = await registerApplicant();
  await expectSuccess(api.delete('/me', { password: TEST_PASSWORD }));
  await expectError(approveShop(shop), 404, 'NOT_FOUND');
});
