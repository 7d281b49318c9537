import { generatePhone, TEST_PASSWORD } from '../../support/factories.js';
import { expect } from '../support/fixtures.js';
import { getBottomTab, getButton, getDialog, getInput, getToast } from '../support/locators.js';

export async function enterSmsCode(page, testServer, phone) {
  await getInput(page, 'Phone number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(getToast(page)).toContainText('Code sent');
  await getInput(page, 'SMS code').fill(testServer.sms.getLatestCode(phone));
}

/** Registers from Welcome. `editionTitle` is 'Customer' or 'Merchant'. */
export async function registerInApp(page, testServer, editionTitle) {
  await getButton(page, new RegExp(`^${editionTitle}`)).click();
  await getButton(page, 'New here? Register').click();
  await enterSmsCode(page, testServer, generatePhone());
  await getInput(page, 'Password').fill(TEST_PASSWORD);
  await getButton(page, 'Create account').click();
}

export async function signInInApp(page, phone, password = TEST_PASSWORD) {
  await getInput(page, 'Phone number').fill(phone);
  await getInput(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
}

export async function openMeMenuItem(page, title) {
  await getBottomTab(page, 'Me').click();
  await getButton(page, new RegExp(`^${title}`)).click();
}

export async function signOutInApp(page) {
  await openMeMenuItem(page, 'Sign out');
  await getButton(getDialog(page), 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
}
