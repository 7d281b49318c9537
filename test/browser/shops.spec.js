import { formatCoordinates } from '@milepost/rules/coordinates';
import { findCity } from '@milepost/rules/regions';
import { registerApprovedMerchant, SHENZHEN_CODE } from '../support/factories.js';
import { insertCustomer } from '../support/orderFixtures.js';
import { chooseCity, getCityPickerHeading } from './steps/city.js';
import { createReviewedShop, getShopRows, openShops } from './steps/shops.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getText } from './support/locators.js';
import { disconnectServer } from './support/network.js';

// These are 1.1 km, 19.5 km and 20.5 km from the test device.
const NEAR_SHOP = { name: 'Keyuan Auto Repair', lat: 22.55, lng: 113.95 };
const EDGE_SHOP = { name: 'Luohu Tyre House', lat: 22.54, lng: 114.14 };
const FAR_SHOP = { name: 'Liantang Car Wash', lat: 22.54, lng: 114.15 };

async function createShopsAndCustomer(testServer, shops) {
  for (const shop of shops) await registerApprovedMerchant(testServer, shop);
  return insertCustomer(testServer);
}

test('Acceptance 10: location denied', async ({ testServer, openApp }) => {
  const account = await createShopsAndCustomer(testServer, [NEAR_SHOP, FAR_SHOP]);
  const page = await openApp({ account, position: null });
  // Home asks first. Leaving its picker unanswered shows that Shops asks too.
  await getButton(page, 'Back').click();
  await getBottomTab(page, 'Shops').click();

  await expect(getCityPickerHeading(page)).toBeVisible();
  await chooseCity(page, 'Shenzhen');
  await expect(getByTestId(page, 'map')).toContainText(
    `Center: ${formatCoordinates(findCity(SHENZHEN_CODE))}`,
  );
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(getShopRows(page)).toHaveCount(2);
  await expect(getText(page, /\d k?m\b/)).toHaveCount(0);
});

test('the map and the list hold the shops within 20 km', async ({ testServer, openApp }) => {
  const account = await createShopsAndCustomer(testServer, [NEAR_SHOP, FAR_SHOP, EDGE_SHOP]);
  const page = await openShops(openApp, { account });

  await expect(getByTestId(page, 'map').getByRole('button')).toHaveText([/Keyuan/, /Luohu/]);
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(getShopRows(page)).toHaveText([/Keyuan.*1\.1 km/, /Luohu.*19\.5 km/]);
});

test('a marker leads to its shop', async ({ testServer, openApp }) => {
  const account = await createShopsAndCustomer(testServer, [NEAR_SHOP, EDGE_SHOP]);
  const page = await openShops(openApp, { account, mapType: 'drawn' });

  await getButton(page, EDGE_SHOP.name).click();
  await getShopRows(page).click();
  await expect(page.getByRole('heading', { name: EDGE_SHOP.name })).toBeVisible();
});

test('with no shop within 20 km, the whole city is shown', async ({ testServer, openApp }) => {
  const account = await createShopsAndCustomer(testServer, [FAR_SHOP]);
  const page = await openShops(openApp, { account });

  await expect(getText(page, 'No shops within 20 km of you')).toBeVisible();
  await expect(getShopRows(page)).toHaveText([/Liantang.*20\.5 km/]);
});

test('a build without a map opens on the list', async ({ testServer, openApp }) => {
  const account = await createShopsAndCustomer(testServer, [NEAR_SHOP, EDGE_SHOP]);
  const page = await openShops(openApp, { account, mapType: 'none' });

  await expect(getShopRows(page)).toHaveCount(2);
  await expect(page.getByRole('tab', { name: 'Map' })).toHaveCount(0);
});

test('the list request names only the city', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await insertCustomer(testServer) });
  const requestPromise = page.waitForRequest(/\/shops\?/);
  await getBottomTab(page, 'Shops').click();

  const request = await requestPromise;
  expect(new URL(request.url()).search).toBe(`?city=${SHENZHEN_CODE}`);
  expect(await request.headerValue('authorization')).toBeNull();
});

test('a listed shop opens offline after a restart', async ({ testServer, openApp }) => {
  const account = await createShopsAndCustomer(testServer, [NEAR_SHOP]);
  const page = await openShops(openApp, { account });
  await expect(getShopRows(page)).toHaveCount(1);

  await disconnectServer(page, testServer);
  await page.reload();
  await getBottomTab(page, 'Shops').click();
  await getShopRows(page).click();
  await expect(getButton(page, `Call ${NEAR_SHOP.name}`)).toBeVisible();
});

test('Shop detail shows the rating, offers and reviews', async ({ testServer, openApp }) => {
  const { customer } = await createReviewedShop(testServer);
  const page = await openShops(openApp, { account: customer });
  await getShopRows(page).click();

  await expect(getByTestId(page, 'shop-figures')).toContainText('4.0');
  await expect(getText(page, 'Hand wash and wax')).toBeVisible();
  await page.getByRole('tab', { name: 'Reviews' }).click();
  await expect(getText(page, 'Phone ending 21')).toBeVisible();
});

test('Back stays on screen when Shop detail is scrolled', async ({ testServer, openApp }) => {
  const { customer } = await createReviewedShop(testServer);
  const page = await openShops(openApp, {
    account: customer,
    viewport: { width: 320, height: 480 },
  });
  await getShopRows(page).click();

  await getByTestId(page, 'offer-row').scrollIntoViewIfNeeded();

  await expect(page.getByRole('heading', { name: 'Shop details' })).toBeVisible();
  await expect(getButton(page, 'Back')).toBeInViewport();
});
