import { useMerchantOrder } from '../../../hooks/merchant/orders/useMerchantOrder';
import { QueryBoundary } from '../../common/feedback/QueryBoundary';
import { CompletionForm } from './CompletionForm';

export function OrderRedemption({ orderId, ...formProps }) {
  const query = useMerchantOrder(orderId);
  return (
    <QueryBoundary query={query}>
      {(order) => <CompletionForm order={order} {...formProps} />}
    </QueryBoundary>
  );
}
