import { getMutationSource, getSourceKey } from './sources.js';

/**
 * Applies the server's answers to `rows`. An accepted document is stored in the cache before its mutation leaves the
 * queue, so the edit stays visible whenever the app is killed.
 */
export async function settleResults(rows, results, { queue, cache, accessMonitor }) {
  const mutationsById = new Map(rows.map(({ id, mutation }) => [id, mutation]));
  for (const { id, errorCode } of results) {
    if (errorCode === 'not-a-member' && queue.isPending(id))
      accessMonitor.handleMissingMembership(mutationsById.get(id).spaceId);
  }

  const pendingResults = results.filter(({ id }) => queue.isPending(id));
  const acceptedResults = pendingResults.filter(({ status }) => status !== 'rejected');
  const updatesBySourceKey = new Map();
  for (const { id, document } of acceptedResults.filter((result) => result.document)) {
    const mutation = mutationsById.get(id);
    const source = getMutationSource(mutation);
    const sourceKey = getSourceKey(source);
    if (!updatesBySourceKey.has(sourceKey)) updatesBySourceKey.set(sourceKey, { source, documents: [] });
    updatesBySourceKey.get(sourceKey).documents.push({ ...document, id: mutation.documentId });
  }
  await Promise.all(
    [...updatesBySourceKey.values()].map(({ source, documents }) => cache.applyAcknowledgements(source, documents)),
  );
  await Promise.all([
    queue.rejectRows(pendingResults.filter(({ status }) => status === 'rejected')),
    queue.removeRows(acceptedResults.map(({ id }) => id)),
  ]);
}
