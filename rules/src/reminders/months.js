import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';

// Parsing and formatting both use the local time zone, so the result does not depend on it.
function formatLocalDate(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

/** Clamps to the end of a shorter month: 2027-01-31 plus 1 month is 2027-02-28. */
export function addMonthsToDate(date, monthCount) {
  return formatLocalDate(addMonths(parseISO(date), monthCount));
}

export function getMonthStartDate(date) {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthEndDate(date) {
  return formatLocalDate(lastDayOfMonth(parseISO(date)));
}
