import {
  compareMessages,
  findHistoryBoundary,
  MESSAGE_PAGE_SIZE,
  RECENT_MESSAGE_COUNT,
  selectContiguousMessages,
} from '@porchlight/common/chat';
import { messageDefinition } from '@porchlight/common/collections';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useDescribeError } from '../../hooks/useDescribeError.js';
import { useDeviceValue, useSession, useSyncStatus } from '../../hooks/useSession.js';
import { fetchMessagePage } from '../../store/chat/messages.js';
import { convertToMessage, getOutboxKey } from '../../store/chat/outbox.js';

function isFullyCached({ recentMessages }, messagesById) {
  return recentMessages.length < RECENT_MESSAGE_COUNT && recentMessages.every(({ id }) => messagesById.has(id));
}

/**
 * Returns the messages of a thread, oldest first and without gaps, and loads older pages on request. historyState
 * describes what precedes them: 'complete' (nothing), 'loading', 'offline' or 'failed' (with errorMessage).
 */
export function useThreadMessages(thread) {
  const { spaceId, id: threadId } = thread;
  const session = useSession();
  const describeError = useDescribeError();
  const isOnline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'online');
  const isOffline = useSyncStatus(({ connectionStatus }) => connectionStatus === 'offline');
  const { documents, documentsById, tombstones, generation, isSynced } = useCollection(spaceId, messageDefinition);
  const outbox = useDeviceValue(getOutboxKey(spaceId));
  const [requestedCount, setRequestedCount] = useState(MESSAGE_PAGE_SIZE);
  const [lastFetch, setLastFetch] = useState({});
  const [errorMessage, setErrorMessage] = useState(null);
  const isFetchingRef = useRef(false);
  const { oldestMessage, isComplete = false } = lastFetch.generation === generation ? lastFetch : {};

  const { messages, boundary } = useMemo(() => {
    const uploadingMessages = (outbox ?? []).filter(({ id }) => !documentsById.has(id)).map(convertToMessage);
    const sortedMessages = [...documents, ...tombstones, ...uploadingMessages]
      .filter((message) => message.threadId === threadId)
      .sort(compareMessages);
    const historyBoundary = findHistoryBoundary(sortedMessages, oldestMessage);
    return {
      messages: isComplete ? sortedMessages : selectContiguousMessages(sortedMessages, historyBoundary),
      boundary: historyBoundary,
    };
  }, [documents, documentsById, tombstones, outbox, threadId, oldestMessage, isComplete]);

  const canFetch = isOnline && isSynced && !isComplete && !errorMessage;
  const needsPage = canFetch && (!boundary || messages.length < requestedCount);

  useEffect(() => {
    async function loadPage() {
      isFetchingRef.current = true;
      try {
        const page = await fetchMessagePage(session, { spaceId, threadId, boundary });
        setLastFetch(
          page ? { generation, oldestMessage: page.at(-1), isComplete: page.length < MESSAGE_PAGE_SIZE } : {},
        );
      } catch (error) {
        setErrorMessage(describeError(error));
      } finally {
        isFetchingRef.current = false;
      }
    }
    if (needsPage && !isFetchingRef.current) loadPage();
  }, [session, describeError, spaceId, threadId, needsPage, boundary, generation, lastFetch]);

  useEffect(() => {
    if (isOnline) setErrorMessage(null);
  }, [isOnline]);

  function getHistoryState() {
    if (isComplete || (isOffline && isFullyCached(thread, documentsById))) return 'complete';
    if (isOffline) return 'offline';
    return errorMessage ? 'failed' : 'loading';
  }

  function requestOlderPage() {
    setErrorMessage(null);
    setRequestedCount(Math.max(MESSAGE_PAGE_SIZE, messages.length + 1));
  }

  return { messages, historyState: getHistoryState(), errorMessage, requestOlderPage };
}
