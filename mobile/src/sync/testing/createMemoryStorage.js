/**
 * The part of AsyncStorage that the app uses, in memory. `rows` is the stored Map. A write that takes the total length
 * past `faults.capacity` fails, as does a read of one of `faults.unreadableKeys`, or any read while `faults.isLocked`.
 */
export function createMemoryStorage(rows = new Map()) {
  const faults = { capacity: Infinity, unreadableKeys: new Set(), isLocked: false };
  const getUsedLength = () => [...rows.values()].reduce((length, text) => length + text.length, 0);

  function setRow(key, text) {
    const growth = text.length - (rows.get(key)?.length ?? 0);
    if (growth > 0 && faults.capacity < Infinity && getUsedLength() + growth > faults.capacity)
      throw new Error(`Write exceeds capacity=${faults.capacity}`);
    rows.set(key, text);
  }

  return {
    rows,
    faults,
    getUsedLength,
    getAllKeys: async () => [...rows.keys()],
    multiSet: async (entries) => entries.forEach(([key, text]) => setRow(key, text)),
    async multiGet(keys) {
      if (faults.isLocked || keys.some((key) => faults.unreadableKeys.has(key))) throw new Error('Read failed');
      return keys.map((key) => [key, rows.get(key) ?? null]);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        rows.delete(key);
        faults.unreadableKeys.delete(key);
      }
    },
  };
}
