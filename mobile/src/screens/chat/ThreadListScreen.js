import { buildThreadRows, GENERAL_THREAD_ID } from '@porchlight/common/chat';
import { messageDefinition, threadDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Divider from '../../components/Divider.js';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import ScreenList from '../../components/layout/ScreenList.js';
import Typography from '../../components/Typography.js';
import { useCollection, useLoadState } from '../../hooks/useCollection.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { getMessageSource } from '../../store/chat/messages.js';
import { convertToMessage, getOutboxKey } from '../../store/chat/outbox.js';
import { canWriteDocument } from '../../store/documents.js';
import { selectView } from '../../store/views.js';
import { SPACING } from '../../theme/index.js';
import ThreadFormSheet from './ThreadFormSheet.js';
import ThreadRow from './ThreadRow.js';
import { useFocusedStore } from './useFocusedStore.js';
import { useReadState } from './useReadState.js';

function getSectionKey(thread) {
  if (!thread || thread.id === GENERAL_THREAD_ID) return null;
  return thread.isArchived ? 'chat.archivedThreads' : 'chat.threads';
}

function RowSeparator({ thread, previousThread }) {
  const { t } = useTranslation();
  const sectionKey = getSectionKey(thread);
  if (!sectionKey) return null;
  if (sectionKey === getSectionKey(previousThread)) return <Divider />;
  return (
    <Typography role="heading" aria-level={2} variant="label" tone="muted" style={styles.sectionTitle}>
      {t(sectionKey)}
    </Typography>
  );
}

export default function ThreadListScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { openSheet } = useOverlays();
  const contentPadding = useContentPadding();
  const { documents: threads, loadState } = useCollection(spaceId, threadDefinition);
  useLoadState(spaceId, messageDefinition);
  const { documents: cachedMessages, tombstones } = useFocusedStore(useSession().documentStore, (state) =>
    selectView(state, getMessageSource(spaceId)),
  );
  const { membersById, loadState: memberLoadState } = useMembers(spaceId);
  const outbox = useDeviceValue(getOutboxKey(spaceId));
  const readState = useReadState(spaceId);
  const rows = useMemo(() => {
    const messages = [...cachedMessages, ...(outbox ?? []).map(convertToMessage)];
    return buildThreadRows(threads, { messages, tombstones, readState });
  }, [threads, cachedMessages, outbox, tombstones, readState]);
  const canCreate = canWriteDocument(threadDefinition, membership);
  const openNewThreadForm = () => openSheet(ThreadFormSheet);

  return (
    <ScreenLayout
      title={t('module.chat')}
      loadState={memberLoadState === 'loading' ? 'loading' : loadState}
      actions={
        canCreate && <IconButton iconName="add" isFilled label={t('chat.newThread')} onPress={openNewThreadForm} />
      }
    >
      <ScreenList
        data={rows}
        keyExtractor={({ thread }) => thread.id}
        renderItem={({ item, index }) => (
          <>
            <RowSeparator thread={item.thread} previousThread={rows[index - 1]?.thread} />
            <ThreadRow {...item} sender={membersById.get(item.lastMessage?.senderId)} />
          </>
        )}
        ListFooterComponent={
          rows.length <= 1 && (
            <EmptyState
              iconName="chatbubbles-outline"
              tone="blue"
              title={t('chat.noThreadsTitle')}
              message={canCreate ? t('chat.noThreadsMessage') : t('chat.noThreadsMessageForReader')}
              actionLabel={t('chat.startThread')}
              onAction={canCreate ? openNewThreadForm : undefined}
            />
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingTop: SPACING.xl, paddingBottom: SPACING.xs, paddingLeft: SPACING.xs },
});
