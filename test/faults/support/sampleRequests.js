// A sample is a valid request, `{ account?, params?, query?, body? }`, built from the result of
// `createSampleRecords`. A response can serve as a body, because the server drops unknown fields.
import assert from 'node:assert/strict';
import {
  buildUploadForm,
  generatePhone,
  SHENZHEN_CODE,
  TEST_PASSWORD,
} from '../../support/factories.js';

export const NEW_PASSWORD = 'another5horse';
export const SEARCH_TEXT = 'B12345';

const buildEmptySample = () => ({});

/** Returns a builder for a route whose `id` parameter is that of `records[recordName]`. */
function defineRecordSample(recordName, buildBody) {
  return (records) => ({ params: { id: records[recordName].id }, body: buildBody?.(records) });
}

function defineCatalogSamples(path, publishedName, draftName) {
  return {
    [`GET ${path}`]: buildEmptySample,
    [`POST ${path}`]: (records) => ({ body: records[draftName] }),
    [`GET ${path}/{id}`]: defineRecordSample(draftName),
    [`DELETE ${path}/{id}`]: defineRecordSample(draftName),
    [`POST ${path}/{id}/publish`]: defineRecordSample(draftName),
    [`POST ${path}/{id}/delist`]: defineRecordSample(publishedName),
  };
}

const SHARED_SAMPLES = {
  'GET /health': buildEmptySample,
  'POST /auth/codes': () => ({ body: { phone: generatePhone(), purpose: 'register' } }),
  'POST /auth/register': ({ registrationCode }) => ({
    body: { ...registrationCode, password: NEW_PASSWORD, role: 'customer' },
  }),
  'POST /auth/sign-in': ({ customer }) => ({
    body: { phone: customer.phone, password: TEST_PASSWORD },
  }),
  'POST /auth/refresh': ({ customer }) => ({ body: { refreshToken: customer.refreshToken } }),
  'POST /auth/sign-out': buildEmptySample,
  'POST /auth/reset-password': ({ resetCode }) => ({
    body: { ...resetCode, password: NEW_PASSWORD },
  }),
  'GET /me': buildEmptySample,
  'DELETE /me': ({ applicant }) => ({ account: applicant, body: { password: TEST_PASSWORD } }),
  'POST /me/roles': () => ({ body: { role: 'merchant' } }),
  'POST /me/password': () => ({
    body: { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD },
  }),
  'POST /media': ({ jpegBuffer }) => ({
    query: { purpose: 'photo' },
    body: buildUploadForm(jpegBuffer),
  }),
  'GET /media/{key}': ({ merchant, shop }) => ({
    account: merchant,
    params: { key: shop.licencePhotoKey },
  }),
  'GET /news': buildEmptySample,
  'GET /news/{id}': defineRecordSample('news'),
};

const CUSTOMER_SAMPLES = {
  'GET /addresses': buildEmptySample,
  'POST /addresses': ({ address }) => ({ body: address }),
  'GET /addresses/{id}': defineRecordSample('address'),
  'PATCH /addresses/{id}': defineRecordSample('address', () => ({ detail: '9 Keyuan Road' })),
  'DELETE /addresses/{id}': defineRecordSample('address'),
  'GET /cars': buildEmptySample,
  'POST /cars': () => ({ body: { plate: '粤B54321', isDefault: true } }),
  'GET /cars/{id}': defineRecordSample('car'),
  'PATCH /cars/{id}': defineRecordSample('car', () => ({ mileageKm: 68_400 })),
  'DELETE /cars/{id}': defineRecordSample('car'),
  'GET /cars/{id}/history': defineRecordSample('car'),
  'POST /cars/{id}/history': defineRecordSample('car', () => ({ title: 'Oil change' })),
  'PATCH /cars/{id}/history/{entryId}': ({ car, historyEntry }) => ({
    params: { id: car.id, entryId: historyEntry.id },
    body: { costCents: 48_000 },
  }),
  'DELETE /cars/{id}/history/{entryId}': ({ car, historyEntry }) => ({
    params: { id: car.id, entryId: historyEntry.id },
  }),
  'GET /cities': buildEmptySample,
  'GET /shops': () => ({ query: { city: SHENZHEN_CODE } }),
  'GET /offers': () => ({ query: { city: SHENZHEN_CODE } }),
  'GET /shops/{id}': defineRecordSample('shop'),
  'GET /shops/{id}/offers': defineRecordSample('shop'),
  'GET /shops/{id}/reviews': defineRecordSample('shop'),
  'GET /products/{id}': defineRecordSample('product'),
  'GET /coupons/{id}': defineRecordSample('coupon'),
  'POST /coupons/{id}/claim': defineRecordSample('coupon'),
  'GET /me/coupons': ({ shop }) => ({ query: { shopId: shop.id } }),
  'GET /me/coupons/exhausted': buildEmptySample,
  'GET /favorites': buildEmptySample,
  'GET /favorites/ids': buildEmptySample,
  'PUT /favorites/{targetType}/{targetId}': ({ shop }) => ({
    params: { targetType: 'shop', targetId: shop.id },
  }),
  'DELETE /favorites/{targetType}/{targetId}': ({ product }) => ({
    params: { targetType: 'product', targetId: product.id },
  }),
  'DELETE /favorites/unavailable': buildEmptySample,
  'POST /orders': ({ product, claim, car, address }) => ({
    body: {
      productId: product.id,
      qty: 1,
      expectedTotalCents: 9000,
      userCouponId: claim.id,
      carId: car.id,
      addressId: address.id,
    },
  }),
  'POST /orders/mailing': ({ mailingFields }) => ({ body: mailingFields }),
  'GET /orders': () => ({ query: { q: SEARCH_TEXT } }),
  'GET /orders/summary': buildEmptySample,
  'GET /orders/{id}': defineRecordSample('pendingOrder'),
  'POST /orders/{id}/cancel': defineRecordSample('pendingOrder'),
  'POST /orders/{id}/review': defineRecordSample('completedOrder', () => ({ stars: 4 })),
};

