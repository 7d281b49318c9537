import { z } from 'zod';
import { PARCEL_TYPES } from '../enums.js';
import { idSchema } from '../fields/identifiers.js';
import { defineDecimal, defineInteger, defineYuanInput } from '../fields/numbers.js';
import { MAX_PRICE_CENTS } from '../limits.js';
import { MAX_WEIGHT_KG, MIN_WEIGHT_KG } from '../mailing.js';
import { formatCents } from '../money.js';
import { orderSchema } from './order.js';

const FEE_BOUNDS_CENTS = { min: 0, max: MAX_PRICE_CENTS };

export const weightKgSchema = defineDecimal({
  min: MIN_WEIGHT_KG,
  max: MAX_WEIGHT_KG,
  fractionDigits: 3,
  unitPattern: /(kgs?|公斤|千克)$/i,
});

export const mailingOrderSchema = z.object({
  shopId: idSchema,
  senderAddressId: idSchema,
  recipientAddressId: idSchema,
  parcelType: z.enum(PARCEL_TYPES),
  weightKg: weightKgSchema,
  pickupAt: z.iso
    .datetime({ offset: true })
    .transform((instant) => new Date(instant).toISOString())
    .describe('The start of a pickup slot in the next 7 days'),
  note: orderSchema.shape.note,
});

export const mailingFeeSchema = z.object({
  feeCents: defineInteger({ ...FEE_BOUNDS_CENTS, formatBound: formatCents }),
});

/** Parses a fee typed in yuan to the input of `mailingFeeSchema`. */
export const mailingFeeFormSchema = z.object({ feeCents: defineYuanInput(FEE_BOUNDS_CENTS) });
