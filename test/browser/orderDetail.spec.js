import { expectSuccess } from '../support/apiClient.js';
import {
  placeCompletedOrder,
  placeMailingOrder,
  rejectOrder,
} from '../support/customerOrderFactories.js';
import {
  acceptOrder,
  createCar,
  delistProduct,
  placeOrder,
  updateProduct,
} from '../support/factories.js';
import { claimNewCoupon, createOrderFixture } from '../support/orderFixtures.js';
import { openOrderDetail, openOrdersTab } from './steps/customerOrders.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getText, getToast } from './support/locators.js';
import { disconnectServer } from './support/network.js';

test('the code opens after an offline restart, though its order was never opened', async ({
  testServer,
  openApp,
}) => {
  const { customer, product } = await createOrderFixture(testServer);
  const { redeemCode } = await placeOrder(customer, product);
  const page = await openApp({ account: customer });
  await expect(getByTestId(page, 'open-order-card')).toBeVisible();

  await disconnectServer(page, testServer);
  await page.reload();
  await getByTestId(page, 'open-order-card').click();
  await expect(getByTestId(page, 'redeem-code')).toHaveText(
    `${redeemCode.slice(0, 3)} ${redeemCode.slice(3)}`,
  );
  await expect(getText(page, 'Offline', { exact: true })).toBeVisible();
});

test('offline, Home expands to every open order', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer);
  await Promise.all(Array.from({ length: 4 }, () => placeOrder(customer, product)));
  const page = await openApp({ account: customer });
  await expect(getByTestId(page, 'open-order-card')).toHaveCount(3);

  await disconnectServer(page, testServer);
  await page.reload();
  await getButton(page, 'Show all 4 open orders').click();
  await expect(getByTestId(page, 'open-order-card')).toHaveCount(4);
});

test('offline, a saved detail shows a fee that changed after it was last opened', async ({
  testServer,
  openApp,
}) => {
  const { customer, merchant } = await createOrderFixture(testServer);
  const order = await placeMailingOrder({ customer, merchant });
  const page = await openApp({ account: customer });
  const detailResponse = page.waitForResponse(`**/orders/${order.id}`);
  await getByTestId(page, 'open-order-card').click();
  await detailResponse;
  await getButton(page, 'Back').click();
  await expect(page.getByTestId('redeem-code')).toHaveCount(0);
  await expectSuccess(merchant.api.post(`/merchant/orders/${order.id}/fee`, { feeCents: 2100 }));
  await acceptOrder(merchant, order);
  await expect(getText(page, 'Accepted by the shop')).toBeVisible();

  await disconnectServer(page, testServer);
  await page.reload();
  await getByTestId(page, 'open-order-card').click();
  await expect(getText(page, 'The shop changed the fee from ¥17.00 to ¥21.00.')).toBeVisible();
});

test('an open order follows the shop within 10 seconds', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  const order = await placeOrder(customer, product);
  const page = await openApp({ account: customer });
  await page.clock.install();
  await page.reload();
  const detailResponse = page.waitForResponse(`**/orders/${order.id}`);
  await getByTestId(page, 'open-order-card').click();
  await detailResponse;

  // The page's clock advances only in the steps below, whatever the machine's speed.
  const pollResponse = page.waitForResponse('**/orders/summary');
  await page.clock.pauseAt(Date.now() + 60_000);
  await (await pollResponse).finished();
  await page.clock.runFor(1000);
  await expect(getByTestId(page, 'order-status')).toContainText('Pending');
  await acceptOrder(merchant, order);
  await page.clock.runFor(9000);
  await expect(async () => {
    await page.clock.runFor(10);
    await expect(getByTestId(page, 'order-status')).toContainText('Accepted', { timeout: 200 });
  }).toPass({ timeout: 20_000 });
});

test('the summary is not polled while no order is open', async ({ testServer, openApp }) => {
  const { customer } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer });
  await page.clock.install();
  await page.reload({ waitUntil: 'commit' });
  await page.waitForResponse('**/orders/summary');

  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await page.clock.runFor(30_000);
  expect(requestUrls.filter((url) => url.includes('/orders'))).toEqual([]);
});

test('the detail shows the car, the note and the price breakdown', async ({
  testServer,
  openApp,
}) => {
  const { customer, merchant, product } = await createOrderFixture(testServer, { kind: 'vehicle' });
  await placeOrder(customer, product, {
    carId: (await createCar(customer)).id,
    userCouponId: (await claimNewCoupon({ merchant, customer })).id,
    note: 'Arriving around 15:00',
    expectedTotalCents: 9000,
  });
  const page = await openOrdersTab(openApp, customer);

  await openOrderDetail(page, product.title);
  await expect(getByTestId(page, 'order-summary')).toContainText(
    /粤B·12345.*Arriving around 15:00.*¥100\.00.*10% off−¥10\.00.*Pay at the shop¥90\.00/,
  );
});

test('a rejected order shows the reason instead of a code', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  await rejectOrder(merchant, await placeOrder(customer, product), 'The lift is being repaired');
  const page = await openOrdersTab(openApp, customer);

  await openOrderDetail(page, product.title);
  await expect(getText(page, 'The lift is being repaired')).toBeVisible();
  await expect(getByTestId(page, 'redeem-code')).toBeHidden();
});

test('Order again keeps the quantity and the car, at the current price', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createOrderFixture(testServer, { kind: 'vehicle' });
  await createCar(fixture.customer);
  const secondCar = await createCar(fixture.customer, { plate: '粤B67890' });
  await placeCompletedOrder(fixture, { qty: 2, carId: secondCar.id });
  await updateProduct(fixture.merchant, fixture.product, { priceCents: 12_000 });
  const page = await openOrdersTab(openApp, fixture.customer);

  await openOrderDetail(page, fixture.product.title);
  await getButton(page, 'Order again').click();
  await expect(getByTestId(page, 'footer-amount')).toContainText('¥240.00');
  await expect(getText(page, '粤B·67890')).toBeVisible();
});

test('Order again says that a delisted product is no longer on sale', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createOrderFixture(testServer);
  await placeCompletedOrder(fixture);
  await delistProduct(fixture.merchant, fixture.product);
  const page = await openOrdersTab(openApp, fixture.customer);

  await openOrderDetail(page, fixture.product.title);
  await getButton(page, 'Order again').click();
  await expect(getToast(page)).toContainText('“Hand wash and wax” is no longer on sale');
});

test('Order again says that a product is sold out', async ({ testServer, openApp }) => {
  const fixture = await createOrderFixture(testServer, { stock: 1 });
  await placeCompletedOrder(fixture);
  const page = await openOrdersTab(openApp, fixture.customer);

  await openOrderDetail(page, fixture.product.title);
  await getButton(page, 'Order again').click();
  await expect(getToast(page)).toContainText('“Hand wash and wax” is sold out');
});
