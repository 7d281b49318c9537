import { useTranslation } from 'react-i18next';
import { formatTimestamp } from '../../../utils/formatDates';
import { Notice } from '../../common/feedback/Notice';

/** Says why the code of a Completed, Cancelled or Rejected order cannot be redeemed. */
export function ClosedOrderNotice({ status, completedAt }) {
  const { t } = useTranslation();
  return (
    <Notice
      tone="red"
      icon="close-circle"
      title={t(`merchantOrders.redeem.closed.${status}`)}
      message={
        completedAt
          ? t('merchantOrders.redeem.usedAt', { time: formatTimestamp(completedAt) })
          : t('merchantOrders.redeem.codeInvalid')
      }
    />
  );
}
