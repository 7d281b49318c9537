import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectSuccess } from '../support/apiClient.js';
import { startTestServer } from '../support/testServer.js';
import { readAllRows } from '../support/databaseState.js';
import { listIdFields, listRoutes, sendSample } from './support/routeTable.js';
import { createSampleRecords } from './support/sampleRecords.js';
import { buildSample, SAMPLE_BUILDERS } from './support/sampleRequests.js';

const PRIVATE_RECORD_NAMES = [
  'car',
  'historyEntry',
  'address',
  'claim',
  'favorite',
  'draftProduct',
  'draftCoupon',
  'pendingOrder',
  'acceptedOrder',
  'completedOrder',
  'mailingOrder',
];

const testServer = await startTestServer();
after(testServer.stopServer);
const routes = listRoutes(testServer.server);
const otherRecords = await createSampleRecords(testServer);
const otherRows = await readAllRows(testServer.db);
const readOnlyRecords = await createSampleRecords(testServer);

const otherPrivateValues = [
  otherRecords.customer.phone,
  otherRecords.customer.user.id,
  ...PRIVATE_RECORD_NAMES.map((name) => otherRecords[name].id),
];

test('the sample requests match the route table', () => {
  assert.deepEqual(Object.keys(SAMPLE_BUILDERS).sort(), routes.map(({ name }) => name).sort());
});

test('each sample request fills every ID field of its route', () => {
  for (const route of routes) {
    const sample = buildSample(route, readOnlyRecords);
    for (const { location, name } of listIdFields(route)) {
      assert.ok(sample[location]?.[name], `The sample of ${route.name} lacks ${location}.${name}`);
    }
  }
});

for (const route of routes) {
  test(`the sample request of ${route.name}`, async (t) => {
    const records =
      route.method === 'GET' ? readOnlyRecords : await createSampleRecords(testServer);
    const response = await sendSample(testServer, route, buildSample(route, records));

    await t.test('succeeds', () => expectSuccess(response));

    await t.test('returns no private value of other accounts', () => {
      const responseText = JSON.stringify(response.body);
      const leakedValues = otherPrivateValues.filter((value) => responseText.includes(value));
      assert.deepEqual(leakedValues, []);
    });

    await t.test('changes no row of other accounts', async () => {
      const currentRows = new Set(await readAllRows(testServer.db));
      const changedRows = otherRows.filter((row) => !currentRows.has(row));
      assert.deepEqual(changedRows, []);
    });
  });
}
