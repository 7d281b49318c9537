import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING, TONES } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/common/useIsOnline';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { foreground: COLORS.onFill, background: COLORS.accentFill },
  dark: { foreground: COLORS.onFill, background: COLORS.darkFill },
  danger: { foreground: COLORS.onFill, background: COLORS.dangerFill },
  tint: TONES.accent,
  dangerTint: TONES.red,
  neutral: { foreground: COLORS.text, background: TONES.gray.background },
  link: { foreground: COLORS.accent, background: COLORS.transparent },
};

/** A pill button. With `requiresNetwork` it is disabled while the app is offline. */
export function Button({
  title,
  label,
  icon,
  variant = 'primary',
  isCompact,
  isLoading,
  disabled,
  requiresNetwork,
  onPress,
  style,
}) {
  const isOnline = useIsOnline();
  const isUnavailable = disabled || (requiresNetwork && !isOnline);
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      disabled={Boolean(isUnavailable || isLoading)}
      onPress={() => onPress()}
      style={[
        styles.button,
        !isCompact && styles.tall,
        variant === 'link' && styles.link,
        { backgroundColor: background },
        isUnavailable && styles.unavailable,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={foreground} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant={isCompact ? 'button' : 'subheading'} color={foreground} align="center">
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.pill,
  },
  tall: { minHeight: 52 },
  link: { paddingHorizontal: SPACING.xs },
  unavailable: { opacity: 0.45 },
});
