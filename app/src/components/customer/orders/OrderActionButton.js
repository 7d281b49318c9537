import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/controls/Button';

/** Returns the name of the action that moves `order` forward. */
export function getNextAction(order) {
  if (order.status === 'Pending') return 'cancel';
  if (order.status === 'Accepted') return 'showCode';
  return order.status === 'Completed' && !order.review ? 'review' : 'orderAgain';
}

/** `cancellation` and `reorder` are the screen's results of `useCancelOrder` and `useReorder`. */
export function OrderActionButton({ action, order, cancellation, reorder, isCompact }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const propsByAction = {
    cancel: {
      title: isCompact ? t('orders.actions.cancel') : t('orders.actions.cancelOrder'),
      variant: 'neutral',
      requiresNetwork: true,
      isLoading: cancellation.pendingOrderId === order.id,
      onPress: () => cancellation.cancelOrder(order),
    },
    showCode: {
      title: t('orders.actions.showCode'),
      variant: 'dark',
      onPress: () => navigation.navigate('OrderDetail', { orderId: order.id }),
    },
    review: {
      title: t('orders.actions.review'),
      variant: isCompact ? 'tint' : 'primary',
      onPress: () => navigation.navigate('OrderReview', { orderId: order.id }),
    },
    orderAgain: {
      title: t('orders.actions.orderAgain'),
      variant: isCompact ? 'neutral' : 'tint',
      requiresNetwork: true,
      isLoading: reorder.pendingOrderId === order.id,
      onPress: () => reorder.repeatOrder(order),
    },
  };
  return <Button isCompact={isCompact} {...propsByAction[action]} />;
}
