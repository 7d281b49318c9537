import { Image } from 'expo-image';
import { RemoteImage } from '../../common/display/RemoteImage';
import { LicenceImage } from './LicenceImage';

/** Shows the server's copy of `photo` once it has one, because the system may purge the local file. */
export function PhotoImage({ photo, purpose, style }) {
  if (!photo.key) {
    return <Image source={photo.uri} cachePolicy="none" accessibilityLabel="" style={style} />;
  }
  if (purpose === 'licence') return <LicenceImage mediaKey={photo.key} style={style} />;
  return <RemoteImage mediaKey={photo.key} isThumbnail style={style} />;
}
