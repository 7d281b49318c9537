import { expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
} from '../support/factories.js';
import {
  fillNewProduct,
  getCatalogRow,
  openCatalogItem,
  publishProductInApp,
  selectTab,
} from './steps/merchant.js';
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
import { dropNextReply } from './support/network.js';

const TITLE = 'Ceramic coating';

/** Opens the form of a product with a stock of 2, then sells one. */
async function sellWhileFormIsOpen(testServer, openApp) {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, { title: TITLE, stock: 2 });
  const page = await openApp({ account: merchant });
  await getBottomTab(page, 'Catalog').click();
  await openCatalogItem(page, TITLE);
  await expect(getInput(page, 'Stock')).toHaveValue('2');
  await placeOrder(await registerCustomer(testServer), product);
  return page;
}

async function openCoupons(page) {
  await getBottomTab(page, 'Catalog').click();
  await selectTab(page, 'Coupons');
}

test('Acceptance 4: publish a product', async ({ testServer, openApp }) => {
  const merchantPage = await openApp({ account: await registerApprovedMerchant(testServer) });
  await publishProductInApp(merchantPage, {
    title: TITLE,
    category: 'Vehicle services',
    price: '100',
    stock: '2',
  });

  const customerPage = await openApp({ account: await registerCustomer(testServer) });
  await getButton(customerPage, 'Vehicle services').click();
  await expect(getByTestId(customerPage, 'offer-row')).toContainText(TITLE);
  await expect(getByTestId(customerPage, 'offer-row')).toContainText('¥100.00');
});

test('a price edit does not undo a sale made while the form was open', async ({
  testServer,
  openApp,
}) => {
  const page = await sellWhileFormIsOpen(testServer, openApp);
  await getInput(page, 'Price').fill('¥19.9');
  await getButton(page, 'Save').click();

  await expect(getCatalogRow(page, TITLE)).toContainText('¥19.90');
  await expect(getText(page, '1 in stock', { exact: true })).toBeVisible();
});

test('a stock conflict shows the current stock, and the next save succeeds', async ({
  testServer,
  openApp,
}) => {
  const page = await sellWhileFormIsOpen(testServer, openApp);
  await getInput(page, 'Stock').fill('8');
  await getButton(page, 'Save').click();
  await expect(getToast(page)).toContainText('The stock changed to 1');

  await getButton(page, 'Save').click();
  await expect(getText(page, '8 in stock', { exact: true })).toBeVisible();
});

test('a retry after a failed publish creates no second product', async ({
  testServer,
  openApp,
}) => {
  const merchant = await registerApprovedMerchant(testServer);
  const page = await openApp({ account: merchant });
  await fillNewProduct(page, { title: TITLE });
  await page.route('**/publish', (route) => route.abort(), { times: 1 });
  await getButton(page, 'Publish').click();
  await expect(getToast(page)).toContainText('No connection');

  await getButton(page, 'Publish').click();
  await expect(getCatalogRow(page, TITLE)).toBeVisible();
  const { items } = await expectSuccess(merchant.api.get('/merchant/products'));
  expect(items.map((item) => item.status)).toEqual(['Published']);
});

test('a retry after a lost reply saves one draft, with the latest edits', async ({
  testServer,
  openApp,
}) => {
  const merchant = await registerApprovedMerchant(testServer);
  const page = await openApp({ account: merchant });
  await fillNewProduct(page, { title: TITLE, stock: '2' });
  await dropNextReply(page, '/merchant/products');
  await getButton(page, 'Save draft').click();
  await expect(getToast(page)).toContainText('No connection');

  await getInput(page, 'Stock').fill('8');
  await getButton(page, 'Save draft').click();
  await expect(getCatalogRow(page, TITLE)).toBeVisible();
  const { items } = await expectSuccess(merchant.api.get('/merchant/products'));
  expect(items).toMatchObject([{ status: 'Draft', stock: 8 }]);
});

test('the second tap of a double tap does not publish the next draft', async ({
  testServer,
  openApp,
}) => {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant);
  for (const title of ['Wax', 'Polish']) {
    await expectSuccess(merchant.api.post('/merchant/products', { ...product, title }));
  }
  const page = await openApp({ account: merchant });
  await getBottomTab(page, 'Catalog').click();
  await selectTab(page, 'Draft');
  // A frozen clock makes the two taps a double tap at any machine speed.
  await page.evaluate(() => {
    const frozenTime = performance.now();
    performance.now = () => frozenTime;
  });

  await getButton(page, 'Publish, Polish').click();
  await expect(getCatalogRow(page, 'Polish')).toBeHidden();
  await getButton(page, 'Publish, Wax').click();

  await selectTab(page, 'Published');
  await expect(getCatalogRow(page, 'Polish')).toBeVisible();
  const { items } = await expectSuccess(merchant.api.get('/merchant/products?status=Draft'));
  expect(items).toMatchObject([{ title: 'Wax' }]);
});

test('the filters survive a visit to another tab', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await openCoupons(page);

  await getBottomTab(page, 'Orders').click();
  await getBottomTab(page, 'Catalog').click();
  await expect(page.getByRole('tab', { name: 'Coupons', selected: true })).toBeVisible();
});

test('a delisted product can be published again from its row', async ({ testServer, openApp }) => {
  const merchant = await registerApprovedMerchant(testServer);
  await publishProduct(merchant, { title: TITLE });
  const page = await openApp({ account: merchant });
  await getBottomTab(page, 'Catalog').click();
  await getButton(page, `Delist, ${TITLE}`).click();
  await getButton(getDialog(page), 'Delist').click();
  await expect(getText(page, 'Nothing on sale yet')).toBeVisible();

  await selectTab(page, 'Delisted');
  await getButton(page, `Publish, ${TITLE}`).click();
  await selectTab(page, 'Published');
  await expect(getButton(page, `Delist, ${TITLE}`)).toBeVisible();
});

test('a draft can be deleted', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await fillNewProduct(page, { title: TITLE });
  await getButton(page, 'Save draft').click();
  await openCatalogItem(page, TITLE);

  await getButton(page, 'Delete draft').click();
  await getButton(getDialog(page), 'Delete').click();
  await expect(getText(page, 'No drafts')).toBeVisible();
});

test('a coupon’s amounts are typed in yuan', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerApprovedMerchant(testServer) });
  await openCoupons(page);
  await getButton(page, 'Add a coupon').click();
  await getInput(page, 'Title').fill('Spring offer');
  await getInput(page, 'Amount off').fill('19.9');
  await getInput(page, 'Minimum spend').fill('100');
  await getInput(page, 'Total quantity').fill('50');
  await getButton(page, 'Publish').click();

  await expect(getCatalogRow(page, 'Spring offer')).toContainText('¥19.90 off over ¥100.00');
});

test('a coupon claimed while its form is open can only be extended', async ({
  testServer,
  openApp,
}) => {
  const merchant = await registerApprovedMerchant(testServer);
  const coupon = await publishCoupon(merchant);
  const page = await openApp({ account: merchant });
  await openCoupons(page);
  await openCatalogItem(page, coupon.title);
  await getInput(page, 'Percent off').fill('20');
  await getInput(page, 'Total quantity').fill('200');
  await claimCoupon(await registerCustomer(testServer), coupon);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'The terms are fixed')).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(getCatalogRow(page, coupon.title)).toContainText('1 of 200 claimed');
  await expect(getCatalogRow(page, coupon.title)).toContainText('10% off');
});
