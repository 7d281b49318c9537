import { listPickupSlots } from '@milepost/rules/mailing';
import { expectSuccess } from './apiClient.js';
import { createAddress, fulfilOrder, placeOrder, publishProduct } from './factories.js';

/** Orders the pickup of a 2.4 kg package from Shenzhen to Chengdu, estimated at ¥17.00. */
export async function placeMailingOrder({ customer, merchant }) {
  await publishProduct(merchant, { kind: 'mailing', title: 'Parcel box' });
  const sender = await createAddress(customer);
  const recipient = await createAddress(customer, {
    contactName: 'Li Wei',
    regionCode: '510107',
    detail: '66 Tianfu Avenue',
  });
  return expectSuccess(
    customer.api.post('/orders/mailing', {
      shopId: merchant.shop.id,
      senderAddressId: sender.id,
      recipientAddressId: recipient.id,
      parcelType: 'package',
      weightKg: 2.4,
      pickupAt: listPickupSlots(Date.now())[1].pickupAt,
    }),
  );
}

export async function placeCompletedOrder({ customer, merchant, product }, overrides) {
  return fulfilOrder(merchant, await placeOrder(customer, product, overrides));
}

export function rejectOrder(merchant, order, reason) {
  return expectSuccess(merchant.api.post(`/merchant/orders/${order.id}/reject`, { reason }));
}
