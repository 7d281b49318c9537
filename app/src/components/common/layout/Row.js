import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../../constants/theme';

/**
 * Lays out children horizontally, centred. `gap` is a key of SPACING; `isSpread` pushes the children
 * to both edges; `canWrap` moves those that do not fit to the next line.
 */
export function Row({ gap = 'md', isSpread, canWrap, style, ...viewProps }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: SPACING[gap] },
        isSpread && styles.spread,
        canWrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
});
