/**
 * JSON rows under keyPrefix in an AsyncStorage-compatible store. Operations run one at a time in call order, which
 * the cache and the queue rely on to stay consistent when the app is killed between two writes.
 */
export function createScopedStorage(asyncStorage, keyPrefix) {
  let lastOperation = Promise.resolve();
  let isClosed = false;

  function runInOrder(runOperation) {
    const result = lastOperation.then(runOperation);
    lastOperation = Promise.allSettled([result]);
    return result;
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

  return {
    listKeys: (prefix) => runInOrder(async () => (await findKeys(prefix)).map((key) => key.slice(keyPrefix.length))),

    /** Resolves to the value of each key, or null where the row is missing or is not JSON. */
    readRows: (keys) =>
      runInOrder(async () => {
        if (keys.length === 0) return [];
        const rows = await asyncStorage.multiGet(keys.map((key) => keyPrefix + key));
        return rows.map(([, text]) => parseRow(text));
      }),

    /** Writes `[key, jsonText]` pairs. */
    writeRows(rows) {
      if (isClosed || rows.length === 0) return Promise.resolve();
      return runInOrder(() => asyncStorage.multiSet(rows.map(([key, text]) => [keyPrefix + key, text])));
    },

    removeRows: (keys) => runInOrder(() => removeKeys(keys.map((key) => keyPrefix + key))),
    removeRowsByPrefix: (prefix) => runInOrder(async () => removeKeys(await findKeys(prefix))),

    /** Ignores later writes, so that a response that arrives after sign-out stores nothing. */
    close() {
      isClosed = true;
    },
  };
}
