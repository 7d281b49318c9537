import { listPickupSlots } from '@milepost/rules/mailing';
import { expectSuccess } from '../../support/apiClient.js';
import { createAddress, createCar, placeOrder, publishProduct } from '../../support/factories.js';
import { getBottomTab, getButton, getInput } from '../support/locators.js';
import { createCheckoutFixture } from './checkout.js';

/** Adds `car` and a Pending `order` of a vehicle service to the checkout fixture. */
export async function createPendingOrderFixture(testServer) {
  const fixture = await createCheckoutFixture(testServer, { kind: 'vehicle' });
  const car = await createCar(fixture.customer);
  const order = await placeOrder(fixture.customer, fixture.product, {
    carId: car.id,
    note: 'Arriving around 15:00',
  });
  return { ...fixture, car, order };
}

/** Places a mailing order whose estimate is ¥17.00. */
export async function placeParcelOrder({ merchant, customer }) {
  await publishProduct(merchant, { kind: 'mailing', title: 'Parcel box' });
  const sender = await createAddress(customer);
  const recipient = await createAddress(customer, { regionCode: '510104' });
  return expectSuccess(
    customer.api.post('/orders/mailing', {
      shopId: merchant.shop.id,
      senderAddressId: sender.id,
      recipientAddressId: recipient.id,
      parcelType: 'package',
      weightKg: 2.4,
      pickupAt: listPickupSlots(new Date())[1].pickupAt,
    }),
  );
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
