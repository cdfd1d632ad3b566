import { createSerialRunner } from './createSerialRunner.js';

/** AsyncStorage.multiGet takes time quadratic in its number of keys. */
const MAX_KEYS_PER_READ = 500;

/**
 * JSON rows under keyPrefix in an AsyncStorage-compatible store. Operations run one at a time in call order, which
 * the cache and the queue rely on to stay consistent when the app is killed between two writes.
 */
export function createScopedStorage(asyncStorage, keyPrefix) {
  const runSerially = createSerialRunner();
  let isClosed = false;
  let openReadBatch = null;

  /** Ends the open batch, so that a later read cannot overtake this operation. */
  function runInOrder(runOperation) {
    openReadBatch = null;
    return runSerially(runOperation);
  }

  async function findKeys(prefix) {
    return (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix + prefix));
  }

  async function removeKeys(fullKeys) {
    if (fullKeys.length > 0) await asyncStorage.multiRemove(fullKeys);
  }

  function parseRow(text) {
    try {
      return JSON.parse(text);
    } catch {
      return null;
    }
  }

  /** One unreadable row fails a whole multiGet, so a failed read is bisected. */
  async function readKeys(fullKeys) {
    if (fullKeys.length > MAX_KEYS_PER_READ) return readHalves(fullKeys);
    try {
      const rows = await asyncStorage.multiGet(fullKeys);
      return rows.map(([, text]) => (typeof text === 'string' ? parseRow(text) : undefined));
    } catch {
      if (fullKeys.length > 1) return readHalves(fullKeys);
      // No row has this key, so the read throws only if the store as a whole is unavailable.
      await asyncStorage.multiGet([keyPrefix]);
      return [null];
    }
  }

  async function readHalves(fullKeys) {
    const middleIndex = Math.ceil(fullKeys.length / 2);
    return [...(await readKeys(fullKeys.slice(0, middleIndex))), ...(await readKeys(fullKeys.slice(middleIndex)))];
  }

  /** Consecutive reads share one multiGet, because start-up reads a few rows for each of up to 50 spaces. */
  function createReadBatch() {
    const fullKeys = [];
    const values = runInOrder(() => {
      if (openReadBatch?.fullKeys === fullKeys) openReadBatch = null;
      return readKeys(fullKeys);
    });
    return { fullKeys, values };
  }

  return {
    listKeys: (prefix) => runInOrder(async () => (await findKeys(prefix)).map((key) => key.slice(keyPrefix.length))),

    /** Resolves to the value of each key: undefined for a missing row, null for one that is unreadable or not JSON. */
    async readRows(keys) {
      if (keys.length === 0) return [];
      openReadBatch ??= createReadBatch();
      const { fullKeys, values } = openReadBatch;
      const indexes = keys.map((key) => fullKeys.push(keyPrefix + key) - 1);
      const batchValues = await values;
      return indexes.map((index) => batchValues[index]);
    },

    /** Writes `[key, jsonText]` pairs. */
    writeRows(rows) {
      if (isClosed || rows.length === 0) return Promise.resolve();
      return runInOrder(() => asyncStorage.multiSet(rows.map(([key, text]) => [keyPrefix + key, text])));
    },

    removeRows: (keys) => runInOrder(() => removeKeys(keys.map((key) => keyPrefix + key))),

    /** multiRemove is not atomic on every platform, so the keys that satisfy isRemovedFirst go in a call of their own. */
    removeRowsByPrefix: (prefix, isRemovedFirst = () => false) =>
      runInOrder(async () => {
        const fullKeys = await findKeys(prefix);
        await removeKeys(fullKeys.filter(isRemovedFirst));
        await removeKeys(fullKeys.filter((key) => !isRemovedFirst(key)));
      }),

    /** Ignores later writes, so that a response that arrives after sign-out stores nothing. */
    close() {
      isClosed = true;
    },
  };
}
