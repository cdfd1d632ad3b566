import { useSyncStatus } from '../../hooks/useSession.js';
import { useOutboxEntryCount } from '../../hooks/useUnsentCount.js';
import { selectSyncPhase } from '../../store/syncStatus.js';

/** Like selectSyncPhase, but also 'syncing' while a message waits for its uploads, which is before it is queued. */
export function useSyncPhase() {
  const phase = useSyncStatus(selectSyncPhase);
  const isUploading = useOutboxEntryCount() > 0;
  return phase === 'synced' && isUploading ? 'syncing' : phase;
}
