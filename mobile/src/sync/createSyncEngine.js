import { userDefinition } from '@porchlight/common/collections';
import { isCommand } from '@porchlight/common/mutations';
import { createAccessMonitor } from './createAccessMonitor.js';
import { createConnection } from './createConnection.js';
import { createDocumentCache } from './createDocumentCache.js';
import { createDraftRows } from './createDraftRows.js';
import { createMutationQueue } from './createMutationQueue.js';
import { createQueueSender } from './createQueueSender.js';
import { createStallMonitor } from './createStallMonitor.js';
import { createSubscriptions } from './createSubscriptions.js';
import { createViewBuilder } from './createViewBuilder.js';
import { prepareSettlement } from './prepareSettlement.js';
import { getMutationSource, getSourceKey } from './sources.js';

/**
 * Connects one user's cache, queue and listeners. It reports through `handlers`:
 * onViewsChange({ [sourceKey]: view | undefined }), onStatusChange(status), onSpaceRemoved(spaceId),
 * onSessionExpired() and onUnexpectedError(error).
 */
export function createSyncEngine({ userId, transport, storage, clock, createId, handlers }) {
  const failedSourceKeys = new Set();
  let storageErrorCode = null;

  const cache = createDocumentCache({
    storage,
    clock,
    onChange(...sources) {
      sources.forEach(accessMonitor.handleCacheChange);
      publishViews(sources);
    },
    onStorageError: handleStorageError,
    onMalformedDocument: ({ definition }) =>
      handlers.onUnexpectedError(new Error(`Skipped a malformed document in collection=${definition.collection}`)),
  });

  const queue = createMutationQueue({
    storage,
    freeStorage() {
      handleStorageError('cache-not-stored');
      return cache.eraseStoredRows();
    },
    onChange(rows) {
      publishViews(rows.map(({ mutation }) => getMutationSource(mutation)));
      const hasDrained = queue.getPendingCount() === 0 && rows.some(({ isSealed }) => isSealed);
      if (hasDrained) cache.storeMissingEntries();
      publishStatus();
    },
  });

  const stallMonitor = createStallMonitor({
    onTimeout() {
      // A probe is a new request, so it can succeed while the listeners' stream still hangs.
      if (stallMonitor.isStalled() && subscriptions.isAnyListenerWaiting()) connection.reconnect();
      else connection.verifyConnection();
      publishStatus();
    },
  });

  const connection = createConnection({
    transport,
    storage,
    clock,
    onStorageError: handleStorageError,
    onContact: stallMonitor.recordContact,
    onChange({ hasReconnected }) {
      if (hasReconnected) sender.resetRequests();
      subscriptions.openListeners();
      sender.drainQueue();
      publishStatus();
    },
  });

  const subscriptions = createSubscriptions({
    userId,
    transport,
    cache,
    connection,
    clock,
    onStateChange(source) {
      if (failedSourceKeys.delete(getSourceKey(source))) publishViews([source]);
      publishStatus();
    },
    onListenerError(source, error) {
      failedSourceKeys.add(getSourceKey(source));
      publishViews([source]);
      // Within a space, the membership listener explains a permission-denied error.
      if (error.code !== 'permission-denied') handlers.onUnexpectedError(error);
      else if (source.definition === userDefinition) handlers.onSessionExpired();
    },
    onIdle(source) {
      cache.unloadSource(source);
      handlers.onViewsChange({ [getSourceKey(source)]: undefined });
    },
  });

  const accessMonitor = createAccessMonitor({
    userId,
    cache,
    subscriptions,
    onSpaceRemoved({ spaceId, spaceName }) {
      const rejection = {
        errorCode: spaceName ? 'removed-from-space' : 'not-a-member',
        params: { spaceName },
      };
      queue.rejectSpace(spaceId, rejection).catch(() => handleStorageError('cache-not-stored'));
      handlers.onSpaceRemoved(spaceId);
    },
  });

  const sender = createQueueSender({
    queue,
    transport,
    connection,
    canWriteDirectly(mutation) {
      const source = getMutationSource(mutation);
      const ownerId = cache.getEntry(source).documentsById.get(mutation.documentId)?.[source.definition.ownerField];
      return !isCommand(source.definition, mutation.operation) && (ownerId ?? userId) === userId;
    },
    prepareSettlement: (rows) => prepareSettlement(rows, { queue, cache, accessMonitor, subscriptions, connection }),
    onSealError: () => handleStorageError('storage-full'),
    onSendError: (error) =>
      error.errorCode === 'session-expired' ? handlers.onSessionExpired() : connection.verifyConnection(),
  });

  const viewBuilder = createViewBuilder({ userId, cache, queue, subscriptions });

  function publishViews(sources) {
    if (sources.length === 0) return;
    const sourcesByKey = new Map(sources.map((source) => [getSourceKey(source), source]));
    const viewEntries = [...sourcesByKey].map(([sourceKey, source]) => [sourceKey, viewBuilder.buildView(source)]);
    handlers.onViewsChange(Object.fromEntries(viewEntries));
  }

  function publishStatus() {
    const isCatchingUp = subscriptions.isAnyListenerWaiting();
    const pendingCount = queue.getPendingCount();
    stallMonitor.setAwaitingAnswer(connection.isOnline() && (isCatchingUp || pendingCount > 0));
    handlers.onStatusChange({
      connectionStatus: stallMonitor.isStalled() && isCatchingUp ? 'offline' : connection.getStatus(),
      lastOnlineAt: connection.getLastOnlineAt(),
      isCatchingUp,
      pendingCount,
      rejections: queue.getRejections(),
      storageErrorCode,
    });
  }

  function handleStorageError(errorCode) {
    storageErrorCode = errorCode;
    publishStatus();
  }

  return {
    /** Resolves once the queue and the space list are loaded from the device. It makes no network request. */
    async loadState() {
      await Promise.all([connection.loadState(), queue.loadRows()]);
      await accessMonitor.loadSpaces();
      publishStatus();
    },

    /** Call it after loadState. Once the server answers, the listeners open and the queue drains. */
    connectToServer: connection.verifyConnection,

    /**
     * Queues edits `{ spaceId, collection, documentId, operation, fields, expectedFields? }` and updates the views
     * before it returns. The promise resolves to whether they are stored on the device, and never rejects.
     */
    enqueueMutations(edits) {
      const rows = createDraftRows(edits, {
        userId,
        cache,
        viewBuilder,
        createId,
        clockTime: connection.estimateServerTime(),
      });
      return queue.appendRows(rows).finally(sender.drainQueue);
    },

    subscribeToSource: subscriptions.subscribeToSource,
    loadSource: cache.loadSource,
    loadPreview: cache.loadPreview,
    estimateServerTime: connection.estimateServerTime,

    /** Merges changesById (id to server document or null) into the device's copy of a source, and sends nothing. */
    async updateCache(source, changesById) {
      await cache.loadSource(source);
      cache.applyServerChanges(source, changesById);
    },

    /**
     * Reads one page from the server into the cache of a subscribed source. Resolves to its documents, or to null if
     * the cache was replaced or erased meanwhile.
     */
    async fetchPage(source, query) {
      const path = source.definition.getCollectionPath({ spaceId: source.spaceId, userId });
      await cache.loadSource(source);
      const entry = cache.getEntry(source);
      const { generation } = entry;
      const documents = await transport.fetchDocuments({ path, ...query });
      if (cache.getEntry(source).generation !== generation) return null;
      // A listener can deliver a newer version while the page is in transit.
      const currentDocuments = documents.filter(
        ({ id, updatedAt }) => !(entry.documentsById.get(id)?.updatedAt > updatedAt),
      );
      cache.applyServerChanges(source, new Map(currentDocuments.map((document) => [document.id, document])));
      return documents;
    },

    /** For a return of the network or of the app: restarts the listeners and sends the queue without backoff. */
    reconnect() {
      sender.resetRequests();
      cache.storeMissingEntries();
      return connection.reconnect();
    },

    markOffline: connection.markOffline,
    dismissRejections: (ids) => queue.dismissRejections(ids).catch(() => handleStorageError('storage-full')),
    reportStorageError: () => handleStorageError('cache-not-stored'),
    dismissStorageError: () => handleStorageError(null),
    eraseCache: cache.eraseStoredRows,

    stop() {
      connection.close();
      sender.resetRequests();
      subscriptions.close();
      stallMonitor.setAwaitingAnswer(false);
    },
  };
}
