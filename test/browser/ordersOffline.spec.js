import { acceptOrder, placeOrder } from '../support/factories.js';
import { claimNewCoupon, createOrderFixture } from '../support/orderFixtures.js';
import { openMeMenuItem } from './steps/account.js';
import { expectTotal, openOrderConfirm, placeOrderInApp } from './steps/checkout.js';
import { openOrdersTab } from './steps/customerOrders.js';
import { openOffer } from './steps/offers.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getDialog, getText } from './support/locators.js';
import { disconnectServer } from './support/network.js';

/** Aborts every GET that follows the next POST, as if the network dropped just after its reply. */
function disconnectAfterNextPost(page, testServer) {
  let isDisconnected = false;
  return page.route(`${testServer.url}/**`, (route) => {
    if (isDisconnected) return route.abort('internetdisconnected');
    isDisconnected = route.request().method() === 'POST';
    return route.fallback();
  });
}

test('the code of an order placed just before the network drops is on Home after a restart', async ({
  testServer,
  openApp,
}) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);
  await disconnectAfterNextPost(page, testServer);
  await placeOrderInApp(page);
  const expectedCode = await getByTestId(page, 'redeem-code').innerText();

  await page.reload();
  await getByTestId(page, 'open-order-card').click();

  await expect(getByTestId(page, 'redeem-code')).toHaveText(expectedCode);
});

test('an order placed just before the network drops is in the saved list', async ({
  testServer,
  openApp,
}) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openOrdersTab(openApp, customer);
  await expect(getText(page, 'No orders yet')).toBeVisible();
  await getBottomTab(page, 'Home').click();
  await openOrderConfirm(page, product);
  await disconnectAfterNextPost(page, testServer);
  await placeOrderInApp(page);

  await getButton(page, 'Back').click();

  await expect(getByTestId(page, 'order-card')).toHaveText([/Pending/]);
});

test('an order cancelled just before the network drops leaves Home', async ({
  testServer,
  openApp,
}) => {
  const { customer, product } = await createOrderFixture(testServer);
  await placeOrder(customer, product);
  const page = await openApp({ account: customer });
  await getByTestId(page, 'open-order-card').click();
  await getButton(page, 'Cancel order').click();
  await disconnectAfterNextPost(page, testServer);

  await getButton(getDialog(page), 'Cancel order').click();

  await expect(page.getByTestId('open-order-card')).toHaveCount(0);
});

test('the Accepted tab opens offline, though it was never opened', async ({
  testServer,
  openApp,
}) => {
  const { customer, merchant, product } = await createOrderFixture(testServer);
  await acceptOrder(merchant, await placeOrder(customer, product));
  await placeOrder(customer, product);
  const page = await openApp({ account: customer });
  await expect(getByTestId(page, 'open-order-card')).toHaveCount(2);

  await disconnectServer(page, testServer);
  await getBottomTab(page, 'Orders').click();
  await page.getByRole('tab', { name: 'Accepted 1' }).click();

  await expect(getByTestId(page, 'order-card')).toHaveText([/Show code$/]);
});

test('offline, Order confirm shows the saved total and cannot be submitted', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createOrderFixture(testServer);
  await claimNewCoupon(fixture);
  const page = await openApp({ account: fixture.customer });
  await openOrderConfirm(page, fixture.product);

  await disconnectServer(page, testServer);
  await page.reload();
  await openOffer(page, fixture.product.title);
  await getButton(page, 'Order').click();

  await expectTotal(page, '¥90.00');
  await expect(getButton(page, 'Place order')).toBeDisabled();
});

test('My coupons shows its saved list after an offline restart', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createOrderFixture(testServer);
  await claimNewCoupon(fixture, { title: 'Spring coupon' });
  const page = await openApp({ account: fixture.customer });
  await openMeMenuItem(page, 'My coupons');
  await expect(getByTestId(page, 'user-coupon')).toBeVisible();

  await disconnectServer(page, testServer);
  await page.reload();
  await openMeMenuItem(page, 'My coupons');

  await expect(getByTestId(page, 'user-coupon')).toContainText('Spring coupon');
});
