import { placeCompletedOrder, rejectOrder } from '../support/customerOrderFactories.js';
import { acceptOrder, placeOrder, publishProduct } from '../support/factories.js';
import { createOrderFixture, getStock } from '../support/orderFixtures.js';
import { getOrderCard, openOrderDetail, openOrdersTab } from './steps/customerOrders.js';
import { expect, test } from './support/fixtures.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getDialog,
  getText,
  getToast,
} from './support/locators.js';
import { disconnectServer } from './support/network.js';

test('each tab lists its own orders, and the open tabs show counts', async ({
  testServer,
  openApp,
}) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  await rejectOrder(merchant, await placeOrder(customer, product), 'Closed today');
  await acceptOrder(merchant, await placeOrder(customer, product));
  await placeOrder(customer, product);
  await placeOrder(customer, product);
  const page = await openOrdersTab(openApp, customer);
  const cards = getByTestId(page, 'order-card');

  await expect(cards).toHaveCount(4);
  await page.getByRole('tab', { name: 'Pending 2' }).click();
  await expect(cards).toHaveText([/Pending.*Cancel$/, /Pending.*Cancel$/]);
  await page.getByRole('tab', { name: 'Accepted 1' }).click();
  await expect(cards).toHaveText([/Accepted.*Show code$/]);
  await page.getByRole('tab', { name: 'Completed' }).click();
  await expect(getText(page, 'No completed orders')).toBeVisible();
  await page.getByRole('tab', { name: 'Cancelled' }).click();
  await expect(cards).toHaveText([/Rejected.*Order again$/]);
});

test('scrolling loads orders beyond the first page', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer, { stock: 30 });
  await placeOrder(customer, await publishProduct(merchant, { title: 'Oldest order' }));
  await Promise.all(Array.from({ length: 22 }, () => placeOrder(customer, product)));
  const page = await openOrdersTab(openApp, customer);

  await getOrderCard(page, product.title).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(getOrderCard(page, 'Oldest order')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('the list opens after an offline restart, though its tab was never opened', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createOrderFixture(testServer);
  const completedOrder = await placeCompletedOrder(fixture);
  await placeOrder(fixture.customer, fixture.product);
  const page = await openApp({ account: fixture.customer });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain(completedOrder.number);

  await disconnectServer(page, testServer);
  await page.reload();
  await getBottomTab(page, 'Orders').click();
  await expect(getByTestId(page, 'order-card')).toHaveText([/Pending/, /Completed/]);
});

test('search finds an order by part of its title', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  await placeOrder(customer, product);
  await placeOrder(customer, await publishProduct(merchant, { title: 'Oil change' }));
  const page = await openOrdersTab(openApp, customer);

  await getButton(page, 'Search orders').click();
  await page.getByRole('searchbox').fill(' OIL ');
  await expect(getByTestId(page, 'order-card')).toHaveText([/Oil change/]);
});

test('the Orders tab marks a change until the order is opened', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  const order = await placeOrder(customer, product);
  const page = await openApp({ account: customer });
  await expect(getText(page, 'Waiting for the shop')).toBeVisible();

  await rejectOrder(merchant, order, 'Closed today');
  await getBottomTab(page, 'Orders 1').click();
  await expect(getOrderCard(page, product.title)).toContainText('Updated');
  await openOrderDetail(page, product.title);
  await getButton(page, 'Back').click();
  await expect(getBottomTab(page, 'Orders')).toHaveAccessibleName('Orders');
  await expect(getOrderCard(page, product.title)).not.toContainText('Updated');
});

test('leaving the Orders tab clears its mark', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  await acceptOrder(merchant, await placeOrder(customer, product));
  const page = await openApp({ account: customer });

  await getBottomTab(page, 'Orders 1').click();
  await expect(getOrderCard(page, product.title)).toContainText('Updated');
  await getBottomTab(page, 'Home').click();
  await expect(getBottomTab(page, 'Orders')).toHaveAccessibleName('Orders');
});

test('an order that closed before sign-in is not marked', async ({ testServer, openApp }) => {
  const fixture = await createOrderFixture(testServer);
  await placeCompletedOrder(fixture);
  await placeOrder(fixture.customer, fixture.product);
  const page = await openOrdersTab(openApp, fixture.customer);

  await expect(page.getByRole('tab', { name: 'Pending 1' })).toBeVisible();
  await expect(getBottomTab(page, 'Orders')).toHaveAccessibleName('Orders');
});

test('an order is cancelled only after confirmation', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer, { stock: 10 });
  await placeOrder(customer, product);
  const page = await openOrdersTab(openApp, customer);

  await getButton(page, 'Cancel').click();
  await getButton(getDialog(page), 'Keep order').click();
  await expect(getDialog(page)).toBeHidden();
  expect(await getStock(merchant, product)).toBe(9);

  await getButton(page, 'Cancel').click();
  await getButton(getDialog(page), 'Cancel order').click();
  await expect(getOrderCard(page, product.title)).toContainText('Cancelled');
  expect(await getStock(merchant, product)).toBe(10);
});

test('cancelling says so when the shop has just accepted', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  const order = await placeOrder(customer, product);
  const page = await openOrdersTab(openApp, customer);

  await getButton(page, 'Cancel').click();
  await acceptOrder(merchant, order);
  await getButton(getDialog(page), 'Cancel order').click();
  await expect(getToast(page)).toContainText('The shop has just accepted this order');
  await expect(getButton(page, 'Show code')).toBeVisible();
});
