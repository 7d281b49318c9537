import { normalizeInput } from './text.js';

// A comma is valid only as a thousands separator: "19,90" is ambiguous.
const DECIMAL_PATTERN = /^(-?)(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d*))?$/;

/**
 * Parses decimal `text` into an integer scaled by 10^`fractionDigits`, without floating-point
 * arithmetic. Returns `{ value }` or `{ errorCode }`.
 */
export function parseScaledInteger(text, fractionDigits) {
  // Chinese keyboards produce an ideographic full stop for the decimal point.
  const normalizedText = normalizeInput(text).replace('。', '.');
  const match = DECIMAL_PATTERN.exec(normalizedText);
  if (!match || !/\d/.test(normalizedText)) {
    return { errorCode: /\d,\d/.test(normalizedText) ? 'NUMBER_AMBIGUOUS' : 'NUMBER_INVALID' };
  }

  const [, sign, integerPart, fractionPart = ''] = match;
  if (/[1-9]/.test(fractionPart.slice(fractionDigits))) {
    return { errorCode: fractionDigits === 0 ? 'NUMBER_NOT_INTEGER' : 'NUMBER_TOO_PRECISE' };
  }
  const scaledFraction = fractionPart.slice(0, fractionDigits).padEnd(fractionDigits, '0');
  const magnitude = Number(`${integerPart.replace(/\D/g, '')}${scaledFraction}`);
  return { value: sign && magnitude > 0 ? -magnitude : magnitude };
}

/** Formats an integer with thousands separators: 68400 becomes "68,400". */
export function formatInteger(value) {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}
