import { expectSuccess } from '../support/apiClient.js';
import {
  fulfilOrder,
  placeOrder,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  registerCustomer,
  submitShop,
} from '../support/factories.js';
import { approveShop, rejectShop } from '../support/shopDecisions.js';
import {
  fillShopRegistration,
  getShopStatusBadge,
  registerShopInApp,
  selectTab,
  uploadLicencePhoto,
} from './steps/merchant.js';
import { expect, test } from './support/fixtures.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getDialog,
  getInput,
  getText,
} from './support/locators.js';

async function openShopMenuItem(page, name) {
  await getBottomTab(page, 'Shop').click();
  await getButton(page, name).click();
}

test('Acceptance 3: registration submitted', async ({ testServer, openApp }) => {
  await registerApprovedMerchant(testServer, { name: 'Keyuan Auto Repair' });
  const merchantPage = await openApp({ account: await registerAccount(testServer, 'merchant') });
  await registerShopInApp(merchantPage, { name: 'Bayside Car Care' });
  await expect(getText(merchantPage, 'We’re checking your details')).toBeVisible();

  const customerPage = await openApp({ account: await registerCustomer(testServer) });
  await getBottomTab(customerPage, 'Shops').click();
  await expect(getByTestId(customerPage, 'map')).toContainText('Keyuan Auto Repair');
  await expect(getByTestId(customerPage, 'map')).not.toContainText('Bayside Car Care');
});

test('the registration draft survives a restart, with its photo', async ({
  testServer,
  openApp,
}) => {
  const page = await openApp({ account: await registerAccount(testServer, 'merchant') });
  await fillShopRegistration(page, { name: 'Nanshan Tyre House' });

  await page.reload();
  await getButton(page, 'Register your shop').click();
  await expect(getInput(page, 'Shop name')).toHaveValue('Nanshan Tyre House');
  await expect(getByTestId(page, 'licence-tile').locator('img')).toHaveJSProperty(
    'naturalWidth',
    64,
  );
  await getButton(page, 'Submit for review').click();
  await expect(getShopStatusBadge(page, 'Submitted')).toBeVisible();
});

test('an approval appears without any action', async ({ testServer, openApp }) => {
  const merchant = await registerAccount(testServer, 'merchant');
  await submitShop(merchant);
  const page = await openApp({ account: merchant });
  await expect(getShopStatusBadge(page, 'Submitted')).toBeVisible();

  await approveShop(testServer, merchant);
  await expect(getShopStatusBadge(page, 'Approved')).toBeVisible();
});

test('a rejected shop shows the reason and can be resubmitted', async ({ testServer, openApp }) => {
  const merchant = await registerAccount(testServer, 'merchant');
  const rejectedShop = await submitShop(merchant);
  await rejectShop(testServer, merchant, 'The licence photo is blurred');
  const page = await openApp({ account: merchant });
  await expect(getShopStatusBadge(page, 'Rejected')).toBeVisible();
  await expect(getText(page, 'The licence photo is blurred')).toBeVisible();

  await getButton(page, 'Edit and resubmit').click();
  await getButton(page, 'Remove Licence photo').click();
  await uploadLicencePhoto(page);
  await getButton(page, 'Submit for review').click();

  await expect(getShopStatusBadge(page, 'Submitted')).toBeVisible();
  const shop = await expectSuccess(merchant.api.get('/merchant/shop'));
  expect(shop.licencePhotoKey).not.toBe(rejectedShop.licencePhotoKey);
});

test('new opening hours apply at once', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await openShopMenuItem(page, 'Edit shop');
  await getInput(page, 'Opening hours').fill('Open 24 hours');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Open 24 hours')).toBeVisible();
  await expect(getShopStatusBadge(page, 'Approved')).toBeVisible();
});

test('a new name returns the shop to review after a warning', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await openShopMenuItem(page, 'Edit shop');
  await getInput(page, 'Shop name').fill('Bayside Detailing');
  await getButton(page, 'Save').click();
  await expect(getDialog(page)).toContainText('customers won’t see your shop');
  await getButton(getDialog(page), 'Submit for review').click();

  await expect(getShopStatusBadge(page, 'Submitted')).toBeVisible();
  await getBottomTab(page, 'Dashboard').click();
  await expect(getByTestId(page, 'dashboard-revenue')).toHaveText('¥0.00');
});

test('the star filter narrows the reviews', async ({ testServer, openApp }) => {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant);
  const customer = await registerCustomer(testServer);
  for (const review of [
    { stars: 5, comment: 'Spotless' },
    { stars: 2, comment: 'Long queue' },
  ]) {
    const order = await placeOrder(customer, product);
    await fulfilOrder(merchant, order);
    await expectSuccess(customer.api.post(`/orders/${order.id}/review`, review));
  }
  const page = await openApp({ account: merchant });
  await openShopMenuItem(page, /^Reviews/);
  await expect(getText(page, 'Spotless')).toBeVisible();

  await selectTab(page, '2 stars');
  await expect(getText(page, 'Spotless')).toBeHidden();
  await expect(getText(page, 'Long queue')).toBeVisible();
});
