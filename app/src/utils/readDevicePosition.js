// PLACEHOLDER async () => { lat, lng } or null when denied, unavailable or timed out. Asks for permission.
export function readDevicePosition() {
  return Promise.resolve(null);
}
