import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { claimCoupon, publishCoupon, registerApprovedMerchant } from '../support/factories.js';
import {
  claimNewCoupon,
  createOrderFixture,
  insertCustomer,
  listIds,
  resubmitShop,
} from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

const merchant = await registerApprovedMerchant(testServer);

async function createClaimFixture(couponOverrides) {
  return {
    customer: await insertCustomer(testServer),
    coupon: await publishCoupon(merchant, couponOverrides),
  };
}

function requestClaim(customer, coupon, headers) {
  return customer.api.post(`/coupons/${coupon.id}/claim`, undefined, headers);
}

test('a claim answers 201 with the coupon’s terms and shop', async () => {
  const { customer, coupon } = await createClaimFixture();
  const { status, body } = await requestClaim(customer, coupon);
  assert.equal(status, 201);
  assert.deepEqual(
    [body.couponId, body.state, body.value, body.validTo, body.shopName],
    [coupon.id, 'Unused', 10, coupon.validTo, merchant.shop.name],
  );
});

test('a claim past perUserLimit is refused', async () => {
  const { customer, coupon } = await createClaimFixture({ perUserLimit: 2 });
  await claimCoupon(customer, coupon);
  await claimCoupon(customer, coupon);
  await expectError(requestClaim(customer, coupon), 409, 'COUPON_LIMIT_REACHED');
});

test('a delisted coupon cannot be claimed', async () => {
  const { customer, coupon } = await createClaimFixture();
  await expectSuccess(merchant.api.post(`/merchant/coupons/${coupon.id}/delist`));
  await expectError(requestClaim(customer, coupon), 409, 'COUPON_UNAVAILABLE');
});

test('a hidden shop’s coupon cannot be claimed', async () => {
  const { customer, merchant: hiddenMerchant } = await createOrderFixture(testServer);
  const coupon = await publishCoupon(hiddenMerchant);
  await resubmitShop(hiddenMerchant);
  await expectError(requestClaim(customer, coupon), 409, 'COUPON_UNAVAILABLE');
});

test('a repeated Idempotency-Key returns the first claim', async () => {
  const { customer, coupon } = await createClaimFixture({ perUserLimit: 2 });
  const headers = { 'idempotency-key': 'key' };
  const firstClaim = await expectSuccess(requestClaim(customer, coupon, headers));
  assert.deepEqual(await expectSuccess(requestClaim(customer, coupon, headers)), firstClaim);
});

test('an Idempotency-Key reused for another coupon names the first claim', async () => {
  const { customer, coupon } = await createClaimFixture();
  const headers = { 'idempotency-key': 'key' };
  const firstClaim = await expectSuccess(requestClaim(customer, coupon, headers));
  const response = requestClaim(customer, await publishCoupon(merchant), headers);
  const error = await expectError(response, 409, 'CLAIM_KEY_REUSED');
  assert.equal(error.userCouponId, firstClaim.id);
});

test('Unused coupons are paged with the soonest end date first', async () => {
  const customer = await insertCustomer(testServer);
  const endDates = [9, 3, 5, 5].map((dayCount) =>
    addDaysToDate(getChinaDate(Date.now()), dayCount),
  );
  for (const validTo of endDates) await claimNewCoupon({ merchant, customer }, { validTo });

  const path = '/me/coupons?state=Unused&limit=2';
  const firstPage = await expectSuccess(customer.api.get(path));
  const secondPage = await expectSuccess(
    customer.api.get(`${path}&cursor=${firstPage.nextCursor}`),
  );
  const listedDates = [...firstPage.items, ...secondPage.items].map((claim) => claim.validTo);
  assert.deepEqual(listedDates, endDates.toSorted());
});

test('my coupons can be filtered by shop', async () => {
  const fixture = await createOrderFixture(testServer);
  await claimNewCoupon({ ...fixture, merchant });
  const { id, shopId } = await claimNewCoupon(fixture);
  assert.deepEqual(await listIds(fixture.customer, '/me/coupons', { shopId }), [id]);
});
