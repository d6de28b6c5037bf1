/**
 * Wraps `storage` to undo two habits of redux-persist: it swallows write errors, and it overwrites
 * a value that it failed to read. A value under `irreplaceableKeys` that could not be read is left
 * untouched until the next launch. `freeSpace` is called before a failed write is retried.
 */
export function createGuardedStorage(storage, { irreplaceableKeys, freeSpace }) {
  const unreadableKeys = new Set();
  const unsavedValues = new Map();

  const isReadable = () => unreadableKeys.size === 0;

  async function getItem(key) {
    try {
      return await storage.getItem(key);
    } catch {
      if (irreplaceableKeys.includes(key)) unreadableKeys.add(key);
      return null;
    }
  }

  async function setItem(key, value) {
    if (unreadableKeys.has(key)) return;
    unsavedValues.set(key, value);
    try {
      await storage.setItem(key, value);
      if (unsavedValues.get(key) === value) unsavedValues.delete(key);
    } catch {
      // The value stays in unsavedValues, where retryWrites finds it.
    }
  }

  /** Resolves to true if every value is stored. */
  async function retryWrites() {
    if (unsavedValues.size > 0) {
      await freeSpace();
      await Promise.all([...unsavedValues].map(([key, value]) => setItem(key, value)));
    }
    return isReadable() && unsavedValues.size === 0;
  }

  const removeItem = (key) => storage.removeItem(key);
  return { getItem, setItem, removeItem, retryWrites, isReadable };
}
