import {
  fulfilOrder,
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
} from '../support/factories.js';
import { selectTab } from './steps/merchant.js';
import { expect, test } from './support/fixtures.js';
import { getByTestId } from './support/locators.js';

test('Acceptance 11: dashboard', async ({ testServer, openApp }) => {
  // A frozen clock keeps the orders and the dashboard on the same China day.
  testServer.clock.setTime(Date.now());
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, { priceCents: 1990 });
  const customer = await registerCustomer(testServer);
  for (const qty of [1, 2, 3]) {
    await fulfilOrder(merchant, await placeOrder(customer, product, { qty }));
  }
  await placeOrder(customer, product);

  const page = await openApp({ account: merchant });
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
  await expect(getByTestId(page, 'dashboard-order-count')).toHaveText('4');
  await expect(getByTestId(page, 'dashboard-completed-count')).toHaveText('3');
  await expect(getByTestId(page, 'dashboard-revenue')).toHaveText('¥119.40');
  await expect(getByTestId(page, 'top-product')).toContainText('6 sold');
});

test('the chart has a bar for every day, empty ones included', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await expect(getByTestId(page, 'chart-bar')).toHaveCount(1);
  await selectTab(page, '7 days');
  await expect(getByTestId(page, 'chart-bar')).toHaveCount(7);
  await selectTab(page, '30 days');
  await expect(getByTestId(page, 'chart-bar')).toHaveCount(30);
});
