import { HOUR_MS } from '@milepost/rules/chinaTime';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'react-redux';
import { persistor } from '../../store';
import { deleteDraft, saveDraft, selectDraft } from '../../store/draftsSlice';

// A request sent this long after the previous attempt is a new request, not a retry.
const RETRY_WINDOW_MS = 2 * HOUR_MS;

function buildStorageKey(draftKey) {
  return `idempotencyKey:${draftKey}`;
}

/** Keeps one Idempotency-Key per draft key, across restarts, until it is cleared or abandoned. */
export function useIdempotencyKey() {
  const store = useStore();

  /** Resolves to the request headers once the key is saved on the device. */
  async function prepareKeyHeaders(draftKey) {
    const storageKey = buildStorageKey(draftKey);
    const lastAttempt = selectDraft(store.getState(), storageKey);
    const isRetry = lastAttempt && Date.now() - lastAttempt.sentAt < RETRY_WINDOW_MS;
    const key = isRetry ? lastAttempt.key : randomUUID();
    store.dispatch(saveDraft({ draftKey: storageKey, values: { key, sentAt: Date.now() } }));
    await persistor.flush();
    return { 'Idempotency-Key': key };
  }

  function clearKey(draftKey) {
    store.dispatch(deleteDraft(buildStorageKey(draftKey)));
  }

  return { prepareKeyHeaders, clearKey };
}
