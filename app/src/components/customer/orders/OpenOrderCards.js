import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrderSummary } from '../../../hooks/customer/orders/useOrderSummary';
import { Button } from '../../common/controls/Button';
import { OpenOrderCard } from './OpenOrderCard';

const COLLAPSED_CARD_COUNT = 3;

/** Home's open orders. Accepted ones come first, because their codes are ready to use. */
export function OpenOrderCards() {
  const { t } = useTranslation();
  // Expanding in place keeps every code reachable offline, whichever list pages were saved.
  const [isExpanded, setIsExpanded] = useState(false);
  const { data: summary } = useOrderSummary();
  if (!summary) return null;

  const orders = ['Accepted', 'Pending'].flatMap((status) =>
    summary.openOrders.filter((order) => order.status === status),
  );
  const visibleOrders = isExpanded ? orders : orders.slice(0, COLLAPSED_CARD_COUNT);

  return (
    <>
      {visibleOrders.map((order) => (
        <OpenOrderCard key={order.id} order={order} />
      ))}
      {orders.length > COLLAPSED_CARD_COUNT && (
        <Button
          isCompact
          variant="link"
          title={
            isExpanded
              ? t('orders.home.showFewer')
              : t('orders.home.showAll', { orderCount: orders.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
