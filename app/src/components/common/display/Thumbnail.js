import { StyleSheet, View } from 'react-native';
import { RADII, TONES } from '../../../constants/theme';
import { Icon } from './Icon';
import { RemoteImage } from './RemoteImage';

/** A photo over an icon tile, which shows until the photo loads or when there is none. */
export function Thumbnail({ mediaKey, icon, tone, size = 48, width = size }) {
  const { foreground, background } = TONES[tone];
  return (
    <View style={[styles.tile, { width, height: size, backgroundColor: background }]}>
      <Icon name={icon} size={Math.round(size * 0.46)} color={foreground} />
      {mediaKey && <RemoteImage mediaKey={mediaKey} isThumbnail style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADII.tile,
  },
});
