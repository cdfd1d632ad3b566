import { getMutationSource, getSourceKey } from './sources.js';

function isDocumentMissing({ operation }, { status, errorCode, document }) {
  return errorCode === 'document-not-found' || (operation === 'delete' && status === 'superseded' && !document);
}

/** Groups results as `{ source, documents, missingIds }`: what the server holds, and what it does not. */
function groupBySource(results, mutationsById) {
  const groupsBySourceKey = new Map();
  for (const result of results) {
    const mutation = mutationsById.get(result.id);
    const source = getMutationSource(mutation);
    const sourceKey = getSourceKey(source);
    if (!groupsBySourceKey.has(sourceKey)) groupsBySourceKey.set(sourceKey, { source, documents: [], missingIds: [] });
    const { documents, missingIds } = groupsBySourceKey.get(sourceKey);
    if (result.document) documents.push({ ...result.document, id: mutation.documentId });
    if (isDocumentMissing(mutation, result)) missingIds.push(mutation.documentId);
  }
  return [...groupsBySourceKey.values()];
}

/**
 * Call it before `rows` are sent. Returns the function that applies the server's answers. An accepted document is
 * stored in the cache before its mutation leaves the queue, so the edit stays visible whenever the app is killed.
 */
export function prepareSettlement(rows, { queue, cache, accessMonitor, subscriptions, connection }) {
  const mutationsById = new Map(rows.map(({ id, mutation }) => [id, mutation]));
  const eraseCounts = new Map(rows.map(({ mutation: { spaceId } }) => [spaceId, cache.getEraseCount(spaceId)]));

  async function updateCache({ source, documents, missingIds }) {
    // After a change of role, the answer can hold a document that the user may no longer read.
    if (cache.getEraseCount(source.spaceId) !== eraseCounts.get(source.spaceId)) return;
    await cache.applyAcknowledgements(source, documents);
    // A delta listener does not report a document that was removed without a tombstone.
    if (missingIds.some((id) => cache.getEntry(source).documentsById.has(id))) subscriptions.reloadSource(source);
  }

  return async function settleResults(results) {
    connection.recordContact();
    for (const { id, errorCode } of results) {
      if (errorCode === 'not-a-member' && queue.isPending(id))
        accessMonitor.handleMissingMembership(mutationsById.get(id).spaceId);
    }
    const pendingResults = results.filter(({ id }) => queue.isPending(id));
    await Promise.all(groupBySource(pendingResults, mutationsById).map(updateCache));
    await Promise.all([
      queue.rejectRows(pendingResults.filter(({ status }) => status === 'rejected')),
      queue.removeRows(pendingResults.filter(({ status }) => status !== 'rejected').map(({ id }) => id)),
    ]);
  };
}
