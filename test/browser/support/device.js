import { SHENZHEN_POSITION } from '../../support/factories.js';
import { PERSISTED_STATE_KEY, serializeSignedInState } from '../../support/persistedState.js';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

function initializePage({ testConfig, stateKey, state }) {
  globalThis.milepostTestConfig = testConfig;
  // This script also runs on about:blank, which has no storage, and again on each reload.
  if (state && location.protocol === 'http:' && !localStorage.getItem(stateKey)) {
    localStorage.setItem(stateKey, state);
  }
}

/**
 * Creates a browser context that acts as one phone. `account` signs it in; a null `position` denies
 * the location permission; `mapType` is 'list', 'drawn' or 'none'. Other options go to Playwright.
 */
export async function createDeviceContext(
  browser,
  {
    serverUrl,
    account,
    edition,
    language = 'en',
    position = SHENZHEN_POSITION,
    mapType = 'list',
    ...contextOptions
  },
) {
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    locale: language === 'zh' ? 'zh-CN' : 'en-GB',
    // A zone far from China exposes any date that is computed in the device's zone.
    timezoneId: 'America/Los_Angeles',
    permissions: position ? ['geolocation'] : [],
    geolocation: position ? { latitude: position.lat, longitude: position.lng } : undefined,
    ...contextOptions,
  });
  await context.addInitScript(initializePage, {
    testConfig: { serverUrl, mapType },
    stateKey: PERSISTED_STATE_KEY,
    state: account && serializeSignedInState(account, edition),
  });
  return context;
}
