import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterOffersByKind } from '@milepost/rules/offerFilters';

const wash = { offerType: 'product', shopId: 'garage', kind: 'vehicle' };
const garageCoupon = { offerType: 'coupon', shopId: 'garage' };
const policy = { offerType: 'product', shopId: 'agency', kind: 'insurance' };
const agencyCoupon = { offerType: 'coupon', shopId: 'agency' };
const offers = [garageCoupon, wash, policy, agencyCoupon];

test('a category lists its products and the coupons of their shops', () => {
  assert.deepEqual(filterOffersByKind(offers, 'vehicle'), [garageCoupon, wash]);
});

test('Car shops lists every coupon', () => {
  assert.deepEqual(filterOffersByKind(offers, 'shop'), [garageCoupon, agencyCoupon]);
});

test('without a kind, every offer is listed', () => {
  assert.deepEqual(filterOffersByKind(offers, undefined), offers);
});
