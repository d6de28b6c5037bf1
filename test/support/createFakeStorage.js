/**
 * AsyncStorage's interface, in memory. Tests damage it through `values`, fill it by lowering
 * `capacityBytes`, and make reads fail through `unreadableKeys`.
 */
export function createFakeStorage(initialValues = {}) {
  const storage = {
    values: { ...initialValues },
    capacityBytes: Infinity,
    unreadableKeys: [],

    async getItem(key) {
      if (storage.unreadableKeys.includes(key)) throw new Error(`Reading key=${key} failed.`);
      return storage.values[key] ?? null;
    },
    async setItem(key, value) {
      const values = { ...storage.values, [key]: value };
      if (countBytes(values) > storage.capacityBytes) {
        throw new Error(`Writing key=${key} exceeds capacityBytes=${storage.capacityBytes}.`);
      }
      storage.values = values;
    },
    async removeItem(key) {
      delete storage.values[key];
    },
  };
  return storage;
}

function countBytes(values) {
  return Object.values(values).reduce((sum, value) => sum + Buffer.byteLength(value), 0);
}
