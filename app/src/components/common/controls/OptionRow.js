import { StyleSheet } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { TextColumn } from '../layout/TextColumn';
import { Touchable } from './Touchable';

/** One choice of a picker. `leading` precedes the text. */
export function OptionRow({ title, subtitle, leading, isSelected = false, disabled, onPress }) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.row, isSelected && styles.selectedRow]}
    >
      {leading}
      <TextColumn>
        {title ? (
          <AppText variant="bodyStrong" color={disabled ? COLORS.textSecondary : COLORS.text}>
            {title}
          </AppText>
        ) : null}
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </TextColumn>
      {!disabled && (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={22}
          color={isSelected ? COLORS.accent : COLORS.textSecondary}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surfaceMuted,
  },
  selectedRow: { backgroundColor: COLORS.accentTint },
});
