// PLACEHOLDER { order, subtitle, amountLabel, isUnseen, onPress, actions, children }: the ticket card of an order list. Both editions use it.
export function OrderCard() {
  return null;
}
