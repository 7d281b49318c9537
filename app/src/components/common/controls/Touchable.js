import { Pressable, StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../../constants/theme';

/** The base of every control: a role, a minimum size and press feedback. */
export function Touchable({ role = 'button', label, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
  pressed: { opacity: 0.65 },
});
