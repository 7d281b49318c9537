import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addDaysToDate } from '@milepost/rules/chinaTime';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
  uploadPhoto,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
const merchant = await registerApprovedMerchant(testServer);
const otherMerchant = await registerApprovedMerchant(testServer);
const customer = await registerCustomer(testServer);
after(testServer.stopServer);

function patchProduct(product, changes) {
  return merchant.api.patch(`/merchant/products/${product.id}`, changes);
}

function patchCoupon(coupon, changes) {
  return merchant.api.patch(`/merchant/coupons/${coupon.id}`, changes);
}

for (const [name, publishItem] of Object.entries({
  product: publishProduct,
  coupon: publishCoupon,
})) {
  const path = `/merchant/${name}s`;
  const createDraft = async (owner) =>
    expectSuccess(owner.api.post(path, await publishItem(owner)));

  test(`the ${name} list filters the shop’s own items by status`, async () => {
    const owner = await registerApprovedMerchant(testServer);
    const draft = await createDraft(owner);
    await createDraft(otherMerchant);
    const { items } = await expectSuccess(owner.api.get(`${path}?status=Draft`));
    assert.deepEqual(items, [draft]);
  });

  test(`simultaneous ${name} requests with one Idempotency-Key create one draft`, async () => {
    const fields = await publishItem(merchant);
    const sendRequest = () =>
      expectSuccess(merchant.api.post(path, fields, { 'idempotency-key': 'repeated' }));
    const [draft, replayedDraft] = await Promise.all([sendRequest(), sendRequest()]);
    assert.deepEqual(replayedDraft, draft);
  });

  test(`an Idempotency-Key never returns another shop’s ${name}`, async () => {
    const fields = await publishItem(merchant);
    const headers = { 'idempotency-key': 'shared' };
    const draft = await expectSuccess(merchant.api.post(path, fields, headers));
    const otherDraft = await expectSuccess(otherMerchant.api.post(path, fields, headers));
    assert.notEqual(otherDraft.id, draft.id);
  });

  test(`a draft ${name} can be deleted`, async () => {
    const { id } = await createDraft(merchant);
    await expectSuccess(merchant.api.delete(`${path}/${id}`));
    await expectError(merchant.api.get(`${path}/${id}`), 404, 'NOT_FOUND');
  });

  test(`a draft ${name} cannot be delisted`, async () => {
    const { id } = await createDraft(merchant);
    await expectError(merchant.api.post(`${path}/${id}/delist`), 409, 'CATALOG_ITEM_NOT_PUBLISHED');
  });

  test(`a published ${name} cannot be deleted`, async () => {
    const { id } = await publishItem(merchant);
    await expectError(merchant.api.delete(`${path}/${id}`), 409, 'CATALOG_ITEM_NOT_DRAFT');
  });

  test(`a delisted ${name} can be published again`, async () => {
    const { id } = await publishItem(merchant);
    const delisted = await expectSuccess(merchant.api.post(`${path}/${id}/delist`));
    const published = await expectSuccess(merchant.api.post(`${path}/${id}/publish`));
    assert.deepEqual([delisted.status, published.status], ['Delisted', 'Published']);
  });

  test(`publishing a ${name} twice keeps its publishedAt`, async () => {
    const { id, publishedAt } = await publishItem(merchant);
    const item = await expectSuccess(merchant.api.post(`${path}/${id}/publish`));
    assert.equal(item.publishedAt, publishedAt);
  });

  test(`another shop’s ${name} answers 404 on every route`, async () => {
    const itemPath = `${path}/${(await createDraft(otherMerchant)).id}`;
    await expectError(merchant.api.get(itemPath), 404, 'NOT_FOUND');
    await expectError(merchant.api.patch(itemPath, { title: 'Changed' }), 404, 'NOT_FOUND');
    await expectError(merchant.api.post(`${itemPath}/publish`), 404, 'NOT_FOUND');
    await expectError(merchant.api.post(`${itemPath}/delist`), 404, 'NOT_FOUND');
    await expectError(merchant.api.delete(itemPath), 404, 'NOT_FOUND');
  });
}

