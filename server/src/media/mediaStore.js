export function createMediaStore(mediaDirectory) {
  return { mediaDirectory };
}
