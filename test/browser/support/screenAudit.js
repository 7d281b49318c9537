import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { createTranslator, readTranslations } from '../../support/translations.js';
import { PHONE_VIEWPORT } from './device.js';
import { expect, test } from './fixtures.js';

export const SCREENSHOT_DIRECTORY = path.join(import.meta.dirname, '../../.output/screens');
const NARROW_VIEWPORT = { width: 320, height: 640 };
const LAYOUT_SETTLE_MS = 350;
const BOTH_VIEWPORTS = [NARROW_VIEWPORT, PHONE_VIEWPORT];
// The language changes only the layout, and the theme only the contrast.
const VARIANTS = [
  { language: 'en', colorScheme: 'light', viewports: BOTH_VIEWPORTS, runsAxe: true },
  { language: 'zh', colorScheme: 'light', viewports: BOTH_VIEWPORTS, runsAxe: false },
  { language: 'en', colorScheme: 'dark', viewports: [PHONE_VIEWPORT], runsAxe: true },
];

const sectionNames = Object.keys(readTranslations('en')).join('|');
const UNTRANSLATED_PATTERN = new RegExp(`\\b(${sectionNames})\\.[a-zA-Z]|\\{\\{|undefined|NaN`);

/** Runs in the page. Returns the texts that overflow their box or the screen, or break mid-word. */
function findClippedTexts() {
  function isInsideHorizontalScroller(element) {
    if (!element) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInsideHorizontalScroller(element.parentElement)
    );
  }

  function hasBrokenWord(element) {
    const textNode = element.firstChild;
    if (textNode?.nodeType !== Node.TEXT_NODE) return false;
    return [...textNode.data.matchAll(/\b[A-Za-z]{2,16}\b|¥[\d,.]+/g)].some((match) => {
      const range = new Range();
      range.setStart(textNode, match.index);
      range.setEnd(textNode, match.index + match[0].length);
      return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
    });
  }

  function isClipped(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOffScreen =
      (left < -1 || right > innerWidth + 1) && !isInsideHorizontalScroller(element);
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    const isOverflowing = element.scrollWidth > element.clientWidth + 1 && !hasEllipsis;
    return isOffScreen || isOverflowing || hasBrokenWord(element);
  }

  const textElements = document.querySelectorAll('[dir="auto"]:not(input, textarea)');
  return [...textElements]
    .filter((element) => !element.closest('[aria-hidden="true"]') && isClipped(element))
    .map((element) => element.textContent);
}

export async function findSeriousAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // Both rules concern keyboard focus in a browser, which the phone's navigators handle natively.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

async function auditScreen(page, screenName, { language, colorScheme, viewports, runsAxe }) {
  const fileName = `${screenName}-${language}-${colorScheme}`;
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, `${fileName}-${viewport.width}.png`),
    });
    await expect
      .configure({ soft: true, timeout: 5000 })
      .poll(
        () => page.evaluate(findClippedTexts),
        `Clipped text in ${fileName} at ${viewport.width}`,
      )
      .toEqual([]);
  }
  expect
    .soft(await page.locator('body').ariaSnapshot(), `Text of ${fileName}`)
    .not.toMatch(UNTRANSLATED_PATTERN);
  if (!runsAxe) return;
  // Polling lets a toast finish fading, during which its contrast is low.
  await expect
    .configure({ soft: true })
    .poll(() => findSeriousAxeViolations(page), `axe on ${fileName}`)
    .toEqual([]);
}

/**
 * Declares one test per language and theme. `visitScreens` receives `{ testServer, openApp, t,
 * language, auditScreen }`. `auditScreen(page, screenName)` saves screenshots at both widths, and
 * checks for clipped text, missing translations and serious axe violations.
 */
export function testScreenAudit(title, visitScreens) {
  for (const variant of VARIANTS) {
    const { language, colorScheme } = variant;
    test(`${title} (${language}-${colorScheme})`, ({ testServer, openApp }) =>
      visitScreens({
        testServer,
        language,
        t: createTranslator(language),
        openApp: (options) =>
          openApp({ language, colorScheme, reducedMotion: 'reduce', ...options }),
        auditScreen: (page, screenName) => auditScreen(page, screenName, variant),
      }));
  }
}
