import { addDaysToDate, createChinaInstant, MINUTE_MS } from '@milepost/rules/chinaTime';
import { listPickupSlots } from '@milepost/rules/mailing';
import { calculateOrderPrice } from '@milepost/rules/pricing';
import { expectSuccess } from '@milepost/test/support/apiClient';
import { acceptOrder, claimCoupon, placeOrder } from '@milepost/test/support/factories';
import fc from 'fast-check';

export const HISTORY_DAY_COUNT = 30;
const PAST_ORDER_COUNT = 260;

const REVIEWS = [
  { stars: 5, comment: 'Quick, friendly, and the price was exactly as listed.' },
  { stars: 5, comment: 'No queue. I showed the code and was on my way.' },
  { stars: 5, comment: '师傅很细心，价格透明，下次还来。' },
  { stars: 5, comment: 'They explained everything and didn’t push any extras.' },
  { stars: 5 },
  { stars: 4, comment: 'Good service. Parking outside is tight at lunchtime.' },
  { stars: 4, comment: '服务不错，就是周末人有点多。' },
  { stars: 5, comment: 'My third visit, and always on time.' },
  { stars: 3, comment: 'Fine in the end, but I waited half an hour.' },
];

function orderProduct(customer, product, overrides) {
  return placeOrder(customer, product, {
    carId: customer.car.id,
    addressId: customer.address.id,
    ...overrides,
  });
}

async function completeOrder(clock, merchant, order, mileageKm) {
  clock.advanceTime(3 * MINUTE_MS);
  await acceptOrder(merchant, order);
  clock.advanceTime(45 * MINUTE_MS);
  const completion = { redeemCode: order.redeemCode, mileageKm };
  await expectSuccess(merchant.api.post(`/merchant/orders/${order.id}/complete`, completion));
}

/** Draws the same plans on every run. A third of them go to the merchant test login. */
function samplePastOrderPlans(customers, merchants) {
  const merchantArbitrary = fc.oneof(
    { arbitrary: fc.constant(merchants[0]), weight: 1 },
    { arbitrary: fc.constantFrom(...merchants), weight: 2 },
  );
  const planArbitrary = merchantArbitrary.chain((merchant) =>
    fc.record({
      merchant: fc.constant(merchant),
      product: fc.constantFrom(...merchant.products),
      customer: fc.constantFrom(...customers),
      daysAgo: fc.integer({ min: 1, max: HISTORY_DAY_COUNT - 1 }),
      minuteOfDay: fc.integer({ min: 9 * 60, max: 17 * 60 }),
      outcomePercentile: fc.nat(99),
      review: fc.option(fc.constantFrom(...REVIEWS), { freq: 3 }),
    }),
  );
  const plans = fc.sample(planArbitrary, { seed: 2027, numRuns: PAST_ORDER_COUNT, unbiased: true });
  return plans.sort((a, b) => b.daysAgo - a.daysAgo || a.minuteOfDay - b.minuteOfDay);
}

export async function seedPastOrders({ clock, today, customers, merchants }) {
  for (const plan of samplePastOrderPlans(customers, merchants)) {
    const { customer, merchant, outcomePercentile, review } = plan;
    clock.setTime(createChinaInstant(addDaysToDate(today, -plan.daysAgo)));
    clock.advanceTime(plan.minuteOfDay * MINUTE_MS);
    const order = await orderProduct(customer, plan.product);

    if (outcomePercentile < 6) {
      await expectSuccess(customer.api.post(`/orders/${order.id}/cancel`));
    } else if (outcomePercentile < 9) {
      await expectSuccess(
        merchant.api.post(`/merchant/orders/${order.id}/reject`, { reason: 'Fully booked today' }),
      );
    } else {
      await completeOrder(clock, merchant, order);
      if (review) await expectSuccess(customer.api.post(`/orders/${order.id}/review`, review));
    }
  }
}

/** Gives the merchant test login completed and waiting orders from the last two hours. */
export async function seedRecentShopOrders({ clock, nowMs, customers, merchants: [carWash] }) {
  const [handWash, expressWash] = carWash.products;
  for (const [index, product] of [handWash, expressWash, handWash].entries()) {
    clock.setTime(nowMs - (120 - index * 20) * MINUTE_MS);
    await completeOrder(clock, carWash, await orderProduct(customers[index], product));
  }
  clock.setTime(nowMs - 9 * MINUTE_MS);
  await orderProduct(customers[3], handWash, { note: 'There is a child seat in the back' });
  clock.advanceTime(6 * MINUTE_MS);
  await orderProduct(customers[6], expressWash);
}

/** Gives the customer test login an order in each stage. */
export async function seedMainCustomerOrders({
  clock,
  nowMs,
  today,
  mainCustomer: customer,
  merchants,
}) {
  const [carWash, repairShop, tyreShop, postStation] = merchants;

  clock.setTime(createChinaInstant(addDaysToDate(today, -20), '10:15'));
  const rejectedOrder = await orderProduct(customer, tyreShop.products[0]);
  clock.advanceTime(8 * MINUTE_MS);
  const rejection = { reason: 'The alignment rig is being serviced today' };
  await expectSuccess(tyreShop.api.post(`/merchant/orders/${rejectedOrder.id}/reject`, rejection));

  clock.setTime(createChinaInstant(addDaysToDate(today, -5), '14:05'));
  const [oilChange] = repairShop.products;
  const coupon = await claimCoupon(customer, repairShop.coupons[0]);
  const { totalCents } = calculateOrderPrice({ priceCents: oilChange.priceCents, qty: 1, coupon });
  const serviceOrder = await orderProduct(customer, oilChange, {
    userCouponId: coupon.id,
    expectedTotalCents: totalCents,
  });
  await completeOrder(clock, repairShop, serviceOrder, 68_000);
  const historyPath = `/cars/${customer.car.id}/history`;
  const history = await expectSuccess(customer.api.get(historyPath));
  await expectSuccess(
    customer.api.patch(`${historyPath}/${history.items[0].id}`, { isService: true }),
  );

  clock.setTime(nowMs - 50 * MINUTE_MS);
  await expectSuccess(customer.api.patch(`/cars/${customer.car.id}`, { mileageKm: 68_400 }));
  const addresses = await expectSuccess(customer.api.get('/addresses'));
  await expectSuccess(
    customer.api.post('/orders/mailing', {
      shopId: postStation.shop.id,
      senderAddressId: customer.address.id,
      recipientAddressId: addresses.items.find((address) => !address.isDefault).id,
      parcelType: 'package',
      weightKg: 2.4,
      pickupAt: listPickupSlots(nowMs)[1].pickupAt,
    }),
  );

  clock.advanceTime(25 * MINUTE_MS);
  const washOrder = await orderProduct(customer, carWash.products[1], {
    note: 'Arriving in about an hour',
  });
  clock.advanceTime(3 * MINUTE_MS);
  await acceptOrder(carWash, washOrder);
}
