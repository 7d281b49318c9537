import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { Touchable } from '../controls/Touchable';

/**
 * With `onPress` the whole card is one button, so it must not contain another control: a screen
 * reader cannot reach a nested one.
 */
export function Card({ onPress, style, ...props }) {
  if (onPress) return <Touchable onPress={onPress} style={[styles.card, style]} {...props} />;
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    backgroundColor: COLORS.surface,
  },
});
