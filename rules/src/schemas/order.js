import { z } from 'zod';
import { idSchema, sixDigitCodeSchema } from '../fields/identifiers.js';
import { defineInteger } from '../fields/numbers.js';
import { defineOptional } from '../fields/optional.js';
import { defineText } from '../fields/text.js';
import { MAX_ORDER_QTY, MAX_PRICE_CENTS, TEXT_LIMITS } from '../limits.js';
import { formatCents } from '../money.js';
import { mileageSchema } from './car.js';

const reasonSchema = defineText(TEXT_LIMITS.note);

export const orderSchema = z.object({
  productId: idSchema,
  qty: defineInteger({ min: 1, max: MAX_ORDER_QTY }),
  expectedTotalCents: defineInteger({
    min: 0,
    max: MAX_PRICE_CENTS * MAX_ORDER_QTY,
    formatBound: formatCents,
  }),
  userCouponId: defineOptional(idSchema),
  carId: defineOptional(idSchema),
  addressId: defineOptional(idSchema),
  note: defineOptional(defineText(TEXT_LIMITS.note, { isMultiline: true })),
});

export const orderCancellationSchema = z.object({ reason: defineOptional(reasonSchema) });

export const orderRejectionSchema = z.object({ reason: reasonSchema });

export const orderLookupSchema = z.object({ redeemCode: sixDigitCodeSchema });

export const orderCompletionSchema = orderLookupSchema.extend({
  mileageKm: defineOptional(mileageSchema),
});
