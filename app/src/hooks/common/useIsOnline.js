import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribeToOnlineState = (onChange) => onlineManager.subscribe(onChange);
const getOnlineState = () => onlineManager.isOnline();

/** Returns false when the device has no network or the server is unreachable. */
export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, getOnlineState);
}
