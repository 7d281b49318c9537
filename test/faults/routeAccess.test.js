import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { expectError } from '../support/apiClient.js';
import { startTestServer } from '../support/testServer.js';
import { readAllRows } from '../support/databaseState.js';
import { listIdFields, listRoutes, replaceField, sendSample } from './support/routeTable.js';
import { createSampleRecords } from './support/sampleRecords.js';
import { ALLOWED_ROLES, buildSample } from './support/sampleRequests.js';

const UUID_PATTERN = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const PUBLIC_ROUTE_NAMES = [
  'GET /cities',
  'GET /health',
  'GET /media/{key}',
  'GET /offers',
  'GET /shops',
  'POST /admin/sign-in',
  'POST /auth/codes',
  'POST /auth/refresh',
  'POST /auth/register',
  'POST /auth/reset-password',
  'POST /auth/sign-in',
];

/** Route name → the field that identifies a published record, which any customer may use. */
const PUBLISHED_ID_FIELDS = {
  'GET /news/{id}': 'id',
  'GET /shops/{id}': 'id',
  'GET /shops/{id}/offers': 'id',
  'GET /shops/{id}/reviews': 'id',
  'GET /products/{id}': 'id',
  'GET /coupons/{id}': 'id',
  'POST /coupons/{id}/claim': 'id',
  'PUT /favorites/{targetType}/{targetId}': 'targetId',
  'POST /orders': 'productId',
  'POST /orders/mailing': 'shopId',
};

const testServer = await startTestServer();
after(testServer.stopServer);
const routes = listRoutes(testServer.server);
const records = await createSampleRecords(testServer);
const otherRecords = await createSampleRecords(testServer);

/** Sends `sample`, asserts that it changed no row, and returns the response. */
async function sendWithoutEffect(route, sample) {
  const expectedRows = await readAllRows(testServer.db);
  const response = await sendSample(testServer, route, sample);
  assert.deepEqual(await readAllRows(testServer.db), expectedRows);
  return response;
}

function sendAsAccount(route, account) {
  return sendWithoutEffect(route, { ...buildSample(route, records), account });
}

function randomizeIds(value) {
  return JSON.parse(JSON.stringify(value).replace(UUID_PATTERN, randomUUID()));
}

/** Asserts that another account's IDs in `fields` are indistinguishable from nonexistent IDs. */
async function assertOtherIdsHidden(route, fields) {
  const otherSample = buildSample(route, otherRecords);
  let sampleWithOtherIds = buildSample(route, records);
  let sampleWithUnknownIds = sampleWithOtherIds;
  for (const field of fields) {
    const otherValue = otherSample[field.location][field.name];
    sampleWithOtherIds = replaceField(sampleWithOtherIds, field, otherValue);
    sampleWithUnknownIds = replaceField(sampleWithUnknownIds, field, randomizeIds(otherValue));
  }
  const expectedResponse = await sendWithoutEffect(route, sampleWithUnknownIds);
  assert.ok(expectedResponse.status < 500);
  assert.deepEqual(await sendWithoutEffect(route, sampleWithOtherIds), expectedResponse);
}

test('only the expected routes are public', () => {
  const publicRoutes = routes.filter(({ access }) => access === 'public');
  assert.deepEqual(publicRoutes.map(({ name }) => name).sort(), PUBLIC_ROUTE_NAMES);
});

test('a response to a signed-in account must not be cached', async () => {
  const { headers } = await records.customer.api.get('/orders');
  assert.equal(headers.get('cache-control'), 'no-store');
});

for (const route of routes.filter(({ access }) => access !== 'public')) {
  const [, pathRole] = /^\w+ \/(merchant|admin)\//.exec(route.name) ?? [];
  if (pathRole) {
    test(`${route.name} requires the role in its path`, () => {
      assert.equal(route.access, pathRole === 'admin' ? 'administrator' : pathRole);
    });
  }

  test(`${route.name} refuses a request without a token`, async () => {
    await expectError(sendAsAccount(route, null), 401, 'INVALID_TOKEN');
  });

  test(`${route.name} refuses an unknown token`, async () => {
    await expectError(sendAsAccount(route, { accessToken: 'unknown' }), 401, 'INVALID_TOKEN');
  });

  const refusedRoles = ALLOWED_ROLES.authenticated.filter(
    (role) => !ALLOWED_ROLES[route.access].includes(role),
  );
  for (const role of refusedRoles) {
    test(`${route.name} refuses the ${role} role`, async () => {
      await expectError(sendAsAccount(route, records[role]), 403, 'WRONG_ROLE');
    });
  }
}

// Administrators share all shops and news, so their routes have no other account's ID.
for (const route of routes.filter(({ access }) => access !== 'administrator')) {
  const fields = listIdFields(route).filter(({ name }) => name !== PUBLISHED_ID_FIELDS[route.name]);
  for (const field of fields) {
    test(`${route.name} treats another account’s ${field.name} as nonexistent`, () =>
      assertOtherIdsHidden(route, [field]));
  }
  if (fields.length > 1) {
    test(`${route.name} treats a full set of another account’s IDs as nonexistent`, () =>
      assertOtherIdsHidden(route, fields));
  }
}
