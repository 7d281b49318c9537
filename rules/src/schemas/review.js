import { z } from 'zod';
import { defineInteger } from '../fields/numbers.js';
import { defineOptional } from '../fields/optional.js';
import { defineText } from '../fields/text.js';
import { TEXT_LIMITS } from '../limits.js';

export const starsSchema = defineInteger({ min: 1, max: 5 });

export const reviewSchema = z.object({
  stars: starsSchema,
  comment: defineOptional(defineText(TEXT_LIMITS.comment, { isMultiline: true })),
});
