import { describePickupSlot } from '@milepost/rules/mailing';
import { formatCents } from '@milepost/rules/money';
import { isOrderOpen } from '@milepost/rules/orderStates';
import { useTranslation } from 'react-i18next';
import { COLORS } from '../../../constants/theme';
import { formatRelativeDate } from '../../../utils/formatDates';
import { AppText } from '../display/AppText';
import { DetailRow } from '../display/DetailRow';
import { AddressStop } from './AddressStop';

export function ParcelDetails({ order }) {
  const { t } = useTranslation();
  const { sender, recipient, pickupAt, estimatedFeeCents } = order.mailing;
  const { date, startTime, endTime } = describePickupSlot(pickupAt);
  const isFeeAdjusted = order.totalCents !== estimatedFeeCents;

  return (
    <>
      {sender && <AddressStop isOrigin label={t('orders.summary.from')} address={sender} />}
      {recipient && <AddressStop label={t('orders.summary.to')} address={recipient} />}
      <DetailRow
        label={t('orders.summary.pickup')}
        value={`${formatRelativeDate(date)} ${startTime}–${endTime}`}
      />
      <DetailRow label={t('orders.summary.estimatedFee')} value={formatCents(estimatedFeeCents)} />
      {(isFeeAdjusted || order.status === 'Completed') && (
        <DetailRow
          label={t('orders.summary.finalFee')}
          value={formatCents(order.totalCents)}
          valueColor={isFeeAdjusted ? COLORS.accent : COLORS.text}
        />
      )}
      {!isFeeAdjusted && isOrderOpen(order) && (
        <AppText variant="caption">{t('orders.summary.feeMayChange')}</AppText>
      )}
    </>
  );
}
