import { StyleSheet, View } from 'react-native';
import { COLORS, RADII } from '../../../constants/theme';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Returns the text of a count badge, or undefined when there is nothing to count. */
export function formatBadgeCount(count) {
  if (!count) return undefined;
  return count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
}

export function CountBadge({ count }) {
  if (!count) return null;
  return (
    <View style={styles.badge}>
      <AppText variant="badge" color={COLORS.onFill}>
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: 5,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.accentFill,
  },
});
