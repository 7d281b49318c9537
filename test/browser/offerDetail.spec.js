import { getChinaDate } from '@milepost/rules/chinaTime';
import { expectSuccess } from '../support/apiClient.js';
import {
  createCar,
  placeOrder,
  publishCoupon,
  publishProduct,
  uploadPhoto,
} from '../support/factories.js';
import { claimNewCoupon, createOrderFixture, listIds } from '../support/orderFixtures.js';
import { getOfferRow, openOffer } from './steps/offers.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getDialog, getText } from './support/locators.js';
import { disconnectServer } from './support/network.js';

test('a product’s footer shows the price with the best coupon', async ({ testServer, openApp }) => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  await publishCoupon(merchant, { type: 'amount', value: 1500 });
  await publishCoupon(merchant, { type: 'percent', value: 10 });
  const page = await openApp({ account: customer });

  await openOffer(page, product.title);

  await expect(getByTestId(page, 'footer-amount')).toHaveText('With coupon¥85.00');
});

test('the car chosen for a service carries over to the order', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer, { kind: 'vehicle' });
  await createCar(customer, { plate: '粤B12345' });
  await createCar(customer, { plate: '粤B67890' });
  const page = await openApp({ account: customer });
  await openOffer(page, product.title, 'Vehicle services');

  await getButton(page, /粤B·12345/).click();
  await getDialog(page).getByRole('radio', { name: '粤B·67890' }).click();
  await getButton(page, 'Order').click();

  await expect(getButton(page, 'Place order')).toBeVisible();
  await expect(getButton(page, /粤B·67890/)).toBeVisible();
});

test('a sold-out product cannot be ordered', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer, { stock: 1 });
  await placeOrder(customer, product);
  const page = await openApp({ account: customer });

  await openOffer(page, product.title);

  await expect(getButton(page, 'Sold out')).toBeDisabled();
});

test('the gallery pages through the photos', async ({ testServer, openApp }) => {
  const { merchant, customer } = await createOrderFixture(testServer);
  const imageKeys = [await uploadPhoto(merchant), await uploadPhoto(merchant)];
  const product = await publishProduct(merchant, { title: 'Dash camera', imageKeys });
  const page = await openApp({ account: customer });
  await openOffer(page, product.title);
  await expect(getText(page, '1 / 2')).toBeVisible();

  await page.getByRole('img', { name: 'Photo 1 of 2' }).hover();
  await page.mouse.wheel(page.viewportSize().width, 0);

  await expect(getText(page, '2 / 2')).toBeVisible();
});

test('a product delisted since the list loaded says so', async ({ testServer, openApp }) => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer });
  await page.route(`**/products/${product.id}`, async (route) => {
    await expectSuccess(merchant.api.post(`/merchant/products/${product.id}/delist`));
    await route.continue();
  });

  await openOffer(page, product.title);

  await expect(getText(page, 'No longer available')).toBeVisible();
  await expect(getButton(page, 'Order')).toBeHidden();
});

test('offline, a product’s page opens from its list row', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer });
  await getButton(page, 'Car shops').click();
  await expect(getOfferRow(page, product.title)).toBeVisible();
  await disconnectServer(page, testServer);

  await getOfferRow(page, product.title).click();

  await expect(getText(page, 'Offline', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: product.title })).toBeVisible();
});

test('Claim coupon claims it and offers the shop’s products', async ({ testServer, openApp }) => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  const coupon = await publishCoupon(merchant);
  const page = await openApp({ account: customer });
  await openOffer(page, coupon.title);

  await getButton(page, 'Claim coupon').click();

  await expect(getText(page, product.title)).toBeVisible();
  expect(await listIds(customer, '/me/coupons')).toHaveLength(1);
});

test('a held coupon is used without a second claim', async ({ testServer, openApp }) => {
  const fixture = await createOrderFixture(testServer);
  const claim = await claimNewCoupon(fixture, { perUserLimit: 2 });
  const page = await openApp({ account: fixture.customer });
  await openOffer(page, claim.title);

  await getButton(page, 'Use coupon').click();

  await expect(getText(page, fixture.product.title)).toBeVisible();
  expect(await listIds(fixture.customer, '/me/coupons')).toEqual([claim.id]);
});

test('Back returns through the shop to the first product', async ({ testServer, openApp }) => {
  const { merchant, customer, product } = await createOrderFixture(testServer);
  await publishProduct(merchant, { title: 'Oil change' });
  const page = await openApp({ account: customer });
  await openOffer(page, product.title);
  await getButton(page, /^Bayside Car Care/).click();
  await getOfferRow(page, 'Oil change').click();

  await getButton(page, 'Back').click();
  await expect(getByTestId(page, 'shop-figures')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('heading', { name: product.title })).toBeVisible();
});

test('the shop card of a product opened from its shop returns to that screen', async ({
  testServer,
  openApp,
}) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer });
  await getBottomTab(page, 'Shops').click();
  await getByTestId(page, 'shop-row').click();
  await getOfferRow(page, product.title).click();

  await getButton(page, /^Bayside Car Care/).click();
  await getButton(page, 'Back').click();

  await expect(getByTestId(page, 'shop-row')).toBeVisible();
});

test('the chosen car stays chosen for the shop’s other services', async ({
  testServer,
  openApp,
}) => {
  const { merchant, customer, product } = await createOrderFixture(testServer, { kind: 'vehicle' });
  await publishProduct(merchant, { kind: 'vehicle', title: 'Oil change' });
  await createCar(customer);
  await createCar(customer, { plate: '粤BD12345', brand: 'BYD', model: 'Dolphin' });
  const page = await openApp({ account: customer });
  await openOffer(page, product.title, 'Vehicle services');
  await getButton(page, /Toyota Corolla/).click();
  await getDialog(page)
    .getByRole('radio', { name: /BYD Dolphin/ })
    .click();

  await getButton(page, /^Bayside Car Care/).click();
  await getOfferRow(page, 'Oil change').click();

  await expect(getButton(page, /BYD Dolphin/)).toBeVisible();
});

test('a validity that spans two years states both', async ({ testServer, openApp }) => {
  const { merchant, customer } = await createOrderFixture(testServer);
  const year = Number(getChinaDate(Date.now()).slice(0, 4));
  const validity = { validFrom: `${year - 1}-12-08`, validTo: `${year}-12-31` };
  const coupon = await publishCoupon(merchant, validity);
  const page = await openApp({ account: customer });

  await openOffer(page, coupon.title);

  await expect(getText(page, `8 Dec ${year - 1} – 31 Dec ${year}`)).toBeVisible();
});
