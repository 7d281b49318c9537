import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createApiClient, expectError, expectSuccess } from '../support/apiClient.js';
import { countOutcomes } from '../support/countOutcomes.js';
import {
  generatePhone,
  registerCustomer,
  signInAdministrator,
  TEST_PASSWORD,
} from '../support/factories.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const NEW_PASSWORD = 'battery5staple';
const WRONG_PASSWORD = 'incorrect6horse';

const testServer = await startTestServer();
const { api, sms } = testServer;
after(testServer.stopServer);

function signIn({ phone }, password, client = api) {
  return client.post('/auth/sign-in', { phone, password });
}

function changePassword(account, currentPassword, newPassword = NEW_PASSWORD) {
  return account.api.post('/me/password', { currentPassword, newPassword });
}

async function resetPassword({ phone }) {
  await expectSuccess(api.post('/auth/codes', { phone, purpose: 'reset' }));
  const code = sms.getLatestCode(phone);
  return api.post('/auth/reset-password', { phone, code, password: NEW_PASSWORD });
}

test('a password change replaces the password', async () => {
  const customer = await registerCustomer(testServer);
  await expectSuccess(changePassword(customer, TEST_PASSWORD));
  await expectError(signIn(customer, TEST_PASSWORD), 400, 'WRONG_CREDENTIALS');
  await expectSuccess(signIn(customer, NEW_PASSWORD));
});

test('a password change keeps the session that made it', async () => {
  const customer = await registerCustomer(testServer);
  await expectSuccess(changePassword(customer, TEST_PASSWORD));
  await expectSuccess(customer.api.get('/me'));
});

test('a password change ends the other sessions at once', async () => {
  const customer = await registerCustomer(testServer);
  const { accessToken, refreshToken } = await expectSuccess(signIn(customer, TEST_PASSWORD));
  await expectSuccess(changePassword(customer, TEST_PASSWORD));
  await expectError(createApiClient(testServer.url, accessToken).get('/me'), 401, 'INVALID_TOKEN');
  await expectError(api.post('/auth/refresh', { refreshToken }), 401, 'INVALID_TOKEN');
});

test('a wrong current password answers 400 and names its field', async () => {
  const customer = await registerCustomer(testServer);
  const error = await expectError(changePassword(customer, WRONG_PASSWORD), 400, 'WRONG_PASSWORD');
  assert.deepEqual(Object.keys(error.fields), ['currentPassword']);
});

test('a wrong current password leaves the password unchanged', async () => {
  const customer = await registerCustomer(testServer);
  await changePassword(customer, WRONG_PASSWORD);
  await expectSuccess(signIn(customer, TEST_PASSWORD));
});

test('parallel password changes have one winner', async () => {
  const customer = await registerCustomer(testServer);
  const outcomes = await countOutcomes(3, (index) =>
    changePassword(customer, TEST_PASSWORD, `${NEW_PASSWORD}${index}`),
  );
  assert.deepEqual(outcomes, { 204: 1, WRONG_PASSWORD: 2 });
});

test('a reset replaces the password', async () => {
  const customer = await registerCustomer(testServer);
  await expectSuccess(resetPassword(customer));
  await expectError(signIn(customer, TEST_PASSWORD), 400, 'WRONG_CREDENTIALS');
  await expectSuccess(signIn(customer, NEW_PASSWORD));
});

test('a reset ends every session', async () => {
  const customer = await registerCustomer(testServer);
  await expectSuccess(resetPassword(customer));
  await expectError(customer.api.get('/me'), 401, 'INVALID_TOKEN');
});

test('a reset without a requested code is refused', async () => {
  const { phone } = await registerCustomer(testServer);
  const reset = { phone, code: sms.getLatestCode(phone), password: NEW_PASSWORD };
  await expectError(api.post('/auth/reset-password', reset), 400, 'SMS_CODE_EXPIRED');
});

test('a reset tells the holder of an unregistered phone to register', async () => {
  await expectError(resetPassword({ phone: generatePhone() }), 409, 'PHONE_NOT_REGISTERED');
});

test('two servers together check only ten parallel guesses', async (t) => {
  const customer = await registerCustomer(testServer);
  const secondServer = await startServerProcess(testServer);
  t.after(() => secondServer.stopProcess());
  const clients = [api, createApiClient(secondServer.url)];
  const outcomes = await countOutcomes(30, (index) =>
    signIn(customer, WRONG_PASSWORD, clients[index % 2]),
  );
  assert.deepEqual(outcomes, { WRONG_CREDENTIALS: 10, RATE_LIMITED: 20 });
});

test('wrong current passwords count toward the sign-in limit', async () => {
  const customer = await registerCustomer(testServer);
  await countOutcomes(10, () => changePassword(customer, WRONG_PASSWORD));
  await expectError(signIn(customer, TEST_PASSWORD), 429, 'RATE_LIMITED');
});

test('successful sign-ins do not count toward the limit', async () => {
  const customer = await registerCustomer(testServer);
  for (let index = 0; index < 11; index++) await expectSuccess(signIn(customer, TEST_PASSWORD));
});

test('a reset unlocks an account that reached the limit', async () => {
  const customer = await registerCustomer(testServer);
  await countOutcomes(10, () => signIn(customer, WRONG_PASSWORD));
  await expectSuccess(resetPassword(customer));
  await expectSuccess(signIn(customer, NEW_PASSWORD));
});

test('guesses at an administrator password are limited', async () => {
  const { username } = await signInAdministrator(testServer);
  const outcomes = await countOutcomes(12, () =>
    api.post('/admin/sign-in', { username, password: WRONG_PASSWORD }),
  );
  assert.deepEqual(outcomes, { WRONG_ADMINISTRATOR_CREDENTIALS: 10, RATE_LIMITED: 2 });
});
