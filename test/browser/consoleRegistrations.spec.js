import { getChinaDate, getChinaTime } from '@milepost/rules/chinaTime';
import { createApiClient, expectSuccess } from '../support/apiClient.js';
import {
  registerAccount,
  registerApprovedMerchant,
  signInAdministrator,
  submitShop,
} from '../support/factories.js';
import {
  approveRegistration,
  openRegistration,
  signInToConsole,
  submitConsoleSignIn,
} from './steps/console.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getDialog } from './support/locators.js';
import { disconnectServer, reconnectServer } from './support/network.js';

test.use({ timezoneId: 'America/Los_Angeles' });

async function openQueue(page, testServer) {
  const merchant = await registerAccount(testServer, 'merchant');
  const shop = await submitShop(merchant);
  const administrator = await signInAdministrator(testServer);
  await signInToConsole(page, testServer, administrator);
  const readShop = () => expectSuccess(administrator.api.get(`/admin/shops/${shop.id}`));
  return { merchant, shop, administrator, readShop };
}

test('a wrong password is refused', async ({ page, testServer }) => {
  const { username } = await signInAdministrator(testServer);
  await page.goto(`${testServer.url}/admin`);
  await submitConsoleSignIn(page, { username, password: 'wrong4horse' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
});

test('signing out ends the session on the server', async ({ page, testServer }) => {
  const signInResponse = page.waitForResponse('**/admin/sign-in');
  await signInToConsole(page, testServer, await signInAdministrator(testServer));
  const { accessToken } = await (await signInResponse).json();

  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect((await createApiClient(testServer.url, accessToken).get('/admin/shops')).status).toBe(401);
});

test('an approval is listed with who decided and when', async ({ page, testServer }) => {
  const { shop, administrator, readShop } = await openQueue(page, testServer);
  await approveRegistration(page, shop.name);

  const [{ status, decidedAt }] = (await readShop()).decisions;
  expect(status).toBe('Approved');
  await expect(page.getByRole('article').getByRole('listitem')).toContainText(
    `${administrator.username} · ${getChinaDate(decidedAt)} ${getChinaTime(decidedAt)}`,
  );
  await expect(page.getByText('Nothing to review')).toBeVisible();
});

test('a rejection needs a reason', async ({ page, testServer }) => {
  const { shop, readShop } = await openQueue(page, testServer);
  await openRegistration(page, shop.name);
  await getButton(page, 'Reject').click();
  await getButton(getDialog(page), 'Reject').click();
  await expect(page.getByLabel('Reason')).toHaveAttribute('aria-invalid', 'true');

  await page.getByLabel('Reason').fill('The photo is blurred');
  await getButton(getDialog(page), 'Reject').click();
  await expect(getDialog(page)).toBeHidden();
  expect(await readShop()).toMatchObject({
    status: 'Rejected',
    rejectReason: 'The photo is blurred',
  });
});

test('a stale version is refused and reloaded', async ({ page, testServer }) => {
  const { merchant, shop, readShop } = await openQueue(page, testServer);
  await openRegistration(page, shop.name);
  await expectSuccess(merchant.api.patch('/merchant/shop', { name: 'Renamed Car Care' }));

  await getButton(page, 'Approve').click();
  await expect(page.getByRole('alert')).toContainText('This shop changed after you opened it');
  await expect(page.getByRole('heading', { name: 'Renamed Car Care' })).toBeVisible();
  expect((await readShop()).status).toBe('Submitted');
  await approveRegistration(page, 'Renamed Car Care');
});

test('a licence number in use by another shop is flagged', async ({ page, testServer }) => {
  await registerApprovedMerchant(testServer, { name: 'First Holder' });
  const { shop } = await openQueue(page, testServer);
  await openRegistration(page, shop.name);
  await expect(page.getByText('Another shop has the same licence number')).toBeVisible();
});

test('the private licence photo opens under its number', async ({ page, testServer }) => {
  const { shop } = await openQueue(page, testServer);
  await openRegistration(page, shop.name);
  await getButton(page, 'Business licence').click();
  await expect(page.getByRole('dialog')).toHaveAccessibleName(/^Business licence · \w{18}$/);
  await expect(getDialog(page).getByRole('img')).toHaveJSProperty('naturalWidth', 64);
});

test('a list that failed to load can be retried', async ({ page, testServer }) => {
  await signInToConsole(page, testServer, await signInAdministrator(testServer));
  await disconnectServer(page, testServer);
  await page.getByRole('link', { name: 'Approved' }).click();
  await expect(page.getByRole('alert')).toContainText('Can’t reach the server');

  await reconnectServer(page, testServer);
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No approved shops')).toBeVisible();
});
