import { useTranslation } from 'react-i18next';
import { FormFallback } from '../../../components/merchant/shop/FormFallback';
import { ShopForm } from '../../../components/merchant/shop/ShopForm';
import { useMerchantShop } from '../../../hooks/merchant/shop/useMerchantShop';

export function ShopFormScreen() {
  const { t } = useTranslation();
  const shopQuery = useMerchantShop();
  if (shopQuery.data === undefined) {
    return <FormFallback title={t('merchantShop.yourShop')} query={shopQuery} />;
  }
  return <ShopForm shop={shopQuery.data} />;
}
