import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  arrangeCityOffers,
  buildSearchIndex,
  searchOffers,
  truncateCityOffers,
} from '@milepost/rules/offerLists';
import { findCity } from '@milepost/rules/regions';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 47, numRuns: 200 };
const city = findCity('440300');

const westShop = {
  id: 'west',
  name: 'Bayside Car Care',
  cityCode: '440300',
  lat: 22.54,
  lng: 113.9,
};
const eastShop = { id: 'east', name: '东湖汽修', cityCode: '440300', lat: 22.6, lng: 114.3 };
const borderShop = { id: 'border', name: 'Tyre House', cityCode: '441900', lat: 22.81, lng: 113.8 };
const oilChange = { shopId: 'east', title: '全合成机油保养 5W-30' };
const tyres = { shopId: 'border', title: 'Tyre rotation' };
const wash = { shopId: 'west', title: 'Hand wash and wax' };
const offerList = {
  items: [oilChange, tyres, wash],
  shops: [westShop, eastShop, borderShop],
  etag: 'W/"list"',
};

function arrangeAt(position) {
  return arrangeCityOffers(offerList, { city, position });
}

test('the whole city is listed, nearest shop first', () => {
  assert.deepEqual(arrangeAt(westShop).offersBySort.nearest, [wash, oilChange]);
});

test('the newest order is the server’s order', () => {
  assert.deepEqual(arrangeAt(westShop).offersBySort.newest, [oilChange, wash]);
});

test('another city’s shop is listed when it is within 20 km', () => {
  assert.equal(arrangeAt({ lat: 22.78, lng: 113.84 }).offersBySort.nearest[0], tyres);
});

test('without a position there are no distances', () => {
  assert.equal(arrangeAt(null).shopsById.get('west').distanceKm, null);
});

test('without a position the nearest order is newest first', () => {
  assert.deepEqual(arrangeAt(null).offersBySort.nearest, [oilChange, wash]);
});

test('a list within the row limit is saved whole', () => {
  assert.equal(truncateCityOffers(offerList, { city, position: westShop }, 3), offerList);
});

test('a truncated list holds only the nearest rows and their shops, without the ETag', () => {
  assert.deepEqual(truncateCityOffers(offerList, { city, position: westShop }, 1), {
    items: [wash],
    shops: [westShop],
    isTruncated: true,
  });
});

test('a truncated list shows the first rows of the whole list', () => {
  const positionArbitrary = fc.record({
    lat: fc.double({ min: 22.4, max: 22.9, noNaN: true }),
    lng: fc.double({ min: 113.7, max: 114.5, noNaN: true }),
  });
  const shopIdsArbitrary = fc.array(fc.constantFrom('west', 'east', 'border'), { maxLength: 30 });
  const property = fc.property(
    positionArbitrary,
    shopIdsArbitrary,
    fc.integer({ min: 1, max: 10 }),
    (position, shopIds, maxRowCount) => {
      const location = { city, position };
      const wholeList = { ...offerList, items: shopIds.map((shopId, id) => ({ id, shopId })) };
      const savedList = truncateCityOffers(wholeList, location, maxRowCount);
      assert.deepEqual(
        arrangeCityOffers(savedList, location).offersBySort.nearest,
        arrangeCityOffers(wholeList, location).offersBySort.nearest.slice(0, maxRowCount),
      );
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

const SEARCH_CASES = [
  ['a title in any case', 'WASH', [wash]],
  ['a shop’s name', '东湖', [oilChange]],
  ['full-width characters', '５ｗ－３０', [oilChange]],
  ['words from the shop and the title', 'bayside  wax', [wash]],
  ['words typed without their space', 'handwash', [wash]],
  ['everything for blank text', '  ', offerList.items],
  ['nothing unless every word matches', 'wash tyre', []],
  ['nothing for pattern syntax', '.*', []],
];

for (const [description, searchText, expectedOffers] of SEARCH_CASES) {
  test(`a search matches ${description}`, () => {
    const searchIndex = buildSearchIndex(offerList);
    assert.deepEqual(searchOffers(offerList.items, searchIndex, searchText), expectedOffers);
  });
}
