import { DAY_MS } from '@milepost/rules/chinaTime';
import { MAX_PRICE_CENTS, MAX_STOCK } from '@milepost/rules/limits';
import { expectSuccess } from '../support/apiClient.js';
import {
  claimCoupon,
  fulfilOrder,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  registerCustomer,
  submitShop,
  uploadPhoto,
} from '../support/factories.js';
import { rejectShop } from '../support/shopDecisions.js';
import { getCatalogRow, openCatalogItem, pickPhotos, selectTab } from './steps/merchant.js';
import { expect } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getText } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

const LONG_SHOP_NAME = 'Shenzhen Bay International Automotive Maintenance and Detailing Centre';
const LONG_TITLE = 'Comprehensive transmission overhaul with a three-year nationwide warranty';

async function completePastOrder(testServer, { merchant, customer, product, daysAgo }) {
  const order = await placeOrder(customer, product);
  await fulfilOrder(merchant, order);
  const timestamp = new Date(Date.now() - daysAgo * DAY_MS);
  await testServer.db
    .updateTable('orders')
    .set({ createdAt: timestamp, completedAt: timestamp })
    .where('id', '=', order.id)
    .execute();
  return order;
}

testScreenAudit('shop registration', async ({ testServer, openApp, t, auditScreen }) => {
  const merchant = await registerAccount(testServer, 'merchant');
  const page = await openApp({ account: merchant });
  await expect(getButton(page, t('merchantShop.register'))).toBeVisible();
  await auditScreen(page, 'merchant-welcome');
  await getButton(page, t('merchantShop.register')).click();
  await auditScreen(page, 'shop-form');
  await getButton(page, t('merchantShop.submit')).click();
  await getText(page, t('merchantShop.fields.licencePhoto')).scrollIntoViewIfNeeded();
  await auditScreen(page, 'shop-form-errors');

  await submitShop(merchant, { name: LONG_SHOP_NAME, category: 'insurance_agent' });
  await rejectShop(testServer, merchant, 'The name differs from the one on the licence.');
  await page.reload();
  await getBottomTab(page, t('common.tabs.Shop')).click();
  await expect(getButton(page, t('merchantShop.editAndResubmit'))).toBeVisible();
  await auditScreen(page, 'merchant-shop-rejected');
});

testScreenAudit('dashboard, shop and reviews', async ({ testServer, openApp, t, auditScreen }) => {
  const merchant = await registerApprovedMerchant(testServer);
  const customer = await registerCustomer(testServer);
  const product = await publishProduct(merchant);
  const costlyProduct = await publishProduct(merchant, {
    title: LONG_TITLE,
    priceCents: MAX_PRICE_CENTS,
  });
  for (const daysAgo of [0, 0, 1, 3, 3, 3, 4, 6]) {
    await completePastOrder(testServer, { merchant, customer, product, daysAgo });
  }
  const order = await completePastOrder(testServer, {
    merchant,
    customer,
    product: costlyProduct,
    daysAgo: 12,
  });
  await expectSuccess(
    customer.api.post(`/orders/${order.id}/review`, { stars: 4, comment: 'Quick and tidy.' }),
  );

  const page = await openApp({ account: merchant });
  await expect(getByTestId(page, 'chart-bar')).toHaveCount(1);
  await auditScreen(page, 'dashboard-today');
  for (const period of ['7d', '30d']) {
    await selectTab(page, t(`dashboard.periods.${period}`));
    await getByTestId(page, 'top-product').last().scrollIntoViewIfNeeded();
    await auditScreen(page, `dashboard-${period}`);
  }
  await getBottomTab(page, t('common.tabs.Shop')).click();
  await auditScreen(page, 'merchant-shop');
  await getText(page, t('merchantShop.reviews')).click();
  await expect(getText(page, 'Quick and tidy.')).toBeVisible();
  await auditScreen(page, 'merchant-reviews');
});

testScreenAudit('products', async ({ testServer, openApp, t, auditScreen }) => {
  const merchant = await registerApprovedMerchant(testServer);
  await publishProduct(merchant, {
    title: LONG_TITLE,
    kind: 'vehicle',
    priceCents: MAX_PRICE_CENTS,
    stock: MAX_STOCK,
  });
  await publishProduct(merchant, {
    title: 'Parcel box',
    kind: 'mailing',
    priceCents: 600,
    stock: 0,
  });
  const product = await publishProduct(merchant, { imageKeys: [await uploadPhoto(merchant)] });

  const page = await openApp({ account: merchant });
  await getBottomTab(page, t('common.tabs.Catalog')).click();
  await selectTab(page, t('catalog.statuses.Draft'));
  await expect(getText(page, t('catalog.empty.Draft.title'))).toBeVisible();
  await auditScreen(page, 'catalog-empty');
  await selectTab(page, t('catalog.statuses.Published'));
  await expect(getCatalogRow(page, product.title)).toBeVisible();
  await auditScreen(page, 'catalog-products');

  await openCatalogItem(page, product.title);
  // The later route runs first: one upload fails, and the other stays in progress.
  await page.route(/\/media\?purpose=/, () => {});
  await page.route(/\/media\?purpose=/, (route) => route.abort(), { times: 1 });
  const libraryButton = getButton(page, `${t('photos.library')}, ${t('catalog.product.images')}`);
  await pickPhotos(libraryButton, [{ width: 60 }, { width: 70 }]);
  await expect(getByTestId(page, 'photo-tile').getByText(t('common.actions.retry'))).toBeVisible();
  await auditScreen(page, 'product-form');
});

testScreenAudit('merchant coupons', async ({ testServer, openApp, t, auditScreen }) => {
  const merchant = await registerApprovedMerchant(testServer);
  const claimedCoupon = await publishCoupon(merchant, {
    title: LONG_TITLE,
    type: 'amount',
    value: 500_000,
    minSpendCents: MAX_PRICE_CENTS,
    totalQty: MAX_STOCK,
  });
  await claimCoupon(await registerCustomer(testServer), claimedCoupon);
  await publishCoupon(merchant);

  const page = await openApp({ account: merchant });
  await getBottomTab(page, t('common.tabs.Catalog')).click();
  await selectTab(page, t('catalog.coupon.tab'));
  await expect(getCatalogRow(page, LONG_TITLE)).toBeVisible();
  await auditScreen(page, 'catalog-coupons');
  await openCatalogItem(page, LONG_TITLE);
  await auditScreen(page, 'coupon-form-claimed');
  await getButton(page, t('common.actions.back')).click();
  await getButton(page, t('catalog.coupon.add')).click();
  await selectTab(page, t('catalog.coupon.types.percent'));
  await auditScreen(page, 'coupon-form');
});
