import { useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useDeviceValue, useDocumentState, useSession } from '../../hooks/useSession.js';
import { getReadMarksKey, ownReadReceiptDefinition } from '../../store/chat/readMarks.js';
import { selectOwnMembership } from '../../store/spaces.js';

/** Returns the user's readState for countUnreadMessages and getReadUntil, or null until their receipt is known. */
export function useReadState(spaceId) {
  const { userId } = useSession();
  const { documentsById, isSynced } = useCollection(spaceId, ownReadReceiptDefinition);
  const receipt = documentsById.get(userId);
  const deviceMarks = useDeviceValue(getReadMarksKey(spaceId));
  const joinedAt = useDocumentState((state) => selectOwnMembership(state, spaceId)?.joinedAt);
  return useMemo(
    () => (isSynced ? { userId, receipt, deviceMarks, joinedAt } : null),
    [isSynced, userId, receipt, deviceMarks, joinedAt],
  );
}
