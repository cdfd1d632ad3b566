import { useStore } from 'zustand';
import { useSession } from '../../hooks/useSession.js';
import { selectDraft } from '../../store/chat/drafts.js';

export function useDraft(threadAddress) {
  return useStore(useSession().deviceStore, (state) => selectDraft(state, threadAddress));
}
