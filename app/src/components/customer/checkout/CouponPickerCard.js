import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, TONES } from '../../../constants/theme';
import { formatCouponTerms } from '../../../utils/formatValues';
import { PickerCard } from '../../common/controls/PickerCard';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Icon } from '../../common/display/Icon';
import { Row } from '../../common/layout/Row';
import { CouponSheet } from './CouponSheet';
import { describeCouponViolation } from './describeCouponViolation';

function getBadgeProps(t, { coupon, discountCents, applicableCoupons }) {
  const total = applicableCoupons.length;
  if (total === 0) return null;
  if (!coupon) return { tone: 'accent', label: t('checkout.coupon.availableCount', { total }) };
  if (discountCents < applicableCoupons[0].discountCents) return null;
  const label = total > 1 ? t('checkout.coupon.bestOf', { total }) : t('checkout.coupon.best');
  return { tone: 'green', label };
}

function getTitle(t, { selectedCoupon, applicableCoupons }) {
  if (selectedCoupon) return formatCouponTerms(selectedCoupon);
  return applicableCoupons.length > 0
    ? t('checkout.coupon.none')
    : t('checkout.coupon.noneApplies');
}

/** Hidden when the shop has no coupon for this customer. */
export function CouponPickerCard({ quote, onChange }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { coupon, selectedCoupon, applicableCoupons, inapplicableCoupons } = quote;
  if (applicableCoupons.length + inapplicableCoupons.length === 0) return null;
  const badgeProps = getBadgeProps(t, quote);

  return (
    <>
      <PickerCard label={t('checkout.coupon.label')} onPress={() => setIsSheetOpen(true)}>
        <Row gap="sm">
          <Icon name="ticket" size={22} color={coupon ? COLORS.accent : COLORS.textSecondary} />
          <Row isSpread canWrap gap="sm" style={styles.choice}>
            <AppText variant="button">{getTitle(t, quote)}</AppText>
            {badgeProps && <Badge {...badgeProps} />}
          </Row>
        </Row>
        {coupon && !coupon.userCouponId && (
          <AppText variant="caption">{t('checkout.coupon.claimedWithOrder')}</AppText>
        )}
        {selectedCoupon?.violation && (
          <AppText variant="caption" color={TONES.amber.foreground}>
            {describeCouponViolation(selectedCoupon, selectedCoupon.violation)}
          </AppText>
        )}
      </PickerCard>
      <CouponSheet
        isVisible={isSheetOpen}
        quote={quote}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ choice: { flex: 1 } });
