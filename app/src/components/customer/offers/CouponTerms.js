import { formatCents } from '@milepost/rules/money';
import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { useHeldCoupon } from '../../../hooks/customer/offers/useHeldCoupon';
import { formatDate, formatDateRange, getToday } from '../../../utils/formatDates';
import { AppText } from '../../common/display/AppText';
import { DetailRow } from '../../common/display/DetailRow';
import { Notice } from '../../common/feedback/Notice';
import { Card } from '../../common/layout/Card';
import { DashedDivider } from '../../common/layout/DashedDivider';

export function CouponTerms({ coupon }) {
  const { t } = useTranslation();
  const { heldCoupon } = useHeldCoupon(coupon);
  const { minSpendCents, validFrom, validTo, perUserLimit, totalQty, claimedQty } = coupon;
  return (
    <>
      {heldCoupon && (
        <Notice tone="green" icon="checkmark-circle" message={t('offers.coupon.heldNotice')} />
      )}
      {validFrom > getToday() && (
        <Notice message={t('offers.coupon.notStartedNotice', { date: formatDate(validFrom) })} />
      )}
      <Card>
        <AppText variant="label">{t('offers.coupon.terms')}</AppText>
        <DetailRow
          label={t('offers.coupon.minSpend')}
          value={minSpendCents > 0 ? formatCents(minSpendCents) : t('offers.coupon.noMinimum')}
        />
        <DetailRow
          label={t('offers.coupon.validity')}
          value={t('offers.coupon.dateRange', formatDateRange(validFrom, validTo))}
        />
        <DetailRow
          label={t('offers.coupon.perUserLimit')}
          value={t('offers.coupon.limit', { limit: formatInteger(perUserLimit) })}
        />
        <DetailRow
          label={t('offers.coupon.remaining')}
          value={t('offers.coupon.remainingOfTotal', {
            remaining: formatInteger(totalQty - claimedQty),
            total: formatInteger(totalQty),
          })}
        />
        <DashedDivider />
        <AppText variant="caption">{t('offers.coupon.usage')}</AppText>
      </Card>
    </>
  );
}
