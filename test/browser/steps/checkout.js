import { expectSuccess } from '../../support/apiClient.js';
import { createTranslator } from '../../support/translations.js';
import { expect } from '../support/fixtures.js';
import { getButton, getByTestId } from '../support/locators.js';
import { dropNextReply, interceptNextPost } from '../support/network.js';
import { openOffer } from './offers.js';

const translateEnglish = createTranslator('en');

/** Three taps from Home. */
export async function openOrderConfirm(page, product, t = translateEnglish) {
  await openOffer(page, product.title, t(`common.kinds.${product.kind}`));
  await getButton(page, t('offers.product.order')).click();
  await expect(getButton(page, t('checkout.placeOrder'))).toBeEnabled();
}

export function expectTotal(page, formattedTotal) {
  return expect(getByTestId(page, 'footer-amount')).toHaveText(`Total${formattedTotal}`);
}

/** Taps "Place order" and waits for the order's detail screen. */
export async function placeOrderInApp(page) {
  await getButton(page, 'Place order').click();
  await expect(getByTestId(page, 'order-status')).toContainText('Pending');
}

export async function listOrders(customer) {
  return (await expectSuccess(customer.api.get('/orders'))).items;
}

/** Taps "Place order"; the request reaches the server, but its reply is dropped. */
export async function placeOrderWithLostReply(page) {
  await dropNextReply(page, '/orders');
  await getButton(page, 'Place order').click();
  await expect(page.getByRole('status')).toContainText('We couldn’t confirm your order');
}

/** Runs `changeServerData` while the next POST to `path` is in flight, so the screen is surely stale. */
export function runBeforeNextPost(page, path, changeServerData) {
  return interceptNextPost(page, path, async (route) => {
    await changeServerData();
    await route.fallback();
  });
}
