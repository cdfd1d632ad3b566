/**
 * Interprets a snapshot of a delta listener that reads only the newest backlogLimit changes. hasGap means that
 * older changes may have been skipped, so the returned changes must replace the cache.
 */
export function limitBacklog(changesById, backlogLimit) {
  if (!backlogLimit) return { changesById, hasGap: false };
  // A removal means only that newer changes have displaced the document from the result.
  const changes = [...changesById].filter(([, document]) => document !== null);
  if (changes.length < backlogLimit) return { changesById: new Map(changes), hasGap: false };
  // The limit can split the documents of the oldest commit, which share updatedAt.
  const oldestUpdatedAt = Math.min(...changes.map(([, { updatedAt }]) => updatedAt));
  return { changesById: new Map(changes.filter(([, { updatedAt }]) => updatedAt > oldestUpdatedAt)), hasGap: true };
}
