import { expectSuccess } from '../support/apiClient.js';
import {
  placeCompletedOrder,
  placeMailingOrder,
  rejectOrder,
} from '../support/customerOrderFactories.js';
import {
  acceptOrder,
  createAddress,
  createCar,
  placeOrder,
  publishProduct,
} from '../support/factories.js';
import { claimNewCoupon, createOrderFixture } from '../support/orderFixtures.js';
import { openOrderDetail } from './steps/customerOrders.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getDialog,
  getInput,
  getText,
} from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

const LONG_TITLE =
  'Comprehensive restoration kit with ceramic coating and five years of protection';

/** Returns a customer with a rejected, a completed, a pending mailing and an accepted order. */
async function createCustomerWithOrders(testServer) {
  const fixture = await createOrderFixture(testServer, { kind: 'vehicle' });
  const { customer, merchant, product } = fixture;

  const costlyProduct = await publishProduct(merchant, {
    title: LONG_TITLE,
    priceCents: 100_000_000,
    fulfilment: 'delivered',
  });
  const addressId = (await createAddress(customer)).id;
  const costlyOrder = await placeOrder(customer, costlyProduct, { qty: 5, addressId });
  await rejectOrder(merchant, costlyOrder, 'We can’t deliver five kits before the holiday.');

  const oilChange = await publishProduct(merchant, { title: 'Oil change', priceCents: 32_800 });
  await placeCompletedOrder({ ...fixture, product: oilChange });

  const parcel = await placeMailingOrder(fixture);
  await expectSuccess(merchant.api.post(`/merchant/orders/${parcel.id}/fee`, { feeCents: 2100 }));

  const carWash = await placeOrder(customer, product, {
    userCouponId: (await claimNewCoupon(fixture)).id,
    expectedTotalCents: 9000,
    carId: (await createCar(customer)).id,
    note: 'Arriving around 15:00',
  });
  await acceptOrder(merchant, carWash);
  return customer;
}

testScreenAudit('orders', async ({ testServer, openApp, t, auditScreen }) => {
  const page = await openApp({ account: await createCustomerWithOrders(testServer) });
  const backButton = getButton(page, t('common.actions.back'));

  await getByTestId(page, 'open-order-card').last().scrollIntoViewIfNeeded();
  await auditScreen(page, 'orders-on-home');

  await getBottomTab(page, t('common.tabs.Orders')).click();
  await getButton(page, t('orders.actions.showCode')).waitFor();
  await auditScreen(page, 'orders');

  await getButton(page, t('orders.actions.showCode')).click();
  await auditScreen(page, 'order-accepted');
  await backButton.click();

  await openOrderDetail(page, '2.4');
  await auditScreen(page, 'order-parcel');
  await getButton(page, t('orders.actions.cancelOrder')).click();
  await auditScreen(page, 'order-cancel');
  await getButton(getDialog(page), t('orders.cancel.keep')).click();
  await backButton.click();

  await page.getByRole('tab', { name: t('common.orderStatuses.Cancelled') }).click();
  await getButton(page, t('orders.actions.orderAgain')).waitFor();
  await auditScreen(page, 'orders-cancelled');
  await openOrderDetail(page, LONG_TITLE);
  await auditScreen(page, 'order-rejected');
  await backButton.click();

  await getButton(page, t('orders.search.open')).click();
  await page.getByRole('searchbox').fill('oil');
  await getText(page, t('orders.search.emptyTitle')).waitFor();
  await auditScreen(page, 'orders-empty');

  await getButton(page, t('orders.search.searchAll')).click();
  await getButton(page, t('orders.actions.review')).click();
  await page.getByRole('radio').nth(3).click();
  await getInput(page, t('orders.review.comment')).fill('Quick, and they checked the tyres too.');
  await auditScreen(page, 'order-review');

  await getButton(page, t('orders.review.submit')).click();
  await openOrderDetail(page, 'Oil change');
  await getByTestId(page, 'own-review').waitFor();
  await auditScreen(page, 'order-reviewed');
});
