import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  convertGcj02ToWgs84,
  convertWgs84ToGcj02,
  parseCoordinates,
} from '@milepost/rules/coordinates';
import { calculateDistanceKm } from '@milepost/rules/distance';
import { CITIES } from '@milepost/rules/regions';

const POSITION = { lat: 22.5, lng: 113.75 };

for (const text of [
  '22.5, 113.75',
  '113.75,22.5',
  '(22.5 113.75)',
  '２２．５，１１３。７５',
  '22.5°N 113.75°E',
  '经度：113.75 纬度：22.5',
  `22°30'00.0"N 113°45'00.0"E`,
  '北纬22°30′0″ 东经113°45′0″',
]) {
  test(`parseCoordinates reads ${text}`, () => {
    assert.deepEqual(parseCoordinates(text), POSITION);
  });
}

for (const text of ['', '22.5', '22,5 113,75', '-22.5, 113.75', '22.5°S 113.75°E', '51.5, 0.12']) {
  test(`parseCoordinates returns null for "${text}"`, () => {
    assert.equal(parseCoordinates(text), null);
  });
}

test('GCJ-02 lies about 600 m southeast of WGS-84 in Shenzhen', () => {
  const gpsPosition = { lat: 22.54, lng: 114.06 };
  const mapPosition = convertWgs84ToGcj02(gpsPosition);
  assert.equal(calculateDistanceKm(gpsPosition, mapPosition).toFixed(1), '0.6');
  assert.ok(mapPosition.lat < gpsPosition.lat && mapPosition.lng > gpsPosition.lng);
});

test('converting to GCJ-02 and back moves no city centre by a metre', () => {
  for (const city of CITIES) {
    const position = convertGcj02ToWgs84(convertWgs84ToGcj02(city));
    assert.ok(calculateDistanceKm(city, position) < 0.001, city.en);
  }
});
