import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADII, SPACING } from '../../../constants/theme';
import { formatOrderTitle } from '../../../utils/formatValues';
import { AppText } from '../../common/display/AppText';
import { Card } from '../../common/layout/Card';
import { Row } from '../../common/layout/Row';
import { TextColumn } from '../../common/layout/TextColumn';
import { OrderThumbnail } from '../../common/orders/OrderThumbnail';

export function OpenOrderCard({ order }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card
      testID="open-order-card"
      onPress={() => navigation.navigate('OrderDetail', { orderId: order.id })}
    >
      <Row>
        <OrderThumbnail order={order} />
        <TextColumn>
          <AppText variant="subheading" numberOfLines={2}>
            {formatOrderTitle(order)}
          </AppText>
          <AppText variant="caption">{t(`orders.home.${order.status}`)}</AppText>
        </TextColumn>
        <View style={styles.pill}>
          <AppText variant="button" color={COLORS.onFill}>
            {t('orders.home.code')}
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  pill: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.darkFill,
  },
});
