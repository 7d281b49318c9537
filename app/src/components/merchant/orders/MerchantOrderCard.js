import { describePickupSlot } from '@milepost/rules/mailing';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { formatRelativeDate } from '../../../utils/formatDates';
import { formatAddress, formatPhone } from '../../../utils/formatValues';
import { CallButton } from '../../common/controls/CallButton';
import { IconLine } from '../../common/display/IconLine';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { OrderCard } from '../../common/orders/OrderCard';
import { getAmountLabel } from './getAmountLabel';
import { OrderActions } from './OrderActions';

function describePickup(t, { pickupAt }) {
  const slot = describePickupSlot(pickupAt);
  return t('merchantOrders.pickup', { ...slot, date: formatRelativeDate(slot.date) });
}

export function MerchantOrderCard({ order, onReject }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { customerPhone, mailing, note } = order;
  const address = order.address ?? mailing?.sender;

  return (
    <OrderCard
      order={order}
      subtitle={order.number}
      amountLabel={getAmountLabel(order)}
      onPress={() => navigation.navigate('MerchantOrderDetail', { orderId: order.id })}
      actions={<OrderActions isCompact order={order} onReject={onReject} style={styles.action} />}
    >
      {customerPhone ? (
        <Row>
          <TextColumn style={styles.details}>
            <IconLine icon="person-outline" text={formatPhone(customerPhone)} />
            {address && <IconLine icon="location-outline" text={formatAddress(address)} />}
            {mailing && <IconLine icon="time-outline" text={describePickup(t, mailing)} />}
            {note ? <IconLine icon="chatbubble-outline" text={note} color={COLORS.text} /> : null}
          </TextColumn>
          <CallButton phone={customerPhone} name={formatPhone(customerPhone)} />
        </Row>
      ) : null}
    </OrderCard>
  );
}

const styles = StyleSheet.create({
  details: { gap: SPACING.xs },
  action: { flexGrow: 0.3, paddingHorizontal: SPACING.md },
});
