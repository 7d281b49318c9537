import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { sql } from 'kysely';
import { expectError, expectSuccess } from '../support/apiClient.js';
import { placeOrder, requestOrder } from '../support/factories.js';
import { claimNewCoupon, createOrderFixture, listIds } from '../support/orderFixtures.js';
import { startTestServer } from '../support/testServer.js';

const VALIDITY = { validFrom: '2027-01-01', validTo: '2027-01-31' };
const LAST_VALID_INSTANT = '2027-01-31T15:59:59Z';
const FIRST_EXPIRED_INSTANT = '2027-01-31T16:00:00Z';

for (const [serverZone, databaseZone] of [
  ['America/Los_Angeles', 'Pacific/Kiritimati'],
  ['Pacific/Kiritimati', 'America/Los_Angeles'],
]) {
  describe(`with the server in ${serverZone} and the database in ${databaseZone}`, () => {
    let testServer;
    let fixture;
    let claim;

    before(async () => {
      process.env.TZ = serverZone;
      process.env.PGOPTIONS = `-c timezone=${databaseZone}`;
      testServer = await startTestServer();
    });
    after(() => testServer.stopServer());

    beforeEach(async () => {
      testServer.clock.setTime(LAST_VALID_INSTANT);
      fixture = await createOrderFixture(testServer);
      claim = await claimNewCoupon(fixture, { ...VALIDITY, perUserLimit: 2 });
    });

    function requestCouponOrder() {
      const { customer, product } = fixture;
      return requestOrder(customer, product, { userCouponId: claim.id, expectedTotalCents: 9000 });
    }

    test('both time zones are in effect', async () => {
      const { rows } = await sql`select current_setting('timezone') as zone`.execute(testServer.db);
      assert.equal(rows[0].zone, databaseZone);
      assert.equal(new Intl.DateTimeFormat().resolvedOptions().timeZone, serverZone);
    });

    test('a coupon applies in the last second of validTo', async () => {
      const order = await expectSuccess(requestCouponOrder());
      assert.equal(order.discountCents, 1000);
    });

    test('a coupon cannot be used from China midnight', async () => {
      testServer.clock.setTime(FIRST_EXPIRED_INSTANT);
      await expectError(requestCouponOrder(), 409, 'COUPON_EXPIRED');
    });

    test('a coupon cannot be claimed from China midnight', async () => {
      testServer.clock.setTime(FIRST_EXPIRED_INSTANT);
      const response = fixture.customer.api.post(`/coupons/${claim.couponId}/claim`);
      await expectError(response, 409, 'COUPON_EXPIRED');
    });

    test('cancelling after validTo returns the coupon as Expired', async () => {
      const { customer } = fixture;
      const order = await expectSuccess(requestCouponOrder());
      testServer.clock.setTime(FIRST_EXPIRED_INSTANT);
      await expectSuccess(customer.api.post(`/orders/${order.id}/cancel`));
      assert.deepEqual(await listIds(customer, '/me/coupons', { state: 'Expired' }), [claim.id]);
      assert.deepEqual(await listIds(customer, '/me/coupons', { state: 'Unused' }), []);
    });

    test('an order number starts with the China date', async () => {
      testServer.clock.setTime(FIRST_EXPIRED_INSTANT);
      const order = await placeOrder(fixture.customer, fixture.product);
      assert.match(order.number, /^270201-\d{4}$/);
    });
  });
}
