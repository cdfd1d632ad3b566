import { LIMITS, MINUTE_MS } from '@porchlight/common/limits';

/** Commits can become visible out of timestamp order, so a cursor trails the newest known time. */
const CURSOR_OVERLAP_MS = MINUTE_MS;

export function getNextCursor(cursor, changesById, serverTime) {
  let newestTime = serverTime;
  for (const document of changesById.values()) {
    if (Number.isFinite(document?.updatedAt)) newestTime = Math.max(newestTime, document.updatedAt);
  }
  return Math.max(cursor ?? 0, Math.floor(newestTime) - CURSOR_OVERLAP_MS);
}

export function hasDocumentBeforeCursor(changesById, cursor) {
  return [...changesById.values()].some((document) => document?.updatedAt <= cursor);
}

/**
 * Returns the listener's query and whether its first snapshot replaces the cache. isFullDownload marks the query of a
 * delta source that has no cursor yet.
 */
export function planQuery({ mode, skipsHistory, backlogLimit, filters = [], ...query }, { cursor, serverTime }) {
  if (mode === 'whole') return { query: { ...query, filters }, replacesCache: true };
  const hasUsableCursor = cursor !== null && cursor > serverTime - LIMITS.tombstoneRetentionMs;
  if (!hasUsableCursor && !skipsHistory) return { query: { filters }, replacesCache: true, isFullDownload: true };
  const startTime = hasUsableCursor ? cursor : serverTime - CURSOR_OVERLAP_MS;
  const order = backlogLimit && { orderBy: [['updatedAt', 'desc']], limit: backlogLimit };
  return { query: { filters: [...filters, ['updatedAt', '>', startTime]], ...order }, replacesCache: !hasUsableCursor };
}
