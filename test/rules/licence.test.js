import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeIssue } from '@milepost/rules/issues';
import { hasValidCheckDigit } from '@milepost/rules/licence';
import { licenceNoSchema } from '@milepost/rules/schemas/shop';

const VALID_LICENCE_NO = '91350100M000100Y43';

function getErrorMessage(input) {
  return describeIssue(licenceNoSchema.safeParse(input).error.issues[0], 'en');
}

test('a correct check digit is valid', () => {
  assert.equal(hasValidCheckDigit(VALID_LICENCE_NO), true);
});

test('a mistyped character at any index fails the check digit', () => {
  for (let index = 0; index < VALID_LICENCE_NO.length; index += 1) {
    const mistypedLicenceNo = [...VALID_LICENCE_NO].with(index, 'X').join('');
    assert.equal(hasValidCheckDigit(mistypedLicenceNo), false, mistypedLicenceNo);
  }
});

test('a licence number is normalized from lower case, separators and full-width digits', () => {
  assert.equal(licenceNoSchema.parse('９１ 350100-m000100y43'), VALID_LICENCE_NO);
});

test('the error for a character outside the alphabet quotes it', () => {
  assert.match(getErrorMessage('9135O100M000100Y43'), /“O”/);
});

test('the error for a wrong length states both lengths', () => {
  assert.equal(getErrorMessage('91350'), 'A licence number has 18 characters; this one has 5');
});
