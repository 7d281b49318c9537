import { useTranslation } from 'react-i18next';
import { Badge } from './Badge';

const STATUS_TONES = {
  Pending: 'amber',
  Accepted: 'indigo',
  Completed: 'green',
  Cancelled: 'gray',
  Rejected: 'red',
};

export function OrderStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge icon="ellipse" tone={STATUS_TONES[status]} label={t(`common.orderStatuses.${status}`)} />
  );
}
