import { addMonthsToDate } from './months.js';

/** Returns the end of the renewed policy: the first anniversary of `endDate` after `today`. */
export function getRenewedEndDate(endDate, today) {
  let monthCount = 12;
  while (addMonthsToDate(endDate, monthCount) <= today) monthCount += 12;
  return addMonthsToDate(endDate, monthCount);
}
