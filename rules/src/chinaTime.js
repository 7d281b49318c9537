// A "date" in this project is a YYYY-MM-DD string in Asia/Shanghai; such strings sort by time.
// That zone has no daylight saving time, so a fixed offset is exact.
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
const CHINA_UTC_OFFSET_MS = 8 * HOUR_MS;

function formatChinaIsoString(instant) {
  return new Date(new Date(instant).getTime() + CHINA_UTC_OFFSET_MS).toISOString();
}

/** Returns the China date of `instant` (a Date, an ISO string or epoch milliseconds). */
export function getChinaDate(instant) {
  return formatChinaIsoString(instant).slice(0, 10);
}

/** Returns the China time of day of `instant` as HH:mm. */
export function getChinaTime(instant) {
  return formatChinaIsoString(instant).slice(11, 16);
}

/** Returns the Date at which China's clocks show `date` and `time` (HH:mm). */
export function createChinaInstant(date, time = '00:00') {
  return new Date(`${date}T${time}:00+08:00`);
}

export function addDaysToDate(date, dayCount) {
  return getChinaDate(createChinaInstant(date).getTime() + dayCount * DAY_MS);
}

/** Returns a negative count when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (createChinaInstant(endDate) - createChinaInstant(startDate)) / DAY_MS;
}

/** Returns false for a date that is absent from the calendar, such as 2027-02-30. */
export function isCalendarDate(date) {
  const instant = createChinaInstant(date);
  return !Number.isNaN(instant.getTime()) && getChinaDate(instant) === date;
}
