import { createStore } from 'zustand/vanilla';
import { getOutbox } from '../../store/chat/outbox.js';
import { selectSyncPhase } from '../../store/syncStatus.js';
import { waitForState } from '../../store/waitForState.js';
import { watchUnsentWork } from './watchUnsentWork.js';

/** Resolves to true once every outbox and the mutation queue are empty; to false if offline or after timeoutMs. */
export async function waitUntilOutboxDelivered(session, { timeoutMs }) {
  const deliveryStore = createStore(() => ({}));
  const watcher = watchUnsentWork(session, ({ spaceIds }) => {
    const syncPhase = selectSyncPhase(session.syncStatusStore.getState());
    deliveryStore.setState({
      isOffline: syncPhase === 'offline',
      isDelivered: syncPhase === 'synced' && spaceIds.every((spaceId) => getOutbox(session, spaceId).length === 0),
    });
  });
  await waitForState(deliveryStore, ({ isOffline, isDelivered }) => isOffline || isDelivered, timeoutMs);
  watcher.stopWatching();
  return deliveryStore.getState().isDelivered;
}
