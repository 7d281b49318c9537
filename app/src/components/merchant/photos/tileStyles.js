import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../../constants/theme';

// Three tiles fit a Card on a screen that is 360 points wide.
const TILE_SIZE = 92;

export const tileStyles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    minHeight: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surfaceMuted,
  },
});
