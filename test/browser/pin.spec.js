import { parseCoordinates } from '@milepost/rules/coordinates';
import { SHENZHEN_POSITION } from '../support/factories.js';
import { insertCustomer } from '../support/orderFixtures.js';
import { openAddressPinSheet } from './steps/pin.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getByTestId, getInput, getToast } from './support/locators.js';

async function startPinSheet(testServer, openApp, options) {
  const page = await openApp({ account: await insertCustomer(testServer), ...options });
  await openAddressPinSheet(page);
  return page;
}

test('without a map, a pin comes from the current position', async ({ testServer, openApp }) => {
  const page = await startPinSheet(testServer, openApp, { mapType: 'none' });
  await getButton(page, 'Use my current position').click();
  await expect(getInput(page, 'Coordinates')).toHaveValue('22.54000, 113.95000');
});

test('without a map, pasted mainland coordinates are converted', async ({
  testServer,
  openApp,
}) => {
  const page = await startPinSheet(testServer, openApp, { mapType: 'none' });
  await getInput(page, 'Coordinates').fill('116.404，39.915');
  await page.getByRole('tab', { name: 'Amap or Tencent' }).click();
  await getButton(page, 'Save pin').click();
  await expect(getButton(page, /39\.9136\d, 116\.3977\d$/)).toBeVisible();
});

test('an unavailable position suggests pasting coordinates', async ({ testServer, openApp }) => {
  const page = await startPinSheet(testServer, openApp, { mapType: 'none' });
  await page.context().clearPermissions();
  await getButton(page, 'Use my current position').click();
  await expect(getToast(page)).toContainText('or paste coordinates');
});

test('a tap on the map moves the pin', async ({ testServer, openApp }) => {
  const page = await startPinSheet(testServer, openApp, { mapType: 'drawn' });
  await getInput(page, 'Coordinates').fill('22.54, 113.95');
  await getByTestId(page, 'map').click({ position: { x: 40, y: 40 } });

  await expect(getInput(page, 'Coordinates')).not.toHaveValue('22.54, 113.95');
  const pin = parseCoordinates(await getInput(page, 'Coordinates').inputValue());
  expect(pin.lat - SHENZHEN_POSITION.lat).toBeCloseTo(0.007, 2);
  expect(pin.lng - SHENZHEN_POSITION.lng).toBeCloseTo(-0.016, 2);
});
