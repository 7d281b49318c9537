import { useTranslation } from 'react-i18next';
import { useAcceptOrder } from '../../../hooks/merchant/orders/useAcceptOrder';
import { Button } from '../../common/controls/Button';

export function AcceptButton({ orderId, ...buttonProps }) {
  const { t } = useTranslation();
  const { acceptOrder, isPending } = useAcceptOrder(orderId);
  return (
    <Button
      requiresNetwork
      title={t('merchantOrders.accept')}
      isLoading={isPending}
      onPress={acceptOrder}
      {...buttonProps}
    />
  );
}
