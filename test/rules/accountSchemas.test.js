import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  changePasswordFormSchema,
  passwordSchema,
  signInSchema,
} from '@milepost/rules/schemas/account';
import fc from 'fast-check';
import {
  getValidationMessage,
  testInvalidInputs,
  testValidInputs,
} from '../support/schemaTests.js';

testValidInputs('the password', passwordSchema, [
  ['abcdefg1', 'abcdefg1'],
  ['Abcdefghij 12345678!', 'Abcdefghij 12345678!'],
  ['ａｂｃｄ１２３４', 'abcd1234'],
  [' abcd1234 ', 'abcd1234'],
  ['abcdefghij123456789👍🏽', 'abcdefghij123456789👍🏽'],
]);

testInvalidInputs('the password', passwordSchema, [
  ['abcdef1', /8 to 20 characters/],
  ['abcdefghij12345678901', /8 to 20 characters/],
  ['abcdefgh', /both letters and digits/],
  ['12345678', /both letters and digits/],
  [undefined, /required/],
]);

testInvalidInputs('the sign-in', signInSchema, [
  [{ phone: '13800000000', password: ' ' }, /required/],
]);

test('registration and sign-in normalize any password identically', () => {
  const property = fc.property(fc.string({ unit: 'binary', maxLength: 6 }), (suffix) => {
    const password = `ｐass1234${suffix}`;
    const registration = passwordSchema.safeParse(password);
    fc.pre(registration.success);
    assert.equal(signInSchema.shape.password.parse(password), registration.data);
  });
  fc.assert(property, { seed: 1 });
});

const passwordChange = { currentPassword: 'old12345', newPassword: 'new12345' };

test('a different confirmation is reported on its own field', () => {
  const { error } = changePasswordFormSchema.safeParse({
    ...passwordChange,
    confirmPassword: 'new54321',
  });
  assert.deepEqual(error.issues[0].path, ['confirmPassword']);
});

test('a full-width confirmation matches', () => {
  const form = { ...passwordChange, confirmPassword: 'ｎｅｗ12345' };
  assert.equal(getValidationMessage(changePasswordFormSchema, form), undefined);
});
