// Runs as a child process, because the server cannot load under Jest's React Native environment.
import { listPickupSlots } from '@milepost/rules/mailing';
import { expectSuccess } from '../../support/apiClient.js';
import * as factories from '../../support/factories.js';
import { startTestServer } from '../../support/testServer.js';

const testServer = await startTestServer();
process.once('disconnect', testServer.stopServer);

const customer = await factories.registerCustomer(testServer);
const merchant = await factories.registerApprovedMerchant(testServer);
const newMerchant = await factories.registerAccount(testServer, 'merchant');
const administrator = await factories.signInAdministrator(testServer);

const imageKeys = [await factories.uploadPhoto(merchant), await factories.uploadPhoto(merchant)];
const product = await factories.publishProduct(merchant, { kind: 'vehicle', imageKeys });
await factories.publishProduct(merchant, { kind: 'mailing', title: 'Shipping box' });
const coupon = await factories.publishCoupon(merchant);
await factories.claimCoupon(customer, coupon);

const car = await factories.createCar(customer, { mileageKm: 0, insuranceEndDate: '2026-01-31' });
const address = await factories.createAddress(customer);
const recipientAddress = await factories.createAddress(customer, { contactName: 'Li Wei' });

const reviewedOrder = await factories.placeOrder(customer, product, { carId: car.id });
await factories.fulfilOrder(merchant, reviewedOrder, { mileageKm: 68_400 });
await expectSuccess(
  customer.api.post(`/orders/${reviewedOrder.id}/review`, { stars: 4, comment: 'Spotless finish' }),
);
const completedOrder = await factories.placeOrder(customer, product, { carId: car.id });
await factories.fulfilOrder(merchant, completedOrder);
const pendingOrder = await factories.placeOrder(customer, product, { carId: car.id });
const mailingOrder = await expectSuccess(
  customer.api.post('/orders/mailing', {
    shopId: merchant.shop.id,
    senderAddressId: address.id,
    recipientAddressId: recipientAddress.id,
    parcelType: 'package',
    weightKg: 2.4,
    pickupAt: listPickupSlots(Date.now())[1].pickupAt,
  }),
);

await expectSuccess(customer.api.put(`/favorites/product/${product.id}`));
await expectSuccess(
  administrator.api.post('/admin/news', { title: 'Longer hours', body: 'Until 22:00.' }),
);
const news = await expectSuccess(
  administrator.api.post('/admin/news', { title: 'Holiday check', body: 'Book early.' }),
);

process.send({
  serverUrl: testServer.url,
  customer,
  merchant,
  newMerchant,
  product,
  coupon,
  car,
  address,
  completedOrder,
  pendingOrder,
  mailingOrder,
  news,
});
