import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { useLanguage } from '../../../context/LanguageContext';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Sheet } from '../../common/overlays/Sheet';

// English province names need wider cells.
const CELL_WIDTHS = { en: '33.33%', zh: '20%' };

/** A grid of plate characters. `options` is `[{ character, name }]`. */
export function PlateCharacterSheet({ options, value, onChange, onClose, ...sheetProps }) {
  const cellWidth = CELL_WIDTHS[useLanguage()];

  function renderOption({ character, name }) {
    const isSelected = character === value;
    const textColor = isSelected ? COLORS.onFill : undefined;
    function selectCharacter() {
      onChange(character);
      onClose();
    }

    return (
      <View key={character} style={[styles.cell, { width: cellWidth }]}>
        <Touchable
          role="radio"
          aria-checked={isSelected}
          onPress={selectCharacter}
          style={[styles.key, isSelected && styles.selectedKey]}
        >
          <AppText variant="heading" color={textColor}>
            {character || '–'}
          </AppText>
          <AppText variant="caption" align="center" color={textColor} maxFontSizeMultiplier={1.2}>
            {name}
          </AppText>
        </Touchable>
      </View>
    );
  }

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      <View style={styles.grid}>{options.map(renderOption)}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -3 },
  cell: { padding: 3 },
  key: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: COLORS.surfaceMuted,
  },
  selectedKey: { backgroundColor: COLORS.accentFill },
});
