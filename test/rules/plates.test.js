import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  formatPlate,
  getPlateStyle,
  padPlate,
  PLATE_PROVINCES,
  plateSchema,
  replacePlateBody,
  splitPlate,
} from '@milepost/rules/plates';
import { PROVINCES } from '@milepost/rules/regions';
import fc from 'fast-check';

test('each of the 31 provinces has a plate character', () => {
  assert.deepEqual(
    PLATE_PROVINCES.map(({ provinceCode }) => provinceCode),
    PROVINCES.map(({ code }) => code),
  );
});

for (const input of ['粤b·12345', '粤B 12345', '粤Ｂ１２３４５', ' 粤B-12345\n']) {
  test(`${JSON.stringify(input)} parses to 粤B12345`, () => {
    assert.equal(plateSchema.parse(input), '粤B12345');
  });
}

for (const [input, expectedCode] of [
  [' ', 'REQUIRED'],
  ['B12345', 'PLATE_PROVINCE_MISSING'],
  ['港B12345', 'PLATE_PROVINCE_MISSING'],
  ['粤812345', 'PLATE_LETTER_MISSING'],
  ['粤B1234O', 'PLATE_HAS_LETTER_O'],
  ['粤Bi2345', 'PLATE_HAS_LETTER_I'],
  ['粤B12学34', 'PLATE_CHARACTER_INVALID'],
  ['粤B1234', 'PLATE_LENGTH_INVALID'],
  ['粤B1234567', 'PLATE_LENGTH_INVALID'],
  ['粤Z12345港', 'PLATE_SUFFIX_LENGTH_INVALID'],
]) {
  test(`"${input}" is refused with ${expectedCode}`, () => {
    assert.equal(plateSchema.safeParse(input).error.issues[0].params.messageCode, expectedCode);
  });
}

for (const [plate, expectedStyle] of [
  ['粤B12345', 'blue'],
  ['粤BA00001', 'green'],
  ['川A12345D', 'green'],
  ['粤Z1234港', 'black'],
  ['粤Z1234澳', 'black'],
  ['粤B1234学', 'yellow'],
  ['粤B1234挂', 'yellow'],
  ['粤B1234警', 'white'],
]) {
  test(`${plate} is a ${expectedStyle} plate`, () => {
    assert.equal(getPlateStyle(plateSchema.parse(plate)), expectedStyle);
  });
}

test('a plate is displayed with a dot after its first letter', () => {
  assert.equal(formatPlate('粤B12345'), '粤B·12345');
});

test('any displayed plate parses back to its stored form', () => {
  const provinceArbitrary = fc.constantFrom(...PLATE_PROVINCES);
  const numberArbitrary = fc.stringMatching(/^[A-Z][A-HJ-NP-Z0-9]{5,6}$/);
  const property = fc.property(provinceArbitrary, numberArbitrary, ({ character }, number) => {
    const plate = character + number;
    assert.equal(plateSchema.parse(formatPlate(plate).toLowerCase()), plate);
  });
  fc.assert(property, { seed: 1 });
});

for (const [plate, typedText, expectedPlate] of [
  ['粤', 'b123', '粤b123'],
  ['', 'B1', 'B1'],
  ['粤Z123港', 'Z1234', '粤Z1234港'],
  ['粤Z1234港', ' 川a·12345d', '川A12345D'],
  ['粤Z1234港', 'z1234澳 ', '粤Z1234澳'],
  ['粤B1', '', '粤'],
]) {
  test(`typing "${typedText}" over "${plate}" gives ${expectedPlate}`, () => {
    assert.equal(replacePlateBody(plate, typedText), expectedPlate);
  });
}

for (const [plate, expectedPlate] of [
  ['', '???????'],
  ['b1', '?B1????'],
  ['粤Z港', '粤Z????港'],
  ['粤BD123456789', '粤BD12345'],
]) {
  test(`"${plate}" is padded to ${expectedPlate}`, () => {
    assert.equal(padPlate(plate, '?'), expectedPlate);
  });
}

test('splitting a partly typed plate loses no character', () => {
  const plateArbitrary = fc.string({ unit: fc.constantFrom(...'粤川港学Bb1 ·') });
  const property = fc.property(plateArbitrary, (plate) => {
    const { province, body, suffix } = splitPlate(plate);
    assert.equal(province + body + suffix, plate);
  });
  fc.assert(property, { seed: 1 });
});
