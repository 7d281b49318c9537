import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CAR_BRANDS, searchCarBrands } from '@milepost/rules/carBrands';

for (const [query, expectedName] of [
  ['ｔｏｙ', 'Toyota'],
  ['丰田', 'Toyota'],
  ['fengtian', 'Toyota'],
  ['lkss', 'Lexus'],
  ['mercedes benz', 'Mercedes-Benz'],
  ['传祺', 'GAC Trumpchi'],
  ['ben', 'Honda'],
]) {
  test(`the first match for "${query}" is ${expectedName}`, () => {
    assert.equal(searchCarBrands(query)[0].en, expectedName);
  });
}

test('a prefix match precedes a substring match', () => {
  const names = searchCarBrands('ling').map((brand) => brand.en);
  assert.ok(names.indexOf('Leapmotor') < names.indexOf('Wuling'));
});

test('a blank query lists every brand', () => {
  assert.deepEqual(searchCarBrands(' '), CAR_BRANDS);
});

test('an unknown name has no matches', () => {
  assert.deepEqual(searchCarBrands('Trabant'), []);
});
