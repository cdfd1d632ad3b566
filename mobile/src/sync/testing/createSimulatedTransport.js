import { applyTimeout } from '../../api/applyTimeout.js';

const PROBE_TIMEOUT_MS = 10_000;

/**
 * createSyncTransport's interface on a simulated server. Each request, response and snapshot is a task that the test
 * runs when it chooses: `addTask(kind, run)`.
 */
export function createSimulatedTransport({ server, userId, timers, addTask }) {
  const listeners = new Set();

  function sendRequest(handleRequest) {
    return applyTimeout(
      new Promise((resolve) => {
        addTask('request', () => {
          const response = handleRequest();
          addTask('response', () => resolve(response));
        });
      }),
    );
  }

  function listenToDocuments(request, { onServerSnapshot, onCacheSnapshot }) {
    const snapshots = [];
    let deliveredDocuments = [];

    function deliverSnapshot() {
      const documents = snapshots.shift();
      if (!documents) return;
      const removals = deliveredDocuments
        .filter((document) => !documents.includes(document))
        .map(({ id }) => [id, null]);
      const changes = documents.filter((document) => !deliveredDocuments.includes(document));
      deliveredDocuments = documents;
      onServerSnapshot(new Map([...removals, ...changes.map((document) => [document.id, document])]), {
        hasPendingWrites: false,
      });
    }

    function handleChange(path) {
      if (path.slice(0, path.lastIndexOf('/')) !== request.path) return;
      snapshots.push(server.queryDocuments(request));
      addTask('snapshot', deliverSnapshot);
    }

    function restartListener() {
      snapshots.length = 0;
      onCacheSnapshot();
      handleChange(`${request.path}/`);
    }

    listeners.add(restartListener);
    server.changeListeners.add(handleChange);
    handleChange(`${request.path}/`);
    return () => {
      snapshots.length = 0;
      listeners.delete(restartListener);
      server.changeListeners.delete(handleChange);
    };
  }

  return {
    fetchServerTime: () =>
      applyTimeout(new Promise((resolve) => addTask('probe', () => resolve(timers.now))), PROBE_TIMEOUT_MS),
    writeOwnDocument: (mutation) =>
      sendRequest(() => {
        const result = server.commitMutation(userId, mutation);
        return result.status === 'rejected' ? null : result;
      }),
    commitMutations: (mutations) =>
      sendRequest(() => mutations.map((mutation) => server.commitMutation(userId, mutation))),
    fetchDocuments: (request) => sendRequest(() => server.queryDocuments(request)),
    listenToDocuments,
    restartListeners: async () => listeners.forEach((restartListener) => restartListener()),
  };
}
