import { listPickupSlots } from '@milepost/rules/mailing';
import { expectSuccess } from '../../support/apiClient.js';
import {
  acceptOrder,
  claimCoupon,
  createAddress,
  createCar,
  createJpegBuffer,
  fulfilOrder,
  generatePhone,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  registerCustomer,
  signInAdministrator,
  uploadPhoto,
} from '../../support/factories.js';

function createRecord(account, path, fields) {
  return expectSuccess(account.api.post(path, fields));
}

async function requestSmsCode(testServer, phone, purpose) {
  await expectSuccess(testServer.api.post('/auth/codes', { phone, purpose }));
  return { phone, code: testServer.sms.getLatestCode(phone) };
}

/** Returns a merchant who has uploaded photos but has no shop yet. */
async function registerApplicant(testServer) {
  const account = await registerAccount(testServer, 'merchant');
  const licencePhotoKey = await uploadPhoto(account, 'licence');
  return { ...account, photos: { licencePhotoKey, photoKeys: [await uploadPhoto(account)] } };
}

async function createCatalog(merchant) {
  const product = await publishProduct(merchant, {
    kind: 'vehicle',
    fulfilment: 'delivered',
    imageKeys: [await uploadPhoto(merchant)],
  });
  const coupon = await publishCoupon(merchant, { perUserLimit: 2 });
  await publishProduct(merchant, { kind: 'mailing' });
  return {
    product,
    coupon,
    draftProduct: await createRecord(merchant, '/merchant/products', product),
    draftCoupon: await createRecord(merchant, '/merchant/coupons', coupon),
  };
}

async function createCustomerRecords(customer, { product, coupon }) {
  const car = await createCar(customer);
  return {
    car,
    historyEntry: await createRecord(customer, `/cars/${car.id}/history`, { title: 'New tyres' }),
    address: await createAddress(customer),
    claim: await claimCoupon(customer, coupon),
    favorite: await expectSuccess(customer.api.put(`/favorites/product/${product.id}`)),
  };
}

async function createOrders({ customer, merchant, product, car, address }, now) {
  const orderFields = { carId: car.id, addressId: address.id };
  const pendingOrder = await placeOrder(customer, product, orderFields);
  const acceptedOrder = await placeOrder(customer, product, orderFields);
  const completedOrder = await placeOrder(customer, product, orderFields);
  await acceptOrder(merchant, acceptedOrder);
  await fulfilOrder(merchant, completedOrder);

  const mailingFields = {
    shopId: merchant.shop.id,
    senderAddressId: address.id,
    recipientAddressId: address.id,
    parcelType: 'document',
    weightKg: 1,
    pickupAt: listPickupSlots(now).at(-1).pickupAt,
  };
  const mailingOrder = await createRecord(customer, '/orders/mailing', mailingFields);
  return { pendingOrder, acceptedOrder, completedOrder, mailingOrder, mailingFields };
}

async function createNews(administrator, product) {
  return createRecord(administrator, '/admin/news', {
    title: 'Spring offers',
    body: 'Ten percent off a wash.',
    coverKey: await uploadPhoto(administrator),
    link: { type: 'product', id: product.id },
  });
}

/** Creates a customer, a merchant, an administrator and every record that a sample request needs. */
export async function createSampleRecords(testServer) {
  const [customer, merchant, administrator] = await Promise.all([
    registerCustomer(testServer),
    registerApprovedMerchant(testServer),
    signInAdministrator(testServer),
  ]);
  const catalog = await createCatalog(merchant);
  const customerRecords = await createCustomerRecords(customer, catalog);
  const records = { customer, merchant, administrator, ...catalog, ...customerRecords };
  return {
    ...records,
    ...(await createOrders(records, testServer.clock.now())),
    shop: merchant.shop,
    news: await createNews(administrator, catalog.product),
    registrationCode: await requestSmsCode(testServer, generatePhone(), 'register'),
    resetCode: await requestSmsCode(testServer, customer.phone, 'reset'),
    jpegBuffer: await createJpegBuffer(),
    applicant: await registerApplicant(testServer),
  };
}
