import { waitForState } from './waitForState.js';

/** Returns 'offline', 'syncing' or 'synced'. */
export function selectSyncPhase({ connectionStatus, isCatchingUp, pendingCount }) {
  if (connectionStatus === 'offline' || connectionStatus === 'closed') return 'offline';
  return connectionStatus === 'online' && !isCatchingUp && pendingCount === 0 ? 'synced' : 'syncing';
}

export function reconnectSession({ sync }) {
  return sync.reconnect();
}

export function dismissSyncProblems({ sync }, rejectionIds) {
  sync.dismissStorageError();
  return sync.dismissRejections(rejectionIds);
}

/** Resolves to true once the queue is empty and every listener is current; to false if offline or after timeoutMs. */
export async function waitUntilSynced({ syncStatusStore }, { timeoutMs }) {
  await waitForState(syncStatusStore, (status) => selectSyncPhase(status) !== 'syncing', timeoutMs);
  return selectSyncPhase(syncStatusStore.getState()) === 'synced';
}
