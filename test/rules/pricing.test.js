import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_ORDER_QTY, MAX_PRICE_CENTS } from '@milepost/rules/limits';
import {
  calculateOrderPrice,
  findCouponViolation,
  rankApplicableCoupons,
} from '@milepost/rules/pricing';
import fc from 'fast-check';

const PROPERTY_OPTIONS = { seed: 31, numRuns: 500 };
const TERMS = {
  shopId: 'shop',
  minSpendCents: 5000,
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
};
const PURCHASE = { shopId: 'shop', subtotalCents: 5000, today: '2027-01-15' };

const centsArbitrary = fc.integer({ min: 0, max: MAX_PRICE_CENTS });
const qtyArbitrary = fc.integer({ min: 1, max: MAX_ORDER_QTY });
const percentArbitrary = fc
  .integer({ min: 1, max: 100 })
  .map((value) => ({ ...TERMS, type: 'percent', value }));
const amountArbitrary = centsArbitrary.map((value) => ({ ...TERMS, type: 'amount', value }));
const couponArbitrary = fc.oneof(percentArbitrary, amountArbitrary);

test('15% off ¥19.90 × 3 is a discount of ¥8.95 and a total of ¥50.75', () => {
  const coupon = { type: 'percent', value: 15 };
  assert.deepEqual(calculateOrderPrice({ priceCents: 1990, qty: 3, coupon }), {
    subtotalCents: 5970,
    discountCents: 895,
    totalCents: 5075,
  });
});

test('discount and total are non-negative integers that add up to the subtotal', () => {
  const property = fc.property(
    centsArbitrary,
    qtyArbitrary,
    couponArbitrary,
    (priceCents, qty, coupon) => {
      const { discountCents, totalCents } = calculateOrderPrice({ priceCents, qty, coupon });
      assert.ok(Number.isInteger(totalCents) && totalCents >= 0 && discountCents >= 0);
      assert.equal(discountCents + totalCents, priceCents * qty);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a percent discount equals the result of exact integer division', () => {
  const property = fc.property(
    centsArbitrary,
    qtyArbitrary,
    percentArbitrary,
    (priceCents, qty, coupon) => {
      const expectedCents = (BigInt(priceCents) * BigInt(qty) * BigInt(coupon.value)) / 100n;
      const { discountCents } = calculateOrderPrice({ priceCents, qty, coupon });
      assert.equal(BigInt(discountCents), expectedCents);
    },
  );
  fc.assert(property, PROPERTY_OPTIONS);
});

test('the first ranked coupon gives the lowest total', () => {
  const priceArbitrary = fc.integer({ min: TERMS.minSpendCents, max: MAX_PRICE_CENTS });
  const couponsArbitrary = fc.array(couponArbitrary, { minLength: 1 });
  const property = fc.property(priceArbitrary, couponsArbitrary, (priceCents, coupons) => {
    const getTotal = (coupon) => calculateOrderPrice({ priceCents, qty: 1, coupon }).totalCents;
    const [bestCoupon] = rankApplicableCoupons(coupons, { ...PURCHASE, subtotalCents: priceCents });
    assert.equal(getTotal(bestCoupon), Math.min(...coupons.map(getTotal)));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('of two equal discounts, the one that ends sooner ranks first', () => {
  const laterCoupon = { ...TERMS, type: 'amount', value: 500 };
  const soonerCoupon = { ...TERMS, type: 'percent', value: 10, validTo: '2027-01-20' };
  assert.deepEqual(rankApplicableCoupons([laterCoupon, soonerCoupon], PURCHASE), [
    soonerCoupon,
    laterCoupon,
  ]);
});

for (const [overrides, expectedViolation] of [
  [{ subtotalCents: 5000 }, null],
  [{ subtotalCents: 4999 }, { code: 'COUPON_BELOW_MIN_SPEND', shortfallCents: 1 }],
  [{ today: '2026-12-31' }, { code: 'COUPON_NOT_STARTED' }],
  [{ today: '2027-01-01' }, null],
  [{ today: '2027-01-31' }, null],
  [{ today: '2027-02-01' }, { code: 'COUPON_EXPIRED' }],
  [{ shopId: 'other' }, { code: 'COUPON_WRONG_SHOP' }],
]) {
  test(`a purchase with ${JSON.stringify(overrides)} gives ${expectedViolation?.code ?? 'no violation'}`, () => {
    assert.deepEqual(findCouponViolation(TERMS, { ...PURCHASE, ...overrides }), expectedViolation);
  });
}
