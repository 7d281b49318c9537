// Runs as a child process, because the server cannot load under Jest's React Native environment.
import { expectSuccess } from '../../support/apiClient.js';
import { placeMailingOrder } from '../../support/customerOrderFactories.js';
import * as factories from '../../support/factories.js';
import { saveFavorite } from '../../support/favoriteFactories.js';
import { startTestServer } from '../../support/testServer.js';

const testServer = await startTestServer();
process.once('disconnect', testServer.stopServer);

const customer = await factories.registerCustomer(testServer);
const merchant = await factories.registerApprovedMerchant(testServer);
const newMerchant = await factories.registerAccount(testServer, 'merchant');
const administrator = await factories.signInAdministrator(testServer);

const imageKeys = [await factories.uploadPhoto(merchant), await factories.uploadPhoto(merchant)];
const product = await factories.publishProduct(merchant, { kind: 'vehicle', imageKeys });
const coupon = await factories.publishCoupon(merchant);
await factories.claimCoupon(customer, coupon);

const car = await factories.createCar(customer, { mileageKm: 0, insuranceEndDate: '2026-01-31' });
const address = await factories.createAddress(customer);

const reviewedOrder = await factories.placeOrder(customer, product, { carId: car.id });
await factories.fulfilOrder(merchant, reviewedOrder, { mileageKm: 68_400 });
await expectSuccess(
  customer.api.post(`/orders/${reviewedOrder.id}/review`, { stars: 4, comment: 'Spotless finish' }),
);
const completedOrder = await factories.placeOrder(customer, product, { carId: car.id });
await factories.fulfilOrder(merchant, completedOrder);
const pendingOrder = await factories.placeOrder(customer, product, { carId: car.id });
const mailingOrder = await placeMailingOrder({ customer, merchant });

await saveFavorite(customer, 'product', product);
await factories.publishNews(administrator);
const news = await factories.publishNews(administrator, {
  title: 'Holiday check',
  body: 'Book early.',
});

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
