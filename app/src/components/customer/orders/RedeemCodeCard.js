import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { Card } from '../../common/layout/Card';
import { getHandoverType } from './getHandoverType';

export function RedeemCodeCard({ order }) {
  const { t } = useTranslation();
  const { redeemCode } = order;
  const hint = t(`orders.code.${order.status === 'Pending' ? 'pending' : getHandoverType(order)}`);
  // Spaced digits are read one by one instead of as two numbers.
  const spokenCode = [...redeemCode].join(' ');

  return (
    <Card
      accessible
      role="group"
      aria-label={`${t('orders.code.title')}, ${spokenCode}, ${hint}`}
      style={styles.card}
    >
      <AppText variant="label" color={COLORS.onFillAccent}>
        {t('orders.code.title')}
      </AppText>
      <AppText
        testID="redeem-code"
        variant="code"
        color={COLORS.onFill}
        maxFontSizeMultiplier={1.15}
      >
        {`${redeemCode.slice(0, 3)} ${redeemCode.slice(3)}`}
      </AppText>
      <AppText variant="caption" color={COLORS.onFillSecondary} align="center">
        {hint}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: 20,
    backgroundColor: COLORS.darkFill,
  },
});
