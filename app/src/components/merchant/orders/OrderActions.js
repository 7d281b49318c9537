import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../common/controls/Button';
import { AcceptButton } from './AcceptButton';

/** The buttons for the order's next step, for a Row. Other props go to each button. */
export function OrderActions({ order, onReject, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (order.status === 'Accepted') {
    return (
      <Button
        variant="dark"
        title={t('merchantOrders.enterCode')}
        onPress={() => navigation.navigate('Redeem', { orderId: order.id })}
        {...buttonProps}
      />
    );
  }
  if (order.status !== 'Pending') return null;
  return (
    <>
      <Button
        requiresNetwork
        variant="neutral"
        title={t('merchantOrders.reject.open')}
        onPress={() => onReject(order)}
        {...buttonProps}
      />
      <AcceptButton orderId={order.id} {...buttonProps} />
    </>
  );
}
