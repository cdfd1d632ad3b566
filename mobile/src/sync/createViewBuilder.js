import { isTombstone } from '@porchlight/common/collections';
import { applyMutation } from '@porchlight/common/mutations';

/** A view is the server's documents plus the pending mutations. A document with one has `isPending: true`. */
export function createViewBuilder({ userId, cache, queue, subscriptions }) {
  // Keeps the identity of an unchanged pending document, so that its row does not render again.
  const resultsByMutation = new WeakMap();

  function applyPendingMutation(definition, currentDocument, mutation) {
    const previousResult = resultsByMutation.get(mutation);
    if (previousResult?.input === currentDocument) return previousResult.output;
    const { status, document } = applyMutation(definition, currentDocument, mutation, { userId });
    const output = status === 'applied' ? { ...document, id: mutation.documentId, isPending: true } : currentDocument;
    resultsByMutation.set(mutation, { input: currentDocument, output });
    return output;
  }

  /** Includes tombstones. */
  function getMergedDocuments(source) {
    const { spaceId, definition } = source;
    const documentsById = new Map(cache.getEntry(source).documentsById);
    for (const { mutation } of definition.cacheName ? [] : queue.getPendingRows()) {
      if (mutation.spaceId !== spaceId || mutation.collection !== definition.collection) continue;
      const document = applyPendingMutation(definition, documentsById.get(mutation.documentId) ?? null, mutation);
      if (document) documentsById.set(mutation.documentId, document);
    }
    return documentsById;
  }

  function buildView(source) {
    const documentsById = getMergedDocuments(source);
    const tombstones = [...documentsById.values()].filter(isTombstone);
    for (const { id } of tombstones) documentsById.delete(id);
    const { generation, isLoaded, isSynced } = cache.getEntry(source);
    const hasFailed = subscriptions.getListenerState(source) === 'failed';
    return {
      documents: [...documentsById.values()],
      documentsById,
      tombstones,
      generation,
      isLoaded,
      isSynced,
      hasFailed,
    };
  }

  return { getMergedDocuments, buildView };
}
