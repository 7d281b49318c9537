import { StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../../constants/theme';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Icon } from '../../common/display/Icon';
import { tileStyles } from './tileStyles';

export function AddPhotoTile({ icon, title, fieldLabel, onPress }) {
  return (
    <Touchable
      label={`${title}, ${fieldLabel}`}
      onPress={() => onPress()}
      style={[tileStyles.tile, styles.tile]}
    >
      <Icon name={icon} size={24} color={COLORS.accent} />
      <AppText variant="caption" maxFontSizeMultiplier={1.5}>
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACING.xs, borderWidth: 1.5, borderStyle: 'dashed', borderColor: COLORS.line },
});
