import { StyleSheet, View } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { AppText } from './AppText';

/** A label with a text `value`, or with `children`, at the opposite edge. */
export function DetailRow({ label, value, valueColor, valueVariant = 'bodyStrong', children }) {
  return (
    <View style={styles.row}>
      <AppText color={COLORS.textSecondary} style={styles.label}>
        {label}
      </AppText>
      {children ?? (
        <AppText variant={valueVariant} color={valueColor} align="right">
          {value}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.lg,
  },
  label: { flexShrink: 0, maxWidth: '55%' },
});
