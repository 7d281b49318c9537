import { expectSuccess } from '../support/apiClient.js';
import {
  createCar,
  placeOrder,
  publishProduct,
  registerApprovedMerchant,
  registerCustomer,
} from '../support/factories.js';
import { openMeMenuItem, signInInApp, signOutInApp } from './steps/account.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getInput, getText } from './support/locators.js';
import { disconnectServer, reconnectServer } from './support/network.js';

const DISPLAYED_PLATE = '粤B·12345';

async function registerCarOwner(testServer) {
  const customer = await registerCustomer(testServer);
  await createCar(customer);
  return customer;
}

function getOfflineBanner(page) {
  return getText(page, 'Offline', { exact: true });
}

function readDeviceStorage(page) {
  return page.evaluate(() => JSON.stringify({ ...localStorage }));
}

test('after a failed refetch and an offline restart, the last good list shows', async ({
  testServer,
  openApp,
}) => {
  const page = await openApp({ account: await registerCarOwner(testServer) });
  await expect.poll(() => readDeviceStorage(page)).toContain('粤B12345');
  await page.route(/\/api\/v1\/cars\?/, (route) =>
    route.fulfill({ status: 500, json: { code: 'INTERNAL_ERROR', message: 'Failed' } }),
  );
  await page.reload();
  await openMeMenuItem(page, 'My cars');
  await expect(getText(page, 'Couldn’t refresh')).toBeVisible();

  await disconnectServer(page, testServer);
  await page.reload();
  await openMeMenuItem(page, 'My cars');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getText(page, DISPLAYED_PLATE)).toBeVisible();
});

test('a form submitted while offline is not sent after reconnecting', async ({
  testServer,
  openApp,
}) => {
  const customer = await registerCustomer(testServer);
  const page = await openApp({ account: customer });
  await openMeMenuItem(page, 'My cars');
  await getButton(page, 'Add a car').click();
  await getInput(page, 'Plate').fill('粤B12345');

  await page.context().setOffline(true);
  await expect(getText(page, 'You’re offline. Reconnect to continue.')).toBeVisible();
  await getButton(page, 'Save').click({ force: true });
  await getInput(page, 'Plate').press('Enter');
  await page.context().setOffline(false);

  await expect(getButton(page, 'Save')).toBeEnabled();
  expect((await expectSuccess(customer.api.get('/cars'))).items).toEqual([]);
});

test('the app goes back online by itself when the server returns', async ({
  testServer,
  openApp,
}) => {
  const customer = await registerCustomer(testServer);
  const page = await openApp({ account: customer });
  await disconnectServer(page, testServer);
  await page.reload();
  await openMeMenuItem(page, 'My cars');
  await expect(getOfflineBanner(page)).toBeVisible();

  await createCar(customer);
  await reconnectServer(page, testServer);

  await expect(getText(page, DISPLAYED_PLATE)).toBeVisible({ timeout: 40_000 });
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('a request without an answer shows loading, then a timeout with a working retry', async ({
  testServer,
  openApp,
}) => {
  const page = await openApp({ account: await registerCustomer(testServer) });
  const favoritesUrl = /\/api\/v1\/favorites\?/;
  await page.route(favoritesUrl, () => {});

  await openMeMenuItem(page, 'Favorites');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await expect(getText(page, 'This is taking too long')).toBeVisible({ timeout: 30_000 });
  await page.unroute(favoritesUrl);
  await getButton(page, 'Retry').click();

  await expect(getText(page, 'No saved offers')).toBeVisible();
});

test('nothing of an account remains after it signs out with a request in flight', async ({
  testServer,
  openApp,
}) => {
  const firstCustomer = await registerCarOwner(testServer);
  const secondCustomer = await registerCustomer(testServer);
  const product = await publishProduct(await registerApprovedMerchant(testServer));
  const order = await placeOrder(firstCustomer, product);
  const draftNote = 'Gate code 7781';
  const privateValues = ['粤B12345', order.id, draftNote, firstCustomer.phone];

  const page = await openApp({ account: firstCustomer });
  await getButton(page, 'Car shops').click();
  await getButton(page, /^Hand wash and wax/).click();
  await getButton(page, 'Order').click();
  await getInput(page, 'Note for the shop').fill(draftNote);
  for (const value of privateValues)
    await expect.poll(() => readDeviceStorage(page)).toContain(value);

  const delayedReplies = [];
  await page.route(
    /\/api\/v1\/cars\?/,
    async (route) => delayedReplies.push({ route, response: await route.fetch() }),
    { times: 1 },
  );
  await page.reload();
  await expect.poll(() => delayedReplies.length).toBe(1);
  await signOutInApp(page);
  await signInInApp(page, secondCustomer.phone);
  await expect(getBottomTab(page, 'Home')).toBeVisible();
  await delayedReplies[0].route.fulfill({ response: delayedReplies[0].response });

  await disconnectServer(page, testServer);
  await page.reload();
  await openMeMenuItem(page, 'My cars');

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getText(page, DISPLAYED_PLATE)).toBeHidden();
  const storedText = await readDeviceStorage(page);
  expect(privateValues.filter((value) => storedText.includes(value))).toEqual([]);
});
