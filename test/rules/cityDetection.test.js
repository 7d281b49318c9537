import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  detectCity,
  findNearbyCityCodes,
  isPositionPlausible,
} from '@milepost/rules/cityDetection';
import { calculateDistanceKm, NEARBY_RADIUS_KM } from '@milepost/rules/distance';
import { CITIES } from '@milepost/rules/regions';
import fc from 'fast-check';

const NANSHAN = { lat: 22.54, lng: 113.95 };

function generateOffset(maxDegrees) {
  const degrees = fc.integer({ min: -1000, max: 1000 }).map((step) => (step / 1000) * maxDegrees);
  return fc.noBias(fc.record({ lat: degrees, lng: degrees }));
}

function addOffset(position, offset) {
  return { lat: position.lat + offset.lat, lng: position.lng + offset.lng };
}

test('detectCity returns the city of the nearest town', () => {
  assert.equal(detectCity(NANSHAN).en, 'Shenzhen');
});

test('detectCity is right where another city has the nearer centre', () => {
  const wanzhou = { lat: 30.81, lng: 108.4 };
  assert.equal(detectCity(wanzhou).en, 'Chongqing');
});

test('detectCity returns undefined far from every town', () => {
  const seoul = { lat: 37.57, lng: 126.98 };
  assert.equal(detectCity(seoul), undefined);
});

test('findNearbyCityCodes includes the detected city of any user within 20 km', () => {
  const property = fc.property(
    fc.nat(CITIES.length - 1),
    generateOffset(0.8),
    generateOffset(0.2),
    (cityIndex, shopOffset, userOffset) => {
      const shop = addOffset(CITIES[cityIndex], shopOffset);
      const user = addOffset(shop, userOffset);
      const userCity = detectCity(user);
      fc.pre(userCity !== undefined && calculateDistanceKm(shop, user) <= NEARBY_RADIUS_KM);
      assert.ok(findNearbyCityCodes(shop).includes(userCity.code));
    },
  );
  fc.assert(property, { seed: 20, numRuns: 1000 });
});

test('findNearbyCityCodes omits cities whose border is far away', () => {
  assert.deepEqual(findNearbyCityCodes({ lat: 39.99, lng: 116.3 }), ['110100']);
});

test('every city centre is a plausible position in its city', () => {
  const refusedCities = CITIES.filter((city) => !isPositionPlausible(city, city.code));
  assert.deepEqual(
    refusedCities.map((city) => city.en),
    [],
  );
});

for (const [name, lat, lng, cityCode] of [
  ['Tanggula in Haixi', 34.22, 92.44, '632800'],
  ['Shuanghu in Naqu', 33.19, 88.84, '540600'],
  ['Tazhong in Bayingolin', 38.97, 83.65, '652800'],
  ['Dingbian in Yulin', 37.59, 107.6, '610800'],
]) {
  test(`remote ${name} is a plausible position`, () => {
    assert.equal(isPositionPlausible({ lat, lng }, cityCode), true);
  });
}

test('a position in Shenzhen is not plausible for Beijing', () => {
  assert.equal(isPositionPlausible(NANSHAN, '110100'), false);
});
