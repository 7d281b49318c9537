let serverUrl;

export function setServerUrl(url) {
  serverUrl = url.replace(/\/+$/, '');
}

export function getServerUrl() {
  return serverUrl;
}

export function getApiUrl() {
  return `${serverUrl}/api/v1`;
}

export function getMediaUrl(mediaKey, { isThumbnail = false } = {}) {
  return `${getApiUrl()}/media/${mediaKey}${isThumbnail ? '?size=thumb' : ''}`;
}
