import { useSession } from '../../hooks/useSession.js';
import { selectDraft } from '../../store/chat/drafts.js';
import { useFocusedStore } from './useFocusedStore.js';

export function useDraft(threadAddress) {
  return useFocusedStore(useSession().deviceStore, (state) => selectDraft(state, threadAddress));
}
