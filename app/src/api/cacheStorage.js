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

/** The server holds the original of every entry, so a storage failure never stops the app. */
function logStorageError(error) {
  console.warn('AsyncStorage operation on the query cache failed:', error);
}

export function clearCacheStorage() {
  return listStorageKeys()
    .then((storageKeys) => AsyncStorage.multiRemove(storageKeys))
    .catch(logStorageError);
}

/** Returns null when `json` is missing, truncated or not an entry. */
function parseEntry(json) {
  try {
    const entry = JSON.parse(json);
    return Array.isArray(entry.queryKey) ? entry : null;
  } catch {
    return null;
  }
}

/** Returns `{ storageKey, json, entry }` for each valid entry under `keyPrefix`, and deletes the rest. */
async function loadRecords(keyPrefix) {
  try {
    const storageKeys = await listStorageKeys();
    const pairs = await AsyncStorage.multiGet(
      storageKeys.filter((key) => key.startsWith(keyPrefix)),
    );
    const records = pairs
      .map(([storageKey, json]) => ({ storageKey, json, entry: parseEntry(json) }))
      .filter((record) => record.entry !== null);
    const validKeys = new Set(records.map((record) => record.storageKey));
    const obsoleteKeys = storageKeys.filter((key) => !validKeys.has(key));
    await AsyncStorage.multiRemove(obsoleteKeys).catch(logStorageError);
    return records;
  } catch (error) {
    logStorageError(error);
    await clearCacheStorage();
    return [];
  }
}

/**
 * Opens the saved queries of `accountId`, and deletes those of any other account. An entry is
 * `{ queryKey, data, updatedAt, isPinned }`; a pinned entry is never evicted.
 */
export async function openCacheStorage(accountId) {
  const keyPrefix = `${KEY_NAMESPACE}${FORMAT_VERSION}:${accountId}:`;
  const records = await loadRecords(keyPrefix);

  const usageByKey = new Map();
  function recordUsage(storageKey, byteCount, { updatedAt, isPinned }) {
    usageByKey.set(storageKey, { storageKey, byteCount, updatedAt, isPinned });
  }

  function removeKey(storageKey) {
    usageByKey.delete(storageKey);
    AsyncStorage.removeItem(storageKey).catch(logStorageError);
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

  for (const { storageKey, json, entry } of records) {
    recordUsage(storageKey, countBytes(storageKey + json), entry);
  }

  return {
    entries: records.map((record) => record.entry),
    removeEntry: (queryHash) => removeKey(keyPrefix + queryHash),
    /** Returns false, without saving, when `entry` exceeds MAX_ENTRY_BYTES. */
    saveEntry(queryHash, entry) {
      const storageKey = keyPrefix + queryHash;
      const json = JSON.stringify(entry);
      const byteCount = countBytes(storageKey + json);
      if (byteCount > MAX_ENTRY_BYTES) return false;

      recordUsage(storageKey, byteCount, entry);
      AsyncStorage.setItem(storageKey, json).catch(logStorageError);
      evictOldestEntries();
      return true;
    },
  };
}
