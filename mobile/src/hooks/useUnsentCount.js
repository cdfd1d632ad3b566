import { useStore } from 'zustand';
import { countOutboxEntries } from '../store/chat/outbox.js';
import { useSession, useSyncStatus } from './useSession.js';

export function useOutboxEntryCount() {
  return useStore(useSession().deviceStore, countOutboxEntries);
}

/** Returns the number of queued mutations plus that of the messages in the chat outboxes. */
export function useUnsentCount() {
  return useSyncStatus((status) => status.pendingCount) + useOutboxEntryCount();
}
