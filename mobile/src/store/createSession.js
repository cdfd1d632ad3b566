import { dequal } from 'dequal';
import { createStore } from 'zustand/vanilla';
import { createSyncTransport } from '../api/createSyncTransport.js';
import { createScopedStorage } from '../sync/createScopedStorage.js';
import { createSyncEngine } from '../sync/createSyncEngine.js';
import { createPersistedStore } from './createPersistedStore.js';
import { eraseDeviceValues } from './deviceValues.js';
import { loadLastSpaceHome } from './loadLastSpaceHome.js';

/** Loads one signed-in user's state from the device. Store actions take this object as their first parameter. */
export async function createSession({
  userId,
  services,
  onSessionExpired,
  transport = createSyncTransport(services.firebase, userId),
}) {
  const storage = createScopedStorage(services.asyncStorage, `porchlight/users/${userId}/`);
  const documentStore = createStore(() => ({}));
  const syncStatusStore = createStore(() => ({}));
  const deviceStore = createPersistedStore(
    {},
    { name: 'device', storage, onWriteError: () => sync.reportStorageError() },
  );

  const sync = createSyncEngine({
    userId,
    storage,
    transport,
    clock: services.clock,
    createId: services.createId,
    handlers: {
      onViewsChange: documentStore.setState,
      onStatusChange(status) {
        if (!dequal(status, syncStatusStore.getState())) syncStatusStore.setState(status);
      },
      onSpaceRemoved: (spaceId) => eraseDeviceValues({ deviceStore }, spaceId),
      onSessionExpired,
      onUnexpectedError: services.crashReporter.reportError,
    },
  });
  await Promise.all([deviceStore.persist.rehydrate(), sync.loadState()]);

  const session = {
    userId,
    services,
    firebase: services.firebase,
    sync,
    documentStore,
    syncStatusStore,
    deviceStore,

    /** The queue and the drafts survive an expired token, so keepsUnsentEdits erases only the cache. */
    async close({ keepsUnsentEdits }) {
      sync.stop();
      storage.close();
      await (keepsUnsentEdits ? sync.eraseCache() : storage.removeRowsByPrefix(''));
    },
  };
  // Opening the listeners of every space would delay the first screen.
  await loadLastSpaceHome(session);
  sync.connectToServer();
  return session;
}
