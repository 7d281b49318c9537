import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { OrderStatusBadge } from '../../../components/common/display/OrderStatusBadge';
import { QueryBoundary } from '../../../components/common/feedback/QueryBoundary';
import { Header } from '../../../components/common/layout/Header';
import { Screen } from '../../../components/common/layout/Screen';
import { ScrollBody } from '../../../components/common/layout/ScrollBody';
import { OrderDetailBody } from '../../../components/customer/orders/OrderDetailBody';
import { useOrder } from '../../../hooks/customer/orders/useOrder';

export function OrderDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useOrder(route.params.orderId);
  const { number, status } = query.data ?? {};

  return (
    <Screen
      query={query}
      header={
        <Header
          title={t('orders.detailTitle')}
          subtitle={number}
          trailing={
            status && (
              <View testID="order-status" aria-live="polite">
                <OrderStatusBadge status={status} />
              </View>
            )
          }
        />
      }
    >
      <QueryBoundary query={query}>
        {(order) => (
          <ScrollBody query={query}>
            <OrderDetailBody order={order} />
          </ScrollBody>
        )}
      </QueryBoundary>
    </Screen>
  );
}
