import { countUnreadMessages, getReadUntil } from '@porchlight/common/chat';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import IconButton from '../../components/IconButton.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { RADII, SPACING } from '../../theme/index.js';
import HistoryStatus from './HistoryStatus.js';
import MessageMenuSheet from './MessageMenuSheet.js';
import MessageRow from './MessageRow.js';
import { useMarkRead } from './useMarkRead.js';
import { useReadState } from './useReadState.js';
import { useThreadMessages } from './useThreadMessages.js';
import { useTimelineRows } from './useTimelineRows.js';

/** Within this fraction of the list's height from its end, the list follows new messages. */
const END_THRESHOLD = 0.2;
const CONTENT_POSITION = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: END_THRESHOLD,
  animateAutoScrollToBottom: false,
};

const getRowKey = ({ message }) => message.id;
const getRowType = ({ message }) => (message.attachments?.length > 0 ? 'attachments' : 'text');

export default function MessageTimeline({ ref, thread, membersById, onReply }) {
  const { spaceId, id: threadId } = thread;
  const { t } = useTranslation();
  const palette = usePalette();
  // FlashList first draws the last row and twice its drawDistance above it, which must fill the window.
  const drawDistance = useWindowDimensions().height / 2;
  const isMotionReduced = useReducedMotion();
  const { openSheet } = useOverlays();
  const timeZone = useDeviceTimeZone();
  const { messages, requestOlderPage, ...history } = useThreadMessages(thread);
  const readState = useReadState(spaceId);
  const unreadCount = readState ? countUnreadMessages(thread, readState) : 0;
  const [initialReadUntil] = useState(() => (unreadCount > 0 ? getReadUntil(threadId, readState) : Infinity));
  const [isAtEnd, setIsAtEnd] = useState(true);
  const listRef = useRef(null);
  const messagesRef = useRef(messages);
  useMarkRead(thread, { messages, isAtEnd });
  const rows = useTimelineRows(thread, { messages, timeZone, readUntil: initialReadUntil });

  useEffect(() => {
    messagesRef.current = messages;
  }, [messages]);

  const scrollToLatest = () => requestAnimationFrame(() => listRef.current?.scrollToEnd({ animated: false }));
  useImperativeHandle(ref, () => ({ scrollToLatest }));

  const openMenu = useCallback((message) => openSheet(MessageMenuSheet, { message, onReply }), [openSheet, onReply]);

  /** A quoted message that lies before the loaded pages is shown in its menu. */
  const showQuotedMessage = useCallback(
    (message) => {
      const index = messagesRef.current.findIndex(({ id }) => id === message.id);
      if (index === -1) openMenu(message);
      else listRef.current.scrollToIndex({ index, viewPosition: 0.3, animated: !isMotionReduced });
    },
    [openMenu, isMotionReduced],
  );

  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const distanceToEnd = contentSize.height - layoutMeasurement.height - contentOffset.y;
    setIsAtEnd(distanceToEnd <= layoutMeasurement.height * END_THRESHOLD);
  }

  const renderRow = useCallback(
    ({ item }) => (
      <MessageRow
        {...item}
        membersById={membersById}
        timeZone={timeZone}
        onOpenMenu={openMenu}
        onShowQuotedMessage={showQuotedMessage}
      />
    ),
    [membersById, timeZone, openMenu, showQuotedMessage],
  );

  if (rows.length === 0) return <HistoryStatus {...history} isEmpty onRetry={requestOlderPage} />;
  const jumpColors = { backgroundColor: palette.card, borderColor: palette.border, boxShadow: palette.floatingShadow };
  const jumpLabel = t('chat.jumpToLatest');
  return (
    <View role="log" aria-live="off" aria-label={t('chat.messages')} style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        renderItem={renderRow}
        ListHeaderComponent={<HistoryStatus {...history} onRetry={requestOlderPage} />}
        drawDistance={drawDistance}
        maintainVisibleContentPosition={CONTENT_POSITION}
        onStartReached={requestOlderPage}
        onStartReachedThreshold={1}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {!isAtEnd && (
        <View style={[styles.jumpButton, jumpColors]}>
          <IconButton
            iconName="chevron-down"
            label={unreadCount > 0 ? t('state.withUnreadCount', { label: jumpLabel, count: unreadCount }) : jumpLabel}
            badgeCount={unreadCount}
            onPress={scrollToLatest}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  jumpButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md, borderWidth: 1, borderRadius: RADII.pill },
});
