import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../common/display/Badge';
import { Row } from '../../common/layout/Row';

/** A product's stock, validity and place of payment. */
export function ProductTerms({ product }) {
  const { t } = useTranslation();
  if (product.stock === 0) {
    return (
      <Row>
        <Badge tone="red" label={t('offers.soldOut')} />
      </Row>
    );
  }
  return (
    <Row canWrap gap="xs">
      <Badge
        tone="green"
        label={t('offers.product.inStock', { stock: formatInteger(product.stock) })}
      />
      <Badge tone="gray" label={t('offers.product.validity')} />
      <Badge tone="gray" label={t(`offers.product.fulfilments.${product.fulfilment}`)} />
    </Row>
  );
}
