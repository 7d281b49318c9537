import { createOrderFixture, insertCustomer } from '../support/orderFixtures.js';
import { chooseCity, getCityPickerHeading } from './steps/city.js';
import { getOfferRow } from './steps/offers.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getText } from './support/locators.js';

const BEIJING_POSITION = { lat: 39.91, lng: 116.4 };
const LONDON_POSITION = { lat: 51.51, lng: -0.13 };

function getCityButton(page, cityName) {
  return getButton(page, `${cityName}, change city`);
}

test('a dismissed picker opens again on Shops', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await insertCustomer(testServer), position: null });
  await expect(getCityPickerHeading(page)).toBeVisible();
  await getButton(page, 'Back').click();

  await getBottomTab(page, 'Shops').click();

  await expect(getCityPickerHeading(page)).toBeVisible();
});

test('offers have no distances when location is denied', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer, position: null });
  await chooseCity(page, 'Shenzhen');

  await getButton(page, 'Car shops').click();

  await expect(getOfferRow(page, product.title)).toContainText('No reviews yet¥100.00');
  await expect(page.getByRole('tab', { name: 'Nearest' })).toBeHidden();
});

test('a position far from every town opens the picker', async ({ testServer, openApp }) => {
  const account = await insertCustomer(testServer);
  const page = await openApp({ account, position: LONDON_POSITION });
  await expect(getCityPickerHeading(page)).toBeVisible();
});

test('a fix that never arrives times out', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await insertCustomer(testServer) });
  await getCityButton(page, 'Shenzhen').click();
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });

  await getButton(page, 'Use my location').click();

  await expect(getText(page, 'Couldn’t find your position')).toBeVisible();
});

test('a manual choice outlasts a restart in another city', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer, position: BEIJING_POSITION });
  await getCityButton(page, 'Beijing').click();
  await chooseCity(page, 'Shenzhen');
  await expect(getCityButton(page, 'Shenzhen')).toBeVisible();

  await page.reload();

  await getButton(page, 'Car shops').click();
  await expect(getOfferRow(page, product.title)).toContainText('1,945 km');
});

test('Use my location replaces a manual choice', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await insertCustomer(testServer) });
  await getCityButton(page, 'Shenzhen').click();
  await chooseCity(page, 'Chengdu');
  await getCityButton(page, 'Chengdu').click();

  await getButton(page, 'Use my location').click();

  await expect(getCityButton(page, 'Shenzhen')).toBeVisible();
});

test('the picker lists the cities with shops first', async ({ testServer, openApp }) => {
  const { customer } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer, position: null });
  await expect(page.getByRole('radio', { name: 'Shenzhen Guangdong · 1 shop' })).toBeInViewport();
});

test('Home leads from a city without shops to one with shops', async ({ testServer, openApp }) => {
  const { customer } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer, position: BEIJING_POSITION });
  await expect(getText(page, 'No shops in Beijing yet')).toBeVisible();

  await getButton(page, 'Shenzhen 1 shop').click();

  await expect(getCityButton(page, 'Shenzhen')).toBeVisible();
  await expect(getText(page, 'No shops in')).toBeHidden();
});

test('the position never reaches storage', async ({ testServer, openApp }) => {
  const { customer, product } = await createOrderFixture(testServer);
  const page = await openApp({ account: customer, position: { lat: 22.61234, lng: 114.04321 } });
  await getButton(page, 'Car shops').click();
  await expect(getOfferRow(page, product.title)).toContainText('km');

  const storedText = await page.evaluate(() => JSON.stringify(localStorage));

  expect(storedText).toContain(product.title);
  expect(storedText).not.toMatch(/22\.6123|114\.04/);
});
