import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateDistanceKm } from '@milepost/rules/distance';
import { findCity } from '@milepost/rules/regions';
import {
  listParcelShops,
  selectShopsToDisplay,
  truncateShops,
} from '@milepost/rules/shopSelection';
import fc from 'fast-check';

const city = findCity('440300');
const NANSHAN = { lat: 22.54, lng: 113.95 };
const PINGSHAN = { lat: 22.69, lng: 114.33 };
const BEIJING = { lat: 39.9, lng: 116.4 };

function buildShop(id, position, overrides) {
  return { id, ...position, cityCode: city.code, acceptsParcels: true, ...overrides };
}

const nearShop = buildShop('near', NANSHAN);
const farShop = buildShop('far', PINGSHAN);
const borderShop = buildShop('border', { lat: 22.7, lng: 113.95 }, { cityCode: '441900' });
const shops = [farShop, borderShop, nearShop];

function listIds(records) {
  return records.map((record) => record.id);
}

test('a user in the city gets the shops within 20 km, in any city, nearest first', () => {
  const selection = selectShopsToDisplay(shops, { city, position: NANSHAN });
  assert.deepEqual(listIds(selection.shops), ['near', 'border']);
});

test('with nothing within 20 km, the whole city is selected', () => {
  const selection = selectShopsToDisplay([farShop], { city, position: NANSHAN });
  assert.deepEqual([selection.scope, listIds(selection.shops)], ['noneNearby', ['far']]);
});

for (const position of [null, BEIJING]) {
  test(`the position ${JSON.stringify(position)} selects the whole city, around its center`, () => {
    const selection = selectShopsToDisplay(shops, { city, position });
    assert.deepEqual(listIds(selection.shops).sort(), ['far', 'near']);
    assert.deepEqual(selection.center, { lat: city.lat, lng: city.lng });
  });
}

test('a city with shops always displays some, all inside the map area', () => {
  const positionArbitrary = fc.record({
    lat: fc.double({ min: 22, max: 23.5, noNaN: true }),
    lng: fc.double({ min: 113, max: 115, noNaN: true }),
  });
  fc.assert(
    fc.property(
      fc.array(positionArbitrary, { minLength: 1 }),
      fc.option(positionArbitrary),
      (shopPositions, position) => {
        const cityShops = shopPositions.map((shopPosition, index) =>
          buildShop(index, shopPosition),
        );
        const {
          shops: displayedShops,
          center,
          radiusKm,
        } = selectShopsToDisplay(cityShops, { city, position });
        assert.ok(displayedShops.length > 0);
        assert.ok(displayedShops.every((shop) => calculateDistanceKm(center, shop) <= radiusKm));
      },
    ),
    { seed: 1 },
  );
});

test('a truncated list keeps the first displayed shops', () => {
  const savedShops = truncateShops(shops, { city, position: NANSHAN }, 2);
  assert.deepEqual(listIds(savedShops), ['near', 'border']);
});

test('parcel shops are those of the sender’s city that take parcels, nearest to the pin first', () => {
  const carWash = buildShop('carWash', PINGSHAN, { acceptsParcels: false });
  const sender = { regionCode: '440310', ...PINGSHAN };
  assert.deepEqual(listIds(listParcelShops([carWash, ...shops], sender)), ['far', 'near']);
});

test('a sender without a pin gets no distances', () => {
  const [shop] = listParcelShops(shops, { regionCode: '440305', lat: null, lng: null });
  assert.equal(shop.distanceKm, null);
});
