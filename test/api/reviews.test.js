import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { fulfilOrder, placeOrder } from '../support/factories.js';
import { createOrderFixture, listIds, resubmitShop } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

async function createCompletedOrder({ merchant, customer, product }) {
  return fulfilOrder(merchant, await placeOrder(customer, product));
}

/** Completes a new order and returns the response to reviewing it. */
async function reviewNewOrder(fixture, review) {
  const { id } = await createCompletedOrder(fixture);
  return fixture.customer.api.post(`/orders/${id}/review`, review);
}

test('a review answers 201 and is listed for customers and the shop', async () => {
  const fixture = await createOrderFixture(testServer);
  const { status, body: review } = await reviewNewOrder(fixture, { stars: 4, comment: 'Quick' });
  const publicPage = await expectSuccess(
    fixture.customer.api.get(`/shops/${review.shopId}/reviews`),
  );
  const merchantPage = await expectSuccess(fixture.merchant.api.get('/merchant/reviews'));
  assert.deepEqual([status, review.itemTitle], [201, fixture.product.title]);
  assert.deepEqual(publicPage.items, [review]);
  assert.deepEqual(merchantPage.items, [review]);
});

test('a review identifies its author only by the last two digits of the phone', async () => {
  const fixture = await createOrderFixture(testServer);
  const review = await expectSuccess(reviewNewOrder(fixture, { stars: 4 }));
  assert.equal(review.phoneSuffix, fixture.customer.phone.slice(-2));
  assert.deepEqual([review.userId, review.orderId], [undefined, undefined]);
});

test('a review shows on its order', async () => {
  const fixture = await createOrderFixture(testServer);
  await expectSuccess(reviewNewOrder(fixture, { stars: 4, comment: 'Quick' }));
  const { items } = await expectSuccess(fixture.customer.api.get('/orders'));
  assert.deepEqual(items[0].review, { stars: 4, comment: 'Quick' });
});

test('a second review of an order is refused', async () => {
  const fixture = await createOrderFixture(testServer);
  const { id } = await createCompletedOrder(fixture);
  const requestReview = () => fixture.customer.api.post(`/orders/${id}/review`, { stars: 4 });
  await expectSuccess(requestReview());
  await expectError(requestReview(), 409, 'REVIEW_ALREADY_EXISTS');
});

test('an open order cannot be reviewed', async () => {
  const { customer, product } = await createOrderFixture(testServer);
  const { id } = await placeOrder(customer, product);
  const response = customer.api.post(`/orders/${id}/review`, { stars: 4 });
  await expectError(response, 409, 'REVIEW_ORDER_NOT_COMPLETED');
});

test('a comment of 300 emoji is saved', async () => {
  const fixture = await createOrderFixture(testServer);
  const comment = '👍🏽'.repeat(300);
  const review = await expectSuccess(reviewNewOrder(fixture, { stars: 5, comment }));
  assert.equal(review.comment, comment);
});

test('a comment of 301 characters is refused', async () => {
  const fixture = await createOrderFixture(testServer);
  const response = reviewNewOrder(fixture, { stars: 5, comment: '好'.repeat(301) });
  const { message } = await expectError(response, 400, 'INVALID_INPUT');
  assert.equal(message, 'Comment: Use 300 characters or fewer');
});

test('reviews can be filtered by stars', async () => {
  const fixture = await createOrderFixture(testServer);
  const { id } = await expectSuccess(reviewNewOrder(fixture, { stars: 2 }));
  await expectSuccess(reviewNewOrder(fixture, { stars: 5 }));
  assert.deepEqual(await listIds(fixture.merchant, '/merchant/reviews', { stars: 2 }), [id]);
});

test('a hidden shop’s reviews answer 404 to customers', async () => {
  const { merchant, customer } = await createOrderFixture(testServer);
  await resubmitShop(merchant);
  await expectError(customer.api.get(`/shops/${merchant.shop.id}/reviews`), 404, 'NOT_FOUND');
});
