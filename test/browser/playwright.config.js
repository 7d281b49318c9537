import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from '../support/chromium.js';

export default defineConfig({
  globalSetup: './support/globalSetup.js',
  outputDir: '../.output/results',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // A shared CI machine can stall for seconds. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
