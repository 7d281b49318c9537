import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  BEST_COUPON,
  buildOrderQuote,
  listQuoteChanges,
  NO_COUPON,
} from '@milepost/rules/orderQuote';
import fc from 'fast-check';

const TERMS = {
  shopId: 'shop',
  type: 'amount',
  minSpendCents: 0,
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
};
const PROPERTY_OPTIONS = { seed: 3, numRuns: 300 };

function buildHeldCoupon(couponId, value, overrides) {
  return { ...TERMS, id: `claim-${couponId}`, couponId, value, ...overrides };
}

function buildShopCoupon(id, value, overrides) {
  const counts = { myClaimCount: 0, perUserLimit: 1, claimedQty: 0, totalQty: 10 };
  return { ...TERMS, ...counts, id, value, ...overrides };
}

function buildQuote({
  heldCoupons = [],
  requestedQty = 1,
  couponChoice = BEST_COUPON,
  ...productOverrides
}) {
  const product = {
    shopId: 'shop',
    priceCents: 10_000,
    stock: 10,
    coupons: [],
    ...productOverrides,
  };
  return buildOrderQuote(
    { product, heldCoupons },
    { requestedQty, couponChoice, today: '2027-01-08' },
  );
}

test('an unclaimed coupon is chosen when it beats the held ones', () => {
  const { coupon } = buildQuote({
    heldCoupons: [buildHeldCoupon('held', 1000)],
    coupons: [buildShopCoupon('unclaimed', 1001)],
  });
  assert.deepEqual([coupon.id, coupon.userCouponId], ['unclaimed', null]);
});

test('a held coupon wins a tie against an unclaimed one that ends sooner', () => {
  const { coupon } = buildQuote({
    heldCoupons: [buildHeldCoupon('held', 1000)],
    coupons: [buildShopCoupon('unclaimed', 1000, { validTo: '2027-01-09' })],
  });
  assert.equal(coupon.userCouponId, 'claim-held');
});

test('a held coupon is not claimed again although the limit allows it', () => {
  const { applicableCoupons } = buildQuote({
    heldCoupons: [buildHeldCoupon('repeatable', 1000)],
    coupons: [buildShopCoupon('repeatable', 1000, { myClaimCount: 1, perUserLimit: 2 })],
  });
  assert.deepEqual(
    applicableCoupons.map(({ userCouponId }) => userCouponId),
    ['claim-repeatable'],
  );
});

test('a spent coupon at its per-user limit is not offered', () => {
  const quote = buildQuote({ coupons: [buildShopCoupon('spent', 1000, { myClaimCount: 1 })] });
  assert.equal(quote.totalCents, 10_000);
});

test('NO_COUPON keeps the list price', () => {
  const quote = buildQuote({
    heldCoupons: [buildHeldCoupon('held', 1000)],
    couponChoice: NO_COUPON,
  });
  assert.equal(quote.totalCents, 10_000);
});

test('a picked coupon below its minimum spend is not replaced by another', () => {
  const quote = buildQuote({
    heldCoupons: [
      buildHeldCoupon('picked', 3000, { minSpendCents: 12_000 }),
      buildHeldCoupon('other', 500),
    ],
    couponChoice: 'picked',
  });
  assert.equal(quote.selectedCoupon.violation.shortfallCents, 2000);
  assert.equal(quote.coupon, undefined);
});

test('a quantity above the stock is lowered and reported', () => {
  const quote = buildQuote({ requestedQty: 3, stock: 2 });
  assert.equal(quote.qty, 2);
  assert.deepEqual(listQuoteChanges(quote, quote), [{ type: 'stock', stock: 2 }]);
});

test('a picked coupon that disappears is reported with its replacement', () => {
  const heldCoupons = [buildHeldCoupon('other', 500), buildHeldCoupon('picked', 1000)];
  const changes = listQuoteChanges(
    buildQuote({ heldCoupons, couponChoice: 'picked' }),
    buildQuote({ heldCoupons: heldCoupons.slice(0, 1), couponChoice: 'picked' }),
  );
  assert.deepEqual(
    changes.map(({ type }) => type),
    ['couponRemoved', 'couponApplied', 'total'],
  );
});

test('no picked coupon gives a lower total than BEST_COUPON', () => {
  const termsArbitrary = fc.record({
    type: fc.constantFrom('amount', 'percent'),
    value: fc.integer({ min: 1, max: 100 }),
    minSpendCents: fc.nat(500),
  });
  const purchaseArbitrary = fc.record({
    priceCents: fc.nat(300),
    requestedQty: fc.integer({ min: 1, max: 5 }),
  });
  fc.assert(
    fc.property(fc.array(termsArbitrary), purchaseArbitrary, (termsList, purchase) => {
      const coupons = termsList.map((terms, index) =>
        buildShopCoupon(`coupon-${index}`, terms.value, terms),
      );
      const getTotal = (couponChoice) =>
        buildQuote({ ...purchase, coupons, couponChoice }).totalCents;
      return coupons.every(({ id }) => getTotal(BEST_COUPON) <= getTotal(id));
    }),
    PROPERTY_OPTIONS,
  );
});
