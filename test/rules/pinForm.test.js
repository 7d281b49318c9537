import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceKm } from '@milepost/rules/distance';
import { pinFormSchema } from '@milepost/rules/schemas/pin';

test('GPS coordinates are kept as pasted', () => {
  const pin = pinFormSchema.parse({ coordinates: '113.95，22.54', source: 'gps' });
  assert.deepEqual(pin, { lat: 22.54, lng: 113.95 });
});

test('coordinates from a mainland map are converted to WGS-84', () => {
  const pin = pinFormSchema.parse({ coordinates: '116.404, 39.915', source: 'mainlandMap' });
  assert.ok(calculateDistanceKm(pin, { lat: 39.9136, lng: 116.39776 }) < 0.005);
});

test('unreadable coordinates are reported on their field', () => {
  const { error } = pinFormSchema.safeParse({ coordinates: 'Nanshan', source: 'gps' });
  assert.deepEqual(error.issues[0].path, ['coordinates']);
});
