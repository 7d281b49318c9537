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

/** The `status` filter of an order list → the statuses that it selects. */
export const ORDER_STATUS_FILTERS = {
  Open: OPEN_ORDER_STATUSES,
  Pending: ['Pending'],
  Accepted: ['Accepted'],
  Completed: ['Completed'],
  Cancelled: ['Cancelled', 'Rejected'],
  Rejected: ['Rejected'],
};
