import { formatCents } from '@milepost/rules/money';
import { formatInteger } from '@milepost/rules/numbers';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, GRADIENTS, RADII, SPACING } from '../../../constants/theme';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { FigureCard } from './FigureCard';

export function DashboardFigures({ dashboard }) {
  const { t } = useTranslation();
  return (
    <>
      <LinearGradient
        accessible
        colors={GRADIENTS.brand}
        start={[0, 0]}
        end={[1, 0]}
        style={styles.revenueCard}
      >
        <Icon name="wallet" size={112} color={COLORS.onFillOverlay} style={styles.watermark} />
        <AppText variant="label" color={COLORS.onFill}>
          {t('dashboard.metrics.revenueCents')}
        </AppText>
        <AppText
          testID="dashboard-revenue"
          variant="display"
          color={COLORS.onFill}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {formatCents(dashboard.revenueCents)}
        </AppText>
        <AppText variant="caption" color={COLORS.onFill}>
          {t('dashboard.revenueHint')}
        </AppText>
      </LinearGradient>
      <View style={styles.counts}>
        <FigureCard
          testID="dashboard-order-count"
          icon="receipt"
          tone="indigo"
          label={t('dashboard.metrics.orderCount')}
          value={formatInteger(dashboard.orderCount)}
        />
        <FigureCard
          testID="dashboard-completed-count"
          icon="checkmark-done"
          tone="green"
          label={t('dashboard.metrics.completedCount')}
          value={formatInteger(dashboard.completedCount)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  revenueCard: { gap: 2, overflow: 'hidden', padding: SPACING.lg, borderRadius: RADII.card },
  watermark: { position: 'absolute', right: -SPACING.sm, bottom: -SPACING.xl },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
