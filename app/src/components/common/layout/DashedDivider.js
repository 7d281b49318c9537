import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { COLORS, SPACING } from '../../../constants/theme';

/** Spans the full width of a Card. It is an SVG because iOS cannot dash a single border. */
export function DashedDivider() {
  return (
    <View aria-hidden style={styles.divider}>
      <Svg width="100%" height={1}>
        <Line x1="0" y1="0.5" x2="100%" y2="0.5" stroke={COLORS.line} strokeDasharray="4 3" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ divider: { marginHorizontal: -SPACING.lg } });
