import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectSuccess } from '../support/apiClient.js';
import { claimNewCoupon, createOrderFixture, resubmitShop } from '../support/orderFixtures.js';
import { approveShop, rejectShop } from '../support/shopDecisions.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

/** Renames a shop after a customer has saved it, saved its product and claimed its coupon. */
async function createRenamedShop() {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  await expectSuccess(customer.api.put(`/favorites/shop/${merchant.shop.id}`));
  await expectSuccess(customer.api.put(`/favorites/product/${product.id}`));
  await claimNewCoupon({ customer, merchant });
  await resubmitShop(merchant);
  return { customer, merchant, approvedName: merchant.shop.name };
}

async function assertDisplayedName(customer, expectedName) {
  const favorites = await expectSuccess(customer.api.get('/favorites'));
  const claims = await expectSuccess(customer.api.get('/me/coupons'));
  assert.deepEqual(
    [...favorites.items.map(({ shop }) => shop.name), claims.items[0].shopName],
    [expectedName, expectedName, expectedName],
  );
}

test('favorites and coupons keep the approved name while a new one awaits review', async () => {
  const { customer, approvedName } = await createRenamedShop();
  await assertDisplayedName(customer, approvedName);
});

test('favorites and coupons keep the approved name after a new one is rejected', async () => {
  const { customer, merchant, approvedName } = await createRenamedShop();
  await rejectShop(testServer, merchant, 'The name differs from the licence');
  await assertDisplayedName(customer, approvedName);
});

test('favorites and coupons show the new name once it is approved', async () => {
  const { customer, merchant } = await createRenamedShop();
  const shop = await approveShop(testServer, merchant);
  await assertDisplayedName(customer, shop.name);
});
