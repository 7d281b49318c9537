import { StyleSheet } from 'react-native';
import { COLORS, MIN_TOUCH_SIZE, RADII } from '../../../constants/theme';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  muted: { foreground: COLORS.text, background: COLORS.surfaceMuted },
  surface: { foreground: COLORS.text, background: COLORS.surface },
  onFill: { foreground: COLORS.onFill, background: COLORS.onFillOverlay },
  plain: { foreground: COLORS.textSecondary, background: COLORS.transparent },
};

/** A round button. `label` is its accessible name. */
export function IconButton({ icon, variant = 'muted', color, disabled, style, ...touchableProps }) {
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, { backgroundColor: background }, style]}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? foreground} style={disabled && styles.disabledIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.pill,
  },
  disabledIcon: { opacity: 0.3 },
});
