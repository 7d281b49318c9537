import { DAY_MS } from '@milepost/rules/chinaTime';
import { expectSuccess } from '../support/apiClient.js';
import { publishCoupon, registerOrderParties } from '../support/factories.js';
import { getStock } from '../support/orderFixtures.js';
import {
  expectTotal,
  listOrders,
  openOrderConfirm,
  placeOrderInApp,
  placeOrderWithLostReply,
} from './steps/checkout.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId } from './support/locators.js';

async function createLostReplyFixture(testServer, openApp) {
  const fixture = await registerOrderParties(testServer);
  const page = await openApp({ account: fixture.customer });
  await openOrderConfirm(page, fixture.product);
  await placeOrderWithLostReply(page);
  return { ...fixture, page };
}

async function orderAfterRestart({ page, product }) {
  await page.reload();
  await openOrderConfirm(page, product);
  await placeOrderInApp(page);
}

test('a double tap places one order', async ({ testServer, openApp }) => {
  const { merchant, product, customer } = await registerOrderParties(testServer);
  await publishCoupon(merchant, { perUserLimit: 2 });
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);

  await getButton(page, 'Place order').dblclick();

  await expect(getByTestId(page, 'order-status')).toContainText('Pending');
  expect(await getStock(merchant, product)).toBe(product.stock - 1);
});

test('a retry opens the lost order that took the last unit and the coupon', async ({
  testServer,
  openApp,
}) => {
  const { merchant, product, customer } = await registerOrderParties(testServer, { stock: 1 });
  await publishCoupon(merchant);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);
  await placeOrderWithLostReply(page);
  await expectTotal(page, '¥100.00');

  await placeOrderInApp(page);

  await expect(getByTestId(page, 'order-total')).toContainText('¥90.00');
  expect(await listOrders(customer)).toHaveLength(1);
});

test('a retry after a lost reply and a restart places no second order', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createLostReplyFixture(testServer, openApp);

  await orderAfterRestart(fixture);

  expect(await listOrders(fixture.customer)).toHaveLength(1);
});

test('an order a day after a lost reply is a new order', async ({ testServer, openApp }) => {
  const fixture = await createLostReplyFixture(testServer, openApp);
  await fixture.page.clock.setSystemTime(Date.now() + DAY_MS);

  await orderAfterRestart(fixture);

  expect(await listOrders(fixture.customer)).toHaveLength(2);
});

test('an order after the lost one was cancelled is a new order', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createLostReplyFixture(testServer, openApp);
  const [lostOrder] = await listOrders(fixture.customer);
  await expectSuccess(fixture.customer.api.post(`/orders/${lostOrder.id}/cancel`, {}));

  await placeOrderInApp(fixture.page);

  expect(await listOrders(fixture.customer)).toMatchObject([
    { status: 'Pending' },
    { status: 'Cancelled' },
  ]);
});
