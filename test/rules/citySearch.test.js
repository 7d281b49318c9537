import assert from 'node:assert/strict';
import { test } from 'node:test';
import { searchCities } from '@milepost/rules/citySearch';
import { CITIES } from '@milepost/rules/regions';

const QUERIES_BY_CITY = {
  深圳市: [
    '深圳',
    'sz',
    '广东深圳',
    'Shenzhen',
    'shen zhen',
    'shēn zhèn',
    'shen1zhen4',
    'ＳＨＥＮＺ',
    'Shenzhen City',
  ],
  西安市: ['xian', "xi'an", 'Xi’an'],
  吕梁市: ['lvliang', 'Lüliang', 'luliang'],
  乌鲁木齐市: ['Ürümqi', 'wulumuqi', 'wlmq'],
  广州市: ['gz'],
  北京市: ['bj'],
  上海市: ['sh'],
  宿州市: ['Suzhou, Anhui'],
};

for (const [expectedName, queries] of Object.entries(QUERIES_BY_CITY)) {
  for (const query of queries) {
    test(`"${query}" finds ${expectedName} first`, () => {
      assert.equal(searchCities(query)[0].zh, expectedName);
    });
  }
}

test('each city is the first match for its Chinese name', () => {
  for (const city of CITIES) assert.equal(searchCities(city.zh)[0].code, city.code);
});

test('a province name finds its cities', () => {
  assert.ok(searchCities('广西').some((city) => city.en === 'Guilin'));
});

test('a blank query returns every city', () => {
  assert.equal(searchCities(' ').length, CITIES.length);
});

test('a query of pattern characters matches nothing', () => {
  assert.deepEqual(searchCities('.*'), []);
});
