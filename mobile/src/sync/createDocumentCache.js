import { isTombstone } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { dequal } from 'dequal';
import { createCacheStorage } from './createCacheStorage.js';
import { parseSyncedDocument } from './parseSyncedDocument.js';
import { getSourceKey } from './sources.js';

// A large source takes many frames to load, so a copy of its preview (see selectPreviewDocuments) is stored beside it
// and shown meanwhile. The copy is under the source's own key prefix, and is removed with it.
const MIN_PREVIEWED_SHARD_COUNT = 8;

const getPreviewKey = (sourceKey) => `${sourceKey}/preview`;

/** `generation` is an identity that changes whenever the documents are replaced, which invalidates fetched pages. */
function createEntry(source) {
  return {
    source,
    generation: {},
    documentsById: new Map(),
    cursor: null,
    isLoaded: false,
    isSynced: false,
    storedShards: [],
    previewShards: [],
  };
}

/**
 * An acknowledged document (one with acknowledgedAt) is the result of this device's write, and carries the updatedAt
 * from before that write. It holds the new values until a listener delivers a later version, so no row flickers back.
 */
function isBehindAcknowledgement(incomingDocument, cachedDocument) {
  return cachedDocument?.acknowledgedAt !== undefined && incomingDocument.updatedAt <= cachedDocument.updatedAt;
}

