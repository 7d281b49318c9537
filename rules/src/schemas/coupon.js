import { z } from 'zod';
import { COUPON_TYPES } from '../enums.js';
import { dateSchema } from '../fields/dates.js';
import { defineInteger, defineYuanInput } from '../fields/numbers.js';
import { defineOptional } from '../fields/optional.js';
import { defineText } from '../fields/text.js';
import { reportIssue } from '../issues.js';
import { MAX_PRICE_CENTS, MAX_STOCK, TEXT_LIMITS } from '../limits.js';

const AMOUNT_RANGE = { min: 1, max: MAX_PRICE_CENTS };
const PERCENT_RANGE = { min: 1, max: 100 };
const MIN_SPEND_RANGE = { min: 0, max: MAX_PRICE_CENTS };
const QUANTITY_RANGE = { min: 1, max: MAX_STOCK };

/** After the first claim these fields may only increase, and no other field may change. */
export const EXTENDABLE_COUPON_FIELDS = ['totalQty', 'validTo'];

const couponFieldsSchema = z.object({
  title: defineText(TEXT_LIMITS.name),
  type: z.enum(COUPON_TYPES),
  value: defineInteger(AMOUNT_RANGE).describe('Cents for an amount, or a percentage from 1 to 100'),
  minSpendCents: defineInteger(MIN_SPEND_RANGE),
  totalQty: defineInteger(QUANTITY_RANGE),
  perUserLimit: defineInteger(QUANTITY_RANGE),
  validFrom: dateSchema,
  validTo: dateSchema,
});

export const FIXED_COUPON_FIELDS = Object.keys(couponFieldsSchema.shape).filter(
  (field) => !EXTENDABLE_COUPON_FIELDS.includes(field),
);

function validateTerms({ type, value, validFrom, validTo }, context) {
  if (type === 'percent' && value > PERCENT_RANGE.max) {
    reportIssue(context, 'NUMBER_OUT_OF_RANGE', { path: ['value'], ...PERCENT_RANGE });
  }
  if (validTo < validFrom) reportIssue(context, 'COUPON_DATES_REVERSED', { path: ['validTo'] });
}

export const couponSchema = couponFieldsSchema.superRefine(validateTerms);

export const couponChangesSchema = couponFieldsSchema.partial();

export const percentInputSchema = defineInteger({ ...PERCENT_RANGE, unitPattern: /%$/ });

function defineFormVariant(type, valueSchema) {
  return couponFieldsSchema.extend({
    type: z.literal(type),
    value: valueSchema,
    minSpendCents: defineOptional(defineYuanInput(MIN_SPEND_RANGE)).transform(
      (cents) => cents ?? 0,
    ),
  });
}

/**
 * Takes amounts as text in yuan, with a blank `minSpendCents` for no minimum, and parses to the
 * input of `couponSchema`.
 */
export const couponFormSchema = z
  .discriminatedUnion('type', [
    defineFormVariant('amount', defineYuanInput(AMOUNT_RANGE)),
    defineFormVariant('percent', percentInputSchema),
  ])
  .superRefine(validateTerms);
