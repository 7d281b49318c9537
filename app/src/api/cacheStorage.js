import AsyncStorage from '@react-native-async-storage/async-storage';

const KEY_NAMESPACE = 'query:';
const FORMAT_VERSION = 1;
// Android limits AsyncStorage to 6 MB in total and about 2 MB per entry.
const MAX_TOTAL_BYTES = 3_500_000;
const MAX_ENTRY_BYTES = 950_000;

function countBytes(text) {
  return new TextEncoder().encode(text).length;
}

async function listStorageKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_NAMESPACE));
}

export async function clearCacheStorage() {
  await AsyncStorage.multiRemove(await listStorageKeys());
}

/**
 * Opens the saved queries of `accountId`, and deletes those of any other account. An entry is
 * `{ queryKey, data, updatedAt, isPinned }`; a pinned entry is never evicted.
 */
export async function openCacheStorage(accountId) {
  const keyPrefix = `${KEY_NAMESPACE}${FORMAT_VERSION}:${accountId}:`;
  const storageKeys = await listStorageKeys();
  await AsyncStorage.multiRemove(storageKeys.filter((key) => !key.startsWith(keyPrefix)));
  const storedPairs = await AsyncStorage.multiGet(
    storageKeys.filter((key) => key.startsWith(keyPrefix)),
  );

  const usageByKey = new Map();
  function recordUsage(storageKey, byteCount, { updatedAt, isPinned }) {
    usageByKey.set(storageKey, { storageKey, byteCount, updatedAt, isPinned });
  }

  function removeKey(storageKey) {
    usageByKey.delete(storageKey);
    return AsyncStorage.removeItem(storageKey);
  }

  function evictOldestEntries() {
    const usages = [...usageByKey.values()];
    let totalBytes = usages.reduce((sum, usage) => sum + usage.byteCount, 0);
    const evictableUsages = usages.filter((usage) => !usage.isPinned);
    for (const usage of evictableUsages.sort((a, b) => a.updatedAt - b.updatedAt)) {
      if (totalBytes <= MAX_TOTAL_BYTES) break;
      totalBytes -= usage.byteCount;
      removeKey(usage.storageKey);
    }
  }

  const entries = storedPairs.map(([storageKey, json]) => {
    const entry = JSON.parse(json);
    recordUsage(storageKey, countBytes(storageKey + json), entry);
    return entry;
  });

  return {
    entries,
    removeEntry: (queryHash) => removeKey(keyPrefix + queryHash),
    /** Returns false, without saving, when `entry` exceeds MAX_ENTRY_BYTES. */
    saveEntry(queryHash, entry) {
      const storageKey = keyPrefix + queryHash;
      const json = JSON.stringify(entry);
      const byteCount = countBytes(storageKey + json);
      if (byteCount > MAX_ENTRY_BYTES) return false;

      recordUsage(storageKey, byteCount, entry);
      AsyncStorage.setItem(storageKey, json);
      evictOldestEntries();
      return true;
    },
  };
}
