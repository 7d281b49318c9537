import { useOrderAction } from './useOrderAction';

const DOUBLE_TAP_MS = 500;

// Shared by all orders: an accepted row leaves the list, and the next one moves under the finger.
let lastTapTime = -Infinity;

export function useAcceptOrder(orderId) {
  const { mutate, isPending } = useOrderAction('accept', { toastKey: 'merchantOrders.accepted' });

  function acceptOrder() {
    if (performance.now() - lastTapTime < DOUBLE_TAP_MS) return;
    lastTapTime = performance.now();
    mutate({ orderId });
  }

  return { acceptOrder, isPending };
}
