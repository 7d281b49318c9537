import { expectSuccess } from '../support/apiClient.js';
import { placeMailingOrder } from '../support/customerOrderFactories.js';
import { acceptOrder, fulfilOrder, placeOrder, registerAccount } from '../support/factories.js';
import { getWrongCode } from '../support/orderFixtures.js';
import { listOrders } from './steps/checkout.js';
import {
  createPendingOrderFixture,
  lookUpCode,
  openMerchantOrders,
  submitRedeemCode,
} from './steps/merchantOrders.js';
import { expect, test } from './support/fixtures.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getDialog,
  getInput,
  getText,
  getToast,
} from './support/locators.js';

async function openFeeSheet(testServer, openApp) {
  const fixture = await createPendingOrderFixture(testServer);
  await placeMailingOrder(fixture);
  const page = await openMerchantOrders(openApp, fixture.merchant);
  await getButton(page, /^Package/).click();
  await getButton(page, 'Adjust the fee').click();
  return page;
}

test('Acceptance 7: redemption', async ({ testServer, openApp }) => {
  const { merchant, customer, order } = await createPendingOrderFixture(testServer);
  const page = await openMerchantOrders(openApp, merchant);
  await getButton(page, 'Accept').click();
  await page.getByRole('tab', { name: 'Accepted 1' }).click();
  await getButton(page, 'Enter code').click();

  await submitRedeemCode(page, getWrongCode(order));
  await expect(getToast(page)).toContainText('Wrong code');
  expect(await listOrders(customer)).toMatchObject([{ status: 'Accepted' }]);

  await submitRedeemCode(page, order.redeemCode);
  await expect(getByTestId(page, 'amount-to-collect')).toContainText('¥100.00');
  expect(await listOrders(customer)).toMatchObject([{ status: 'Completed' }]);
});

test('a new order gives a badge, a vibration and a toast on another tab', async ({
  testServer,
  openApp,
}) => {
  const { merchant, customer, product, car } = await createPendingOrderFixture(testServer);
  const page = await openApp({ account: merchant, edition: 'merchant' });
  await expect(getBottomTab(page, 'Orders')).toContainText('1');
  await page.evaluate(() => {
    globalThis.vibrationCount = 0;
    navigator.vibrate = () => (globalThis.vibrationCount += 1);
  });

  await placeOrder(customer, product, { carId: car.id });

  await expect(getToast(page)).toContainText('New order');
  await expect(getBottomTab(page, 'Orders')).toContainText('2');
  expect(await page.evaluate(() => globalThis.vibrationCount)).toBe(1);
});

test('a Pending order is found by its code, accepted and completed', async ({
  testServer,
  openApp,
}) => {
  const { merchant, customer, order } = await createPendingOrderFixture(testServer);
  const page = await openMerchantOrders(openApp, merchant);

  await lookUpCode(page, order.redeemCode);
  await expect(getByTestId(page, 'order-summary')).toContainText(/Hand wash.*粤B·12345.*¥100.00/);
  await getButton(page, 'Accept').click();
  await getInput(page, 'Mileage').fill('68,400');
  await getButton(page, 'Complete order').click();
  await getButton(page, 'Redeem another').click();

  await expect(getInput(page, 'Redemption code')).toHaveValue('');
  expect(await listOrders(customer)).toMatchObject([{ status: 'Completed', mileageKm: 68_400 }]);
});

test('a used code says when it was used, in China time', async ({ testServer, openApp }) => {
  const { merchant, order } = await createPendingOrderFixture(testServer);
  const { completedAt } = await fulfilOrder(merchant, order);
  const expectedTime = new Date(completedAt).toLocaleTimeString('en-GB', {
    timeZone: 'Asia/Shanghai',
    timeStyle: 'short',
  });
  const page = await openMerchantOrders(openApp, merchant);

  await lookUpCode(page, order.redeemCode);

  await expect(page.getByRole('status')).toContainText('This code has already been used');
  await expect(page.getByRole('status')).toContainText(expectedTime);
});

test('the second tap of a double tap does not accept the next order', async ({
  testServer,
  openApp,
}) => {
  const { merchant, customer, product, car } = await createPendingOrderFixture(testServer);
  await placeOrder(customer, product, { carId: car.id });
  const page = await openMerchantOrders(openApp, merchant);
  await expect(getButton(page, 'Accept')).toHaveCount(2);

  await getButton(page, 'Accept').evaluateAll((buttons) =>
    buttons.forEach((button) => button.click()),
  );

  await expect(page.getByRole('tab', { name: 'Accepted 1' })).toBeVisible();
  expect(await listOrders(customer)).toMatchObject([{ status: 'Pending' }, { status: 'Accepted' }]);
});

