import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  cityCodeSchema,
  districtCodeSchema,
  latitudeSchema,
  longitudeSchema,
} from '@milepost/rules/fields/geography';
import { CITIES, findCity, findDistrict, formatRegion } from '@milepost/rules/regions';
import { testInvalidInputs, testValidInputs } from '../support/schemaTests.js';

test('every city is found by its code', () => {
  for (const city of CITIES) assert.equal(findCity(city.code), city);
});

test('every district is found in its own city', () => {
  for (const city of CITIES) {
    for (const district of city.districts) assert.equal(findDistrict(district.code).city, city);
  }
});

for (const [districtCode, language, expectedName] of [
  ['440305', 'zh', '广东省深圳市南山区'],
  ['440305', 'en', 'Nanshan, Shenzhen, Guangdong'],
  ['110101', 'zh', '北京市东城区'],
  ['429004', 'en', 'Xiantao, Hubei'],
]) {
  test(`district ${districtCode} is formatted as ${expectedName}`, () => {
    assert.equal(formatRegion(districtCode, language), expectedName);
  });
}

testValidInputs('the city code', cityCodeSchema, [['４４０３００', '440300']]);
testInvalidInputs('the city code', cityCodeSchema, [['440305', /Choose a city/]]);
testInvalidInputs('the district code', districtCodeSchema, [['440300', /Choose a district/]]);

testValidInputs('the longitude', longitudeSchema, [[113.95, 113.95]]);
testInvalidInputs('the longitude', longitudeSchema, [[-181, /from -180 to 180/]]);
testInvalidInputs('the latitude', latitudeSchema, [[113.95, /from -90 to 90/]]);
