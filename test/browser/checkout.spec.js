import { MINUTE_MS } from '@milepost/rules/chinaTime';
import { expectSuccess } from '../support/apiClient.js';
import {
  createAddress,
  createCar,
  placeOrder,
  publishCoupon,
  registerCustomer,
  registerOrderParties,
} from '../support/factories.js';
import { getStock } from '../support/orderFixtures.js';
import { submitCarForm } from './steps/cars.js';
import {
  expectTotal,
  listOrders,
  openOrderConfirm,
  placeOrderInApp,
  runBeforeNextPost,
} from './steps/checkout.js';
import { openOffer } from './steps/offers.js';
import { expect, test } from './support/fixtures.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getInput,
  getText,
  getToast,
} from './support/locators.js';

test('Acceptance 5: coupon applied', async ({ testServer, openApp }) => {
  const { merchant, product, customer } = await registerOrderParties(testServer, { stock: 2 });
  await publishCoupon(merchant);
  const page = await openApp({ account: customer });

  await openOffer(page, product.title);
  await getButton(page, 'Claim').click();
  await expect(getText(page, 'Claimed', { exact: true })).toBeVisible();
  await getButton(page, 'Order').click();
  await placeOrderInApp(page);

  await expect(getByTestId(page, 'order-total')).toContainText('¥90.00');
  expect(await getStock(merchant, product)).toBe(1);
});

test('Acceptance 6: stock limit', async ({ testServer, openApp }) => {
  const { product, customer } = await registerOrderParties(testServer, { stock: 2 });
  const otherCustomer = await registerCustomer(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);
  await getButton(page, 'Increase quantity').click();

  await runBeforeNextPost(page, '/orders', () => placeOrder(otherCustomer, product));
  await getButton(page, 'Place order').click();

  await expect(getToast(page)).toContainText('Not enough stock');
  await expect(page.getByRole('status')).toContainText('only 1 left, so the quantity is now 1');
  expect(await listOrders(customer)).toEqual([]);
});

test('four taps from Home place an order with the defaults and the best coupon', async ({
  testServer,
  openApp,
}) => {
  const { merchant, product, customer } = await registerOrderParties(testServer, {
    kind: 'vehicle',
    fulfilment: 'delivered',
  });
  await publishCoupon(merchant);
  const car = await createCar(customer);
  const address = await createAddress(customer);
  const page = await openApp({ account: customer });

  await openOrderConfirm(page, product);
  await placeOrderInApp(page);

  expect(await listOrders(customer)).toMatchObject([
    { carId: car.id, addressId: address.id, totalCents: 9000 },
  ]);
});

test('going back from a placed order opens the Orders tab', async ({ testServer, openApp }) => {
  const { product, customer } = await registerOrderParties(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);
  await placeOrderInApp(page);

  await getButton(page, 'Back').click();

  await expect(getByTestId(page, 'order-card')).toContainText(product.title);
});

test('a price raised while the screen is open is stated before it is charged', async ({
  testServer,
  openApp,
}) => {
  const { merchant, product, customer } = await registerOrderParties(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);
  await getButton(page, 'Increase quantity').click();
  await getInput(page, 'Note for the shop').fill('Around 15:00');

  await runBeforeNextPost(page, '/orders', () =>
    expectSuccess(merchant.api.patch(`/merchant/products/${product.id}`, { priceCents: 12_000 })),
  );
  await getButton(page, 'Place order').click();

  await expect(page.getByRole('status')).toContainText('The price went from ¥100.00 to ¥120.00.');
  await expectTotal(page, '¥240.00');
  expect(await listOrders(customer)).toEqual([]);
  await placeOrderInApp(page);
  expect(await listOrders(customer)).toMatchObject([{ totalCents: 24_000, note: 'Around 15:00' }]);
});

test('a total changed by a background refetch is stated', async ({ testServer, openApp }) => {
  const { merchant, product, customer } = await registerOrderParties(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);

  await expectSuccess(
    merchant.api.patch(`/merchant/products/${product.id}`, { priceCents: 12_000 }),
  );
  // Returning to the app refetches the queries that have gone stale.
  await page.clock.setSystemTime(Date.now() + MINUTE_MS);
  await page.evaluate(() => dispatchEvent(new Event('visibilitychange')));

  await expect(page.getByRole('status')).toContainText('The total is now ¥120.00 (was ¥100.00).');
});

test('a product delisted while the screen is open cannot be ordered', async ({
  testServer,
  openApp,
}) => {
  const { merchant, product, customer } = await registerOrderParties(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);

  await runBeforeNextPost(page, '/orders', () =>
    expectSuccess(merchant.api.post(`/merchant/products/${product.id}/delist`)),
  );
  await getButton(page, 'Place order').click();

  await expect(page.getByRole('status')).toContainText('No longer available');
  await expect(getButton(page, 'Place order')).toBeDisabled();
});

test('a car is added without losing the draft', async ({ testServer, openApp }) => {
  const { product, customer } = await registerOrderParties(testServer, { kind: 'vehicle' });
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);
  await getButton(page, 'Increase quantity').click();
  await getInput(page, 'Note for the shop').fill('Around 15:00');
  await getButton(page, 'Place order').click();
  await expect(getToast(page)).toContainText('Choose the car for this service');

  await getButton(page, /Add a car/).click();
  await submitCarForm(page, '粤B12345');
  await placeOrderInApp(page);

  expect(await listOrders(customer)).toMatchObject([
    { qty: 2, note: 'Around 15:00', car: { plate: '粤B12345' } },
  ]);
});

test('placing an order does not request the position again', async ({ testServer, openApp }) => {
  const { product, customer } = await registerOrderParties(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);
  await page.evaluate(() => {
    globalThis.positionRequestCount = 0;
    navigator.geolocation.getCurrentPosition = () => (globalThis.positionRequestCount += 1);
  });

  await placeOrderInApp(page);
  await getButton(page, 'Back').click();
  await getBottomTab(page, 'Home').click();
  await getByTestId(page, 'open-order-card').hover();

  expect(await page.evaluate(() => globalThis.positionRequestCount)).toBe(0);
});
