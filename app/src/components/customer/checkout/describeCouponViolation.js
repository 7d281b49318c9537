import { formatCents } from '@milepost/rules/money';
import { i18n } from '../../../locales/i18n';
import { formatDate } from '../../../utils/formatDates';

/** Explains the `findCouponViolation` result of `coupon`: "¥20.00 more to use this". */
export function describeCouponViolation(coupon, { code, shortfallCents = 0 }) {
  return i18n.t(`checkout.coupon.violations.${code}`, {
    shortfall: formatCents(shortfallCents),
    startDate: formatDate(coupon.validFrom),
    endDate: formatDate(coupon.validTo),
  });
}
