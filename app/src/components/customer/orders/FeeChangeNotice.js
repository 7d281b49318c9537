import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../common/feedback/Notice';

/** Goes above the code of a mailing `order`, so the customer sees a changed fee before giving it. */
export function FeeChangeNotice({ order: { mailing, totalCents } }) {
  const { t } = useTranslation();
  if (totalCents === mailing.estimatedFeeCents) return null;
  return (
    <Notice
      message={t('orders.feeChanged', {
        estimatedFee: formatCents(mailing.estimatedFeeCents),
        finalFee: formatCents(totalCents),
      })}
    />
  );
}
