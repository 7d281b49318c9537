import { expectError, expectSuccess } from '../support/apiClient.js';
import { placeCompletedOrder } from '../support/customerOrderFactories.js';
import { createOrderFixture } from '../support/orderFixtures.js';
import { openOrderDetail, openOrdersTab } from './steps/customerOrders.js';
import { expect, test } from './support/fixtures.js';
import {
  getBottomTab,
  getButton,
  getByTestId,
  getInput,
  getText,
  getToast,
} from './support/locators.js';

/** Completes an order, and opens its review form from its detail. */
async function openReviewForm({ testServer, openApp }) {
  const fixture = await createOrderFixture(testServer);
  const order = await placeCompletedOrder(fixture);
  const page = await openOrdersTab(openApp, fixture.customer);
  await openOrderDetail(page, fixture.product.title);
  await expect(getByTestId(page, 'order-status')).toBeVisible();
  await getButton(page, 'Write a review').click();
  return { ...fixture, reviewPath: `/orders/${order.id}/review`, page };
}

async function submitFourStarReview(page, comment) {
  await page.getByRole('radio', { name: '4 stars' }).click();
  await getInput(page, 'Comment').fill(comment);
  await getButton(page, 'Post review').click();
}

test('Acceptance 8: review', async ({ testServer, openApp }) => {
  const { page, customer, merchant, reviewPath } = await openReviewForm({ testServer, openApp });

  await submitFourStarReview(page, 'Quick and careful.');
  await expect(getByTestId(page, 'order-status')).toBeVisible();
  await expect(getByTestId(page, 'own-review')).toContainText('Quick and careful.');
  await expect(getButton(page, 'Write a review')).toBeHidden();
  await expectError(customer.api.post(reviewPath, { stars: 1 }), 409, 'REVIEW_ALREADY_EXISTS');

  const merchantPage = await openApp({ account: merchant, edition: 'merchant' });
  await getBottomTab(merchantPage, 'Shop').click();
  await getButton(merchantPage, /Reviews/).click();
  await expect(getText(merchantPage, 'Quick and careful.')).toBeVisible();
  await expect(getText(merchantPage, '4.0')).toBeVisible();
});

test('a form left open is refused after a review from another device', async ({
  testServer,
  openApp,
}) => {
  const { page, customer, reviewPath } = await openReviewForm({ testServer, openApp });
  await page.route(`**${reviewPath}`, async (route) => {
    await expectSuccess(customer.api.post(reviewPath, { stars: 5, comment: 'First review' }));
    await route.continue();
  });

  await submitFourStarReview(page, 'Second review');
  await expect(getToast(page)).toContainText('You have already reviewed this order');
  await expect(getByTestId(page, 'own-review')).toContainText('First review');
});

test('a review needs stars', async ({ testServer, openApp }) => {
  const { page } = await openReviewForm({ testServer, openApp });

  await getButton(page, 'Post review').click();
  await expect(getText(page, 'Choose 1 to 5 stars')).toBeVisible();
});

test('a comment of 300 emoji is saved', async ({ testServer, openApp }) => {
  const { page, merchant } = await openReviewForm({ testServer, openApp });
  const comment = '👍🏽'.repeat(300);

  await submitFourStarReview(page, comment);
  await expect(getByTestId(page, 'own-review')).toContainText(comment);
  const { items } = await expectSuccess(merchant.api.get('/merchant/reviews'));
  expect(items.map((review) => review.comment)).toEqual([comment]);
});

test('a comment of 301 characters is refused and kept', async ({ testServer, openApp }) => {
  const { page, merchant } = await openReviewForm({ testServer, openApp });
  const comment = '好'.repeat(301);

  await submitFourStarReview(page, comment);
  await expect(page.getByRole('alert')).toContainText('300');
  await expect(getText(page, '301 / 300')).toBeVisible();
  await expect(getInput(page, 'Comment')).toHaveValue(comment);
  expect((await expectSuccess(merchant.api.get('/merchant/reviews'))).items).toEqual([]);
});

test('the draft survives a failed submission and a restart', async ({ testServer, openApp }) => {
  const { page, reviewPath } = await openReviewForm({ testServer, openApp });
  await page.route(`**${reviewPath}`, (route) => route.abort());
  await submitFourStarReview(page, 'Quick and careful.');
  await expect(getToast(page)).toContainText('No connection');

  await page.reload();
  await getBottomTab(page, 'Orders').click();
  await getButton(page, 'Write a review').click();
  await expect(getInput(page, 'Comment')).toHaveValue('Quick and careful.');
  await expect(page.getByRole('radio', { name: '4 stars' })).toBeChecked();
});
