import { useEffect } from 'react';
import { selectView, subscribeToSource } from '../store/views.js';
import { useDocumentState, useSession, useSyncStatus } from './useSession.js';

function getViewState({ isLoaded, isSynced, hasFailed, documents }) {
  if (!isLoaded) return 'loading';
  if (isSynced || documents.length > 0) return 'ready';
  return hasFailed ? 'failed' : 'downloading';
}

/**
 * Subscribes to a collection of spaceId (null under users/) without rendering when its documents change. Returns the
 * loadState for ScreenLayout: 'ready', 'loading', 'failed', or 'offline' if nothing has been downloaded yet.
 */
export function useLoadState(spaceId, definition) {
  const session = useSession();
  useEffect(() => subscribeToSource(session, { spaceId, definition }), [session, spaceId, definition]);
  const viewState = useDocumentState((state) => getViewState(selectView(state, { spaceId, definition })));
  return useSyncStatus(({ connectionStatus }) => {
    if (viewState !== 'downloading') return viewState;
    return connectionStatus === 'offline' ? 'offline' : 'loading';
  });
}

/** Subscribes to a collection and returns its view (see selectView), with the result of useLoadState. */
export function useCollection(spaceId, definition) {
  const view = useDocumentState((state) => selectView(state, { spaceId, definition }));
  return { ...view, loadState: useLoadState(spaceId, definition) };
}
