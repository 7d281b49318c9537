import { countDaysBetween, getChinaDate, getChinaTime } from '@milepost/rules/chinaTime';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { i18n } from '../locales/i18n';

const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

// parseISO and format both use the device's zone, so the calendar day passes through unchanged.
function applyPattern(date, patternName) {
  return format(parseISO(date), i18n.t(`common.datePatterns.${patternName}`));
}

export function getToday() {
  return getChinaDate(Date.now());
}

/** Formats a China date as "31 Jan", with the year when it is not the current one. */
export function formatDate(date) {
  const isCurrentYear = date.slice(0, 4) === getToday().slice(0, 4);
  return applyPattern(date, isCurrentYear ? 'dayMonth' : 'dayMonthYear');
}

/** Returns `{ startDate, endDate }` formatted, both with the year when their years differ. */
export function formatDateRange(startDate, endDate) {
  const isSameYear = startDate.slice(0, 4) === endDate.slice(0, 4);
  const formatBound = (date) =>
    isSameYear ? formatDate(date) : applyPattern(date, 'dayMonthYear');
  return { startDate: formatBound(startDate), endDate: formatBound(endDate) };
}

/** Formats a China date or a YYYY-MM month as "Aug 2027". */
export function formatMonth(date) {
  return applyPattern(date, 'monthYear');
}

/** Like `formatDate`, but uses "Yesterday", "Today" and "Tomorrow". */
export function formatRelativeDate(date) {
  const dayKey = RELATIVE_DAY_KEYS[countDaysBetween(getToday(), date)];
  return dayKey ? i18n.t(`common.days.${dayKey}`) : formatDate(date);
}

/** Formats a timestamp in China time: "Today 09:12" or "28 Dec 16:40". */
export function formatTimestamp(timestamp) {
  return `${formatRelativeDate(getChinaDate(timestamp))} ${getChinaTime(timestamp)}`;
}
