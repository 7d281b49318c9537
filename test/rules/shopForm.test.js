import assert from 'node:assert/strict';
import { test } from 'node:test';
import { describeIssue } from '@milepost/rules/issues';
import { shopFormSchema, shopSchema } from '@milepost/rules/schemas/shop';

const MEDIA_KEY = '3f2b8c1e-5d4a-4b6f-9c7d-1a2b3c4d5e6f';
const SHOP_FORM = {
  name: 'Bayside Car Care',
  category: 'car_wash',
  cityCode: '440300',
  address: '18 Haide Road',
  pin: { lat: 22.54, lng: 113.95 },
  hours: '08:00–20:00',
  phone: '0755-12345678',
  licenceNo: '91440300MA5TEXT00X',
  licencePhotoKey: [{ key: MEDIA_KEY, uri: 'file:///licence.heic' }],
  photoKeys: [],
};

function getFieldErrors(overrides) {
  const { error } = shopFormSchema.safeParse(
    { ...SHOP_FORM, ...overrides },
    { error: (issue) => describeIssue(issue, 'en') },
  );
  return Object.fromEntries(error.issues.map(({ path, message }) => [path.join('.'), message]));
}

test('the shop form parses to a valid registration body', () => {
  const body = shopFormSchema.parse(SHOP_FORM);
  assert.deepEqual(shopSchema.parse(body), body);
});

test('the shop form requires a pin and a licence photo', () => {
  const errors = getFieldErrors({ pin: null, licencePhotoKey: [] });
  assert.deepEqual(Object.keys(errors), ['licencePhotoKey', 'pin']);
});

test('the shop form names the first unfinished upload', () => {
  const errors = getFieldErrors({ photoKeys: [{ key: MEDIA_KEY }, { key: null }] });
  assert.match(errors.photoKeys, /^Photo 2 isn’t uploaded yet/);
});

test('an unfinished licence upload is not reported as a missing photo', () => {
  const errors = getFieldErrors({ licencePhotoKey: [{ key: null }] });
  assert.match(errors.licencePhotoKey, /isn’t uploaded yet/);
});

test('the shop form reports a pin outside the city on the pin field', () => {
  const errors = getFieldErrors({ pin: { lat: 39.9, lng: 116.4 } });
  assert.match(errors.pin, /far from the chosen city/);
});
