import {
  claimCoupon,
  publishCoupon,
  registerCustomer,
  registerOrderParties,
} from '../support/factories.js';
import { claimNewCoupon } from '../support/orderFixtures.js';
import { openMeMenuItem } from './steps/account.js';
import {
  expectTotal,
  listOrders,
  openOrderConfirm,
  placeOrderInApp,
  runBeforeNextPost,
} from './steps/checkout.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getDialog } from './support/locators.js';

const LARGE_COUPON = { title: 'Big spender', type: 'amount', value: 3000, minSpendCents: 12_000 };

async function openWithTwoCoupons(testServer, openApp) {
  const fixture = await registerOrderParties(testServer);
  await claimNewCoupon(fixture);
  await publishCoupon(fixture.merchant, LARGE_COUPON);
  const page = await openApp({ account: fixture.customer });
  await openOrderConfirm(page, fixture.product);
  return page;
}

test('the best coupon follows the quantity', async ({ testServer, openApp }) => {
  const page = await openWithTwoCoupons(testServer, openApp);
  await expectTotal(page, '¥90.00');

  await getButton(page, 'Increase quantity').click();

  await expectTotal(page, '¥170.00');
});

test('a picked coupon stays when the quantity changes', async ({ testServer, openApp }) => {
  const page = await openWithTwoCoupons(testServer, openApp);
  await getButton(page, /^Coupon/).click();
  await expect(getDialog(page)).toContainText('¥20.00 more to use this');
  await page.getByRole('radio', { name: '10% off' }).click();

  await getButton(page, 'Increase quantity').click();

  await expectTotal(page, '¥180.00');
});

test('a refused claim places no order and says what changed', async ({ testServer, openApp }) => {
  const { merchant, product, customer } = await registerOrderParties(testServer);
  const coupon = await publishCoupon(merchant, { totalQty: 1 });
  const otherCustomer = await registerCustomer(testServer);
  const page = await openApp({ account: customer });
  await openOrderConfirm(page, product);

  await runBeforeNextPost(page, `/coupons/${coupon.id}/claim`, () =>
    claimCoupon(otherCustomer, coupon),
  );
  await getButton(page, 'Place order').click();

  await expect(page.getByRole('status')).toContainText(
    '“10% off over ¥50.00” can no longer be used',
  );
  await expect(page.getByRole('status')).toContainText('The total is now ¥100.00 (was ¥90.00).');
  expect(await listOrders(customer)).toEqual([]);
});

test('a coupon used from My coupons is attached to the order and moves to Used', async ({
  testServer,
  openApp,
}) => {
  const fixture = await registerOrderParties(testServer);
  const userCoupon = await claimNewCoupon(fixture);
  await publishCoupon(fixture.merchant, { title: 'Better coupon', value: 20 });
  const page = await openApp({ account: fixture.customer });

  await openMeMenuItem(page, 'My coupons');
  await getButton(page, 'Use now').click();
  await getButton(page, /¥90.00 with coupon/).click();
  await placeOrderInApp(page);

  await getButton(page, 'Back').click();
  await openMeMenuItem(page, 'My coupons');
  await page.getByRole('tab', { name: 'Used', exact: true }).click();
  await expect(getByTestId(page, 'user-coupon')).toContainText(userCoupon.title);
});
