import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { api } from '../../../api/httpClient';
import { getMediaUrl } from '../../../api/serverUrl';

// The image loader bypasses httpClient, so an API call has to refresh an expired access token.
async function refreshExpiredToken() {
  try {
    await api.get('/me');
  } catch {
    // The icon behind the image stays visible.
  }
}

/** A licence photo's thumbnail, which needs the access token and is never cached. */
export function LicenceImage({ mediaKey, style }) {
  const accessToken = useSelector((state) => state.session.accessToken);
  const source = useMemo(
    () => ({
      uri: getMediaUrl(mediaKey, { isThumbnail: true }),
      headers: { Authorization: `Bearer ${accessToken}` },
    }),
    [mediaKey, accessToken],
  );
  return (
    <Image
      key={accessToken}
      source={source}
      cachePolicy="none"
      accessibilityLabel=""
      onError={refreshExpiredToken}
      style={style}
    />
  );
}
