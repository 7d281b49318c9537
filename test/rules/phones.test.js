import assert from 'node:assert/strict';
import { test } from 'node:test';
import { contactPhoneSchema, mobilePhoneSchema } from '@milepost/rules/fields/phones';
import fc from 'fast-check';
import { testInvalidInputs, testValidInputs } from '../support/schemaTests.js';

test('any mobile number parses the same with any country code and separator', () => {
  const property = fc.property(
    fc.stringMatching(/^1[3-9]\d{9}$/),
    fc.constantFrom('', '86', '+86', '0086', '(+86)', '＋８６'),
    fc.constantFrom('', ' ', '-', '.', '\u00A0', '—'),
    (phone, countryCode, separator) => {
      const input = [countryCode, phone.slice(0, 3), phone.slice(3, 7), phone.slice(7)].join(
        separator,
      );
      assert.equal(mobilePhoneSchema.parse(input), phone);
    },
  );
  fc.assert(property, { seed: 8, numRuns: 500 });
});

testInvalidInputs('the mobile number', mobilePhoneSchema, [
  ['12800000000', /mainland mobile/],
  ['1380000000', /11-digit/],
  ['138000000000', /11-digit/],
  ['0755 2600 0000', /mainland mobile/],
  ['+852 6000 0000', /mainland mobile/],
]);

testValidInputs('the contact phone', contactPhoneSchema, [
  ['138 0000 0000', '13800000000'],
  ['（0755）2600-0000', '075526000000'],
  ['+86 21 6000 0000', '02160000000'],
  ['+86 (0)755 2600 0000', '075526000000'],
  ['86-755-26000000', '075526000000'],
  ['0891-6000000', '08916000000'],
  ['400-100-2000', '4001002000'],
  ['+86 800 100 2000', '8001002000'],
  ['11183', '11183'],
  ['95518', '95518'],
]);

testInvalidInputs('the contact phone', contactPhoneSchema, [
  ['2600 0000', /area code/],
  ['8611183', /area code/],
  ['+86 400 1000 2000', /service number/],
  ['call us', /mobile number/],
]);
