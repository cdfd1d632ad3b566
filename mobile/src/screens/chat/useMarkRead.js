import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useSession } from '../../hooks/useSession.js';
import { markThreadRead } from '../../store/chat/readMarks.js';

/** Marks the newest message from another member as read while the end of the thread is on screen. */
export function useMarkRead({ spaceId, id: threadId }, { messages, isAtEnd }) {
  const session = useSession();
  const { lifecycle } = session.services;
  const isAppActive = useSyncExternalStore(lifecycle.onActiveChange, lifecycle.isActive);
  const isVisible = useIsFocused() && isAppActive && isAtEnd;
  const readUntil = useMemo(
    () => messages.findLast(({ senderId }) => senderId !== session.userId)?.createdAt,
    [messages, session],
  );
  useEffect(() => {
    if (isVisible && readUntil) markThreadRead(session, { spaceId, threadId, readUntil });
  }, [session, spaceId, threadId, readUntil, isVisible]);
}
