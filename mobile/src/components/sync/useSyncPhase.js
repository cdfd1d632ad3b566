import { useStore } from 'zustand';
import { useSession, useSyncStatus } from '../../hooks/useSession.js';
import { countOutboxEntries } from '../../store/chat/outbox.js';
import { selectSyncPhase } from '../../store/syncStatus.js';

/** Like selectSyncPhase, but also 'syncing' while a message waits for its uploads, which is before it is queued. */
export function useSyncPhase() {
  const phase = useSyncStatus(selectSyncPhase);
  const isUploading = useStore(useSession().deviceStore, countOutboxEntries) > 0;
  return phase === 'synced' && isUploading ? 'syncing' : phase;
}
