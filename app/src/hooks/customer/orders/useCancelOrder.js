import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api/httpClient';
import { useConfirm } from '../../../context/ConfirmContext';
import { formatOrderTitle, joinDetails } from '../../../utils/formatValues';
import { showToast } from '../../../utils/toasts';
import { useApiMutation } from '../../common/useApiMutation';
import { replaceCachedOrder } from './orderCache';

/** Call this in the screen: the button unmounts if the shop accepts while the dialog is open. */
export function useCancelOrder() {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const confirmAction = useConfirm();
  const mutation = useApiMutation({
    mutationFn: (orderId) => api.post(`/orders/${orderId}/cancel`),
    invalidates: ['/orders', '/me/coupons', '/products', '/offers'],
    onSuccess(cancelledOrder) {
      replaceCachedOrder(queryClient, cancelledOrder);
      showToast(t('orders.cancel.done'));
    },
  });

  async function cancelOrder(order) {
    const title = joinDetails(formatOrderTitle(order), order.shop.name);
    const isConfirmed = await confirmAction({
      title: t('orders.cancel.title'),
      message: order.coupon ? t('orders.cancel.messageWithCoupon', { title }) : title,
      confirmLabel: t('orders.actions.cancelOrder'),
      cancelLabel: t('orders.cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) mutation.mutate(order.id);
  }

  return { cancelOrder, pendingOrderId: mutation.isPending ? mutation.variables : null };
}
