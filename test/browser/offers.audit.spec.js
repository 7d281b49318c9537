import { expectSuccess } from '../support/apiClient.js';
import {
  acceptOrder,
  createCar,
  fulfilOrder,
  placeOrder,
  publishCoupon,
  publishProduct,
  registerApprovedMerchant,
  signInAdministrator,
  uploadPhoto,
} from '../support/factories.js';
import { createOrderFixture } from '../support/orderFixtures.js';
import { getOfferRow } from './steps/offers.js';
import { expect } from './support/fixtures.js';
import { getButton, getByTestId, getText } from './support/locators.js';
import { testScreenAudit } from './support/screenAudit.js';

async function publishLongOffers(testServer) {
  const merchant = await registerApprovedMerchant(testServer, {
    name: 'Shenzhen Nanshan International Automobile Restoration and Service Centre',
    lat: 22.56,
  });
  await publishCoupon(merchant, {
    title: '年终大促',
    type: 'amount',
    value: 8_888_800,
    minSpendCents: 50_000_000,
  });
  return publishProduct(merchant, {
    kind: 'vehicle',
    title: 'Complete classic car restoration with engine rebuild, repaint and new interior',
    priceCents: 100_000_000,
    stock: 2,
    imageKeys: [await uploadPhoto(merchant), await uploadPhoto(merchant)],
  });
}

async function createBrowsingFixture(testServer) {
  const { merchant, customer, product } = await createOrderFixture(testServer, { kind: 'vehicle' });
  const { id: carId } = await createCar(customer);
  const order = await placeOrder(customer, product, { carId });
  await fulfilOrder(merchant, order);
  const review = { stars: 5, comment: 'Quick, and they did the door sills too.' };
  await expectSuccess(customer.api.post(`/orders/${order.id}/review`, review));
  await acceptOrder(merchant, await placeOrder(customer, product, { carId }));

  const administrator = await signInAdministrator(testServer);
  const news = { title: 'Free 12-point check before the holiday drive', body: 'At every shop.' };
  await expectSuccess(administrator.api.post('/admin/news', news));
  return { customer, product, coupon: await publishCoupon(merchant) };
}

testScreenAudit('Home and offers', async ({ testServer, openApp, t, auditScreen }) => {
  const { customer, product, coupon } = await createBrowsingFixture(testServer);
  const longProduct = await publishLongOffers(testServer);
  const page = await openApp({ account: customer, position: { lat: 22.535, lng: 113.947 } });
  await expect(getByTestId(page, 'open-order-card')).toBeVisible();
  await expect(getByTestId(page, 'featured-offer').first()).toBeVisible();
  await auditScreen(page, 'home');

  await getButton(page, t('common.kinds.vehicle')).click();
  await expect(getOfferRow(page, product.title)).toBeVisible();
  await auditScreen(page, 'offer-list');

  await getOfferRow(page, product.title).click();
  await expect(getButton(page, t('offers.product.order'))).toBeVisible();
  await auditScreen(page, 'product-detail');
  await getText(page, 'door sills').evaluate((review) => review.scrollIntoView());
  await auditScreen(page, 'product-detail-reviews');
  await getButton(page, t('common.actions.back')).click();

  await getOfferRow(page, longProduct.title).click();
  await expect(getButton(page, t('offers.product.order'))).toBeVisible();
  await auditScreen(page, 'product-detail-long');
  await getButton(page, t('common.actions.back')).click();

  await getOfferRow(page, coupon.title).click();
  await expect(getButton(page, t('offers.coupon.actions.claim'))).toBeVisible();
  await auditScreen(page, 'coupon-detail');
});

testScreenAudit('City picker and empty city', async ({ testServer, openApp, t, auditScreen }) => {
  const { customer } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer, position: null });
  await getButton(page, t('city.location.use')).click();
  await expect(getText(page, t('city.location.failures.denied'))).toBeVisible();
  await auditScreen(page, 'city-picker');

  await page.getByRole('searchbox').fill('xishuangbanna');
  await page.getByRole('radio', { name: /^(Xishuangbanna|西双版纳)/ }).click();
  await expect(getButton(page, t('city.chooseAnother'))).toBeVisible();
  await auditScreen(page, 'home-empty-city');

  await getButton(page, t('common.kinds.mailing')).click();
  await getButton(page, t('common.actions.search')).click();
  await auditScreen(page, 'offer-list-empty');
});
