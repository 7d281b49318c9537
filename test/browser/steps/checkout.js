import { expectSuccess } from '../../support/apiClient.js';
import {
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
} from '../../support/factories.js';
import { createTranslator } from '../../support/translations.js';
import { expect } from '../support/fixtures.js';
import { getButton, getByTestId } from '../support/locators.js';
import { openOffer } from './offers.js';

const translateEnglish = createTranslator('en');

/** Returns `{ merchant, product, customer }`; both accounts can sign in to the app. */
export async function createCheckoutFixture(testServer, productOverrides) {
  const merchant = await registerApprovedMerchant(testServer);
  const product = await publishProduct(merchant, productOverrides);
  return { merchant, product, customer: await registerCustomer(testServer) };
}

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

function interceptNextPost(page, path, handleRoute) {
  let isIntercepted = false;
  return page.route(`**/api/v1${path}`, (route) => {
    if (isIntercepted || route.request().method() !== 'POST') return route.fallback();
    isIntercepted = true;
    return handleRoute(route);
  });
}

/** Taps "Place order"; the request reaches the server, but its reply is dropped. */
export async function placeOrderWithLostReply(page) {
  await interceptNextPost(page, '/orders', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });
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