const MERCHANT_SAMPLES = {
  'GET /merchant/shop': buildEmptySample,
  'POST /merchant/shop': ({ applicant, shop }) => ({
    account: applicant,
    body: { ...shop, ...applicant.photos },
  }),
  'PATCH /merchant/shop': ({ shop, product }) => ({
    body: { licencePhotoKey: shop.licencePhotoKey, photoKeys: product.imageKeys },
  }),
  ...defineCatalogSamples('/merchant/products', 'product', 'draftProduct'),
  'PATCH /merchant/products/{id}': defineRecordSample('draftProduct', ({ draftProduct }) => ({
    stock: 3,
    expectedStock: draftProduct.stock,
    imageKeys: draftProduct.imageKeys,
  })),
  ...defineCatalogSamples('/merchant/coupons', 'coupon', 'draftCoupon'),
  'PATCH /merchant/coupons/{id}': defineRecordSample('draftCoupon', () => ({ totalQty: 200 })),
  'GET /merchant/dashboard': buildEmptySample,
  'GET /merchant/reviews': buildEmptySample,
  'GET /merchant/orders': () => ({ query: { q: SEARCH_TEXT } }),
  'GET /merchant/orders/summary': buildEmptySample,
  'POST /merchant/orders/lookup': ({ acceptedOrder }) => ({
    body: { redeemCode: acceptedOrder.redeemCode },
  }),
  'GET /merchant/orders/{id}': defineRecordSample('pendingOrder'),
  'POST /merchant/orders/{id}/accept': defineRecordSample('pendingOrder'),
  'POST /merchant/orders/{id}/reject': defineRecordSample('pendingOrder', () => ({
    reason: 'Closed',
  })),
  'POST /merchant/orders/{id}/complete': defineRecordSample('acceptedOrder', (records) => ({
    redeemCode: records.acceptedOrder.redeemCode,
  })),
  'POST /merchant/orders/{id}/fee': defineRecordSample('mailingOrder', () => ({ feeCents: 1500 })),
};

const ADMINISTRATOR_SAMPLES = {
  'POST /admin/sign-in': ({ administrator }) => ({
    body: { username: administrator.username, password: TEST_PASSWORD },
  }),
  'GET /admin/shops': buildEmptySample,
  'GET /admin/shops/{id}': defineRecordSample('shop'),
  'POST /admin/shops/{id}/approve': defineRecordSample('shop', ({ shop }) => ({
    version: shop.version,
  })),
  'POST /admin/shops/{id}/reject': defineRecordSample('shop', ({ shop }) => ({
    version: shop.version,
    reason: 'The licence has expired',
  })),
  'GET /admin/news': buildEmptySample,
  'POST /admin/news': ({ news }) => ({ body: news }),
  'GET /admin/news/{id}': defineRecordSample('news'),
  'PATCH /admin/news/{id}': defineRecordSample('news', ({ news }) => news),
  'DELETE /admin/news/{id}': defineRecordSample('news'),
  'POST /admin/news/{id}/publish': defineRecordSample('news'),
};

export const SAMPLE_BUILDERS = {
  ...SHARED_SAMPLES,
  ...CUSTOMER_SAMPLES,
  ...MERCHANT_SAMPLES,
  ...ADMINISTRATOR_SAMPLES,
};

/** A route's access level → the roles that may call it. */
export const ALLOWED_ROLES = {
  public: [],
  authenticated: ['customer', 'merchant', 'administrator'],
  user: ['customer', 'merchant'],
  customer: ['customer'],
  merchant: ['merchant'],
  administrator: ['administrator'],
};

/** Returns a valid request for `route`. Its default account has the first role that is allowed. */
export function buildSample(route, records) {
  assert.ok(route.name in SAMPLE_BUILDERS, `Add a sample for ${route.name} to sampleRequests.js`);
  const [role] = ALLOWED_ROLES[route.access];
  return { account: records[role], ...SAMPLE_BUILDERS[route.name](records) };
}
