import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectSuccess } from '../support/apiClient.js';
import { claimCoupon, publishCoupon, registerApprovedMerchant } from '../support/factories.js';
import { insertCustomer } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

const merchant = await registerApprovedMerchant(testServer);

async function createClaims({ perUserLimit, claimCount }) {
  const customer = await insertCustomer(testServer);
  const coupon = await publishCoupon(merchant, { perUserLimit });
  for (let index = 0; index < claimCount; index += 1) await claimCoupon(customer, coupon);
  return { customer, coupon };
}

async function listExhaustedCoupons(customer) {
  return (await expectSuccess(customer.api.get('/me/coupons/exhausted'))).items;
}

test('a coupon claimed up to its per-user limit is exhausted', async () => {
  const { customer, coupon } = await createClaims({ perUserLimit: 2, claimCount: 2 });
  assert.deepEqual(await listExhaustedCoupons(customer), [{ couponId: coupon.id }]);
});

test('a coupon below its per-user limit is not exhausted', async () => {
  const { customer } = await createClaims({ perUserLimit: 2, claimCount: 1 });
  assert.deepEqual(await listExhaustedCoupons(customer), []);
});

test('another customer’s claims exhaust nothing', async () => {
  await createClaims({ perUserLimit: 1, claimCount: 1 });
  assert.deepEqual(await listExhaustedCoupons(await insertCustomer(testServer)), []);
});
