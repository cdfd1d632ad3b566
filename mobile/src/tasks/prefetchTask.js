import { HOUR_MS } from '@porchlight/common/limits';
import { shallow } from 'zustand/vanilla/shallow';
import { getDeviceValue, setDeviceValue } from '../store/deviceValues.js';
import { getLastSpaceId, selectSpace } from '../store/spaces.js';
import { selectSyncPhase } from '../store/syncStatus.js';
import { subscribeToSource } from '../store/views.js';
import { selectListSources, selectPeriodicSources } from './offlineSources.js';

const PREFETCH_INTERVAL_MS = 4 * HOUR_MS;

function prefetchPeriodicSources(session, spaceId) {
  const key = { spaceId, name: 'prefetchedAt' };
  const now = session.services.clock.now();
  if (Math.abs(now - (getDeviceValue(session, key) ?? 0)) < PREFETCH_INTERVAL_MS) return;
  setDeviceValue(session, key, now);
  for (const source of selectPeriodicSources(session.documentStore.getState(), spaceId)) {
    const unsubscribe = subscribeToSource(session, source);
    // The listener still opens, and closes after its idle timeout.
    unsubscribe();
  }
}

/**
 * Downloads the modules of the open space that Space home does not show. It waits until the visible screen's own
 * listeners are current, so it does not delay them.
 */
export const prefetchTask = {
  start(session) {
    const { documentStore, syncStatusStore, deviceStore, services } = session;
    let listInputs = [];
    let listUnsubscribers = [];

    function subscribeToLists(spaceId) {
      const state = documentStore.getState();
      const inputs = [spaceId, ...selectSpace(state, spaceId).enabledModules];
      if (shallow(inputs, listInputs)) return;
      listInputs = inputs;
      listUnsubscribers.forEach((unsubscribe) => unsubscribe());
      listUnsubscribers = selectListSources(state, spaceId).map((source) => subscribeToSource(session, source));
    }

    function prefetchOpenSpace() {
      if (selectSyncPhase(syncStatusStore.getState()) !== 'synced' || !services.lifecycle.isActive()) return;
      const spaceId = getLastSpaceId(session);
      if (!spaceId) return;
      subscribeToLists(spaceId);
      prefetchPeriodicSources(session, spaceId);
    }

    const stopFunctions = [syncStatusStore.subscribe(prefetchOpenSpace), deviceStore.subscribe(prefetchOpenSpace)];
    prefetchOpenSpace();
    return () => [...stopFunctions, ...listUnsubscribers].forEach((stopListening) => stopListening());
  },
};
