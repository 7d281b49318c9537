import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  idSchema,
  mediaKeyListSchema,
  sixDigitCodeSchema,
} from '@milepost/rules/fields/identifiers';
import { defineOptional } from '@milepost/rules/fields/optional';
import { defineText } from '@milepost/rules/fields/text';
import { normalizeIdentifier, normalizeInput, normalizeSearchText } from '@milepost/rules/text';
import fc from 'fast-check';
import {
  getValidationMessage,
  testInvalidInputs,
  testValidInputs,
} from '../support/schemaTests.js';

const FULL_WIDTH_OFFSET = 0xfee0;
const ID = '0b9f3c1e-7a52-4d06-9c1b-5e8d2f4a6c70';
const textSchema = defineText(5);

test('any full-width text normalizes like its ASCII form', () => {
  const property = fc.property(fc.string(), (text) => {
    const fullWidthText = text.replace(/[!-~]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET),
    );
    assert.equal(normalizeInput(fullWidthText), text.trim());
  });
  fc.assert(property, { seed: 2 });
});

test('an identifier loses separators, invisible marks and lower case', () => {
  assert.equal(normalizeIdentifier('\u202A粤b·12 3-4５\u202C'), '粤B12345');
});

test('search text loses whitespace and upper case', () => {
  assert.equal(normalizeSearchText(' Ｃar Wash '), 'carwash');
});

testValidInputs('the text', textSchema, [
  ['  你好，世界 ', '你好，世界'],
  ['a\r\nb', 'a b'],
  ['<b>%_', '<b>%_'],
  ['👨‍👩‍👧‍👦🇨🇳👍🏽❤️🚗', '👨‍👩‍👧‍👦🇨🇳👍🏽❤️🚗'],
]);

testValidInputs('the multiline text', defineText(5, { isMultiline: true }), [['a\r\nb', 'a\nb']]);

testValidInputs('the optional text', defineOptional(textSchema), [
  [' ', null],
  [null, null],
  [undefined, undefined],
]);

testInvalidInputs('the text', textSchema, [
  ['abcdef', /5 characters or fewer/],
  [' \u200B ', /required/],
  ['a\0b', /unreadable or invisible/],
  ['a\uD83D', /unreadable or invisible/],
  [5, /type string/],
]);

test('unlimited combining marks do not pass as one character', () => {
  assert.match(
    getValidationMessage(textSchema, `a${'\u0301'.repeat(1000)}`),
    /characters or fewer/,
  );
});

test('text that a form has parsed is unchanged when the server parses it', () => {
  const schema = defineText(80);
  const unit = fc.oneof(
    fc.constantFrom(' ', '\r', '\n', '\t'),
    fc.string({ unit: 'grapheme', maxLength: 2 }),
  );
  const property = fc.property(fc.string({ unit }), (input) => {
    const { success, data } = schema.safeParse(input);
    fc.pre(success);
    assert.equal(schema.parse(data), data);
  });
  fc.assert(property, { seed: 3 });
});

testValidInputs('the code', sixDigitCodeSchema, [['０１２ ３４５', '012345']]);
testInvalidInputs('the code', sixDigitCodeSchema, [
  ['12345', /6 digits/],
  ['12345O', /6 digits/],
]);

testValidInputs('the ID', idSchema, [[ID.toUpperCase(), ID]]);
testInvalidInputs('the ID', idSchema, [['42', /not a valid ID/]]);

test('a record takes at most six photos', () => {
  assert.match(getValidationMessage(mediaKeyListSchema, Array(7).fill(ID)), /No more than 6/);
});
