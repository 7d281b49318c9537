import { expectSuccess } from '../support/apiClient.js';
import { delistProduct, placeOrder, updateProduct } from '../support/factories.js';
import { publishFavoriteProduct, saveFavorite } from '../support/favoriteFactories.js';
import { createOrderFixture, resubmitShop } from '../support/orderFixtures.js';
import { expect, test } from './support/fixtures.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getDialog,
  getText,
  getToast,
} from './support/locators.js';

const PRODUCT_FAVORITE_URL = '**/favorites/product/*';

/** Returns an order fixture whose product is the customer's favorite. */
async function createFavoriteFixture(testServer, productOverrides) {
  const fixture = await createOrderFixture(testServer, productOverrides);
  await saveFavorite(fixture.customer, 'product', fixture.product);
  return fixture;
}

async function openFavorites(openApp, customer) {
  const page = await openApp({ account: customer });
  await getBottomTab(page, 'Me').click();
  await getButton(page, /Favorites/).click();
  return page;
}

async function reopenFavorites(page) {
  await getButton(page, 'Back').click();
  await getButton(page, /Favorites/).click();
}

async function openFavoriteProduct(openApp, { customer, product }) {
  const page = await openFavorites(openApp, customer);
  await getText(page, product.title).click();
  await expect(getText(page, product.description)).toBeVisible();
  return page;
}

test('Acceptance 9: delisted favorite', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createFavoriteFixture(testServer);
  const page = await openFavorites(openApp, customer);
  const row = getByTestId(page, 'offer-row');
  await expect(row.getByText(product.title)).toHaveCSS('color', 'rgb(27, 27, 31)');

  await delistProduct(merchant, product);
  await reopenFavorites(page);
  await expect(row).toContainText('No longer available');
  await expect(row.getByText(product.title)).toHaveCSS('color', 'rgb(98, 98, 107)');
});

test('a favorite returns when its product is published again', async ({ testServer, openApp }) => {
  const { customer, merchant, product } = await createFavoriteFixture(testServer);
  await delistProduct(merchant, product);
  const page = await openFavorites(openApp, customer);
  await expect(getButton(page, /Hand wash and wax/)).toBeDisabled();

  await expectSuccess(merchant.api.post(`/merchant/products/${product.id}/publish`));
  await reopenFavorites(page);
  await expect(getButton(page, /Hand wash and wax/)).toBeEnabled();
});

test('a sold-out favorite is marked', async ({ testServer, openApp }) => {
  const { customer, product } = await createFavoriteFixture(testServer, { stock: 1 });
  await placeOrder(customer, product);

  const page = await openFavorites(openApp, customer);
  await expect(getByTestId(page, 'offer-row')).toContainText('Sold out');
});

test('a hidden shop is marked as no longer available', async ({ testServer, openApp }) => {
  const { customer, merchant } = await createOrderFixture(testServer);
  await saveFavorite(customer, 'shop', merchant.shop);
  await resubmitShop(merchant);

  const page = await openFavorites(openApp, customer);
  await page.getByRole('tab', { name: 'Shops 1' }).click();
  await expect(getByTestId(page, 'shop-row')).toContainText('No longer available');
});

test('Undo restores the saved price and the position', async ({ testServer, openApp }) => {
  const fixture = await createFavoriteFixture(testServer);
  await publishFavoriteProduct(fixture, { title: 'Oil change' });
  await updateProduct(fixture.merchant, fixture.product, { priceCents: 8000 });
  const page = await openFavorites(openApp, fixture.customer);
  const rows = getByTestId(page, 'offer-row');

  await getButton(rows.filter({ hasText: fixture.product.title }), 'Remove from favorites').click();
  await expect(rows).toHaveText([/Oil change/]);
  await getButton(getToast(page), 'Undo').click();
  await expect(rows).toHaveText([/Oil change/, /Hand wash and wax.*Price down ¥20\.00/]);
});

test('Undo on the product screen restores the saved price too', async ({ testServer, openApp }) => {
  const fixture = await createFavoriteFixture(testServer);
  await updateProduct(fixture.merchant, fixture.product, { priceCents: 8000 });
  const page = await openFavoriteProduct(openApp, fixture);

  const saveResponse = page.waitForResponse((response) => response.request().method() === 'PUT');
  await getButton(page, 'Remove from favorites').click();
  await getButton(getToast(page), 'Undo').click();
  expect(await (await saveResponse).json()).toMatchObject({ savedPriceCents: 10_000 });
});

test('the heart answers before the server, and the last of several taps wins', async ({
  testServer,
  openApp,
}) => {
  const fixture = await createFavoriteFixture(testServer);
  const page = await openFavoriteProduct(openApp, fixture);
  const heldRoutes = [];
  await page.route(PRODUCT_FAVORITE_URL, (route) => heldRoutes.push(route));

  await getButton(page, 'Remove from favorites').click();
  await getButton(page, 'Save to favorites').click();
  await getButton(page, 'Remove from favorites').click();
  for (const method of ['DELETE', 'PUT', 'DELETE']) {
    await expect.poll(() => heldRoutes.map((route) => route.request().method())).toEqual([method]);
    await expect(getButton(page, 'Save to favorites')).toBeVisible();
    await heldRoutes.pop().continue();
  }

  await getButton(page, 'Back').click();
  await expect(getText(page, 'No saved offers')).toBeVisible();
  await expect
    .poll(async () => (await fixture.customer.api.get('/favorites')).body.items)
    .toEqual([]);
});

test('a refused save turns the heart back, with a message', async ({ testServer, openApp }) => {
  const fixture = await createFavoriteFixture(testServer);
  const page = await openFavoriteProduct(openApp, fixture);
  await getButton(page, 'Remove from favorites').click();
  await delistProduct(fixture.merchant, fixture.product);

  await getButton(page, 'Save to favorites').click();
  await expect(getToast(page)).toContainText('no longer available');
  await expect(getButton(page, 'Save to favorites')).toBeVisible();
});

test('a failed removal brings the row back, with a message', async ({ testServer, openApp }) => {
  const { customer, product } = await createFavoriteFixture(testServer);
  const page = await openFavorites(openApp, customer);
  await page.route(PRODUCT_FAVORITE_URL, (route) => route.abort());

  await getButton(page, 'Remove from favorites').click();
  await expect(getToast(page)).toContainText('No connection');
  await expect(getByTestId(page, 'offer-row')).toContainText(product.title);
});

test('one action clears the unavailable favorites', async ({ testServer, openApp }) => {
  const fixture = await createFavoriteFixture(testServer);
  for (const title of ['Oil change', 'Brake check']) {
    await delistProduct(fixture.merchant, await publishFavoriteProduct(fixture, { title }));
  }
  const page = await openFavorites(openApp, fixture.customer);

  await getButton(page, 'Clear').click();
  await getButton(getDialog(page), 'Clear').click();
  await expect(getByTestId(page, 'offer-row')).toHaveText([/Hand wash and wax/]);
});
