export const ORDER_TRANSITIONS = {
  accept: { from: 'Pending', to: 'Accepted' },
  reject: { from: 'Pending', to: 'Rejected' },
  cancel: { from: 'Pending', to: 'Cancelled' },
  complete: { from: 'Accepted', to: 'Completed' },
};

export const OPEN_ORDER_STATUSES = ['Pending', 'Accepted'];

export function isOrderOpen(order) {
  return OPEN_ORDER_STATUSES.includes(order.status);
}
