import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/** A zustand store kept in the row `name` of a scoped storage. Await `store.persist.rehydrate()` before using it. */
export function createPersistedStore(initialState, { name, storage, onWriteError }) {
  const rowStorage = {
    getItem: async (key) => (await storage.readRows([key]))[0],
    setItem: (key, value) => storage.writeRows([[key, JSON.stringify(value)]]).catch(onWriteError),
    removeItem: (key) => storage.removeRows([key]),
  };
  return createStore(persist(() => initialState, { name, version: 1, storage: rowStorage, skipHydration: true }));
}
