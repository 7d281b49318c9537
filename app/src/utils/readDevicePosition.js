import * as Location from 'expo-location';

const FIX_TIMEOUT_MS = 10_000;

/** Rejects after FIX_TIMEOUT_MS: without Google Play services, Android may never answer. */
function waitForFix(options) {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
      FIX_TIMEOUT_MS,
    );
    Location.getCurrentPositionAsync(options)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/**
 * Resolves to `{ position }` or `{ failure }`, where `failure` is 'denied', 'blocked' (only Settings
 * can grant the permission) or 'unavailable'. It shows a system dialog only with `canPrompt`.
 */
export async function requestPosition({ canPrompt, accuracy = Location.Accuracy.Balanced }) {
  try {
    const permission = canPrompt
      ? await Location.requestForegroundPermissionsAsync()
      : await Location.getForegroundPermissionsAsync();
    if (!permission.granted) return { failure: permission.canAskAgain ? 'denied' : 'blocked' };

    const { coords } = await waitForFix({ accuracy, mayShowUserSettingsDialog: canPrompt });
    return { position: { lat: coords.latitude, lng: coords.longitude } };
  } catch {
    return { failure: 'unavailable' };
  }
}

/** Asks for permission, and resolves to a precise `{ lat, lng }`, or to null on any failure. */
export async function readDevicePosition() {
  const { position } = await requestPosition({ canPrompt: true, accuracy: Location.Accuracy.High });
  return position ?? null;
}
