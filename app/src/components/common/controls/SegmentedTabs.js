import { StyleSheet, View } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { CountBadge } from '../display/CountBadge';
import { TabStrip } from './TabStrip';

function renderSegment({ label, count }, isSelected) {
  return (
    <View style={[styles.segment, isSelected && styles.selectedSegment]}>
      <AppText variant="captionStrong" color={isSelected ? COLORS.text : COLORS.textSecondary}>
        {label}
      </AppText>
      <CountBadge count={count} />
    </View>
  );
}

/** For a Header, a Card or a Sheet: its track has the colour of the page. */
export function SegmentedTabs({ options, value, onChange }) {
  return (
    <TabStrip
      options={options}
      value={value}
      onChange={onChange}
      renderTab={renderSegment}
      style={styles.track}
      contentStyle={styles.content}
      tabStyle={styles.tab}
    />
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADII.tile, backgroundColor: COLORS.page },
  content: { paddingHorizontal: SPACING.xs },
  tab: { flexGrow: 1, paddingVertical: SPACING.xs },
  segment: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    paddingHorizontal: 10,
    borderRadius: RADII.tile - SPACING.xs,
  },
  selectedSegment: { backgroundColor: COLORS.surface, boxShadow: SHADOWS.raised },
});
