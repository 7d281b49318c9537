import { canClaimCoupon } from '@milepost/rules/orderQuote';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useClaimCoupon } from '../../../hooks/customer/coupons/useClaimCoupon';
import { useHeldCoupon } from '../../../hooks/customer/offers/useHeldCoupon';
import { Button } from '../../common/controls/Button';
import { SubmitButton } from '../../common/controls/SubmitButton';

/** Opens Order confirm with `coupon` attached, claiming it first unless the customer holds it. */
export function CouponAction({ coupon, carId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claim = useClaimCoupon();
  const { heldCoupon, isLoading } = useHeldCoupon(coupon);

  function openOrderConfirm(userCoupon) {
    navigation.navigate('OrderConfirm', {
      shopId: coupon.shopId,
      userCouponId: userCoupon.id,
      carId,
    });
  }

  const mayBeHeld = isLoading && coupon.myClaimCount > 0;
  if (heldCoupon || mayBeHeld) {
    return (
      <Button
        title={t('offers.coupon.actions.use')}
        isLoading={isLoading}
        onPress={() => openOrderConfirm(heldCoupon)}
      />
    );
  }
  if (!canClaimCoupon(coupon)) {
    const reason = coupon.myClaimCount >= coupon.perUserLimit ? 'limitReached' : 'soldOut';
    return <Button disabled title={t(`offers.coupon.actions.${reason}`)} />;
  }
  return (
    <SubmitButton
      title={t('offers.coupon.actions.claim')}
      isLoading={claim.isPending}
      onPress={() => claim.mutate(coupon.id, { onSuccess: openOrderConfirm })}
    />
  );
}
