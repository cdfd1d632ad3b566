import { useEffect } from 'react';
import { selectView, subscribeToSource } from '../store/views.js';
import { useDocumentState, useSession, useSyncStatus } from './useSession.js';

/**
 * Subscribes to a collection of spaceId (null under users/) and returns its view (see selectView), with `loadState`
 * for ScreenLayout: 'ready', 'loading', 'failed', or 'offline' if nothing has been downloaded yet.
 */
export function useCollection(spaceId, definition) {
  const session = useSession();
  useEffect(() => subscribeToSource(session, { spaceId, definition }), [session, spaceId, definition]);
  const view = useDocumentState((state) => selectView(state, { spaceId, definition }));
  const loadState = useSyncStatus(({ connectionStatus }) => {
    if (!view.isLoaded) return 'loading';
    if (view.isSynced || view.documents.length > 0) return 'ready';
    if (view.hasFailed) return 'failed';
    return connectionStatus === 'offline' ? 'offline' : 'loading';
  });
  return { ...view, loadState };
}
