import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOrderSummary } from '../../../hooks/customer/orders/useOrderSummary';
import { Button } from '../../common/controls/Button';
import { OpenOrderCard } from './OpenOrderCard';

const MAX_CARD_COUNT = 3;

/** Home's open orders. Accepted ones come first, because their codes are ready to use. */
export function OpenOrderCards() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: summary } = useOrderSummary();
  if (!summary) return null;

  const orders = ['Accepted', 'Pending'].flatMap((status) =>
    summary.openOrders.filter((order) => order.status === status),
  );
  const orderCount = summary.counts.Accepted + summary.counts.Pending;

  return (
    <>
      {orders.slice(0, MAX_CARD_COUNT).map((order) => (
        <OpenOrderCard key={order.id} order={order} />
      ))}
      {orderCount > MAX_CARD_COUNT && (
        <Button
          isCompact
          variant="link"
          title={t('orders.home.seeAll', { orderCount })}
          onPress={() => navigation.navigate('Orders', { tab: 'All' })}
        />
      )}
    </>
  );
}
