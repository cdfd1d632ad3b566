import { countUnreadMessages } from '@porchlight/common/chat';
import { threadDefinition } from '@porchlight/common/collections';
import { useEffect, useMemo } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { getMessageSource } from '../../store/chat/messages.js';
import { subscribeToSource } from '../../store/views.js';
import { useReadState } from './useReadState.js';

/**
 * The count needs only the threads and the user's receipt. The messages are followed as well in the open space, so
 * that those which its badge announces can be read offline, and deleted ones leave the cache.
 */
export function useUnreadCount(spaceId) {
  const session = useSession();
  const { documents: threads } = useCollection(spaceId, threadDefinition);
  const readState = useReadState(spaceId);
  const isSpaceOpen = useSpace()?.spaceId === spaceId;
  useEffect(
    () => (isSpaceOpen ? subscribeToSource(session, getMessageSource(spaceId)) : undefined),
    [session, spaceId, isSpaceOpen],
  );
  return useMemo(
    () => (readState ? threads.reduce((sum, thread) => sum + countUnreadMessages(thread, readState), 0) : 0),
    [threads, readState],
  );
}
