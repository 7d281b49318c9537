// The addresses are from the documentation ranges, and appear only in X-Forwarded-For.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { createApiClient, expectError, expectSuccess } from '../support/apiClient.js';
import { countOutcomes } from '../support/countOutcomes.js';
import { generatePhone, registerCustomer, TEST_PASSWORD } from '../support/factories.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';

const CLIENT_ADDRESS = '203.0.113.7';
const OTHER_ADDRESS = '203.0.113.8';
const MAX_WRONG_PASSWORDS = 1000;
const MAX_CODE_REQUESTS = 2000;

const testServer = await startTestServer();
const customer = await registerCustomer(testServer);
const [proxiedServer, otherProxyServer, directServer] = await Promise.all(
  ['127.0.0.1', '192.0.2.0/24', ''].map((TRUST_PROXY) =>
    startServerProcess(testServer, { settings: { TRUST_PROXY } }),
  ),
);
after(async () => {
  await Promise.all(
    [proxiedServer, otherProxyServer, directServer].map((server) => server.stopProcess()),
  );
  await testServer.stopServer();
});
beforeEach(() => testServer.db.deleteFrom('rateLimits').execute());

function postFrom(server, forwardedFor, path, body) {
  return createApiClient(server.url).post(path, body, { 'x-forwarded-for': forwardedFor });
}

function requestCode(server, forwardedFor) {
  return postFrom(server, forwardedFor, '/auth/codes', {
    phone: generatePhone(),
    purpose: 'register',
  });
}

function signIn(forwardedFor, phone) {
  return postFrom(proxiedServer, forwardedFor, '/auth/sign-in', { phone, password: TEST_PASSWORD });
}

/** Sets the count of each address that `limiterName` has seen, which saves thousands of requests. */
async function setAttemptCount(limiterName, attemptCount) {
  await testServer.db
    .updateTable('rateLimits')
    .set({ points: attemptCount })
    .where('key', 'like', `${limiterName}:%`)
    .execute();
}

async function recordCodeRequests(server, forwardedFor, attemptCount = MAX_CODE_REQUESTS) {
  await expectSuccess(requestCode(server, forwardedFor));
  await setAttemptCount('sms-ip', attemptCount);
}

async function recordWrongPasswords(attemptCount) {
  await expectError(signIn(CLIENT_ADDRESS, generatePhone()), 400, 'WRONG_CREDENTIALS');
  await setAttemptCount('password-ip', attemptCount);
}

test('an address gets 1,000 wrong passwords across accounts, even in parallel', async () => {
  await recordWrongPasswords(MAX_WRONG_PASSWORDS - 3);
  const outcomes = await countOutcomes(10, () => signIn(CLIENT_ADDRESS, generatePhone()));
  assert.deepEqual(outcomes, { WRONG_CREDENTIALS: 3, RATE_LIMITED: 7 });
});

test('successful sign-ins do not count against an address', async () => {
  await recordWrongPasswords(MAX_WRONG_PASSWORDS - 1);
  await expectSuccess(signIn(CLIENT_ADDRESS, customer.phone));
  await expectSuccess(signIn(CLIENT_ADDRESS, customer.phone));
});

test('an address gets 2,000 code requests across servers, even in parallel', async () => {
  const servers = [directServer, otherProxyServer];
  await recordCodeRequests(directServer, CLIENT_ADDRESS, MAX_CODE_REQUESTS - 3);
  const outcomes = await countOutcomes(10, (index) =>
    requestCode(servers[index % 2], CLIENT_ADDRESS),
  );
  assert.deepEqual(outcomes, { 200: 3, RATE_LIMITED: 7 });
});

test('a limited address is told when to retry', async () => {
  await recordCodeRequests(proxiedServer, CLIENT_ADDRESS);
  const { headers } = await requestCode(proxiedServer, CLIENT_ADDRESS);
  assert.match(headers.get('retry-after'), /^[1-9]\d*$/);
});

for (const [description, limitedAddress, nextAddress] of [
  ['another IPv4 address', CLIENT_ADDRESS, OTHER_ADDRESS],
  ['another IPv4-mapped address', `::ffff:${CLIENT_ADDRESS}`, `::ffff:${OTHER_ADDRESS}`],
  ['another IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:2::1'],
]) {
  test(`behind a trusted proxy, ${description} has its own limit`, async () => {
    await recordCodeRequests(proxiedServer, limitedAddress);
    await expectSuccess(requestCode(proxiedServer, nextAddress));
  });
}

for (const [description, limitedAddress, nextAddress] of [
  ['an entry that the client prepends', CLIENT_ADDRESS, `${OTHER_ADDRESS}, ${CLIENT_ADDRESS}`],
  ['the IPv4-mapped form of the address', CLIENT_ADDRESS, `::ffff:${CLIENT_ADDRESS}`],
  ['another address in the same IPv6 /64', '2001:db8:0:1::1', '2001:db8:0:1:ffff::2'],
]) {
  test(`behind a trusted proxy, ${description} shares the limit`, async () => {
    await recordCodeRequests(proxiedServer, limitedAddress);
    await expectError(requestCode(proxiedServer, nextAddress), 429, 'RATE_LIMITED');
  });
}

for (const [description, server] of [
  ['without TRUST_PROXY', directServer],
  ['from a peer outside TRUST_PROXY', otherProxyServer],
]) {
  test(`X-Forwarded-For is ignored ${description}`, async () => {
    await recordCodeRequests(server, CLIENT_ADDRESS);
    await expectError(requestCode(server, OTHER_ADDRESS), 429, 'RATE_LIMITED');
  });
}

test('a long forwarded value that is no address does not fail the request', async () => {
  await expectSuccess(requestCode(proxiedServer, 'x'.repeat(1000)));
});

test('addresses are not stored in plain text', async () => {
  await expectSuccess(requestCode(proxiedServer, CLIENT_ADDRESS));
  const rows = await testServer.db.selectFrom('rateLimits').select('key').execute();
  assert.deepEqual(
    rows.filter(({ key }) => key.includes(CLIENT_ADDRESS)),
    [],
  );
});
