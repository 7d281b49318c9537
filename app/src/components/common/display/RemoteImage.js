import { Image } from 'expo-image';
import { getMediaUrl } from '../../../api/serverUrl';

/** A public photo, fetched without a token. Without `label` it is decorative. */
export function RemoteImage({ mediaKey, isThumbnail, label = '', style }) {
  return (
    <Image
      source={getMediaUrl(mediaKey, { isThumbnail })}
      cachePolicy="memory-disk"
      contentFit="cover"
      accessible={label !== ''}
      accessibilityLabel={label}
      style={style}
    />
  );
}
