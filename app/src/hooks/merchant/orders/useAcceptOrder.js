import { createDoubleTapDetector } from '../../../utils/createDoubleTapDetector';
import { useOrderAction } from './useOrderAction';

const isDoubleTap = createDoubleTapDetector();

export function useAcceptOrder(orderId) {
  const { mutate, isPending } = useOrderAction('accept', { toastKey: 'merchantOrders.accepted' });

  function acceptOrder() {
    if (!isDoubleTap()) mutate({ orderId });
  }

  return { acceptOrder, isPending };
}
