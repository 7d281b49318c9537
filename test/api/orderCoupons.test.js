import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { requestOrder } from '../support/factories.js';
import {
  claimNewCoupon,
  createOrderFixture,
  getClaimState,
  getStock,
  insertCustomer,
} from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

/** Adds a claimed coupon to an order fixture. By default it reduces ¥100.00 to ¥90.00. */
async function createCouponFixture(productOverrides, couponOverrides) {
  const fixture = await createOrderFixture(testServer, productOverrides);
  return { ...fixture, claim: await claimNewCoupon(fixture, couponOverrides) };
}

function requestCouponOrder({ customer, product, claim }, overrides) {
  return requestOrder(customer, product, {
    userCouponId: claim.id,
    expectedTotalCents: 9000,
    ...overrides,
  });
}

test('¥19.90 × 3 with 15% off has a discount of ¥8.95 and a total of ¥50.75', async () => {
  const fixture = await createCouponFixture({ priceCents: 1990 }, { value: 15 });
  const order = await expectSuccess(
    requestCouponOrder(fixture, { qty: 3, expectedTotalCents: 5075 }),
  );
  assert.deepEqual([order.discountCents, order.totalCents], [895, 5075]);
});

test('¥30 off a ¥20 product totals ¥0.00', async () => {
  const coupon = { type: 'amount', value: 3000, minSpendCents: 0 };
  const fixture = await createCouponFixture({ priceCents: 2000 }, coupon);
  const order = await expectSuccess(requestCouponOrder(fixture, { expectedTotalCents: 0 }));
  assert.equal(order.totalCents, 0);
});

test('a coupon applies to a subtotal equal to its minimum spend', async () => {
  const fixture = await createCouponFixture({}, { minSpendCents: 10_000 });
  const order = await expectSuccess(requestCouponOrder(fixture));
  assert.equal(order.discountCents, 1000);
});

test('a subtotal below the minimum spend is refused with the shortfall', async () => {
  const fixture = await createCouponFixture({}, { minSpendCents: 12_000 });
  const error = await expectError(requestCouponOrder(fixture), 409, 'COUPON_BELOW_MIN_SPEND');
  assert.deepEqual([error.message, error.shortfallCents], ['¥20.00 more to use this', 2000]);
});

test('a coupon claimed before validFrom cannot be used yet', async () => {
  const validFrom = addDaysToDate(getChinaDate(Date.now()), 2);
  const fixture = await createCouponFixture({}, { validFrom });
  await expectError(requestCouponOrder(fixture), 409, 'COUPON_NOT_STARTED');
});

test('another shop’s coupon is refused and nothing is reserved', async () => {
  const { customer, claim } = await createCouponFixture();
  const { merchant, product } = await createOrderFixture(testServer);
  await expectError(requestCouponOrder({ customer, product, claim }), 409, 'COUPON_WRONG_SHOP');
  assert.equal(await getStock(merchant, product), product.stock);
  assert.equal(await getClaimState(customer, claim), 'Unused');
});

test('another person’s coupon is refused and nothing is reserved', async () => {
  const { merchant, customer: owner, product, claim } = await createCouponFixture();
  const customer = await insertCustomer(testServer);
  await expectError(requestCouponOrder({ customer, product, claim }), 404, 'COUPON_NOT_CLAIMED');
  assert.equal(await getStock(merchant, product), product.stock);
  assert.equal(await getClaimState(owner, claim), 'Unused');
});

test('a coupon delisted after the claim still applies', async () => {
  const fixture = await createCouponFixture();
  await expectSuccess(
    fixture.merchant.api.post(`/merchant/coupons/${fixture.claim.couponId}/delist`),
  );
  const order = await expectSuccess(requestCouponOrder(fixture));
  assert.equal(order.totalCents, 9000);
});

test('ordering marks the coupon Used', async () => {
  const fixture = await createCouponFixture();
  await expectSuccess(requestCouponOrder(fixture));
  assert.equal(await getClaimState(fixture.customer, fixture.claim), 'Used');
});

test('a rejected order’s coupon can be used again', async () => {
  const fixture = await createCouponFixture();
  const { id } = await expectSuccess(requestCouponOrder(fixture));
  await expectSuccess(
    fixture.merchant.api.post(`/merchant/orders/${id}/reject`, { reason: 'Closed' }),
  );
  const secondOrder = await expectSuccess(requestCouponOrder(fixture));
  assert.equal(secondOrder.userCouponId, fixture.claim.id);
});
