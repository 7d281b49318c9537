import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/common/display/AppText';
import { Stars } from '../../../components/common/display/Stars';
import { QueryList } from '../../../components/common/layout/QueryList';
import { Row } from '../../../components/common/layout/Row';
import { Screen } from '../../../components/common/layout/Screen';
import { OrderCard } from '../../../components/common/orders/OrderCard';
import {
  getNextAction,
  OrderActionButton,
} from '../../../components/customer/orders/OrderActionButton';
import { OrdersEmptyState } from '../../../components/customer/orders/OrdersEmptyState';
import { OrdersHeader } from '../../../components/customer/orders/OrdersHeader';
import { useCancelOrder } from '../../../hooks/customer/orders/useCancelOrder';
import { useOrders } from '../../../hooks/customer/orders/useOrders';
import { useReorder } from '../../../hooks/customer/orders/useReorder';
import { useUpdatedOrderIds } from '../../../hooks/customer/orders/useUpdatedOrderIds';

export function OrdersScreen({ navigation }) {
  const { t } = useTranslation();
  const [tab, setTab] = useState('All');
  const [searchText, setSearchText] = useState('');
  const { query, summary, isSearching } = useOrders({ tab, searchText });
  const updatedOrderIds = useUpdatedOrderIds(summary);
  const cancellation = useCancelOrder();
  const reorder = useReorder();

  function renderOrder({ item: order }) {
    return (
      <OrderCard
        order={order}
        subtitle={order.shop.name}
        isUnseen={updatedOrderIds.includes(order.id)}
        onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
        actions={
          <OrderActionButton
            isCompact
            action={getNextAction(order)}
            order={order}
            cancellation={cancellation}
            reorder={reorder}
          />
        }
      >
        {order.review && (
          <Row gap="sm">
            <AppText variant="caption">{t('orders.review.yours')}</AppText>
            <Stars count={order.review.stars} />
          </Row>
        )}
      </OrderCard>
    );
  }

  return (
    <Screen
      query={query}
      header={
        <OrdersHeader
          tab={tab}
          onTabChange={setTab}
          counts={summary?.counts}
          searchText={searchText}
          onSearchTextChange={setSearchText}
        />
      }
    >
      <QueryList
        key={`${tab}:${isSearching}`}
        query={query}
        renderItem={renderOrder}
        emptyState={
          <OrdersEmptyState tab={tab} isSearching={isSearching} onSearchAll={() => setTab('All')} />
        }
      />
    </Screen>
  );
}
