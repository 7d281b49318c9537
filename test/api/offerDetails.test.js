import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  publishCoupon,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  registerCustomer,
  submitShop,
  uploadPhoto,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const customer = await registerCustomer(testServer);
after(testServer.stopServer);

function readAsCustomer(path) {
  return expectSuccess(customer.api.get(path));
}

function expectHidden(path) {
  return expectError(customer.api.get(path), 404, 'NOT_FOUND');
}

test('a shop’s page omits its licence and owner', async () => {
  const { shop } = await registerApprovedMerchant(testServer);
  const page = await readAsCustomer(`/shops/${shop.id}`);
  assert.equal(page.name, shop.name);
  for (const field of ['licenceNo', 'licencePhotoKey', 'ownerId'])
    assert.ok(!(field in page), field);
});

test('a product’s page holds its shop and that shop’s coupons', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant);
  const coupon = await publishCoupon(merchant);
  await publishCoupon(await registerApprovedMerchant(testServer));

  assert.deepEqual(await readAsCustomer(`/products/${product.id}`), {
    ...product,
    shop: await readAsCustomer(`/shops/${merchant.shop.id}`),
    coupons: [{ ...coupon, myClaimCount: 0 }],
  });
});

test('myClaimCount counts only the caller’s claims', async () => {
  const coupon = await publishCoupon(await registerApprovedMerchant(testServer));
  await claimCoupon(customer, coupon);
  await claimCoupon(await registerCustomer(testServer), coupon);
  const { claimedQty, myClaimCount } = await readAsCustomer(`/coupons/${coupon.id}`);
  assert.deepEqual([claimedQty, myClaimCount], [2, 1]);
});

test('a coupon that has run out keeps its page', async () => {
  const coupon = await publishCoupon(await registerApprovedMerchant(testServer), { totalQty: 1 });
  await claimCoupon(customer, coupon);
  const { claimedQty, totalQty } = await readAsCustomer(`/coupons/${coupon.id}`);
  assert.equal(claimedQty, totalQty);
});

test('a shop’s offers are compact rows, newest first', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const imageKey = await uploadPhoto(merchant);
  const product = await publishProduct(merchant, { stock: 5, imageKeys: [imageKey] });
  const { id, shopId, title, type, value, minSpendCents, validFrom, validTo } =
    await publishCoupon(merchant);

  const { items } = await readAsCustomer(`/shops/${shopId}/offers`);

  assert.deepEqual(items, [
    { offerType: 'coupon', id, shopId, title, type, value, minSpendCents, validFrom, validTo },
    {
      offerType: 'product',
      id: product.id,
      shopId,
      title: product.title,
      kind: 'shop',
      priceCents: 10_000,
      imageKey,
      lowStock: 5,
    },
  ]);
});

test('delisted items are hidden', async () => {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant);
  const coupon = await publishCoupon(merchant);
  for (const path of [`/products/${product.id}`, `/coupons/${coupon.id}`]) {
    await expectSuccess(merchant.api.post(`/merchant${path}/delist`));
    await expectHidden(path);
  }
});

test('an unapproved shop can publish, but customers see nothing of it', async () => {
  const merchant = await registerAccount(testServer, 'merchant');
  const shop = await submitShop(merchant);
  const product = await publishProduct(merchant);
  const coupon = await publishCoupon(merchant);

  await expectHidden(`/shops/${shop.id}`);
  await expectHidden(`/shops/${shop.id}/offers`);
  await expectHidden(`/products/${product.id}`);
  await expectHidden(`/coupons/${coupon.id}`);
});
