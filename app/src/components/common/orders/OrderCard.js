import { formatCents } from '@milepost/rules/money';
import { findDistrict } from '@milepost/rules/regions';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { formatTimestamp } from '../../../utils/formatDates';
import { formatOrderTitle, joinDetails } from '../../../utils/formatValues';
import { Touchable } from '../controls/Touchable';
import { AppText } from '../display/AppText';
import { Badge } from '../display/Badge';
import { OrderStatusBadge } from '../display/OrderStatusBadge';
import { PlateBadge } from '../display/PlateBadge';
import { Card } from '../layout/Card';
import { DashedDivider } from '../layout/DashedDivider';
import { Row } from '../layout/Row';
import { TextColumn } from '../layout/TextColumn';
import { OrderThumbnail } from './OrderThumbnail';

function formatRoute(t, { sender, recipient }, language) {
  const getCityName = ({ regionCode }) => findDistrict(regionCode).city[language];
  return t('orders.route', { from: getCityName(sender), to: getCityName(recipient) });
}

/** The ticket card of an order list. `children` go above the dashed line, `actions` below it. */
export function OrderCard({ order, subtitle, amountLabel, isUnseen, onPress, actions, children }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const route = order.mailing?.sender && formatRoute(t, order.mailing, language);

  return (
    <Card testID="order-card">
      <Touchable onPress={() => onPress()} style={styles.link}>
        <Row>
          <OrderThumbnail order={order} />
          <Row canWrap gap="sm" style={styles.heading}>
            <TextColumn style={styles.titles}>
              <AppText variant="subheading" numberOfLines={3}>
                {formatOrderTitle(order)}
              </AppText>
              {subtitle ? (
                <AppText variant="caption" numberOfLines={2}>
                  {subtitle}
                </AppText>
              ) : null}
            </TextColumn>
            <OrderStatusBadge status={order.status} />
          </Row>
        </Row>
        <Row canWrap gap="sm">
          {order.qty > 1 && <Badge tone="gray" label={t('orders.quantity', { qty: order.qty })} />}
          {order.car && <PlateBadge plate={order.car.plate} />}
          <AppText variant="caption">
            {joinDetails(route, formatTimestamp(order.createdAt))}
          </AppText>
          {isUnseen && <Badge icon="notifications" label={t('orders.updated')} />}
        </Row>
      </Touchable>
      {children}
      <DashedDivider />
      <Row canWrap>
        <View accessible>
          <AppText variant="label">{amountLabel ?? t('orders.summary.total')}</AppText>
          <AppText variant="price">{formatCents(order.totalCents)}</AppText>
        </View>
        <Row canWrap gap="sm" style={styles.actions}>
          {actions}
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { gap: SPACING.md },
  heading: { flex: 1 },
  // Below this width the status wraps under the title.
  titles: { flexBasis: 116 },
  actions: { flexGrow: 1, flexShrink: 1, justifyContent: 'flex-end' },
});
