// Each request is a route's valid sample with one part replaced.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { MAX_JSON_BODY_BYTES } from '@milepost/rules/limits';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { startTestServer } from '../support/testServer.js';
import { readAllRows } from '../support/databaseState.js';
import { listRoutes, replaceField, sendSample } from './support/routeTable.js';
import { createSampleRecords } from './support/sampleRecords.js';
import { buildSample } from './support/sampleRequests.js';

const DEEPLY_NESTED_JSON = '['.repeat(20_000) + ']'.repeat(20_000);

/** JSON source text, because JSON.stringify cannot produce all of these values. */
const INVALID_JSON_VALUES = {
  'an object': '{"toString":1,"length":1e9}',
  'a list of objects': '[{}]',
  'a number above int32': '2147483648',
  'an unsafe integer': '9007199254740993',
  'a huge negative number': '-1e308',
  'a number that overflows to Infinity': '1e999',
  'a very long string': JSON.stringify('9'.repeat(30_000)),
  'deep nesting': DEEPLY_NESTED_JSON,
};

const INVALID_PATH_VALUES = {
  'a word': 'undefined',
  'a huge number': '9'.repeat(36),
  'SQL syntax': "' or '1'='1",
  'a truncated ID': randomUUID().slice(0, -1),
};

const INVALID_CURSORS = {
  'plain text': 'next',
  'a missing ID': encodeCursor('2027-01-01T00:00:00.000Z', ''),
  'the year 0': encodeCursor('0000-01-01T00:00:00.000Z'),
  'a six-digit year': encodeCursor('+275760-09-13T00:00:00.000Z'),
  'a date outside the calendar': encodeCursor('2027-02-30T00:00:00.000Z'),
};

/** Fields that are only compared with a stored value → the error code of a mismatch. */
const MISMATCH_CODES = {
  refreshToken: 'INVALID_TOKEN',
  version: 'SHOP_VERSION_CHANGED',
  expectedStock: 'PRODUCT_STOCK_CHANGED',
};

const testServer = await startTestServer();
after(testServer.stopServer);
const records = await createSampleRecords(testServer);
const initialRows = await readAllRows(testServer.db);

// An invalid password counts as a wrong one.
beforeEach(() => testServer.db.deleteFrom('rateLimits').execute());

function encodeCursor(timestamp, id = randomUUID()) {
  return Buffer.from(`${timestamp}|${id}`).toString('base64url');
}

function replaceBodyJson(sample, name, json) {
  const template = JSON.stringify({ ...sample.body, [name]: 'PLACEHOLDER' });
  return { ...sample, body: template.replace('"PLACEHOLDER"', json) };
}

/** Asserts that `sendValue(value)` answers a 4xx that names `fieldName`, for each of `values`. */
async function assertValuesRefused(fieldName, values, sendValue) {
  for (const [description, value] of Object.entries(values)) {
    const { status, body } = await sendValue(value);
    const namedFields = Object.keys(body.fields ?? {}).map((path) => path.split('.')[0]);
    const isMismatch = fieldName in MISMATCH_CODES && body.code === MISMATCH_CODES[fieldName];
    const failureMessage = `${description} answered ${status}: ${JSON.stringify(body)}`;
    assert.ok(status >= 400 && status < 500, failureMessage);
    assert.ok(namedFields.includes(fieldName) || isMismatch, failureMessage);
    assert.doesNotMatch(body.message, /undefined|NaN|\[object/, failureMessage);
  }
}

function definePathTests(route, sample) {
  for (const name of Object.keys(route.fieldSchemas.params)) {
    const values = { ...INVALID_PATH_VALUES, 'a NUL character': `${sample.params[name]}\0` };
    test(`${route.name} refuses an invalid path parameter ${name}`, () =>
      assertValuesRefused(name, values, (value) =>
        sendSample(testServer, route, replaceField(sample, { location: 'params', name }, value)),
      ));
  }
}

function defineQueryTests(route, sample) {
  for (const name of Object.keys(route.fieldSchemas.query)) {
    const sendValue = (value) =>
      sendSample(testServer, route, replaceField(sample, { location: 'query', name }, value));
    const sampleValue = sample.query?.[name] ?? '1';
    const values = {
      'a NUL character': `${sampleValue}\0`,
      'a huge number': '9'.repeat(1000),
      'a repeated parameter': [sampleValue, sampleValue],
      ...(name === 'cursor' && INVALID_CURSORS),
    };
    test(`${route.name} refuses an invalid query parameter ${name}`, () =>
      assertValuesRefused(name, values, sendValue));

    if (name === 'cursor') {
      test(`${route.name} accepts the earliest and longest well-formed cursor`, () =>
        expectSuccess(sendValue(encodeCursor(`1000-01-01T00:00:00.${'9'.repeat(92)}Z`))));
    }
  }
}

function defineBodyFieldTests(route, sample) {
  for (const [name, schema] of Object.entries(route.fieldSchemas.body)) {
    const sampleValue = sample.body?.[name] ?? '1';
    const values = {
      ...INVALID_JSON_VALUES,
      'a wrong scalar type': schema.type === 'boolean' ? '"true"' : 'true',
      'a NUL character': JSON.stringify(`${sampleValue}\0`),
      'an unpaired surrogate': JSON.stringify(`${sampleValue}\uD800`),
      ...(schema.type === 'array' && { 'a huge list': JSON.stringify(Array(130_000).fill(0)) }),
    };
    test(`${route.name} refuses an invalid body field ${name}`, () =>
      assertValuesRefused(name, values, (json) =>
        sendSample(testServer, route, replaceBodyJson(sample, name, json)),
      ));
  }
}

function defineWholeBodyTests(route, sample) {
  const validJson = JSON.stringify(sample.body ?? {});
  const sendBody = (body) => sendSample(testServer, route, { ...sample, body });

  test(`${route.name} refuses truncated JSON`, () =>
    expectError(sendBody(validJson.slice(0, -1)), 400, 'MALFORMED_JSON'));

  test(`${route.name} refuses a __proto__ key`, () =>
    expectError(sendBody('{"__proto__":{"isDefault":true}}'), 400, 'MALFORMED_JSON'));

  test(`${route.name} refuses an oversized body`, () =>
    expectError(sendBody(validJson.padEnd(MAX_JSON_BODY_BYTES + 1)), 413, 'BODY_TOO_LARGE'));

  if (Object.keys(route.fieldSchemas.body).length > 0) {
    const values = { 'a number': '1', 'a string': '"text"', 'deep nesting': DEEPLY_NESTED_JSON };
    test(`${route.name} refuses a body that is not an object`, () =>
      assertValuesRefused('body', values, sendBody));
  }
}

for (const route of listRoutes(testServer.server)) {
  const sample = buildSample(route, records);
  definePathTests(route, sample);
  defineQueryTests(route, sample);
  defineBodyFieldTests(route, sample);
  if (route.method !== 'GET') defineWholeBodyTests(route, sample);
}

test('none of the refused requests changed a row', async () => {
  assert.deepEqual(await readAllRows(testServer.db), initialRows);
});
