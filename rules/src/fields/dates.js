import { z } from 'zod';
import { isCalendarDate } from '../chinaTime.js';
import { reportIssue } from '../issues.js';
import { normalizeInput } from '../text.js';

// Only year-first forms are accepted: 01/02/2027 is ambiguous.
const SEPARATED_DATE_PATTERN =
  /^((?:19|20)\d{2})[-–—/.。年 ]+(\d{1,2})[-–—/.。月 ]+(\d{1,2}) ?[日号]?$/;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;

/** Parses 2027-01-31, 2027/1/31, 2027年1月31日 or 20270131 to YYYY-MM-DD. */
export const dateSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const text = normalizeInput(input);
    if (text === '') return reportIssue(context, 'REQUIRED');

    const match = SEPARATED_DATE_PATTERN.exec(text) ?? COMPACT_DATE_PATTERN.exec(text);
    if (!match) return reportIssue(context, 'DATE_INVALID');

    const [, year, month, day] = match;
    const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
    return isCalendarDate(date) ? date : reportIssue(context, 'DATE_NOT_IN_CALENDAR');
  })
  .describe('A China date, YYYY-MM-DD');

const MONTH_PATTERN = /^((?:19|20)\d{2})[-–—/.。年 ]*(0?[1-9]|1[0-2]) ?月?$/;

/** Parses 2019-08, 2019/8, 2019年8月 or 201908 to YYYY-MM. */
export const monthSchema = z
  .string()
  .max(40)
  .transform((input, context) => {
    const match = MONTH_PATTERN.exec(normalizeInput(input));
    if (!match) return reportIssue(context, 'MONTH_INVALID');

    const [, year, month] = match;
    return `${year}-${month.padStart(2, '0')}`;
  })
  .describe('A month, YYYY-MM');

/** Validates an ISO 8601 timestamp with a UTC offset, in the years 1900 to 2099. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .max(40)
  .regex(/^(19|20)/);
