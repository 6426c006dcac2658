const USER_KEY_PREFIX = 'kiezrun:v1:user:';

// A key is either a name (`outbox`), which is kept until sign-out, or `group/id`. A group keeps its
// most recently written entries, so that the total stays below Android's 6 MB AsyncStorage limit.
const GROUP_CAPACITIES = { runs: 300, messages: 40 };
const DEFAULT_GROUP_CAPACITY = 100;

// The names and groups that the server cannot restore.
const LOCAL_ONLY_KEY_PATTERN =
  /:(outbox|runDraft|runDrafts\/|messageDrafts\/|deviceToken|hasRequestedPermission)/;

const getGroupName = (key) => (key.includes('/') ? key.split('/')[0] : null);

// A full disk costs the offline copy, and must not also block posting, sending or signing out.
const logStorageError = (error) => console.warn('AsyncStorage operation failed.', error);

function parseEntry(json) {
  try {
    const entry = JSON.parse(json);
    return typeof entry.savedAt === 'number' ? entry : null;
  } catch {
    return null;
  }
}

/** Reads one user's entries, oldest first, and removes unreadable ones and those of other users. */
async function loadEntries(storage, keyPrefix) {
  const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(USER_KEY_PREFIX));
  const pairs = await storage.multiGet(storageKeys.filter((key) => key.startsWith(keyPrefix)));
  const values = new Map(
    pairs
      .map(([storageKey, json]) => [storageKey.slice(keyPrefix.length), parseEntry(json)])
      .filter(([, entry]) => entry)
      .sort(([, a], [, b]) => a.savedAt - b.savedAt)
      .map(([key, entry]) => [key, entry.value]),
  );
  const discardedKeys = storageKeys.filter(
    (key) => !key.startsWith(keyPrefix) || !values.has(key.slice(keyPrefix.length)),
  );
  if (discardedKeys.length > 0) await storage.multiRemove(discardedKeys);
  return values;
}

/**
 * One user's cache, draft and outbox. Reads are synchronous. Writes resolve once persisted, and never
 * reject: if the storage fails, the value is kept in memory only.
 */
export async function openLocalStore(storage, userId) {
  const keyPrefix = `${USER_KEY_PREFIX}${userId}:`;
  const values = (await loadEntries(storage, keyPrefix).catch(logStorageError)) ?? new Map();
  let isCleared = false;

  async function remove(key) {
    if (values.delete(key)) await storage.removeItem(keyPrefix + key).catch(logStorageError);
  }

  async function evictOldest(groupName) {
    const groupKeys = [...values.keys()].filter((key) => getGroupName(key) === groupName);
    const capacity = GROUP_CAPACITIES[groupName] ?? DEFAULT_GROUP_CAPACITY;
    await Promise.all(groupKeys.slice(0, -capacity).map(remove));
  }

  async function write(key, value) {
    if (isCleared) return;
    const isNew = !values.has(key);
    const isUnchanged = JSON.stringify(values.get(key)) === JSON.stringify(value);
    values.delete(key);
    values.set(key, value);
    if (isUnchanged) return;

    const json = JSON.stringify({ savedAt: Date.now(), value });
    await storage.setItem(keyPrefix + key, json).catch(logStorageError);
    if (isNew && getGroupName(key)) await evictOldest(getGroupName(key));
  }

  /** Also ignores later writes, because listeners may still fire while the user signs out. */
  async function clear() {
    isCleared = true;
    await Promise.all([...values.keys()].map(remove));
  }

  return { read: (key) => values.get(key), write, remove, clear };
}

/** Removes every entry that the server can restore. An open store does not notice the removal. */
export async function removeCachedData(storage) {
  const isCacheKey = (key) => key.startsWith(USER_KEY_PREFIX) && !LOCAL_ONLY_KEY_PATTERN.test(key);
  await storage
    .getAllKeys()
    .then((storageKeys) => storage.multiRemove(storageKeys.filter(isCacheKey)))
    .catch(logStorageError);
}