test('saving a description does not undo a sale', async () => {
  const product = await publishProduct(merchant, { stock: 2 });
  await placeOrder(customer, product);
  const saved = await expectSuccess(patchProduct(product, { description: 'With wax' }));
  assert.deepEqual([saved.description, saved.stock], ['With wax', 1]);
});

test('a new stock applies when expectedStock is current', async () => {
  const product = await publishProduct(merchant, { stock: 2 });
  const saved = await expectSuccess(patchProduct(product, { stock: 20, expectedStock: 2 }));
  assert.equal(saved.stock, 20);
});

test('a stale expectedStock is refused with the current stock', async () => {
  const product = await publishProduct(merchant, { stock: 2 });
  await placeOrder(customer, product);
  const response = patchProduct(product, { stock: 20, expectedStock: 2 });
  const error = await expectError(response, 409, 'PRODUCT_STOCK_CHANGED');
  assert.equal(error.stock, 1);
});

test('a new stock requires expectedStock', async () => {
  const product = await publishProduct(merchant);
  const error = await expectError(patchProduct(product, { stock: 20 }), 400, 'INVALID_INPUT');
  assert.deepEqual(Object.keys(error.fields), ['expectedStock']);
});

test('a product cannot use another account’s photo', async () => {
  const product = await publishProduct(merchant);
  const imageKeys = [await uploadPhoto(otherMerchant)];
  await expectError(patchProduct(product, { imageKeys }), 400, 'PHOTO_NOT_UPLOADED');
  const creation = merchant.api.post('/merchant/products', { ...product, imageKeys });
  await expectError(creation, 400, 'PHOTO_NOT_UPLOADED');
});

test('a new coupon type is checked against the saved value', async () => {
  const coupon = await publishCoupon(merchant, { type: 'amount', value: 3000 });
  const error = await expectError(patchCoupon(coupon, { type: 'percent' }), 400, 'INVALID_INPUT');
  assert.deepEqual(error.fields, { value: 'Enter a value from 1 to 100' });
});

test('an ended coupon cannot be published', async () => {
  const coupon = await publishCoupon(merchant);
  const fields = { ...coupon, validFrom: '2001-01-01', validTo: '2001-01-31' };
  const { id } = await expectSuccess(merchant.api.post('/merchant/coupons', fields));
  const response = merchant.api.post(`/merchant/coupons/${id}/publish`);
  await expectError(response, 409, 'COUPON_END_DATE_PASSED');
});

test('a claimed coupon’s terms are fixed', async () => {
  const coupon = await publishCoupon(merchant);
  await claimCoupon(customer, coupon);
  for (const changes of [
    { title: 'Changed' },
    { type: 'amount' },
    { value: 20 },
    { minSpendCents: 9000 },
    { perUserLimit: 2 },
    { totalQty: coupon.totalQty - 1 },
    { validFrom: addDaysToDate(coupon.validFrom, 1) },
    { validTo: addDaysToDate(coupon.validTo, -1) },
  ]) {
    await expectError(patchCoupon(coupon, changes), 409, 'COUPON_TERMS_FIXED');
  }
});

test('a claimed coupon’s totalQty and validTo can grow beside unchanged fields', async () => {
  const coupon = await publishCoupon(merchant);
  await claimCoupon(customer, coupon);
  const validTo = addDaysToDate(coupon.validTo, 7);
  const saved = await expectSuccess(patchCoupon(coupon, { ...coupon, totalQty: 500, validTo }));
  assert.deepEqual([saved.totalQty, saved.validTo], [500, validTo]);
});

test('an edit that races a claim never changes the claimed terms', async () => {
  for (let round = 0; round < 20; round += 1) {
    const coupon = await publishCoupon(merchant, { value: 10 });
    const [claim] = await Promise.all([
      claimCoupon(customer, coupon),
      patchCoupon(coupon, { value: 1 }),
    ]);
    const saved = await expectSuccess(merchant.api.get(`/merchant/coupons/${coupon.id}`));
    assert.equal(saved.value, claim.value);
  }
});
