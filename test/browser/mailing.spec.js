import { placeMailingOrder, rejectOrder } from '../support/customerOrderFactories.js';
import { createOrderFixture } from '../support/orderFixtures.js';
import { openOrdersTab } from './steps/customerOrders.js';
import {
  createMailingFixture,
  fillMailingForm,
  openMailing,
  registerParcelMerchant,
} from './steps/mailing.js';
import { openMerchantOrders, submitRedeemCode } from './steps/merchantOrders.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getInput, getText } from './support/locators.js';

async function startMailing(testServer, openApp) {
  const { merchant, customer } = await createMailingFixture(testServer);
  const page = await openApp({ account: customer });
  await openMailing(page);
  return { merchant, customer, page };
}

test('a parcel is ordered, accepted, repriced and completed', async ({ testServer, openApp }) => {
  const { merchant, page } = await startMailing(testServer, openApp);
  await fillMailingForm(page);
  await getButton(page, 'Place order').click();
  await expect(getByTestId(page, 'order-status')).toContainText('Pending');
  await expect(getByTestId(page, 'order-summary')).toContainText(/Li Wei.*11:00–13:00.*¥17\.00/);

  const merchantPage = await openMerchantOrders(openApp, merchant);
  await getButton(merchantPage, /Package, 2\.4 kg/).click();
  await getButton(merchantPage, 'Accept').click();
  await expect(getButton(merchantPage, 'Enter code')).toBeVisible();
  await getButton(merchantPage, 'Adjust the fee').click();
  await getInput(merchantPage, 'Final fee (¥)').fill('19');
  await getButton(merchantPage, 'Save fee').click();
  await expect(getText(page, 'The shop changed the fee from ¥17.00 to ¥19.00.')).toBeVisible();

  await getButton(merchantPage, 'Enter code').click();
  await submitRedeemCode(merchantPage, await getByTestId(page, 'redeem-code').innerText());
  await expect(getByTestId(page, 'order-status')).toContainText('Completed');
  await expect(getByTestId(page, 'order-total')).toContainText('¥19.00');
});

test('the fee follows the parcel type and weight', async ({ testServer, openApp }) => {
  const { page } = await startMailing(testServer, openApp);
  for (const [parcelType, weight, expectedFee] of [
    ['Document', '0.1', '¥10.00'],
    ['Document', '1.01', '¥12.00'],
    ['Document', '1', '¥10.00'],
    ['Package', '２。４', '¥17.00'],
    ['Package', '30', '¥71.00'],
  ]) {
    await page.getByRole('tab', { name: parcelType }).click();
    await getInput(page, 'Weight').fill(weight);
    await expect(getByTestId(page, 'footer-amount')).toHaveText(`Estimated fee${expectedFee}`);
  }
});

test('the shop nearest to the sender can be replaced', async ({ testServer, openApp }) => {
  const otherMerchant = await registerParcelMerchant(testServer, { name: 'Nanshan Post Office' });
  const { page } = await startMailing(testServer, openApp);

  await getButton(page, /^Picked up by Luohu Post Office Nearest 1\.1 km/).click();
  await page.getByRole('radio', { name: 'Nanshan Post Office' }).click();
  await fillMailingForm(page);
  await getButton(page, 'Place order').click();
  await expect(getByTestId(page, 'order-status')).toBeVisible();
  expect((await otherMerchant.api.get('/merchant/orders')).body.items).toHaveLength(1);
});

test('the form says when the sender’s city has no parcel shop', async ({ testServer, openApp }) => {
  const { page } = await startMailing(testServer, openApp);
  await getButton(page, /^From Chen Mei/).click();
  await page.getByRole('radio', { name: 'Li Wei' }).click();

  await expect(getText(page, 'No pickups in Chengdu yet')).toBeVisible();
  await expect(getButton(page, 'Place order')).toBeDisabled();
});

test('the draft survives a restart', async ({ testServer, openApp }) => {
  const { page } = await startMailing(testServer, openApp);
  await fillMailingForm(page);
  await page.waitForFunction(() => /weightKg\W+2\.4/.test(JSON.stringify(localStorage)));

  await page.reload();
  await openMailing(page);
  await expect(getButton(page, /^To Li Wei/)).toBeVisible();
  await expect(getButton(page, /^Pickup time.*11:00–13:00/)).toBeVisible();
  await expect(getInput(page, 'Weight')).toHaveValue('2.4');
});

test('Order again fills in the addresses and the parcel', async ({ testServer, openApp }) => {
  const fixture = await createOrderFixture(testServer);
  await rejectOrder(fixture.merchant, await placeMailingOrder(fixture), 'No courier today');
  const page = await openOrdersTab(openApp, fixture.customer);

  await getButton(page, 'Order again').click();

  await expect(getButton(page, /^From Chen Mei/)).toBeVisible();
  await expect(getButton(page, /^To Li Wei/)).toBeVisible();
  await expect(getInput(page, 'Weight')).toHaveValue('2.4');
});

test('a lost reply is stated beside the button at any scroll offset', async ({
  testServer,
  openApp,
}) => {
  const { page } = await startMailing(testServer, openApp);
  await fillMailingForm(page);
  await getText(page, 'The shop will see your phone number.').scrollIntoViewIfNeeded();
  await page.route('**/orders/mailing', (route) => route.abort('connectionreset'));

  await getButton(page, 'Place order').click();

  await expect(getText(page, 'We couldn’t confirm your order')).toBeInViewport();
});
