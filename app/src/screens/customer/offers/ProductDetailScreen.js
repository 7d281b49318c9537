import { formatCents } from '@milepost/rules/money';
import { requiresCar } from '@milepost/rules/orderRequirements';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/display/AppText';
import { QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { CarPickerCard } from '../../../components/customer/cars/CarPickerCard';
import { CouponTicket } from '../../../components/customer/coupons/CouponTicket';
import { FavoriteButton } from '../../../components/customer/favorites/FavoriteButton';
import { OfferDetailFrame } from '../../../components/customer/offers/OfferDetailFrame';
import { OfferHeading } from '../../../components/customer/offers/OfferHeading';
import { OfferShopSection } from '../../../components/customer/offers/OfferShopSection';
import { ProductFooter } from '../../../components/customer/offers/ProductFooter';
import { ProductTerms } from '../../../components/customer/offers/ProductTerms';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { useCars } from '../../../hooks/customer/cars/useCars';
import { useRecordChoice } from '../../../hooks/customer/checkout/useRecordChoice';
import { useOfferDetail } from '../../../hooks/customer/offers/useOfferDetail';

export function ProductDetailScreen({ route }) {
  const { productId } = route.params;
  const { t } = useTranslation();
  const { query, summary, detail } = useOfferDetail('product', productId);
  const [carId, setCarId] = useRecordChoice(useCars(), route.params.carId);
  // `carId` is null until the cars load, which the next screen would read as "no car".
  const carIdParam = carId ?? route.params.carId;

  const hero = summary && {
    ...KIND_APPEARANCE[summary.kind],
    mediaKeys: summary.imageKeys,
    trailing: <FavoriteButton variant="surface" targetType="product" targetId={productId} />,
  };
  const footer = detail && <ProductFooter product={detail} carId={carIdParam} />;

  return (
    <OfferDetailFrame query={query} title={t('offers.product.title')} hero={hero} footer={footer}>
      {summary && <OfferHeading offer={summary} valueText={formatCents(summary.priceCents)} />}
      <QueryBoundary query={query}>
        {(product) => (
          <>
            <ProductTerms product={product} />
            {product.description ? <AppText>{product.description}</AppText> : null}
            {product.coupons.map((coupon) => (
              <CouponTicket key={coupon.id} coupon={coupon} />
            ))}
            {requiresCar(product) && <CarPickerCard carId={carId} onChange={setCarId} />}
            <OfferShopSection shop={product.shop} carId={carIdParam} />
          </>
        )}
      </QueryBoundary>
    </OfferDetailFrame>
  );
}
