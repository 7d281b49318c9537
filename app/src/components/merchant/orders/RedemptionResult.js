import { formatCents } from '@milepost/rules/money';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Button } from '../../common/controls/Button';
import { AppText } from '../../common/display/AppText';
import { Thumbnail } from '../../common/display/Thumbnail';
import { Card } from '../../common/layout/Card';
import { ScrollBody } from '../../common/layout/ScrollBody';
import { OrderSummary } from '../../common/orders/OrderSummary';

// The buttons are not in a Footer, where a double tap on "Complete order" would dismiss the amount.
export function RedemptionResult({ order, onRedeemAnother }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <Card style={styles.card}>
        <Thumbnail icon="checkmark-circle" tone="green" size={56} />
        <AppText role="heading" variant="heading" color={COLORS.onFill} align="center">
          {t('merchantOrders.redeem.completed')}
        </AppText>
        <View accessible testID="amount-to-collect" style={styles.amount}>
          <AppText variant="label" color={COLORS.onFillAccent}>
            {t('merchantOrders.toCollect')}
          </AppText>
          <AppText variant="priceDisplay" color={COLORS.onFill} maxFontSizeMultiplier={1.2}>
            {formatCents(order.totalCents)}
          </AppText>
        </View>
      </Card>
      <Button icon="keypad" title={t('merchantOrders.redeem.another')} onPress={onRedeemAnother} />
      <Button
        variant="tint"
        title={t('common.actions.done')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Orders' })}
      />
      <OrderSummary order={order} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl, backgroundColor: COLORS.darkFill },
  amount: { alignItems: 'center' },
});
