import { BEST_COUPON, buildOrderQuote } from '@milepost/rules/orderQuote';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnusedCoupons } from '../../../hooks/customer/coupons/useUnusedCoupons';
import { getToday } from '../../../utils/formatDates';
import { Button } from '../../common/controls/Button';
import { Footer } from '../../common/layout/Footer';

/** Shows the total that Order confirm starts with, and opens that screen. */
export function ProductFooter({ product, carId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const heldCoupons = useUnusedCoupons({ shopId: product.shopId }).data?.items ?? [];
  const { discountCents, totalCents } = buildOrderQuote(
    { product, heldCoupons },
    { requestedQty: 1, couponChoice: BEST_COUPON, today: getToday() },
  );
  const isSoldOut = product.stock === 0;

  return (
    <Footer
      amountLabel={discountCents > 0 ? t('offers.product.withCoupon') : t('offers.product.price')}
      amountCents={totalCents}
    >
      <Button
        title={isSoldOut ? t('offers.soldOut') : t('offers.product.order')}
        disabled={isSoldOut}
        onPress={() => navigation.navigate('OrderConfirm', { productId: product.id, carId })}
      />
    </Footer>
  );
}
