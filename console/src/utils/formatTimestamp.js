import { getChinaDate, getChinaTime } from '@milepost/rules/chinaTime';

/** Formats `timestamp` in China time: "2027-01-31 09:30". */
export function formatTimestamp(timestamp, separator = ' ') {
  return `${getChinaDate(timestamp)}${separator}${getChinaTime(timestamp)}`;
}
