import { addDaysToDate, getChinaDate } from '@milepost/rules/chinaTime';
import { expectSuccess } from '../support/apiClient.js';
import {
  createAddress,
  createCar,
  publishCoupon,
  publishProduct,
  registerOrderParties,
} from '../support/factories.js';
import { claimNewCoupon } from '../support/orderFixtures.js';
import { runBeforeNextPost } from './steps/checkout.js';
import { expect } from './support/fixtures.js';
import { getBottomTab, getButton, getText, getToast } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

async function createCoupons(fixture) {
  const today = getChinaDate(Date.now());
  await claimNewCoupon(fixture, { validTo: addDaysToDate(today, 2) });
  await claimNewCoupon(fixture, {
    title: 'Spring Festival homecoming coupon for long-distance drivers',
    type: 'amount',
    value: 1_000_000,
    minSpendCents: 20_000_000,
    validFrom: addDaysToDate(today, 5),
  });
  await publishCoupon(fixture.merchant, { type: 'amount', value: 500, minSpendCents: 0 });
  await publishCoupon(fixture.merchant, { type: 'amount', value: 3000, minSpendCents: 12_000 });
}

testScreenAudit('Checkout and coupons', async ({ testServer, openApp, t, auditScreen }) => {
  const fixture = await registerOrderParties(testServer, { kind: 'vehicle' });
  const { merchant, customer } = fixture;
  const largeProduct = await publishProduct(merchant, {
    kind: 'insurance',
    fulfilment: 'delivered',
    title: 'Comprehensive fleet insurance with nationwide roadside assistance',
    priceCents: 98_765_400,
    stock: 3,
  });
  await createCar(customer);
  await createAddress(customer);
  await createCoupons(fixture);
  const page = await openApp({ account: customer });
  const selectTab = (state) =>
    page.getByRole('tab', { name: t(`coupons.states.${state}`) }).click();

  await getBottomTab(page, t('common.tabs.Me')).click();
  await getButton(page, t('account.me.coupons')).click();
  await selectTab('Expired');
  await expect(getText(page, t('coupons.empty.Expired.title'))).toBeVisible();
  await auditScreen(page, 'my-coupons-empty');
  await selectTab('Unused');
  await expect(getButton(page, t('coupons.use'))).toBeVisible();
  await auditScreen(page, 'my-coupons');

  await getButton(page, t('coupons.use')).click();
  await expect(getButton(page, /^Hand wash/)).toBeVisible();
  await auditScreen(page, 'checkout-products');

  await getButton(page, /^Hand wash/).click();
  await expect(getButton(page, t('checkout.placeOrder'))).toBeEnabled();
  await auditScreen(page, 'checkout');

  await getButton(page, new RegExp(`^${t('checkout.coupon.label')}`)).click();
  await expect(getButton(page, t('coupons.claim'))).toBeInViewport();
  await auditScreen(page, 'checkout-coupon-sheet');
  await getButton(page, t('common.actions.close')).click();

  await getButton(page, t('common.actions.back')).click();
  await getButton(page, /^Comprehensive/).click();
  await runBeforeNextPost(page, '/orders', () =>
    expectSuccess(
      merchant.api.patch(`/merchant/products/${largeProduct.id}`, { priceCents: 100_000_000 }),
    ),
  );
  await expect(getText(page, 'Chen Mei')).toBeVisible();
  await getButton(page, t('checkout.placeOrder')).click();
  await expect(getText(page, t('checkout.changes.title'))).toBeVisible();
  await expect(getToast(page)).toBeHidden();
  await auditScreen(page, 'checkout-changed');
});
