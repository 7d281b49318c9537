// Remakes docs/screenshots from the release web build and the demo data.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createDeviceContext } from '@milepost/test/browser/support/device';
import { getBottomTab, getButton, getByTestId } from '@milepost/test/browser/support/locators';
import { getChromiumLaunchOptions } from '@milepost/test/support/chromium';
import { startTestServer } from '@milepost/test/support/testServer';
import { serveWebBuild } from '@milepost/test/support/webBuild';
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { seedDemoData } from '../demo/seedDemoData.js';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/screenshots');
const SETTLE_MS = 1500;

async function captureScreen(page) {
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function* visitOrdering(page) {
  yield captureScreen(page);
  await getButton(page, 'Vehicle services').click();
  yield captureScreen(page);
  await getButton(page, /^Hand wash and wax Bayside/).click();
  yield captureScreen(page);
  await getButton(page, 'Order').click();
  yield captureScreen(page);
}

async function* visitRecords(page) {
  await getBottomTab(page, 'Orders').click();
  yield captureScreen(page);
  await getButton(page, 'Show code').click();
  yield captureScreen(page);
  await getButton(page, 'Back').click();
  await getBottomTab(page, 'Me').click();
  await getButton(page, 'Favorites').click();
  yield captureScreen(page);
  await getButton(page, 'Back').click();
  await getButton(page, 'My cars').click();
  await getByTestId(page, 'record-card').filter({ hasText: 'Default' }).click();
  yield captureScreen(page);
}

async function* visitMerchant(page) {
  await page.getByRole('tab', { name: '30 days' }).click();
  yield captureScreen(page);
  for (const tabName of ['Orders', 'Catalog', 'Shop']) {
    await getBottomTab(page, tabName).click();
    yield captureScreen(page);
  }
}

const webBuild = await serveWebBuild();
const testServer = await startTestServer();
const browser = await chromium.launch(getChromiumLaunchOptions());

/** Saves the screens that `visitScreens` yields side by side, as `fileName`. */
async function saveScreenRow(fileName, account, visitScreens) {
  const context = await createDeviceContext(browser, {
    serverUrl: testServer.url,
    account,
    reducedMotion: 'reduce',
    deviceScaleFactor: 1.5,
  });
  const page = await context.newPage();
  await page.goto(webBuild.url);
  await page.getByTestId('tab-bar').waitFor();

  const screenshots = [];
  for await (const screenshot of visitScreens(page)) screenshots.push(screenshot);
  await sharp(screenshots, {
    join: { across: screenshots.length, shim: 24, background: '#dedee3' },
  })
    .webp({ quality: 90 })
    .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  await context.close();
}

try {
  const { customer, merchant } = await seedDemoData(testServer);
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await saveScreenRow('ordering.webp', customer, visitOrdering);
  await saveScreenRow('records.webp', customer, visitRecords);
  await saveScreenRow('merchant.webp', merchant, visitMerchant);
} finally {
  await browser.close();
  await Promise.all([testServer.stopServer(), webBuild.stopServer()]);
}
