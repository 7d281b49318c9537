import { useTranslation } from 'react-i18next';
import { QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { Footer } from '../../../components/common/layout/Footer';
import { FavoriteButton } from '../../../components/customer/favorites/FavoriteButton';
import { CouponAction } from '../../../components/customer/offers/CouponAction';
import { CouponTerms } from '../../../components/customer/offers/CouponTerms';
import { OfferDetailFrame } from '../../../components/customer/offers/OfferDetailFrame';
import { OfferHeading } from '../../../components/customer/offers/OfferHeading';
import { OfferShopSection } from '../../../components/customer/offers/OfferShopSection';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { useOfferDetail } from '../../../hooks/customer/offers/useOfferDetail';
import { formatDiscount } from '../../../utils/formatValues';

export function CouponDetailScreen({ route }) {
  const { couponId, carId } = route.params;
  const { t } = useTranslation();
  const { query, summary, detail } = useOfferDetail('coupon', couponId);

  const hero = summary && {
    ...KIND_APPEARANCE.coupon,
    trailing: <FavoriteButton variant="surface" targetType="coupon" targetId={couponId} />,
  };
  const footer = detail && (
    <Footer>
      <CouponAction coupon={detail} carId={carId} />
    </Footer>
  );

  return (
    <OfferDetailFrame query={query} title={t('offers.coupon.badge')} hero={hero} footer={footer}>
      {summary && <OfferHeading offer={summary} valueText={formatDiscount(summary)} />}
      <QueryBoundary query={query}>
        {(coupon) => (
          <>
            <CouponTerms coupon={coupon} />
            <OfferShopSection shop={coupon.shop} carId={carId} />
          </>
        )}
      </QueryBoundary>
    </OfferDetailFrame>
  );
}
