import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import { test } from 'node:test';
import { FIELD_LABELS, formatMessage, getFieldLabel, MESSAGES } from '@milepost/rules/messages';

const AREAS_URL = new URL('../../rules/src/messages/', import.meta.url);
const areaModules = await Promise.all(
  readdirSync(AREAS_URL).map((fileName) => import(new URL(fileName, AREAS_URL))),
);

/** Lists the keys of every area's export whose name ends with `exportSuffix`, with repeats. */
function listDefinedKeys(exportSuffix) {
  return areaModules
    .flatMap(Object.entries)
    .filter(([exportName]) => exportName.endsWith(exportSuffix))
    .flatMap(([, translations]) => Object.keys(translations));
}

function listPlaceholders(text) {
  return new Set(text.match(/\{\w+\}/g));
}

for (const [description, translations, exportSuffix] of [
  ['message', MESSAGES, 'Messages'],
  ['field label', FIELD_LABELS, 'FieldLabels'],
]) {
  test(`every ${description} has both languages`, () => {
    const incompleteEntries = Object.entries(translations).filter(([, { en, zh }]) => !en || !zh);
    assert.deepEqual(incompleteEntries, []);
  });

  test(`no ${description} is defined in two areas`, () => {
    const keys = listDefinedKeys(exportSuffix);
    const duplicateKeys = keys.filter((key, index) => keys.indexOf(key) !== index);
    assert.deepEqual(duplicateKeys, []);
  });

  test(`every area's ${description}s are included`, () => {
    assert.deepEqual(new Set(Object.keys(translations)), new Set(listDefinedKeys(exportSuffix)));
  });
}

test('both languages of a message have the same placeholders', () => {
  for (const [code, { en, zh }] of Object.entries(MESSAGES)) {
    assert.deepEqual(listPlaceholders(zh), listPlaceholders(en), code);
  }
});

test('only an invalid token has the status 401', () => {
  const codes = Object.keys(MESSAGES).filter((code) => MESSAGES[code].status === 401);
  assert.deepEqual(codes, ['INVALID_TOKEN']);
});

test('a parameter is inserted literally', () => {
  assert.equal(
    formatMessage('INVALID_INPUT', 'en', { field: '{cause}', cause: '$&' }),
    '{cause}: $&',
  );
});

test('a field without a label is shown by its name', () => {
  assert.equal(getFieldLabel('constructor', 'zh'), 'constructor');
});
