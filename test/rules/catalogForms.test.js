import assert from 'node:assert/strict';
import { test } from 'node:test';
import { couponFormSchema, couponSchema } from '@milepost/rules/schemas/coupon';
import { productFormSchema } from '@milepost/rules/schemas/product';

const COUPON_FORM = {
  title: 'Spring offer',
  type: 'amount',
  value: '¥19.9',
  minSpendCents: '100',
  totalQty: '1,000',
  perUserLimit: '1',
  validFrom: '2027/3/1',
  validTo: '2027年3月31日',
};

function listInvalidFields(overrides) {
  const { error } = couponFormSchema.safeParse({ ...COUPON_FORM, ...overrides });
  return error.issues.map((issue) => issue.path[0]);
}

test('the product form converts a price in yuan to cents', () => {
  const form = { kind: 'shop', title: 'Wash', description: '', priceCents: '19.90', stock: '2' };
  assert.equal(productFormSchema.parse(form).priceCents, 1990);
});

test('the coupon form converts an amount in yuan to cents', () => {
  assert.equal(couponFormSchema.parse(COUPON_FORM).value, 1990);
});

test('the coupon form does not scale a percentage', () => {
  assert.equal(
    couponFormSchema.parse({ ...COUPON_FORM, type: 'percent', value: '15％' }).value,
    15,
  );
});

test('a blank minimum spend means no minimum', () => {
  assert.equal(couponFormSchema.parse({ ...COUPON_FORM, minSpendCents: '' }).minSpendCents, 0);
});

test('the server schema accepts the output of the coupon form unchanged', () => {
  const coupon = couponFormSchema.parse(COUPON_FORM);
  assert.deepEqual(couponSchema.parse(coupon), coupon);
});

test('an end date before the start date is an error on validTo', () => {
  assert.deepEqual(listInvalidFields({ validTo: '2027-02-28' }), ['validTo']);
});

test('an unreadable start date is not also reported on validTo', () => {
  assert.deepEqual(listInvalidFields({ validFrom: 'soon' }), ['validFrom']);
});
