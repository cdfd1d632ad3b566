import { waitUntil } from './waitUntil.js';

/**
 * Wraps a sync transport so that none of its writes commits while one of its listeners is being attached. The Firestore
 * emulator can otherwise omit the change or corrupt the Listen stream (firebase/firebase-tools#8654).
 */
export function preventListenerRace(transport, { isAnyListenerWaiting }) {
  const activeCounts = { write: 0, restart: 0 };

  function guardRequest(kind, canStart, sendRequest) {
    return async (...args) => {
      // The check and the increment share one tick, so no request of the other kind starts between them.
      await waitUntil(() => canStart() && ++activeCounts[kind]);
      return sendRequest(...args).finally(() => --activeCounts[kind]);
    };
  }

  const canWrite = () => activeCounts.restart === 0 && !isAnyListenerWaiting();
  const canAttach = () => activeCounts.write === 0;
  return {
    ...transport,
    writeOwnDocument: guardRequest('write', canWrite, transport.writeOwnDocument),
    commitMutations: guardRequest('write', canWrite, transport.commitMutations),
    restartListeners: guardRequest('restart', canAttach, transport.restartListeners),

    listenToDocuments(request, handlers) {
      let stopListening;
      let isStopped = false;
      waitUntil(() => {
        if (!isStopped && canAttach()) stopListening = transport.listenToDocuments(request, handlers);
        return isStopped || stopListening;
      });
      return () => {
        isStopped = true;
        stopListening?.();
      };
    },
  };
}
