import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  fulfilOrder,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
} from '../support/factories.js';
import { startTestServer } from '../support/testServer.js';

const BEFORE_CHINA_MIDNIGHT = '2027-01-31T15:59:59Z';
const CHINA_MIDNIGHT = '2027-01-31T16:00:00Z';

const testServer = await startTestServer();
after(testServer.stopServer);

let merchant;
let customer;
beforeEach(async () => {
  testServer.clock.setTime(BEFORE_CHINA_MIDNIGHT);
  merchant = await registerApprovedMerchant(testServer);
  customer = await registerCustomer(testServer);
});

function getDashboard(period) {
  return expectSuccess(merchant.api.get(`/merchant/dashboard?period=${period}`));
}

async function sellProduct(product, orderOverrides) {
  await fulfilOrder(merchant, await placeOrder(customer, product, orderOverrides));
}

test('revenue sums the discounted totals of completed orders only', async () => {
  const product = await publishProduct(merchant);
  const coupon = await publishCoupon(merchant, { validFrom: '2027-01-01', validTo: '2027-01-31' });
  const claim = await claimCoupon(customer, coupon);
  await sellProduct(product, { qty: 2 });
  await sellProduct(product, { userCouponId: claim.id, expectedTotalCents: 9000 });
  await placeOrder(customer, product);

  const { orderCount, completedCount, revenueCents } = await getDashboard('today');

  assert.deepEqual([orderCount, completedCount, revenueCents], [3, 2, 29_000]);
});

test('an order counts on its China creation day, and its revenue on its completion day', async () => {
  const order = await placeOrder(customer, await publishProduct(merchant));
  testServer.clock.setTime(CHINA_MIDNIGHT);
  await fulfilOrder(merchant, order);

  const { days } = await getDashboard('7d');

  assert.deepEqual(days.slice(-2), [
    { date: '2027-01-31', orderCount: 1, completedCount: 0, revenueCents: 0 },
    { date: '2027-02-01', orderCount: 0, completedCount: 1, revenueCents: 10_000 },
  ]);
});

test('today excludes a sale from before China midnight', async () => {
  await sellProduct(await publishProduct(merchant));
  testServer.clock.setTime(CHINA_MIDNIGHT);
  const { orderCount, revenueCents, topProducts } = await getDashboard('today');
  assert.deepEqual([orderCount, revenueCents, topProducts], [0, 0, []]);
});

test('a period includes its empty days', async () => {
  const { days } = await getDashboard('30d');
  assert.deepEqual([days.length, days[0].date, days.at(-1).date], [30, '2027-01-02', '2027-01-31']);
});

test('another shop’s orders are not counted', async () => {
  await placeOrder(customer, await publishProduct(await registerApprovedMerchant(testServer)));
  assert.equal((await getDashboard('today')).orderCount, 0);
});

test('the top five products are ranked by units, then by revenue', async () => {
  const sales = [];
  for (const [qty, priceCents] of [
    [5, 100],
    [4, 900],
    [3, 100],
    [2, 100],
    [1, 9000],
    [1, 8000],
  ]) {
    const product = await publishProduct(merchant, { priceCents });
    await sellProduct(product, { qty });
    sales.push({
      productId: product.id,
      title: product.title,
      qty,
      revenueCents: qty * priceCents,
    });
  }
  assert.deepEqual((await getDashboard('today')).topProducts, sales.slice(0, 5));
});

test('an unknown period is refused', async () => {
  await expectError(merchant.api.get('/merchant/dashboard?period=year'), 400, 'INVALID_INPUT');
});
