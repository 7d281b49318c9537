import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { formatOrderTitle } from '../../../utils/formatValues';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { DashedDivider } from '../layout/DashedDivider';
import { Row } from '../layout/Row';
import { ItemDetails } from './ItemDetails';
import { ParcelDetails } from './ParcelDetails';

export function OrderSummary({ order, totalLabel }) {
  const { t } = useTranslation();
  const title = formatOrderTitle(order);
  return (
    <Card testID="order-summary">
      <AppText variant="subheading">{order.mailing ? title : `${title} × ${order.qty}`}</AppText>
      {order.mailing ? <ParcelDetails order={order} /> : <ItemDetails order={order} />}
      <DashedDivider />
      <Row accessible isSpread canWrap testID="order-total">
        <AppText variant="label">{totalLabel ?? t('orders.summary.total')}</AppText>
        <AppText variant="price">{formatCents(order.totalCents)}</AppText>
      </Row>
    </Card>
  );
}
