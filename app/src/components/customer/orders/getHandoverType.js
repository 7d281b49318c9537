/** Returns when the customer pays and gives the code: 'at_shop', 'delivered' or 'pickup'. */
export function getHandoverType(order) {
  return order.mailing ? 'pickup' : order.item.fulfilment;
}
