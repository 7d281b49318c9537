import { canClaimCoupon } from '@milepost/rules/orderQuote';
import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { useClaimCoupon } from '../../../hooks/customer/coupons/useClaimCoupon';
import { useUnusedCoupons } from '../../../hooks/customer/coupons/useUnusedCoupons';
import { formatCouponValidity } from '../../../utils/formatCouponValidity';
import { joinDetails } from '../../../utils/formatValues';
import { showToast } from '../../../utils/toasts';
import { Button } from '../../common/controls/Button';
import { Badge } from '../../common/display/Badge';
import { TicketFrame } from './TicketFrame';

/** A shop's coupon, with `myClaimCount`, that is claimed in place. `detail` replaces its validity. */
export function CouponTicket({ coupon, detail = formatCouponValidity(coupon) }) {
  const { t } = useTranslation();
  const claim = useClaimCoupon();
  const heldCoupons = useUnusedCoupons({ shopId: coupon.shopId }).data?.items;
  const remainingQty = formatInteger(coupon.totalQty - coupon.claimedQty);

  function renderAction() {
    const heldCount = heldCoupons?.filter(({ couponId }) => couponId === coupon.id).length ?? 0;
    const isHeld = heldCount > 0;
    // A new claim reaches the held coupons before `coupon` is refetched.
    const myClaimCount = Math.max(coupon.myClaimCount, heldCount);
    if (canClaimCoupon({ ...coupon, myClaimCount })) {
      return (
        <Button
          isCompact
          requiresNetwork
          title={isHeld ? t('coupons.claimAgain') : t('coupons.claim')}
          isLoading={claim.isPending}
          onPress={() =>
            claim.mutate(coupon.id, { onSuccess: () => showToast(t('coupons.claimSaved')) })
          }
        />
      );
    }
    if (isHeld) return <Badge tone="green" icon="checkmark" label={t('coupons.claimed')} />;
    if (coupon.myClaimCount === 0) return <Badge tone="gray" label={t('coupons.noneLeft')} />;
    return heldCoupons && <Badge tone="gray" label={t('coupons.states.Used')} />;
  }

  return (
    <TicketFrame
      coupon={coupon}
      detail={joinDetails(detail, t('coupons.remaining', { remainingQty }))}
    >
      {renderAction()}
    </TicketFrame>
  );
}
