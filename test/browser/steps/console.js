import { expect } from '../support/fixtures.js';
import { getButton } from '../support/locators.js';

export const DESKTOP_VIEWPORT = { width: 1366, height: 860 };

export async function submitConsoleSignIn(page, { username, password }) {
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password').fill(password);
  await getButton(page, 'Sign in').click();
}

/** Opens the console in `page`, such as Playwright's own fixture, and signs `administrator` in. */
export async function signInToConsole(page, testServer, administrator) {
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await page.goto(`${testServer.url}/admin`);
  await submitConsoleSignIn(page, administrator);
  await expect(getButton(page, 'Sign out')).toBeVisible();
}

export async function openRegistration(page, shopName) {
  await page.getByRole('link', { name: shopName }).click();
  await expect(page.getByRole('heading', { name: shopName })).toBeVisible();
}

export async function approveRegistration(page, shopName) {
  await openRegistration(page, shopName);
  await getButton(page, 'Approve').click();
  await expect(getButton(page, 'Take off the network')).toBeVisible();
}

export function openNewsList(page) {
  return page.getByRole('link', { name: 'Activity news' }).click();
}
