import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { TabStrip } from './TabStrip';

function renderChip({ label }, isSelected) {
  return (
    <View style={[styles.chip, isSelected && styles.selectedChip]}>
      <AppText variant="captionStrong" color={isSelected ? COLORS.surface : COLORS.text}>
        {label}
      </AppText>
    </View>
  );
}

/** A single-choice filter that scrolls to the edges of the Header or Card around it. */
export function Chips({ options, value, onChange }) {
  return (
    <TabStrip
      options={options}
      value={value}
      onChange={onChange}
      renderTab={renderChip}
      style={styles.strip}
      contentStyle={styles.content}
      tabStyle={styles.tab}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tab: { justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.surfaceMuted,
  },
  selectedChip: { backgroundColor: COLORS.text },
});
