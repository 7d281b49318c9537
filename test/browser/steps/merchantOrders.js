import { createCar, placeOrder, registerOrderParties } from '../../support/factories.js';
import { getBottomTab, getButton, getInput } from '../support/locators.js';

/** Adds `car` and a Pending `order` of a vehicle service to the checkout fixture. */
export async function createPendingOrderFixture(testServer) {
  const fixture = await registerOrderParties(testServer, { kind: 'vehicle' });
  const car = await createCar(fixture.customer);
  const order = await placeOrder(fixture.customer, fixture.product, {
    carId: car.id,
    note: 'Arriving around 15:00',
  });
  return { ...fixture, car, order };
}

export async function openMerchantOrders(openApp, merchant) {
  const page = await openApp({ account: merchant, edition: 'merchant' });
  await getBottomTab(page, 'Orders').click();
  return page;
}

/** Starts from the merchant's Orders tab. */
export async function lookUpCode(page, redeemCode) {
  await getButton(page, 'Redeem a code').click();
  await getInput(page, 'Redemption code').fill(redeemCode);
}

/** Starts from the Redeem screen of one order. */
export async function submitRedeemCode(page, redeemCode) {
  await getInput(page, 'Redemption code').fill(redeemCode);
  await getButton(page, 'Complete order').click();
}
