import { createApiClient, expectSuccess } from '../support/apiClient.js';
import { generatePhone, registerCustomer, TEST_PASSWORD } from '../support/factories.js';
import { enterSmsCode, openMeMenuItem, signInInApp, signOutInApp } from './steps/account.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getDialog, getInput, getToast } from './support/locators.js';

const NEW_PASSWORD = 'another5secret';

function requestSignIn(testServer, { phone }, password) {
  return testServer.api.post('/auth/sign-in', { phone, password });
}

async function changePassword(page, currentPassword) {
  await openMeMenuItem(page, 'Change password');
  await getInput(page, 'Current password').fill(currentPassword);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getInput(page, 'Confirm new password').fill(NEW_PASSWORD);
  await getButton(page, 'Change password').click();
}

test('Acceptance 12: password change', async ({ testServer, openApp }) => {
  const customer = await registerCustomer(testServer);
  const page = await openApp({ account: customer });

  await changePassword(page, 'incorrect1');

  await expect(getToast(page)).toContainText('That isn’t your current password');
  expect((await requestSignIn(testServer, customer, NEW_PASSWORD)).status).toBe(400);
  expect((await requestSignIn(testServer, customer, TEST_PASSWORD)).status).toBe(200);
});

test('a password change returns another device to Sign in', async ({ testServer, openApp }) => {
  const customer = await registerCustomer(testServer);
  const otherSession = await expectSuccess(requestSignIn(testServer, customer, TEST_PASSWORD));
  const page = await openApp({ account: customer });

  await changePassword(page, TEST_PASSWORD);
  await expect(getToast(page)).toContainText('Password changed');
  const otherPage = await openApp({ account: otherSession });

  await expect(getButton(otherPage, 'Sign in')).toBeVisible();
  await expect(getBottomTab(page, 'Me')).toBeVisible();
});

test('a wrong SMS code shows the server’s message and keeps the form', async ({
  testServer,
  openApp,
}) => {
  const phone = generatePhone();
  const page = await openApp();
  await getButton(page, /^Customer/).click();
  await getButton(page, 'New here? Register').click();
  await enterSmsCode(page, testServer, phone);
  const wrongCode = testServer.sms.getLatestCode(phone) === '000000' ? '111111' : '000000';

  await getInput(page, 'SMS code').fill(wrongCode);
  await getInput(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();

  await expect(getToast(page)).toContainText('Wrong code');
  await expect(getInput(page, 'Password')).toHaveValue(TEST_PASSWORD);
});

test('sign-in accepts a phone number with +86 and spaces', async ({ testServer, openApp }) => {
  const { phone } = await registerCustomer(testServer);
  const page = await openApp();
  await getButton(page, /^Customer/).click();

  await signInInApp(page, `+86 ${phone.slice(0, 3)} ${phone.slice(3)}`);

  await expect(getBottomTab(page, 'Home')).toBeVisible();
});

test('a forgotten password is reset by SMS code', async ({ testServer, openApp }) => {
  const customer = await registerCustomer(testServer);
  const page = await openApp();
  await getButton(page, /^Customer/).click();
  await getButton(page, 'Forgot your password?').click();

  await enterSmsCode(page, testServer, customer.phone);
  await getInput(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save and sign in').click();

  await expect(getBottomTab(page, 'Home')).toBeVisible();
  expect((await requestSignIn(testServer, customer, NEW_PASSWORD)).status).toBe(200);
});

test('switching edition adds the role, and the choice survives a restart', async ({
  testServer,
  openApp,
}) => {
  const page = await openApp({ account: await registerCustomer(testServer) });

  await openMeMenuItem(page, 'Switch edition');
  await getButton(page, 'Become a merchant').click();
  await expect(getBottomTab(page, 'Dashboard')).toBeVisible();
  await page.reload();

  await expect(getBottomTab(page, 'Dashboard')).toBeVisible();
});

test('the chosen language overrides the device’s', async ({ testServer, openApp }) => {
  const page = await openApp({ account: await registerCustomer(testServer) });

  await openMeMenuItem(page, 'Language');
  await page.getByRole('radio', { name: '简体中文' }).click();

  await expect(getBottomTab(page, '我的')).toBeVisible();
});

test('signing out revokes the session on the server', async ({ testServer, openApp }) => {
  const customer = await registerCustomer(testServer);
  const page = await openApp({ account: customer });

  await signOutInApp(page);

  const api = createApiClient(testServer.url, customer.accessToken);
  await expect.poll(async () => (await api.get('/me')).status).toBe(401);
});

test('a deleted account cannot sign in', async ({ testServer, openApp }) => {
  const customer = await registerCustomer(testServer);
  const page = await openApp({ account: customer });

  await openMeMenuItem(page, 'Delete account');
  await getInput(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Delete account').click();
  await getButton(getDialog(page), 'Delete account').click();
  await signInInApp(page, customer.phone);

  await expect(getToast(page)).toContainText('Wrong phone number or password');
});
