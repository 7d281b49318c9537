import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUnusedCoupons } from '../../../hooks/customer/coupons/useUnusedCoupons';
import { useShopOffers } from '../../../hooks/customer/offers/useShopOffers';
import { formatCouponValidity } from '../../../utils/formatCouponValidity';
import { joinDetails } from '../../../utils/formatValues';
import { Badge } from '../../common/display/Badge';
import { EmptyState } from '../../common/feedback/EmptyState';
import { Notice } from '../../common/feedback/Notice';
import { Header } from '../../common/layout/Header';
import { QueryList } from '../../common/layout/QueryList';
import { Screen } from '../../common/layout/Screen';
import { TicketFrame } from '../coupons/TicketFrame';
import { ProductChoiceCard } from './ProductChoiceCard';

/** Order confirm when it starts from a coupon: the shop's products to use it on. */
export function ProductChoiceStep({ shopId, userCouponId, carId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const offersQuery = useShopOffers(shopId);
  const couponsQuery = useUnusedCoupons({ shopId });
  const coupon = couponsQuery.data?.items.find(({ id }) => id === userCouponId);

  function renderCoupon() {
    if (!coupon) {
      const isUnavailable = couponsQuery.isSuccess && couponsQuery.fetchStatus === 'idle';
      return isUnavailable ? <Notice message={t('checkout.products.couponUnavailable')} /> : null;
    }
    return (
      <TicketFrame
        coupon={coupon}
        detail={joinDetails(coupon.shopName, formatCouponValidity(coupon))}
      >
        <Badge tone="green" icon="checkmark" label={t('checkout.products.attached')} />
      </TicketFrame>
    );
  }

  return (
    <Screen
      query={offersQuery}
      header={<Header title={t('checkout.title')} subtitle={t('checkout.products.subtitle')} />}
    >
      <QueryList
        query={offersQuery}
        items={offersQuery.data?.items.filter(({ offerType }) => offerType === 'product')}
        ListHeaderComponent={renderCoupon()}
        renderItem={({ item }) => (
          <ProductChoiceCard
            product={item}
            coupon={coupon}
            onPress={() =>
              navigation.push('OrderConfirm', { productId: item.id, userCouponId, carId })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="storefront-outline"
            title={t('checkout.products.emptyTitle')}
            message={t('checkout.products.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
