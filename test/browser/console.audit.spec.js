import path from 'node:path';
import { expectSuccess } from '../support/apiClient.js';
import {
  publishCoupon,
  publishProduct,
  registerAccount,
  registerApprovedMerchant,
  signInAdministrator,
  submitShop,
  uploadPhoto,
} from '../support/factories.js';
import {
  DESKTOP_VIEWPORT,
  openNewsList,
  openRegistration,
  submitConsoleSignIn,
} from './steps/console.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getDialog } from './support/locators.js';
import { findSeriousAxeViolations, SCREENSHOT_DIRECTORY } from './support/screenAudit.js';

const UNTRANSLATED_PATTERN = /\b[a-z]\w+\.[a-zA-Z]|\{\{|undefined/;

test.use({ viewport: DESKTOP_VIEWPORT });

async function seedConsole(testServer) {
  const administrator = await signInAdministrator(testServer);
  const approvedMerchant = await registerApprovedMerchant(testServer);
  await publishProduct(approvedMerchant);
  await publishCoupon(approvedMerchant);
  for (const name of [
    'Keyuan Auto Repair',
    'Shenzhen Bay International Automobile Maintenance and Detailing Centre',
  ]) {
    const merchant = await registerAccount(testServer, 'merchant');
    await submitShop(merchant, { name, photoKeys: [await uploadPhoto(merchant)] });
  }
  for (const coverKey of [null, await uploadPhoto(administrator)]) {
    const news = {
      title: 'Free 12-point check',
      body: 'Before the holiday drive. '.repeat(20),
      coverKey,
    };
    await expectSuccess(administrator.api.post('/admin/news', news));
  }
  return administrator;
}

async function auditVariant(page, fileName) {
  await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `console-${fileName}.png`) });
  expect.soft(await findSeriousAxeViolations(page), fileName).toEqual([]);
  expect.soft(await page.locator('body').innerText(), fileName).not.toMatch(UNTRANSLATED_PATTERN);
}

async function auditPage(page, pageName) {
  await auditVariant(page, `${pageName}-en-light`);
  await getButton(page, '简体中文').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page).toHaveTitle('驿程管理后台');
  await auditVariant(page, `${pageName}-zh-dark`);
  await getButton(page, 'English').click();
  await page.emulateMedia({ colorScheme: 'light' });
}

test('Console', async ({ page, testServer }) => {
  const administrator = await seedConsole(testServer);
  await page.goto(`${testServer.url}/admin`);
  await getButton(page, 'Sign in').waitFor();
  await auditPage(page, 'sign-in');

  await submitConsoleSignIn(page, administrator);
  await openRegistration(page, 'Keyuan Auto Repair');
  await getButton(page, 'Business licence').waitFor();
  await auditPage(page, 'registration');
  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('The licence photo is blurred');
  await auditVariant(page, 'reject-en-light');
  await getButton(getDialog(page), 'Reject').click();
  await expect(getDialog(page)).toBeHidden();
  await auditVariant(page, 'rejected-en-light');

  await openNewsList(page);
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await auditPage(page, 'news');
  await page.getByRole('link', { name: 'Edit' }).first().click();
  await page.getByRole('radio', { name: 'Offer' }).check();
  await expect(page.getByRole('listitem')).toHaveCount(2);
  await auditPage(page, 'news-form');
  expect(await page.pageErrors()).toEqual([]);
});
