import { useEffect } from 'react';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useDocumentState } from '../../hooks/useSession.js';
import { getMessageSource } from '../../store/chat/messages.js';
import { selectView } from '../../store/views.js';

/** Closes the enclosing sheet when the sender deletes `message`. */
export function useCloseOnDeletion({ spaceId, id }) {
  const closeSheet = useCloseSheet();
  const isDeleted = useDocumentState((state) =>
    selectView(state, getMessageSource(spaceId)).tombstones.some((tombstone) => tombstone.id === id),
  );
  useEffect(() => {
    if (isDeleted) closeSheet();
  }, [isDeleted, closeSheet]);
}
