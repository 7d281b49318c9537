import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SPACING } from '../../../constants/theme';
import { usePhotoUpload } from '../../../hooks/merchant/photos/usePhotoUpload';
import { Touchable } from '../../common/controls/Touchable';
import { AppText } from '../../common/display/AppText';
import { Badge } from '../../common/display/Badge';

/** Uploads a local `photo`, and covers its tile with the progress or, after a failure, Retry. */
export function UploadOverlay({ photo, purpose, name, onUploaded }) {
  const { t } = useTranslation();
  const { progress, hasFailed, retryUpload } = usePhotoUpload({ photo, purpose, onUploaded });
  const percent = Math.round(progress * 100);

  if (hasFailed) {
    return (
      <Touchable label={t('photos.retry', { name })} onPress={retryUpload} style={styles.overlay}>
        <Badge tone="red" icon="refresh" label={t('common.actions.retry')} />
      </Touchable>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('photos.uploading', { name })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <AppText variant="badge" color={COLORS.onFill}>{`${percent}%`}</AppText>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    padding: SPACING.sm,
    backgroundColor: COLORS.scrim,
  },
  track: { alignSelf: 'stretch', borderRadius: RADII.pill, backgroundColor: COLORS.onFillOverlay },
  bar: { height: 4, borderRadius: RADII.pill, backgroundColor: COLORS.onFillAccent },
});
