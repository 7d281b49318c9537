import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

let latestToast = null;

function presentToast(props, durationMs) {
  latestToast = { props, expiresAt: Date.now() + durationMs };
  Toast.show({ props, visibilityTime: durationMs });
  AccessibilityInfo.announceForAccessibility(props.message);
}

/** Shows a confirmation. `action` is an optional `{ label, onPress }`, such as Undo. */
export function showToast(message, action) {
  presentToast({ message, action }, action ? LONG_DURATION_MS : SHORT_DURATION_MS);
}

export function showErrorToast(message) {
  presentToast({ message, isError: true }, LONG_DURATION_MS);
}

export function hideToast() {
  latestToast = null;
  Toast.hide();
}

/** Shows an unexpired toast again, after the modal that hosted it has closed. */
export function restoreToast() {
  const remainingMs = latestToast ? latestToast.expiresAt - Date.now() : 0;
  if (remainingMs > 0) Toast.show({ props: latestToast.props, visibilityTime: remainingMs });
}
