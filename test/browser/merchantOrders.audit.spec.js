import { placeMailingOrder } from '../support/customerOrderFactories.js';
import { createAddress, placeOrder, publishProduct } from '../support/factories.js';
import { createPendingOrderFixture } from './steps/merchantOrders.js';
import { expect } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getInput, getText } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

async function placeLargeOrder({ merchant, customer }) {
  const product = await publishProduct(merchant, {
    title: 'Forged alloy wheel set with all-season performance tyres',
    fulfilment: 'delivered',
    priceCents: 100_000_000,
  });
  const address = await createAddress(customer);
  return placeOrder(customer, product, { qty: 5, addressId: address.id });
}

testScreenAudit('Merchant orders', async ({ testServer, openApp, t, auditScreen }) => {
  const fixture = await createPendingOrderFixture(testServer);
  await placeMailingOrder(fixture);
  const largeOrder = await placeLargeOrder(fixture);
  const page = await openApp({ account: fixture.merchant, edition: 'merchant' });
  const clickButton = (key) => getButton(page, t(key)).first().click();
  const codeInput = getInput(page, t('merchantOrders.redeem.code'));

  async function auditWithText(key, screenName) {
    await expect(getText(page, t(key), { exact: true }).first()).toBeInViewport();
    await auditScreen(page, screenName);
  }

  await getBottomTab(page, t('common.tabs.Orders')).click();
  await auditWithText('merchantOrders.accept', 'merchant-orders');
  await clickButton('merchantOrders.reject.open');
  await auditWithText('merchantOrders.reject.submit', 'merchant-order-reject');
  await clickButton('common.actions.close');

  await getButton(page, new RegExp(`^${t('common.parcelTypes.package')}`)).click();
  await auditWithText('merchantOrders.fee.adjust', 'merchant-order-detail');
  await clickButton('merchantOrders.fee.adjust');
  await auditWithText('merchantOrders.fee.submit', 'merchant-order-fee');
  await clickButton('common.actions.close');
  await clickButton('common.actions.back');

  await page.getByRole('tab', { name: t('common.orderStatuses.Accepted') }).click();
  await auditWithText('merchantOrders.empty.Accepted.title', 'merchant-orders-empty');
  await page.getByRole('searchbox').fill(largeOrder.number);
  await expect(getByTestId(page, 'order-card')).toHaveCount(1);
  await auditScreen(page, 'merchant-orders-search');

  await clickButton('merchantOrders.redeem.title');
  await codeInput.fill(fixture.order.redeemCode);
  await auditWithText('merchantOrders.redeem.acceptFirst', 'redeem-confirm');
  await clickButton('merchantOrders.accept');
  await clickButton('merchantOrders.redeem.submit');
  await auditWithText('merchantOrders.redeem.completed', 'redeem-result');
  await clickButton('merchantOrders.redeem.another');
  await codeInput.fill(fixture.order.redeemCode);
  await auditWithText('merchantOrders.redeem.closed.Completed', 'redeem-used-code');
});
