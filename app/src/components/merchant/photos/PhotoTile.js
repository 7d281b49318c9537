import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { Touchable } from '../../common/controls/Touchable';
import { Icon } from '../../common/display/Icon';
import { PhotoImage } from './PhotoImage';
import { tileStyles } from './tileStyles';
import { UploadOverlay } from './UploadOverlay';

/** One photo of a PhotoField. `name` identifies it to a screen reader. */
export function PhotoTile({ photo, purpose, name, onUploaded, onRemove }) {
  const { t } = useTranslation();
  return (
    <View testID={`${purpose}-tile`} style={tileStyles.tile}>
      <Icon name="image-outline" size={28} color={COLORS.textSecondary} />
      <PhotoImage photo={photo} purpose={purpose} style={StyleSheet.absoluteFill} />
      {!photo.key && (
        <UploadOverlay photo={photo} purpose={purpose} name={name} onUploaded={onUploaded} />
      )}
      <Touchable
        label={t('photos.remove', { name })}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color={COLORS.onFill} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    padding: SPACING.xs,
  },
  removeIcon: { padding: SPACING.xs, borderRadius: RADII.pill, backgroundColor: COLORS.darkFill },
});
