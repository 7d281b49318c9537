import { useTranslation } from 'react-i18next';
import { ProductForm } from '../../../components/merchant/catalog/ProductForm';
import { FormFallback } from '../../../components/merchant/shop/FormFallback';
import { useCatalogItem } from '../../../hooks/merchant/catalog/useCatalogItem';

export function ProductFormScreen({ route }) {
  const { t } = useTranslation();
  const productId = route.params?.productId;
  const productQuery = useCatalogItem('product', productId);
  if (productId && !productQuery.data) {
    return <FormFallback title={t('catalog.product.edit')} query={productQuery} />;
  }
  return <ProductForm product={productQuery.data} />;
}
