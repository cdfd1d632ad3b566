import { useStore } from 'zustand';
import { countOutboxEntries } from '../store/chat/outbox.js';
import { useSession, useSyncStatus } from './useSession.js';

/** Returns the number of queued mutations plus that of the messages in the chat outboxes. */
export function useUnsentCount() {
  const outboxEntryCount = useStore(useSession().deviceStore, countOutboxEntries);
  return useSyncStatus((status) => status.pendingCount) + outboxEntryCount;
}
