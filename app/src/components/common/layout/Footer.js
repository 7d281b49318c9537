import { formatCents } from '@milepost/rules/money';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS, RADII, SHADOWS, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { Row } from './Row';

/** The fixed bar with a screen's main action, after an optional labelled amount. */
export function Footer({ amountLabel, amountCents, children }) {
  const insets = useSafeAreaInsets();
  return (
    <Row
      canWrap
      gap="lg"
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, SPACING.lg) }]}
    >
      {amountLabel ? (
        <View accessible testID="footer-amount" style={styles.amount}>
          <AppText variant="caption">{amountLabel}</AppText>
          <AppText variant="priceLarge">{formatCents(amountCents)}</AppText>
        </View>
      ) : null}
      <View style={styles.action}>{children}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: 20,
    paddingTop: 14,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: COLORS.surface,
    boxShadow: SHADOWS.bar,
  },
  amount: { flexGrow: 1 },
  action: { flexGrow: 2, flexBasis: 140, gap: SPACING.sm },
});
