// Each factory goes through the REST API. `testServer` comes from startTestServer, and an account
// is `{ api, user, phone, accessToken, refreshToken }`.
import { randomInt, randomUUID } from 'node:crypto';
import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { createAdministrator } from '@milepost/server/accounts/administrators';
import sharp from 'sharp';
import { createApiClient, expectSuccess } from './apiClient.js';

export const TEST_PASSWORD = 'correct4horse';
export const SHENZHEN_CODE = '440300';
export const SHENZHEN_POSITION = { lat: 22.54, lng: 113.95 };

export function generatePhone() {
  return `139${String(randomInt(100_000_000)).padStart(8, '0')}`;
}

export async function registerAccount(
  testServer,
  role,
  { phone = generatePhone(), password = TEST_PASSWORD } = {},
) {
  await expectSuccess(testServer.api.post('/auth/codes', { phone, purpose: 'register' }));
  const code = testServer.sms.getLatestCode(phone);
  const session = await expectSuccess(
    testServer.api.post('/auth/register', { phone, password, code, role }),
  );
  return { ...session, phone, api: createApiClient(testServer.url, session.accessToken) };
}

export function registerCustomer(testServer) {
  return registerAccount(testServer, 'customer');
}

export function deleteAccount(account, password = TEST_PASSWORD) {
  return account.api.delete('/me', { password });
}

export async function signInAdministrator(testServer, overrides) {
  const credentials = {
    username: `admin-${randomUUID().slice(0, 8)}`,
    password: TEST_PASSWORD,
    ...overrides,
  };
  await createAdministrator(testServer, credentials);
  const { accessToken } = await expectSuccess(testServer.api.post('/admin/sign-in', credentials));
  return { ...credentials, accessToken, api: createApiClient(testServer.url, accessToken) };
}

export function createJpegBuffer({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#3b82c4' } })
    .jpeg()
    .toBuffer();
}

export function buildUploadForm(fileBuffer, fileName = 'photo.jpg') {
  const form = new FormData();
  form.append('file', new Blob([fileBuffer], { type: 'image/jpeg' }), fileName);
  return form;
}

export async function uploadPhoto(account, purpose = 'photo') {
  const form = buildUploadForm(await createJpegBuffer());
  const { key } = await expectSuccess(account.api.post(`/media?purpose=${purpose}`, form));
  return key;
}

export async function submitShop(merchant, overrides) {
  const shop = {
    name: 'Bayside Car Care',
    category: 'car_wash',
    cityCode: SHENZHEN_CODE,
    address: '18 Haide Road, Nanshan',
    ...SHENZHEN_POSITION,
    hours: '08:00–20:00',
    phone: '075512345678',
    licenceNo: '91440300MA5TEXT00X',
    licencePhotoKey: overrides?.licencePhotoKey ?? (await uploadPhoto(merchant, 'licence')),
    photoKeys: [],
    ...overrides,
  };
  return expectSuccess(merchant.api.post('/merchant/shop', shop));
}

/** Returns a merchant account with an approved `shop`. */
export async function registerApprovedMerchant(testServer, shopOverrides) {
  const merchant = await registerAccount(testServer, 'merchant');
  const { id, version } = await submitShop(merchant, shopOverrides);
  const administrator = await signInAdministrator(testServer);
  const shop = await expectSuccess(
    administrator.api.post(`/admin/shops/${id}/approve`, { version }),
  );
  return { ...merchant, shop };
}

/** Publishes a ¥100.00 product that needs neither a car nor an address. */
export async function publishProduct(merchant, overrides) {
  const product = {
    kind: 'shop',
    title: 'Hand wash and wax',
    description: 'Foam wash and a hand-applied wax.',
    priceCents: 10_000,
    stock: 10,
    imageKeys: [],
    ...overrides,
  };
  const { id } = await expectSuccess(merchant.api.post('/merchant/products', product));
  return expectSuccess(merchant.api.post(`/merchant/products/${id}/publish`));
}

/** Registers a `merchant` with one published `product`, and a `customer`. Both can sign in. */
export async function registerOrderParties(testServer, productOverrides) {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, productOverrides);
  return { merchant, product, customer: await registerCustomer(testServer) };
}

/** Publishes a coupon for 10% off over ¥50.00. */
export async function publishCoupon(merchant, overrides) {
  const today = getChinaDate(Date.now());
  const coupon = {
    title: 'New customer coupon',
    type: 'percent',
    value: 10,
    minSpendCents: 5000,
    totalQty: 100,
    perUserLimit: 1,
    validFrom: today,
    validTo: addDaysToDate(today, 30),
    ...overrides,
  };
  const { id } = await expectSuccess(merchant.api.post('/merchant/coupons', coupon));
  return expectSuccess(merchant.api.post(`/merchant/coupons/${id}/publish`));
}

export function claimCoupon(customer, coupon) {
  const headers = { 'idempotency-key': randomUUID() };
  return expectSuccess(customer.api.post(`/coupons/${coupon.id}/claim`, undefined, headers));
}

export function createCar(customer, overrides) {
  const car = { plate: '粤B12345', brand: 'Toyota', model: 'Corolla', ...overrides };
  return expectSuccess(customer.api.post('/cars', car));
}

export function createAddress(customer, overrides) {
  const address = {
    contactName: 'Chen Mei',
    contactPhone: '13800000000',
    regionCode: '440305',
    detail: '8 Keyuan Road, Unit 502',
    ...overrides,
  };
  return expectSuccess(customer.api.post('/addresses', address));
}

/** Returns the response to an order at list price. A coupon needs `expectedTotalCents` too. */
export function requestOrder(
  customer,
  product,
  { qty = 1, idempotencyKey = randomUUID(), ...overrides } = {},
) {
  const order = {
    productId: product.id,
    qty,
    expectedTotalCents: product.priceCents * qty,
    ...overrides,
  };
  return customer.api.post('/orders', order, { 'idempotency-key': idempotencyKey });
}

export function placeOrder(customer, product, overrides) {
  return expectSuccess(requestOrder(customer, product, overrides));
}

export function acceptOrder(merchant, order) {
  return expectSuccess(merchant.api.post(`/merchant/orders/${order.id}/accept`));
}

/** Accepts and completes `order`, which must be the customer's copy with its `redeemCode`. */
export async function fulfilOrder(merchant, order, { mileageKm } = {}) {
  await acceptOrder(merchant, order);
  const completion = { redeemCode: order.redeemCode, mileageKm };
  return expectSuccess(merchant.api.post(`/merchant/orders/${order.id}/complete`, completion));
}

export function delistProduct(merchant, product) {
  return expectSuccess(merchant.api.post(`/merchant/products/${product.id}/delist`));
}

export function updateProduct(merchant, product, changes) {
  return expectSuccess(merchant.api.patch(`/merchant/products/${product.id}`, changes));
}

export function publishNews(administrator, overrides) {
  const news = { title: 'Free winter check', body: 'At every partner shop.', ...overrides };
  return expectSuccess(administrator.api.post('/admin/news', news));
}
