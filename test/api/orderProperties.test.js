import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { calculateOrderPrice } from '@milepost/rules/pricing';
import fc from 'fast-check';
import {
  claimCoupon,
  placeOrder,
  publishCoupon,
  publishProduct,
  requestOrder,
} from '../support/factories.js';
import { assertOrderBalances } from '../support/orderBalances.js';
import { createOrderFixture, insertCustomer } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const testServer = await startTestServer();
after(testServer.stopServer);

function pickItem(items, index) {
  return items[index % items.length];
}

/** Defines an action on one of the three newest orders, which are the likeliest to be open. */
function defineOrderAction(sendRequest) {
  return ({ merchant, orders }, { index }) =>
    sendRequest(merchant, pickItem(orders.slice(-3), index));
}

function defineCatalogAction(transitionName) {
  return ({ merchant, catalogPaths }, { index }) =>
    merchant.api.post(`${pickItem(catalogPaths, index)}/${transitionName}`);
}

async function requestTrackedOrder(state, { customer, claim, index, qty }) {
  const product = pickItem(state.products, index);
  const { totalCents } = calculateOrderPrice({
    priceCents: product.priceCents,
    qty,
    coupon: claim,
  });
  const response = await requestOrder(customer, product, {
    qty,
    userCouponId: claim?.id,
    expectedTotalCents: totalCents,
  });
  if (response.status === 201) state.orders.push({ ...response.body, customer });
  return response;
}

/** Each action takes the state and the random `{ index, otherIndex, qty }`, and returns a response. */
const ACTIONS = {
  async claim(state, { index, otherIndex }) {
    const customer = pickItem(state.customers, otherIndex);
    const response = await customer.api.post(`/coupons/${pickItem(state.coupons, index).id}/claim`);
    if (response.status === 201) state.claims.push({ customer, claim: response.body });
    return response;
  },
  order: (state, step) =>
    requestTrackedOrder(state, { ...step, customer: pickItem(state.customers, step.otherIndex) }),
  orderWithCoupon: (state, step) =>
    requestTrackedOrder(state, { ...step, ...pickItem(state.claims, step.otherIndex) }),
  cancel: defineOrderAction((_merchant, { id, customer }) =>
    customer.api.post(`/orders/${id}/cancel`),
  ),
  accept: defineOrderAction(({ api }, { id }) => api.post(`/merchant/orders/${id}/accept`)),
  reject: defineOrderAction(({ api }, { id }) =>
    api.post(`/merchant/orders/${id}/reject`, { reason: 'Closed' }),
  ),
  complete: defineOrderAction(({ api }, { id, redeemCode }) =>
    api.post(`/merchant/orders/${id}/complete`, { redeemCode }),
  ),
  delist: defineCatalogAction('delist'),
  publish: defineCatalogAction('publish'),
};

/** Starts with one claim and one order, so that every action has a target. */
async function createInitialState() {
  const { merchant, customer, product } = await createOrderFixture(testServer, { stock: 6 });
  const products = [product, await publishProduct(merchant, { priceCents: 1990, stock: 15 })];
  const coupons = [
    await publishCoupon(merchant, { value: 15, totalQty: 3, perUserLimit: 2 }),
    await publishCoupon(merchant, { type: 'amount', value: 3000, minSpendCents: 0 }),
  ];
  const catalogPaths = [
    ...products.map(({ id }) => `/merchant/products/${id}`),
    ...coupons.map(({ id }) => `/merchant/coupons/${id}`),
  ];
  const customers = [customer, await insertCustomer(testServer)];
  const claims = [{ customer, claim: await claimCoupon(customer, coupons[0]) }];
  const orders = [{ ...(await placeOrder(customer, product)), customer }];
  return { merchant, customers, products, coupons, catalogPaths, claims, orders };
}

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS)),
  index: fc.nat(11),
  otherIndex: fc.nat(11),
  qty: fc.integer({ min: 1, max: 5 }),
});
// The steps of one batch run concurrently.
const batchArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: 4 });
const batchesArbitrary = fc.array(batchArbitrary, { minLength: 20, maxLength: 30 });

test('stock, coupons and totals balance after random claims, orders, transitions and delistings', async () => {
  const successfulActionNames = new Set();
  async function executeStep(state, step) {
    const { status, body } = await ACTIONS[step.actionName](state, step);
    assert.ok([200, 201, 409].includes(status), `${step.actionName}: ${status} ${body.code}`);
    if (status !== 409) successfulActionNames.add(step.actionName);
  }

  const property = fc.asyncProperty(batchesArbitrary, async (batches) => {
    const state = await createInitialState();
    for (const batch of batches) {
      await Promise.all(batch.map((step) => executeStep(state, step)));
      await assertOrderBalances(testServer.db, state.products);
    }
  });
  await fc.assert(property, { seed: 20_270_107, numRuns: 12 });
  assert.deepEqual(successfulActionNames, new Set(Object.keys(ACTIONS)));
});
