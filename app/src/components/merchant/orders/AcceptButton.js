import { useTranslation } from 'react-i18next';
import { useOrderAction } from '../../../hooks/merchant/orders/useOrderAction';
import { Button } from '../../common/controls/Button';

export function AcceptButton({ orderId, ...buttonProps }) {
  const { t } = useTranslation();
  const acceptance = useOrderAction('accept', { toastKey: 'merchantOrders.accepted' });
  return (
    <Button
      requiresNetwork
      title={t('merchantOrders.accept')}
      isLoading={acceptance.isPending}
      onPress={() => acceptance.mutate({ orderId })}
      {...buttonProps}
    />
  );
}
