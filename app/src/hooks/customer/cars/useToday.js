import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { getToday } from '../../../utils/formatDates';

const subscribeToAppFocus = (onChange) => focusManager.subscribe(onChange);

/** Returns the China date, and re-renders when the app returns to the foreground on a later day. */
export function useToday() {
  return useSyncExternalStore(subscribeToAppFocus, getToday);
}
