import assert from 'node:assert/strict';
import { test } from 'node:test';
import { defineDecimal, defineInteger, defineYuanInput } from '@milepost/rules/fields/numbers';
import { MAX_PRICE_CENTS } from '@milepost/rules/limits';
import { formatCents, formatCentsForInput } from '@milepost/rules/money';
import { formatInteger, parseScaledInteger } from '@milepost/rules/numbers';
import fc from 'fast-check';
import { testInvalidInputs, testValidInputs } from '../support/schemaTests.js';

const yuanSchema = defineYuanInput({ min: 0, max: MAX_PRICE_CENTS });
const integerSchema = defineInteger({ min: 0, max: 2_000_000, unitPattern: /km$/i });
const decimalSchema = defineDecimal({ min: 0.1, max: 30, fractionDigits: 2 });

testValidInputs('the amount', yuanSchema, [
  ['19.90', 1990],
  ['¥19.9', 1990],
  ['￥１９。９', 1990],
  ['1，000 元', 100_000],
  ['.5', 50],
  ['5.', 500],
  ['19.900', 1990],
  ['-0', 0],
]);

testInvalidInputs('the amount', yuanSchema, [
  ['', /required/],
  ['¥', /Enter a number/],
  ['1e3', /Enter a number/],
  ['19,90', /point for decimals/],
  ['19.999', /at most 2 decimal places/],
  ['-1', /from ¥0.00 to ¥1,000,000.00/],
  ['1000000.01', /from ¥0.00 to ¥1,000,000.00/],
]);

testValidInputs('the integer', integerSchema, [
  [68_400, 68_400],
  ['68,400', 68_400],
  ['68 400 KM', 68_400],
]);
testInvalidInputs('the integer', integerSchema, [
  [1.5, /whole number/],
  [2_000_001, /from 0 to 2,000,000/],
  [1e308, /Enter a number/],
]);

testValidInputs('the decimal', decimalSchema, [['1.01', 1.01]]);
testInvalidInputs('the decimal', decimalSchema, [[0.09, /from 0.1 to 30/]]);

test('cents are shown with thousands separators and two decimals', () => {
  assert.deepEqual([0, 5, 9000, 123_450].map(formatCents), [
    '¥0.00',
    '¥0.05',
    '¥90.00',
    '¥1,234.50',
  ]);
});

for (const formatAmount of [formatCents, formatCentsForInput]) {
  test(`any result of ${formatAmount.name} parses back to its cents`, () => {
    const property = fc.property(fc.nat(MAX_PRICE_CENTS), (cents) => {
      assert.equal(yuanSchema.parse(formatAmount(cents)), cents);
    });
    fc.assert(property, { seed: 4, numRuns: 1000 });
  });
}

test('any formatted integer parses back to its value', () => {
  const property = fc.property(fc.maxSafeInteger(), (value) => {
    assert.deepEqual(parseScaledInteger(formatInteger(value), 0), { value });
  });
  fc.assert(property, { seed: 5 });
});
