import { formatCents } from '@milepost/rules/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../../constants/theme';
import { formatCarName, formatDiscount, formatMileage } from '../../../utils/formatValues';
import { AppText } from '../display/AppText';
import { DetailRow } from '../display/DetailRow';
import { PlateBadge } from '../display/PlateBadge';
import { AddressStop } from './AddressStop';

export function ItemDetails({ order }) {
  const { t } = useTranslation();
  const { item, car, address, coupon, note, mileageKm } = order;
  const carName = car && formatCarName(car);

  return (
    <>
      {address && <AddressStop label={t('orders.summary.deliverTo')} address={address} />}
      {car && (
        <DetailRow label={t('orders.summary.car')}>
          <View style={styles.car}>
            <PlateBadge plate={car.plate} />
            {carName ? (
              <AppText variant="caption" align="right">
                {carName}
              </AppText>
            ) : null}
          </View>
        </DetailRow>
      )}
      {mileageKm !== null && (
        <DetailRow label={t('orders.summary.mileage')} value={formatMileage(mileageKm)} />
      )}
      {note ? <DetailRow label={t('orders.summary.note')} value={note} /> : null}
      {order.qty > 1 && (
        <DetailRow label={t('orders.summary.unitPrice')} value={formatCents(item.priceCents)} />
      )}
      <DetailRow label={t('orders.summary.subtotal')} value={formatCents(order.subtotalCents)} />
      {coupon && (
        <DetailRow
          label={t('orders.summary.coupon', { discount: formatDiscount(coupon) })}
          value={`−${formatCents(order.discountCents)}`}
          valueColor={COLORS.accent}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ car: { flexShrink: 1, alignItems: 'flex-end', gap: 2 } });
