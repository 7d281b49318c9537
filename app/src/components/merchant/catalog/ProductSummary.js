import { formatCents } from '@milepost/rules/money';
import { formatInteger } from '@milepost/rules/numbers';
import { useTranslation } from 'react-i18next';
import { KIND_APPEARANCE } from '../../../constants/categories';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';

export function ProductSummary({ product }) {
  const { t } = useTranslation();
  return (
    <Row>
      <Thumbnail mediaKey={product.imageKeys[0]} {...KIND_APPEARANCE[product.kind]} />
      <TextColumn>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {product.title}
        </AppText>
        <Row canWrap gap="sm">
          <AppText variant="priceSmall">{formatCents(product.priceCents)}</AppText>
          {product.stock === 0 ? (
            <Badge tone="red" label={t('catalog.product.soldOut')} />
          ) : (
            <AppText variant="caption">
              {t('catalog.product.inStock', { stock: formatInteger(product.stock) })}
            </AppText>
          )}
        </Row>
      </TextColumn>
    </Row>
  );
}
