import { isOrderOpen } from '@milepost/rules/orderStates';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { OrderStatusBadge } from '../../../components/common/display/OrderStatusBadge';
import { getUsableData, QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { Footer } from '../../../components/common/layout/Footer';
import { Header } from '../../../components/common/layout/Header';
import { Row } from '../../../components/common/layout/Row';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { OrderSummary } from '../../../components/common/orders/OrderSummary';
import { OrderTimeline } from '../../../components/common/orders/OrderTimeline';
import { AdjustFeeButton } from '../../../components/merchant/orders/AdjustFeeButton';
import { CustomerCard } from '../../../components/merchant/orders/CustomerCard';
import { getAmountLabel } from '../../../components/merchant/orders/getAmountLabel';
import { OrderActions } from '../../../components/merchant/orders/OrderActions';
import { RejectSheet } from '../../../components/merchant/orders/RejectSheet';
import { useMerchantOrder } from '../../../hooks/merchant/orders/useMerchantOrder';

export function MerchantOrderDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useMerchantOrder(route.params.orderId);
  const [isRejecting, setIsRejecting] = useState(false);
  const order = getUsableData(query);
  const isOpen = order !== undefined && isOrderOpen(order);

  const header = (
    <Header
      title={t('merchantOrders.detailTitle')}
      subtitle={order?.number}
      trailing={order && <OrderStatusBadge status={order.status} />}
    />
  );
  const footer = isOpen && (
    <Footer>
      <Row canWrap gap="sm">
        <OrderActions order={order} onReject={() => setIsRejecting(true)} style={styles.action} />
      </Row>
    </Footer>
  );

  return (
    <Screen query={query} header={header} footer={footer}>
      <QueryBoundary query={query}>
        {() => (
          <ScrollBody query={query}>
            <OrderSummary order={order} totalLabel={getAmountLabel(order)} />
            {order.mailing && isOpen && <AdjustFeeButton order={order} />}
            <CustomerCard phone={order.customerPhone} />
            <OrderTimeline order={order} />
          </ScrollBody>
        )}
      </QueryBoundary>
      {order && (
        <RejectSheet order={order} isVisible={isRejecting} onClose={() => setIsRejecting(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
