import { formatInteger } from './numbers.js';

/** Formats non-negative integer `cents` for display: 123450 becomes "¥1,234.50". */
export function formatCents(cents) {
  return `¥${formatInteger(Math.floor(cents / 100))}.${String(cents % 100).padStart(2, '0')}`;
}

/** Formats `cents` as the initial value of a text input: 1990 becomes "19.90". */
export function formatCentsForInput(cents) {
  return (cents / 100).toFixed(2);
}