test('an order is rejected with a preset reason', async ({ testServer, openApp }) => {
  const { merchant, customer } = await createPendingOrderFixture(testServer);
  const page = await openMerchantOrders(openApp, merchant);

  await getButton(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Out of stock' }).click();
  await getButton(page, 'Reject order').click();

  await expect(getDialog(page)).toBeHidden();
  await expect(getText(page, 'You’re all caught up')).toBeVisible();
  expect(await listOrders(customer)).toMatchObject([
    { status: 'Rejected', reason: 'Out of stock' },
  ]);
});

test('the reject sheet closes when the customer has already cancelled', async ({
  testServer,
  openApp,
}) => {
  const { merchant, customer, order } = await createPendingOrderFixture(testServer);
  const page = await openMerchantOrders(openApp, merchant);
  await getButton(page, 'Reject').click();
  await page.getByRole('radio', { name: 'Out of stock' }).click();
  await expectSuccess(customer.api.post(`/orders/${order.id}/cancel`, {}));

  await getButton(page, 'Reject order').click();

  await expect(getDialog(page)).toBeHidden();
  await expect(getToast(page)).toContainText('cancelled');
});

test('viewing a new order closes the open sheet', async ({ testServer, openApp }) => {
  const { merchant, customer, product, car } = await createPendingOrderFixture(testServer);
  const page = await openMerchantOrders(openApp, merchant);
  await getButton(page, 'Reject').click();
  await expect(getDialog(page)).toBeVisible();
  const newOrder = await placeOrder(customer, product, { carId: car.id });

  await getButton(getToast(page), 'View').click();

  await expect(getDialog(page)).toBeHidden();
  await expect(getByTestId(page, 'order-summary')).toBeVisible();
  await expect(getText(page, newOrder.number)).toBeVisible();
});

test('the count follows the list without waiting for its own poll', async ({
  testServer,
  openApp,
}) => {
  const { merchant, order } = await createPendingOrderFixture(testServer);
  const page = await openApp({ account: merchant, edition: 'merchant' });
  // Disables every poll.
  await page.addInitScript(() => (globalThis.setInterval = () => 0));
  await page.reload();
  await getBottomTab(page, 'Orders').click();
  await expect(getButton(page, 'Accept')).toBeVisible();
  await acceptOrder(merchant, order);

  await page.getByRole('tab', { name: 'Accepted' }).click();

  await expect(page.getByRole('tab', { name: 'Accepted 1' })).toBeVisible();
});

test('a search by plate finds an order in another status', async ({ testServer, openApp }) => {
  const fixture = await createPendingOrderFixture(testServer);
  await fulfilOrder(fixture.merchant, fixture.order);
  await placeMailingOrder(fixture);
  const page = await openMerchantOrders(openApp, fixture.merchant);

  await page.getByRole('searchbox').fill('粤b·123');

  await expect(getByTestId(page, 'order-card')).toHaveText([/Completed/]);
});

test('a mailing fee is adjusted on the order’s detail', async ({ testServer, openApp }) => {
  const page = await openFeeSheet(testServer, openApp);

  await getInput(page, 'Final fee (¥)').fill('19.9');
  await getButton(page, 'Save fee').click();

  await expect(getByTestId(page, 'order-total')).toContainText('¥19.90');
});

test('a typed fee survives closing its sheet', async ({ testServer, openApp }) => {
  const page = await openFeeSheet(testServer, openApp);
  await getInput(page, 'Final fee (¥)').fill('19.9');
  await getButton(page, 'Close').click();
  await expect(getDialog(page)).toBeHidden();

  await getButton(page, 'Adjust the fee').click();

  await expect(getInput(page, 'Final fee (¥)')).toHaveValue('19.9');
});

test('a merchant without a shop is offered registration', async ({ testServer, openApp }) => {
  const page = await openMerchantOrders(openApp, await registerAccount(testServer, 'merchant'));

  await getButton(page, /^Register/).click();

  await expect(getInput(page, 'Shop name')).toBeVisible();
});
