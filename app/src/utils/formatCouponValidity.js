import { i18n } from '../locales/i18n';
import { formatDate, formatDateRange, getToday } from './formatDates';

/** Returns "Until 31 Jan", or "10 Jan – 31 Jan" for a coupon that has not started. */
export function formatCouponValidity({ validFrom, validTo }) {
  return getToday() < validFrom
    ? i18n.t('coupons.validBetween', formatDateRange(validFrom, validTo))
    : i18n.t('coupons.validUntil', { endDate: formatDate(validTo) });
}
