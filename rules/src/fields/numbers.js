import { z } from 'zod';
import { reportIssue } from '../issues.js';
import { formatCents } from '../money.js';
import { formatInteger, parseScaledInteger } from '../numbers.js';
import { normalizeInput } from '../text.js';

const numericInputSchema = z.union([z.number(), z.string().max(40)]);
const CURRENCY_PATTERN = /^(¥|rmb|cny)|(元|块|yuan|rmb|cny)$/gi;

/** Defines a number that parses to an integer scaled by 10^`fractionDigits`, within `min`–`max`. */
function defineScaledInteger({ min, max, fractionDigits, unitPattern, formatBound }) {
  return numericInputSchema
    .transform((input, context) => {
      const text = normalizeInput(String(input));
      if (text === '') return reportIssue(context, 'REQUIRED');

      const numericText = unitPattern ? text.replace(unitPattern, '') : text;
      const { value, errorCode } = parseScaledInteger(numericText, fractionDigits);
      if (errorCode) return reportIssue(context, errorCode, { fractionDigits });
      if (value < min || value > max) {
        const bounds = { min: formatBound(min), max: formatBound(max) };
        return reportIssue(context, 'NUMBER_OUT_OF_RANGE', bounds);
      }
      return value;
    })
    .describe(`From ${formatBound(min)} to ${formatBound(max)}`);
}

/** Defines an integer, given as a number or as text. Text matching `unitPattern` is ignored. */
export function defineInteger({ min, max, unitPattern, formatBound = formatInteger }) {
  return defineScaledInteger({ min, max, fractionDigits: 0, unitPattern, formatBound });
}

/** Defines a decimal with at most `fractionDigits` digits after the point. */
export function defineDecimal({ min, max, fractionDigits, unitPattern }) {
  const scale = 10 ** fractionDigits;
  const removeScale = (value) => value / scale;
  return defineScaledInteger({
    min: Math.round(min * scale),
    max: Math.round(max * scale),
    fractionDigits,
    unitPattern,
    formatBound: removeScale,
  }).transform(removeScale);
}

/** Defines a form field typed in yuan ("¥19.9") that parses to cents. The bounds are in cents. */
export function defineYuanInput({ min, max }) {
  return defineScaledInteger({
    min,
    max,
    fractionDigits: 2,
    unitPattern: CURRENCY_PATTERN,
    formatBound: formatCents,
  });
}
