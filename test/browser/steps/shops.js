import { expectSuccess } from '../../support/apiClient.js';
import {
  fulfilOrder,
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
} from '../../support/factories.js';
import { insertCustomer } from '../../support/orderFixtures.js';
import { getBottomTab, getByTestId } from '../support/locators.js';

/** Returns a `merchant` whose shop has one product and a 4-star review by `customer`. */
export async function createReviewedShop(testServer, shopOverrides) {
  const merchant = await registerApprovedMerchant(testServer, shopOverrides);
  const customer = await insertCustomer(testServer, '13900000021');
  const order = await placeOrder(customer, await publishProduct(merchant));
  await fulfilOrder(merchant, order);
  const review = { stars: 4, comment: 'Quick, and they did the door sills too.' };
  await expectSuccess(customer.api.post(`/orders/${order.id}/review`, review));
  return { merchant, customer };
}

export async function openShops(openApp, options) {
  const page = await openApp(options);
  await getBottomTab(page, 'Shops').click();
  return page;
}

export function getShopRows(page) {
  return getByTestId(page, 'shop-row');
}
