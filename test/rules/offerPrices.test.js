import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCouponPriceCents } from '@milepost/rules/offerPrices';

const TODAY = '2027-01-15';
const product = { shopId: 'garage', priceCents: 10_000 };
const tenPercentOff = {
  shopId: 'garage',
  type: 'percent',
  value: 10,
  minSpendCents: 0,
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
};

test('the coupon price uses the largest discount', () => {
  const coupons = [tenPercentOff, { ...tenPercentOff, type: 'amount', value: 1500 }];
  assert.equal(calculateCouponPriceCents(product, coupons, TODAY), 8500);
});

test('there is no coupon price when no coupon applies', () => {
  const coupons = [{ ...tenPercentOff, minSpendCents: 10_001 }];
  assert.equal(calculateCouponPriceCents(product, coupons, TODAY), null);
});

test('there is no coupon price when the discount rounds down to zero', () => {
  assert.equal(
    calculateCouponPriceCents({ ...product, priceCents: 9 }, [tenPercentOff], TODAY),
    null,
  );
});

test('a full discount gives a coupon price of zero', () => {
  assert.equal(calculateCouponPriceCents(product, [{ ...tenPercentOff, value: 100 }], TODAY), 0);
});
