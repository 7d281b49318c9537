import { getBottomTab, getByTestId } from '../support/locators.js';

export function getOrderCard(page, title) {
  return getByTestId(page, 'order-card').filter({ hasText: title });
}

/** Opens the app as `customer`, on the Orders tab. */
export async function openOrdersTab(openApp, customer) {
  const page = await openApp({ account: customer });
  await getBottomTab(page, 'Orders').click();
  return page;
}

/** Opens an order from the list on the Orders tab. */
export function openOrderDetail(page, title) {
  return getOrderCard(page, title).getByRole('button').first().click();
}
