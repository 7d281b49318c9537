import { ConfirmationStep } from '../../../components/customer/checkout/ConfirmationStep';
import { ProductChoiceStep } from '../../../components/customer/checkout/ProductChoiceStep';

export function OrderConfirmScreen({ route: { params } }) {
  return params.productId ? <ConfirmationStep {...params} /> : <ProductChoiceStep {...params} />;
}
