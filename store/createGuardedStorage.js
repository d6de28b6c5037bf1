/**
 * Wraps `storage` for values that cannot be fetched again. redux-persist swallows write errors, and
 * overwrites a value that it failed to read; this wrapper reports the first and prevents the second.
 * `freeSpace` is called before a failed write is retried.
 */
export function createGuardedStorage(storage, freeSpace) {
  const unreadableKeys = new Set();
  const unsavedValues = new Map();

  async function getItem(key) {
    try {
      return await storage.getItem(key);
    } catch {
      unreadableKeys.add(key);
      return null;
    }
  }

  async function setItem(key, value) {
    unsavedValues.set(key, value);
    if (unreadableKeys.has(key)) return;
    try {
      await storage.setItem(key, value);
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    } catch {
      // The value stays in unsavedValues, where retryWrites finds it.
    }
  }

  /** Resolves to true if every value is stored. */
  async function retryWrites() {
    if (unsavedValues.size === 0) return true;
    await freeSpace();
    await Promise.all([...unsavedValues].map(([key, value]) => setItem(key, value)));
    return unsavedValues.size === 0;
  }

  return { getItem, setItem, removeItem: (key) => storage.removeItem(key), retryWrites };
}
