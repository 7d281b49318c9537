import { DAY_MS } from '@milepost/rules/chinaTime';
import { expectSuccess } from '../support/apiClient.js';
import { publishNews, signInAdministrator } from '../support/factories.js';
import { createOrderFixture, insertCustomer } from '../support/orderFixtures.js';
import { expect, test } from './support/fixtures.js';
import { getBottomTab, getButton, getByTestId, getText } from './support/locators.js';
import { disconnectServer } from './support/network.js';

const THREE_ITEMS = [{ title: 'Oldest' }, { title: 'Middle' }, { title: 'Newest' }];
// Long enough for one autoplay step, and too short for a full loop of three slides.
const AUTOPLAY_STEP_MS = 7000;

/** Publishes `itemOverrides` oldest first, and opens the app as a new customer. */
async function openAppWithNews({ testServer, openApp }, itemOverrides, deviceOptions) {
  const administrator = await signInAdministrator(testServer);
  const items = [];
  for (const overrides of itemOverrides) items.push(await publishNews(administrator, overrides));
  const account = await insertCustomer(testServer);
  const page = await openApp({ account, reducedMotion: 'reduce', ...deviceOptions });
  return { page, administrator, items };
}

async function openNewsList(page) {
  await getBottomTab(page, 'Me').click();
  await getButton(page, /^Activity news( \d+)?$/).click();
}

test('the carousel advances by itself', async ({ testServer, openApp }) => {
  const { page } = await openAppWithNews({ testServer, openApp }, THREE_ITEMS, {
    reducedMotion: 'no-preference',
  });
  await expect(getByTestId(page, 'news-dots')).toBeVisible();
  await expect(getButton(page, /Middle/)).toBeVisible();
});

test('the carousel rests when motion is reduced', async ({ testServer, openApp }) => {
  const { page } = await openAppWithNews({ testServer, openApp }, THREE_ITEMS);
  await expect(getButton(page, /Newest/)).toBeVisible();

  await page.waitForTimeout(AUTOPLAY_STEP_MS);
  expect(await getByTestId(page, 'news-slide').textContent()).toContain('Newest');
});

test('the carousel rests while Home is hidden', async ({ testServer, openApp }) => {
  const { page } = await openAppWithNews({ testServer, openApp }, THREE_ITEMS, {
    reducedMotion: 'no-preference',
  });
  const currentSlide = page.locator(':not([aria-hidden="true"]) > [data-testid="news-slide"]');
  await expect(currentSlide).toBeVisible();
  await openNewsList(page);
  await getButton(page, /Oldest/).click();
  const expectedText = await currentSlide.textContent();

  await page.waitForTimeout(AUTOPLAY_STEP_MS);
  expect(await currentSlide.textContent()).toBe(expectedText);
});

test('a drag changes the slide without opening it', async ({ testServer, openApp }) => {
  const { page } = await openAppWithNews({ testServer, openApp }, THREE_ITEMS);
  await getButton(page, /Newest/).hover();
  const { x, y, width } = await getByTestId(page, 'news-carousel').boundingBox();

  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 40, { steps: 20 });
  await page.mouse.up();
  await expect(getButton(page, /Middle/)).toBeVisible();
  await expect(page.getByTestId('news-article')).toHaveCount(0);
});

test('a single item shows without page dots', async ({ testServer, openApp }) => {
  const { page } = await openAppWithNews({ testServer, openApp }, [{ title: 'Only item' }]);
  await expect(getButton(page, /Only item/)).toBeVisible();
  await expect(page.getByTestId('news-dots')).toHaveCount(0);
});

test('a scheduled item is in neither the list nor the carousel', async ({
  testServer,
  openApp,
}) => {
  const publishedAt = new Date(Date.now() + DAY_MS).toISOString();
  const { page } = await openAppWithNews({ testServer, openApp }, [{ publishedAt }]);

  await openNewsList(page);
  await expect(getText(page, 'No news yet')).toBeVisible();
  await expect(page.getByTestId('news-carousel')).toHaveCount(0);
});

