import { signInAdministrator } from '../support/factories.js';
import { registerInApp } from './steps/account.js';
import { placeOrderInApp } from './steps/checkout.js';
import { approveRegistration, signInToConsole } from './steps/console.js';
import { getShopStatusBadge, publishProductInApp, registerShopInApp } from './steps/merchant.js';
import { lookUpCode } from './steps/merchantOrders.js';
import { openOffer } from './steps/offers.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId } from './support/locators.js';

test('from an empty database, a shop is approved, sells, redeems and is reviewed', async ({
  testServer,
  openApp,
  page: consolePage,
}) => {
  test.slow();
  const title = 'Hand wash and wax';
  const merchantPage = await openApp();
  const customerPage = await openApp();

  await test.step('the merchant registers a shop', async () => {
    await registerInApp(merchantPage, testServer, 'Merchant');
    await registerShopInApp(merchantPage, { name: 'Bayside Car Care' });
  });

  await test.step('the administrator approves it in the console', async () => {
    await signInToConsole(consolePage, testServer, await signInAdministrator(testServer));
    await approveRegistration(consolePage, 'Bayside Car Care');
    await expect(getShopStatusBadge(merchantPage, 'Approved')).toBeVisible();
  });

  await test.step('the merchant publishes a product', () =>
    publishProductInApp(merchantPage, { title, price: '100' }));

  await test.step('a new customer orders it', async () => {
    await registerInApp(customerPage, testServer, 'Customer');
    await openOffer(customerPage, title);
    await getButton(customerPage, 'Order').click();
    await placeOrderInApp(customerPage);
  });

  await test.step('the merchant accepts the order and redeems its code', async () => {
    await getBottomTab(merchantPage, 'Orders').click();
    await getButton(merchantPage, 'Accept').click();
    await expect(getByTestId(customerPage, 'order-status')).toContainText('Accepted');
    await lookUpCode(merchantPage, await getByTestId(customerPage, 'redeem-code').innerText());
    await getButton(merchantPage, 'Complete order').click();
    await getButton(merchantPage, 'Done').click();
  });

  await test.step('the customer reviews it', async () => {
    await getButton(customerPage, 'Write a review').click();
    await customerPage.getByRole('radio', { name: '4 stars' }).click();
    await getButton(customerPage, 'Post review').click();
    await expect(getByTestId(customerPage, 'own-review')).toBeVisible();
  });

  await test.step('the dashboard shows the sale', async () => {
    await getBottomTab(merchantPage, 'Dashboard').click();
    // Seven days, so that China's midnight cannot fall between the sale and this check.
    await merchantPage.getByRole('tab', { name: '7 days' }).click();
    await expect(getByTestId(merchantPage, 'dashboard-completed-count')).toHaveText('1');
    await expect(getByTestId(merchantPage, 'dashboard-revenue')).toHaveText('¥100.00');
  });
});