/** The server's documents for each source, in memory and on the device. Calls onChange(...sources) on a change. */
export function createDocumentCache({ storage, clock, onChange, onStorageError, onMalformedDocument }) {
  const cacheStorage = createCacheStorage(storage);
  const entriesByKey = new Map();
  const eraseCountsBySpaceId = new Map();
  const readEntries = [];

  const getEraseCount = (spaceId) => eraseCountsBySpaceId.get(spaceId) ?? 0;

  function getEntry(source) {
    const sourceKey = getSourceKey(source);
    if (!entriesByKey.has(sourceKey)) entriesByKey.set(sourceKey, createEntry(source));
    return entriesByKey.get(sourceKey);
  }

  /** Returns a function that tells whether the entry's rows have been erased since this call. */
  function watchErasure(entry) {
    const { source, storedShards } = entry;
    return () => entriesByKey.get(getSourceKey(source)) !== entry || entry.storedShards !== storedShards;
  }

  /** An unchanged preview document keeps its identity, so that nothing derived from it is computed again. */
  function readStoredSource({ source, documentsById }, storageKey) {
    return cacheStorage.readSource(storageKey, (document) => {
      const previewDocument = documentsById.get(document?.id);
      return dequal(document, previewDocument) ? previewDocument : parseSyncedDocument(source.definition, document);
    });
  }

  async function showPreview(entry) {
    const preview = await readStoredSource(entry, getPreviewKey(getSourceKey(entry.source)));
    if (!preview) return false;
    entry.previewShards = preview.shards;
    for (const document of preview.shards.flat()) entry.documentsById.set(document.id, document);
    onChange(entry.source);
    return true;
  }

  /** Resolves to whether a preview is stored. */
  const loadEntryPreview = (entry) => (entry.previewLoading ??= showPreview(entry));

  async function readEntry(entry) {
    const sourceKey = getSourceKey(entry.source);
    const { definition } = entry.source;
    const isErased = watchErasure(entry);
    let stored = null;
    try {
      if (definition.selectPreviewDocuments) await loadEntryPreview(entry);
      if (!definition.isEphemeral) stored = await readStoredSource(entry, sourceKey);
    } catch {
      if (!isErased()) {
        await Promise.allSettled([cacheStorage.removeSource(sourceKey)]);
        onStorageError('cache-corrupt');
      }
    }
    if (stored) Object.assign(entry, { cursor: stored.cursor, isSynced: stored.isSynced });
    if (stored && !isErased()) entry.storedShards = stored.shards;
    entry.documentsById.clear();
    const purgedBefore = entry.cursor - LIMITS.tombstoneRetentionMs;
    for (const document of stored?.shards.flat() ?? []) {
      if (!isTombstone(document) || document.deletedAt > purgedBefore) entry.documentsById.set(document.id, document);
    }
    readEntries.push(entry);
  }

  /** The sources that shared a read are one change, because every change runs each of the store's selectors. */
  function publishReadEntries() {
    const entries = readEntries.splice(0);
    for (const entry of entries) entry.isLoaded = true;
    if (entries.length > 0) onChange(...entries.map(({ source }) => source));
  }

  function loadSource(source) {
    const entry = getEntry(source);
    entry.loading ??= readEntry(entry).then(publishReadEntries);
    return entry.loading;
  }

  async function writeEntry(entry) {
    const { source, storedShards, cursor, isSynced } = entry;
    const sourceKey = getSourceKey(source);
    const { selectStoredDocuments, selectPreviewDocuments } = source.definition;
    const isCancelled = watchErasure(entry);
    entry.isWriteScheduled = false;
    if (isCancelled()) return;
    const documents = selectStoredDocuments([...entry.documentsById.values()]);
    const options = { cursor, isSynced, isCancelled };
    try {
      const shards = await cacheStorage.writeSource(sourceKey, { ...options, documents, storedShards });
      if (selectPreviewDocuments && shards.length >= MIN_PREVIEWED_SHARD_COUNT && !isCancelled()) {
        entry.previewShards = await cacheStorage.writeSource(getPreviewKey(sourceKey), {
          ...options,
          documents: selectPreviewDocuments(documents, clock.now()),
          storedShards: storedShards.length > 0 ? entry.previewShards : [],
        });
      }
      if (!isCancelled()) entry.storedShards = shards;
    } catch {
      // The rows left behind would show outdated or deleted documents at the next start.
      entry.storedShards = [];
      await Promise.allSettled([cacheStorage.removeSource(sourceKey)]);
      onStorageError('cache-not-stored');
    }
  }

  /** Coalesces changes: at most one write of an entry runs, and one more waits. */
  function storeEntry(entry) {
    if (!entry.source.definition.isEphemeral && !entry.isWriteScheduled) {
      entry.isWriteScheduled = true;
      entry.writing = Promise.resolve(entry.writing).then(() => writeEntry(entry));
    }
    return entry.writing;
  }

  /** Returns true if the cached document changed. A malformed document counts as removed. */
  function applyServerDocument({ source, documentsById }, id, serverDocument) {
    const document = serverDocument && parseSyncedDocument(source.definition, serverDocument);
    if (serverDocument && !document) onMalformedDocument(source);
    if (!document) return documentsById.delete(id);
    const cachedDocument = documentsById.get(id);
    if (isBehindAcknowledgement(document, cachedDocument) || dequal(document, cachedDocument)) return false;
    documentsById.set(id, document);
    return true;
  }

  return {
    getEntry,
    getEraseCount,
    loadSource,

    /** Loads only the preview of a source that has one. loadSource handles a corrupt preview. */
    async loadPreview(source) {
      const isShown =
        source.definition.selectPreviewDocuments && (await loadEntryPreview(getEntry(source)).catch(() => false));
      if (!isShown) await loadSource(source);
    },

    /**
     * Merges changesById (id to document or null) into a loaded source. If the changes are a listener's whole
     * result, replacedDocuments is the Set of those cached when it opened; only later acknowledgements stay.
     */
    applyServerChanges(source, changesById, { cursor, replacedDocuments, isSynced } = {}) {
      const entry = getEntry(source);
      let hasChanged = Boolean(isSynced) && !entry.isSynced;
      if (replacedDocuments) {
        entry.generation = {};
        hasChanged ||= cursor !== undefined;
        for (const [id, document] of entry.documentsById) {
          const isAcknowledgedLater = document.acknowledgedAt !== undefined && !replacedDocuments.has(document);
          if (!changesById.has(id) && !isAcknowledgedLater) hasChanged = entry.documentsById.delete(id);
        }
      }
      for (const [id, document] of changesById) hasChanged = applyServerDocument(entry, id, document) || hasChanged;
      const hasCursorChanged = cursor !== undefined && cursor !== entry.cursor;
      entry.cursor = cursor ?? entry.cursor;
      entry.isSynced ||= Boolean(isSynced);
      if (hasChanged) onChange(source);
      if (hasChanged || hasCursorChanged) storeEntry(entry);
    },

    /** Merges the results of this device's writes, and resolves once they are stored. */
    async applyAcknowledgements(source, documents) {
      const entry = getEntry(source);
      await loadSource(source);
      for (const { updatedAt = 0, ...fields } of documents) {
        const document = parseSyncedDocument(source.definition, { ...fields, updatedAt, acknowledgedAt: clock.now() });
        const isOutdated = entry.documentsById.get(fields.id)?.updatedAt > updatedAt;
        if (document && !isOutdated) entry.documentsById.set(document.id, document);
      }
      // Other changes are published when their rows leave the queue, but a deleted document must not stay editable.
      if (documents.some(isTombstone)) onChange(source);
      await storeEntry(entry);
    },

    resetCursor(source) {
      const entry = getEntry(source);
      entry.cursor = null;
      storeEntry(entry);
    },

    /** Frees the memory of a source. Its rows stay on the device. */
    unloadSource: (source) => entriesByKey.delete(getSourceKey(source)),

    /** Erases the documents and cursors of a space, except for the sources of keptDefinitions. */
    eraseSpace(spaceId, keptDefinitions) {
      eraseCountsBySpaceId.set(spaceId, getEraseCount(spaceId) + 1);
      cacheStorage.removeSpace(spaceId).catch(() => onStorageError('cache-not-stored'));
      for (const entry of [...entriesByKey.values()].filter(({ source }) => source.spaceId === spaceId)) {
        const { source } = entry;
        if (keptDefinitions.includes(source.definition)) {
          entry.storedShards = [];
          storeEntry(entry);
        } else {
          entriesByKey.set(getSourceKey(source), {
            ...createEntry(source),
            isLoaded: true,
            loading: Promise.resolve(),
          });
          onChange(source);
        }
      }
    },

    /** Removes every cache row from the device and keeps the documents in memory. */
    eraseStoredRows() {
      for (const entry of entriesByKey.values()) entry.storedShards = [];
      return cacheStorage.removeAll();
    },

    /** Writes the sources whose rows were erased, or never written, because storage was full. */
    storeMissingEntries() {
      for (const entry of entriesByKey.values()) {
        if (entry.isSynced && entry.storedShards.length === 0) storeEntry(entry);
      }
    },

    listStoredSpaceIds: cacheStorage.listSpaceIds,
  };
}
