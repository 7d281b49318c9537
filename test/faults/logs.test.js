// Each test reads the whole standard output and error of a production server process.
import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { createApiClient, expectError } from '../support/apiClient.js';
import { generatePhone, TEST_PASSWORD } from '../support/factories.js';
import { startServerProcess } from '../support/serverProcess.js';
import { startTestServer } from '../support/testServer.js';
import { blockConnections, failAllWrites } from '../support/databaseState.js';
import { buildHttpRequest, listRoutes } from './support/routeTable.js';
import { createSampleRecords } from './support/sampleRecords.js';
import { buildSample, NEW_PASSWORD, SEARCH_TEXT } from './support/sampleRequests.js';

const SENSITIVE_PATTERNS = {
  'a token or its hash': /(?<![\w/-])[\w-]{43}(?![\w/-])/,
  'a password or its hash': new RegExp(`${TEST_PASSWORD}|${NEW_PASSWORD}|\\$argon2`),
  'an SMS, redemption or city code': /\b\d{6}\b/,
  'a phone number': /\b1[3-9]\d{9}\b/,
  'a query string': new RegExp(`\\?\\w+=|${SEARCH_TEXT}`),
  'a record ID or media key': /[\da-f]{8}(-[\da-f]{4}){3}/,
};
// These values depend on the machine, and could match a pattern by chance.
const PROCESS_FIELDS_PATTERN = /"pid":\d+,"hostname":"[^"]*"/g;
const REPOSITORY_PATH = new URL('../..', import.meta.url).pathname;

const testServer = await startTestServer();
after(testServer.stopServer);
const routes = listRoutes(testServer.server);

/** Starts a server whose SMS module runs `sendSource` with `message` in scope. */
async function startServer(t, sendSource = '') {
  const modulePath = path.join(testServer.mediaDirectory, 'sms.mjs');
  await writeFile(modulePath, `export default { async send(message) { ${sendSource} } };`);
  const server = await startServerProcess(testServer, { settings: { SMS_MODULE: modulePath } });
  t.after(() => server.stopProcess());
  return server;
}

/** Sends every route's sample request, and returns the set of response statuses. */
async function sendAllSamples(server, records) {
  // These two revoke the customer's token, so they come last.
  const isRevoking = ({ name }) => /sign-out|reset-password/.test(name);
  const statuses = new Set();
  for (const route of routes.toSorted((a, b) => isRevoking(a) - isRevoking(b))) {
    const { url, ...options } = buildHttpRequest(route, buildSample(route, records));
    const response = await fetch(server.url + url, options);
    await response.arrayBuffer();
    statuses.add(response.status);
  }
  return statuses;
}

async function assertLogIsClean(server) {
  const { output } = await server.stopProcess();
  const logText = output.replace(PROCESS_FIELDS_PATTERN, '').replaceAll(REPOSITORY_PATH, '');
  for (const [description, pattern] of Object.entries(SENSITIVE_PATTERNS)) {
    const matchingLine = logText.split('\n').find((line) => pattern.test(line));
    assert.equal(matchingLine, undefined, `The log holds ${description}: ${matchingLine}`);
  }
}

test('ordinary requests log no sensitive value', async (t) => {
  const records = await createSampleRecords(testServer);
  const server = await startServer(t);
  assert.ok((await sendAllSamples(server, records)).has(201));
  await assertLogIsClean(server);
});

test('database errors that quote a row log no sensitive value', async (t) => {
  const records = await createSampleRecords(testServer);
  t.after(await failAllWrites(testServer.db, 'check_violation'));
  const server = await startServer(t);
  assert.ok((await sendAllSamples(server, records)).has(500));
  await assertLogIsClean(server);
});

test('a database outage logs no sensitive value', async (t) => {
  const records = await createSampleRecords(testServer);
  const server = await startServer(t);
  t.after(await blockConnections(testServer));
  assert.ok((await sendAllSamples(server, records)).has(503));
  await assertLogIsClean(server);
});

test('a failed request is logged with its route pattern and error code', async (t) => {
  const server = await startServer(t);
  t.after(await blockConnections(testServer));
  await createApiClient(server.url, 'token').get('/orders/1');
  const { output } = await server.stopProcess();
  assert.match(output, /"route":"\/api\/v1\/orders\/:id".*"msg":"DATABASE_UNAVAILABLE"/);
});

for (const [description, sendSource] of [
  ['a string', 'throw JSON.stringify(message);'],
  ['the message itself', 'throw message;'],
  ['an error with the message’s properties', 'throw Object.assign(new Error(), message);'],
  [
    'an error that was reworded after its stack was read',
    `const error = new Error(JSON.stringify(message));
     error.message = 'Stack length: ' + error.stack.length;
     throw error;`,
  ],
]) {
  test(`an SMS module that throws ${description} logs no sensitive value`, async (t) => {
    const server = await startServer(t, sendSource);
    const body = { phone: generatePhone(), purpose: 'register' };
    await expectError(
      createApiClient(server.url).post('/auth/codes', body),
      503,
      'SMS_UNAVAILABLE',
    );
    await assertLogIsClean(server);
  });
}

test('uncaught errors log no sensitive value', async (t) => {
  const server = await startServer(
    t,
    'Promise.reject(new Error(message.phone)); Promise.reject(new Error(message.code));',
  );
  const body = { phone: generatePhone(), purpose: 'register' };
  await Promise.allSettled([createApiClient(server.url).post('/auth/codes', body), server.exited]);
  await assertLogIsClean(server);
});
