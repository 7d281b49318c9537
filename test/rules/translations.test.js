import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { readTranslations } from '../support/translations.js';

const SOURCE_DIRECTORY = path.join(import.meta.dirname, '../../app/src');

/** Lists the dotted keys of `texts`, without plural suffixes. */
function listKeys(texts, prefix = '') {
  const keys = Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string'
      ? prefix + name.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${name}.`),
  );
  return [...new Set(keys)].sort();
}

const englishKeys = listKeys(readTranslations('en'));
const sourceText = readdirSync(SOURCE_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.js'))
  .map((fileName) => readFileSync(path.join(SOURCE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

test('English and Chinese have the same keys', () => {
  assert.deepEqual(listKeys(readTranslations('zh')), englishKeys);
});

test('every literal key in the app has a text', () => {
  const usedKeys = [...sourceText.matchAll(/\bt\(\s*'([\w.]+)'/g)].map(([, key]) => key);
  assert.deepEqual(
    usedKeys.filter((key) => !englishKeys.includes(key)),
    [],
  );
});
