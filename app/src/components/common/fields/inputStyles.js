import { StyleSheet } from 'react-native';
import { COLORS, INPUT_TEXT, RADII, SPACING } from '../../../constants/theme';

export const inputStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1.5,
    borderRadius: RADII.tile,
    borderColor: COLORS.line,
    backgroundColor: COLORS.surface,
  },
  boxWithButton: { paddingRight: SPACING.xs },
  focusedBox: { borderColor: COLORS.text },
  invalidBox: { borderColor: COLORS.danger },
  // The box shows the focus, so the input draws no outline of its own.
  text: {
    ...INPUT_TEXT,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
