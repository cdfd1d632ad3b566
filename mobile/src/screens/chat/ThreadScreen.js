import { messageDefinition, threadDefinition } from '@porchlight/common/collections';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useCollection, useLoadState } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDocumentState, useSession, useSyncStatus } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { useSuppressNotifications } from '../../hooks/useSuppressNotifications.js';
import { updateDraft } from '../../store/chat/drafts.js';
import { ownReadReceiptDefinition } from '../../store/chat/readMarks.js';
import { selectIsThreadMuted } from '../../store/chat/threads.js';
import { selectSyncPhase } from '../../store/syncStatus.js';
import { getThreadName } from './describeChat.js';
import MessageComposer from './MessageComposer.js';
import MessageTimeline from './MessageTimeline.js';
import ThreadOptionsSheet from './ThreadOptionsSheet.js';

export default function ThreadScreen({ route }) {
  const { threadId, isComposing } = route.params;
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, space } = useSpace();
  const { openSheet } = useOverlays();
  const threadView = useCollection(spaceId, threadDefinition);
  const messageLoadState = useLoadState(spaceId, messageDefinition);
  const receiptLoadState = useLoadState(spaceId, ownReadReceiptDefinition);
  const memberView = useMembers(spaceId);
  const thread = threadView.documentsById.get(threadId);
  const isMuted = useDocumentState((state) => selectIsThreadMuted(state, { spaceId, threadId }));
  // A notification can lead to a thread that the cache does not hold yet.
  const isAwaitingThread = useSyncStatus((status) => !thread && selectSyncPhase(status) === 'syncing');
  const timelineRef = useRef(null);
  const inputRef = useRef(null);
  useSuppressNotifications(`spaces/${spaceId}/threads/${threadId}`);

  const scrollToLatest = useCallback(() => timelineRef.current.scrollToLatest(), []);
  const startReply = useCallback(
    (message) => {
      updateDraft(session, { spaceId, threadId }, { replyToId: message.id });
      // The field cannot take the focus until the menu has stopped covering it.
      requestAnimationFrame(() => inputRef.current?.focus());
    },
    [session, spaceId, threadId],
  );

  const loadStates = [threadView.loadState, messageLoadState, receiptLoadState, memberView.loadState];
  const loadState = ['failed', 'loading'].find((state) => loadStates.includes(state)) ?? threadView.loadState;
  const details = [space.name, thread?.isArchived && t('chat.archived'), isMuted && t('chat.muted')];

  return (
    <ScreenLayout
      title={thread ? getThreadName(thread) : t('module.chat')}
      subtitle={details.filter(Boolean).join(' · ')}
      loadState={isAwaitingThread ? 'loading' : loadState}
      actions={
        thread && (
          <IconButton
            iconName="ellipsis-horizontal"
            label={t('chat.threadOptions')}
            onPress={() => openSheet(ThreadOptionsSheet, { thread })}
          />
        )
      }
    >
      {thread ? (
        <>
          <MessageTimeline
            key={threadId}
            ref={timelineRef}
            thread={thread}
            membersById={memberView.membersById}
            onReply={startReply}
          />
          <MessageComposer
            threadId={threadId}
            inputRef={inputRef}
            autoFocus={Boolean(isComposing)}
            onSent={scrollToLatest}
          />
        </>
      ) : (
        <EmptyState iconName="chatbubbles-outline" title={t('chat.missingTitle')} message={t('chat.missingMessage')} />
      )}
    </ScreenLayout>
  );
}
