import { test as baseTest, expect } from '@playwright/test';
import { startTestServer } from '../../support/testServer.js';
import { createDeviceContext } from './device.js';

// Chromium logs each refused request; react-native-web logs react-native-modal's use of BackHandler.
const THIRD_PARTY_LOG_PATTERN = /^(Failed to load resource|BackHandler is not supported on web)/;

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async testServer({}, provideFixture) {
    const testServer = await startTestServer();
    await provideFixture(testServer);
    await testServer.stopServer();
  },

  /**
   * `openApp(options)` opens the app on a new device and returns its page; see createDeviceContext.
   * The test fails if the app throws or logs an error.
   */
  async openApp({ browser, testServer }, provideFixture) {
    const contexts = [];
    const errorMessages = [];

    await provideFixture(async (options) => {
      const context = await createDeviceContext(browser, { serverUrl: testServer.url, ...options });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => errorMessages.push(error.stack));
      page.on('console', (message) => {
        if (message.type() === 'error' && !THIRD_PARTY_LOG_PATTERN.test(message.text())) {
          errorMessages.push(message.text());
        }
      });
      await page.goto(process.env.TEST_APP_URL);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(errorMessages).toEqual([]);
  },
});

export { expect };
