import { useSyncExternalStore } from 'react';
import { queryClient } from './queryClient';

const STORAGE_KEY = 'session';
const listeners = new Set();
let session = JSON.parse(sessionStorage.getItem(STORAGE_KEY));

function subscribeToSession(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Returns this tab's `{ username, accessToken }`, or null when signed out. */
export function getSession() {
  return session;
}

export function setSession(newSession) {
  session = newSession;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(session));
  queryClient.removeQueries();
  for (const listener of listeners) listener();
}

/** Ends the session and deletes the drafts, which `setSession(null)` keeps for the next sign-in. */
export function clearSessionData() {
  setSession(null);
  sessionStorage.clear();
}

export function useSession() {
  return useSyncExternalStore(subscribeToSession, getSession);
}
