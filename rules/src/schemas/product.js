import { z } from 'zod';
import { FULFILMENTS, PRODUCT_KINDS } from '../enums.js';
import { mediaKeyListSchema } from '../fields/identifiers.js';
import { defineInteger, defineYuanInput } from '../fields/numbers.js';
import { defineOptional } from '../fields/optional.js';
import { formPhotoListSchema } from '../fields/photos.js';
import { defineText } from '../fields/text.js';
import { reportIssue } from '../issues.js';
import { MAX_PRICE_CENTS, MAX_STOCK, TEXT_LIMITS } from '../limits.js';

const PRICE_RANGE = { min: 0, max: MAX_PRICE_CENTS };

export const productSchema = z.object({
  kind: z.enum(PRODUCT_KINDS),
  fulfilment: z.enum(FULFILMENTS).optional(),
  title: defineText(TEXT_LIMITS.name),
  description: defineOptional(defineText(TEXT_LIMITS.description, { isMultiline: true })),
  priceCents: defineInteger(PRICE_RANGE),
  stock: defineInteger({ min: 0, max: MAX_STOCK }),
  imageKeys: mediaKeyListSchema.optional(),
});

export const productChangesSchema = productSchema
  .extend({
    // Cancelled orders can return the stock to above MAX_STOCK.
    expectedStock: defineInteger({ min: 0, max: Number.MAX_SAFE_INTEGER }).describe(
      'The stock that the form showed; required with `stock`',
    ),
  })
  .partial()
  .superRefine(({ stock, expectedStock }, context) => {
    if (stock !== undefined && expectedStock === undefined) {
      reportIssue(context, 'REQUIRED', { path: ['expectedStock'] });
    }
  });

/** Takes `priceCents` as text in yuan and the images as uploads; parses to the input of `productSchema`. */
export const productFormSchema = productSchema.extend({
  priceCents: defineYuanInput(PRICE_RANGE),
  imageKeys: formPhotoListSchema.optional(),
});
