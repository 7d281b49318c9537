import { useTranslation } from 'react-i18next';
import { Sheet } from '../../common/overlays/Sheet';
import { RejectForm } from './RejectForm';

export function RejectSheet({ order, isVisible, onClose }) {
  const { t } = useTranslation();
  const title = t('merchantOrders.reject.title', { number: order.number });
  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={title}>
      <RejectForm key={order.id} order={order} onClose={onClose} />
    </Sheet>
  );
}