test('reading an item clears its unread mark, also after a restart', async ({
  testServer,
  openApp,
}) => {
  const { page } = await openAppWithNews({ testServer, openApp }, THREE_ITEMS);
  await openNewsList(page);
  await getButton(page, /Middle/).click();
  await expect(getByTestId(page, 'news-article')).toBeVisible();
  await getButton(page, 'Back').click();
  const unreadRows = getByTestId(page, 'news-row').filter({ hasText: 'Unread' });
  await expect(unreadRows).toHaveText([/Newest/, /Oldest/]);

  await page.reload();
  await getBottomTab(page, 'Me').click();
  await expect(getButton(page, 'Activity news 2')).toBeVisible();
});

test('markup in a title or body stays text', async ({ testServer, openApp }) => {
  const news = { title: '<b>Sale</b> {{count}}', body: '<i>Half price</i> &amp; **more**' };
  const { page } = await openAppWithNews({ testServer, openApp }, [news]);

  await getByTestId(page, 'news-slide').click();
  await expect(page.getByRole('heading', { name: news.title })).toBeVisible();
  await expect(getText(page, news.body, { exact: true })).toBeVisible();
});

test('a product link opens the product', async ({ testServer, openApp }) => {
  const { product } = await createOrderFixture(testServer);
  const link = { type: 'product', id: product.id };
  const { page } = await openAppWithNews({ testServer, openApp }, [{ link }]);

  await getByTestId(page, 'news-slide').click();
  await getButton(page, 'View the offer').click();
  await expect(getText(page, product.description)).toBeVisible();
});

test('a category link opens its offers', async ({ testServer, openApp }) => {
  const link = { type: 'category', kind: 'insurance' };
  const { page } = await openAppWithNews({ testServer, openApp }, [{ link }]);

  await getByTestId(page, 'news-slide').click();
  await getButton(page, 'Browse Insurance').click();
  await expect(page.getByRole('tab', { name: 'Insurance', selected: true })).toBeVisible();
});

test('a listed item reads after an offline restart', async ({ testServer, openApp }) => {
  const { page, items } = await openAppWithNews({ testServer, openApp }, THREE_ITEMS);
  await expect(getButton(page, /Newest/)).toBeVisible();

  await disconnectServer(page, testServer);
  await page.reload();
  await openNewsList(page);
  await getButton(page, /Oldest/).click();
  await expect(getByTestId(page, 'news-article')).toContainText(items[0].body);
});

test('an item withdrawn after it was listed does not open', async ({ testServer, openApp }) => {
  const { page, administrator, items } = await openAppWithNews(
    { testServer, openApp },
    THREE_ITEMS,
  );
  await openNewsList(page);
  await getButton(page, /Oldest/).hover();
  await expectSuccess(administrator.api.delete(`/admin/news/${items[0].id}`));

  await getButton(page, /Oldest/).click();
  await expect(getText(page, 'No longer available')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getByTestId(page, 'news-row')).toHaveText([/Newest/, /Middle/]);
});

test('a listed item opens before the server answers', async ({ testServer, openApp }) => {
  const { page, items } = await openAppWithNews({ testServer, openApp }, [{ title: 'Only item' }]);
  await page.route(`**/news/${items[0].id}`, () => {});

  await getByTestId(page, 'news-slide').click();

  await expect(getByTestId(page, 'news-article')).toContainText(items[0].body);
  await expect(getText(page, 'Couldn’t refresh')).toHaveCount(0);
});

test('Mark all as read clears every unread mark', async ({ testServer, openApp }) => {
  const { page } = await openAppWithNews({ testServer, openApp }, THREE_ITEMS);
  await openNewsList(page);
  await expect(getText(page, 'Unread')).toHaveCount(3);

  await getButton(page, 'Mark all as read').click();

  await expect(getText(page, 'Unread')).toHaveCount(0);
});
