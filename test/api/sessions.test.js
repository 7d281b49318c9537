import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@milepost/rules/chinaTime';
import { createApiClient, expectError, expectSuccess } from '../support/apiClient.js';
import { countOutcomes } from '../support/countOutcomes.js';
import { registerCustomer, signInAdministrator, TEST_PASSWORD } from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const { api, clock, db } = testServer;
beforeEach(() => clock.setTime('2027-03-01T04:00:00Z'));
after(testServer.stopServer);

function refreshSession({ refreshToken }) {
  return api.post('/auth/refresh', { refreshToken });
}

function getProfile({ accessToken }) {
  return createApiClient(testServer.url, accessToken).get('/me');
}

test('an access token lasts 30 minutes', async () => {
  const session = await registerCustomer(testServer);
  clock.advanceTime(30 * MINUTE_MS - 1);
  await expectSuccess(getProfile(session));
  clock.advanceTime(1);
  await expectError(getProfile(session), 401, 'INVALID_TOKEN');
});

test('a refresh gives a working access token for the same user', async () => {
  const session = await registerCustomer(testServer);
  clock.advanceTime(HOUR_MS);
  const refreshedSession = await expectSuccess(refreshSession(session));
  assert.deepEqual(refreshedSession.user, session.user);
  await expectSuccess(getProfile(refreshedSession));
});

test('a refresh can be repeated with the same token', async () => {
  const session = await registerCustomer(testServer);
  assert.deepEqual(await countOutcomes(4, () => refreshSession(session)), { 200: 4 });
});

test('a refresh leaves the previous access token valid', async () => {
  const session = await registerCustomer(testServer);
  await expectSuccess(refreshSession(session));
  await expectSuccess(getProfile(session));
});

test('each refresh extends the session by 60 days', async () => {
  const session = await registerCustomer(testServer);
  clock.advanceTime(60 * DAY_MS - 1);
  await expectSuccess(refreshSession(session));
  clock.advanceTime(60 * DAY_MS - 1);
  await expectSuccess(refreshSession(session));
});

test('a refresh token expires after 60 days without use', async () => {
  const session = await registerCustomer(testServer);
  clock.advanceTime(60 * DAY_MS);
  await expectError(refreshSession(session), 401, 'INVALID_TOKEN');
});

test('a refresh token is not an access token', async () => {
  const { refreshToken } = await registerCustomer(testServer);
  await expectError(getProfile({ accessToken: refreshToken }), 401, 'INVALID_TOKEN');
});

test('sign-out revokes every token of the session', async () => {
  const session = await registerCustomer(testServer);
  const refreshedSession = await expectSuccess(refreshSession(session));
  await expectSuccess(session.api.post('/auth/sign-out'));
  await expectError(getProfile(session), 401, 'INVALID_TOKEN');
  await expectError(getProfile(refreshedSession), 401, 'INVALID_TOKEN');
  await expectError(refreshSession(session), 401, 'INVALID_TOKEN');
});

test('sign-out leaves the other sessions of the account', async () => {
  const customer = await registerCustomer(testServer);
  const credentials = { phone: customer.phone, password: TEST_PASSWORD };
  const otherSession = await expectSuccess(api.post('/auth/sign-in', credentials));
  await expectSuccess(customer.api.post('/auth/sign-out'));
  await expectSuccess(getProfile(otherSession));
});

test('tokens are not stored in plain text', async () => {
  const { accessToken, refreshToken } = await registerCustomer(testServer);
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('accessTokens', 'sessionId', 'id')
    .selectAll()
    .execute();
  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`${accessToken}|${refreshToken}`));
});

test('an administrator has no user profile', async () => {
  await expectError(getProfile(await signInAdministrator(testServer)), 403, 'WRONG_ROLE');
});

test('an administrator session lasts 8 hours', async () => {
  const firstAdministrator = await signInAdministrator(testServer);
  const secondAdministrator = await signInAdministrator(testServer);
  clock.advanceTime(8 * HOUR_MS - 1);
  await expectSuccess(firstAdministrator.api.post('/auth/sign-out'));
  clock.advanceTime(1);
  await expectError(secondAdministrator.api.post('/auth/sign-out'), 401, 'INVALID_TOKEN');
});
