import { i18n } from '../locales/i18n';
import { formatDate, getToday } from './formatDates';

/** Returns "Until 31 Jan", or "10 Jan – 31 Jan" for a coupon that has not started. */
export function formatCouponValidity({ validFrom, validTo }) {
  const key = getToday() < validFrom ? 'coupons.validBetween' : 'coupons.validUntil';
  return i18n.t(key, { startDate: formatDate(validFrom), endDate: formatDate(validTo) });
}
