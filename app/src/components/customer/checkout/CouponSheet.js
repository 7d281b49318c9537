import { formatCents } from '@milepost/rules/money';
import { NO_COUPON } from '@milepost/rules/orderQuote';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { formatCouponValidity } from '../../../utils/formatCouponValidity';
import { formatCouponTerms, joinDetails } from '../../../utils/formatValues';
import { OptionRow } from '../../common/controls/OptionRow';
import { AppText } from '../../common/display/AppText';
import { Sheet } from '../../common/overlays/Sheet';
import { CouponTicket } from '../coupons/CouponTicket';
import { describeCouponViolation } from './describeCouponViolation';

function renderInapplicableCoupon(coupon) {
  const reason = describeCouponViolation(coupon, coupon.violation);
  if (!coupon.userCouponId) return <CouponTicket key={coupon.id} coupon={coupon} detail={reason} />;
  return <OptionRow key={coupon.id} disabled title={formatCouponTerms(coupon)} subtitle={reason} />;
}

export function CouponSheet({ isVisible, quote, onChange, onClose }) {
  const { t } = useTranslation();

  function chooseCoupon(couponChoice) {
    onChange(couponChoice);
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t('checkout.coupon.sheetTitle')}>
      {quote.applicableCoupons.map((coupon) => (
        <OptionRow
          key={coupon.id}
          title={formatCouponTerms(coupon)}
          subtitle={joinDetails(
            t('checkout.coupon.saves', { amount: formatCents(coupon.discountCents) }),
            coupon.userCouponId
              ? formatCouponValidity(coupon)
              : t('checkout.coupon.claimedWithOrder'),
          )}
          isSelected={coupon.id === quote.coupon?.id}
          onPress={() => chooseCoupon(coupon.id)}
        />
      ))}
      <OptionRow
        title={t('checkout.coupon.none')}
        isSelected={!quote.coupon}
        onPress={() => chooseCoupon(NO_COUPON)}
      />
      {quote.inapplicableCoupons.length > 0 && (
        <AppText role="heading" variant="label" style={styles.sectionTitle}>
          {t('checkout.coupon.inapplicable')}
        </AppText>
      )}
      {quote.inapplicableCoupons.map(renderInapplicableCoupon)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { marginTop: SPACING.md, marginLeft: SPACING.xs },
});
