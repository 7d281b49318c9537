import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { api } from './httpClient';
import { getServerUrl } from './serverUrl';

const MIN_PROBE_DELAY_MS = 1000;
const MAX_PROBE_DELAY_MS = 30_000;

/** Requests /health, and puts the app back online when it succeeds. */
export async function probeServer() {
  try {
    const health = await api.get('/health', { baseURL: getServerUrl(), isAnonymous: true });
    // A captive portal also answers 200, with its own page.
    if (health.status === 'ok') onlineManager.setOnline(true);
  } catch {
    // The app stays offline until a later probe succeeds.
  }
}

function probeServerIfOffline() {
  if (!onlineManager.isOnline()) probeServer();
}

/** Probes the server with exponential backoff while the app is offline. */
function startReconnecting() {
  let probeTimer;
  function scheduleProbe(delayMs) {
    probeTimer = setTimeout(() => {
      scheduleProbe(Math.min(delayMs * 2, MAX_PROBE_DELAY_MS));
      probeServer();
    }, delayMs);
  }

  const unsubscribe = onlineManager.subscribe((isOnline) => {
    clearTimeout(probeTimer);
    if (!isOnline) scheduleProbe(MIN_PROBE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    clearTimeout(probeTimer);
  };
}

/** Drives TanStack Query's online and focus state. Returns the function that stops it. */
export function startConnectivityMonitor() {
  // NetInfo's reachability check requests a Google host, which mainland networks block.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopReconnecting = startReconnecting();

  const unsubscribeFromNetwork = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    else probeServerIfOffline();
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    if (appState === 'active') probeServerIfOffline();
  });

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    stopReconnecting();
  };
}
