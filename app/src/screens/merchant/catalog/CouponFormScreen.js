import { useTranslation } from 'react-i18next';
import { CouponForm } from '../../../components/merchant/catalog/CouponForm';
import { FormFallback } from '../../../components/merchant/shop/FormFallback';
import { useCatalogItem } from '../../../hooks/merchant/catalog/useCatalogItem';

export function CouponFormScreen({ route }) {
  const { t } = useTranslation();
  const couponId = route.params?.couponId;
  const couponQuery = useCatalogItem('coupon', couponId);
  if (couponId && !couponQuery.data) {
    return <FormFallback title={t('catalog.coupon.edit')} query={couponQuery} />;
  }
  return <CouponForm coupon={couponQuery.data} />;
}
