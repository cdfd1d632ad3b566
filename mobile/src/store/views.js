import { getSourceKey } from '../sync/sources.js';

const EMPTY_VIEW = {
  documents: [],
  documentsById: new Map(),
  tombstones: [],
  isLoaded: false,
  isSynced: false,
  hasFailed: false,
};

/**
 * Returns the view of a source `{ spaceId, definition }`. `documents` is unordered and has no tombstones. isLoaded
 * means that the device's copy has been read; isSynced, that the copy has come from the server at least once.
 */
export function selectView(state, source) {
  return state[getSourceKey(source)] ?? EMPTY_VIEW;
}

export function getView({ documentStore }, source) {
  return selectView(documentStore.getState(), source);
}

/** Keeps the view of a source loaded and current until the returned function is called. */
export function subscribeToSource({ sync }, source) {
  return sync.subscribeToSource(source);
}

/** Resolves to the device's copy of a source, for work that has no UI. */
export async function loadView(session, source) {
  await session.sync.loadSource(source);
  return getView(session, source);
}
