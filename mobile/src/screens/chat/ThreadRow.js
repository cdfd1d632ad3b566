import { GENERAL_THREAD_ID, getMessagePreview, getMessageTime } from '@porchlight/common/chat';
import { getLocalTime } from '@porchlight/common/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionGradient from '../../components/ActionGradient.js';
import Badge from '../../components/Badge.js';
import Icon from '../../components/Icon.js';
import IconSquare from '../../components/IconSquare.js';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { formatRelativeDate, formatTime } from '../../i18n/formatDates.js';
import { hasDraftContent } from '../../store/chat/drafts.js';
import { selectIsThreadMuted } from '../../store/chat/threads.js';
import { RADII, SPACING } from '../../theme/index.js';
import { describePreview, getSenderName, getThreadName } from './describeChat.js';
import { useDraft } from './useDraft.js';

const MAX_FULL_NAME_LENGTH = 16;

/** A longer name would leave no room for the message, so only its first word is shown. */
function shortenName(name) {
  return name.length > MAX_FULL_NAME_LENGTH ? name.split(' ')[0] : name;
}

function useActivityTime(message) {
  const timeZone = useDeviceTimeZone();
  const today = useToday(timeZone);
  if (!message) return null;
  const localTime = getLocalTime(getMessageTime(message), timeZone);
  return localTime.startsWith(today) ? formatTime(localTime) : formatRelativeDate(localTime.slice(0, 10), today);
}

function ThreadRow({ thread, lastMessage, sender, unreadCount }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const openRoute = useOpenRoute();
  const { userId } = useSession();
  const threadAddress = { spaceId: thread.spaceId, threadId: thread.id };
  const draft = useDraft(threadAddress);
  const isMuted = useDocumentState((state) => selectIsThreadMuted(state, threadAddress));
  const isGeneral = thread.id === GENERAL_THREAD_ID;
  const selectTone = (tone) => (isGeneral ? 'onFill' : tone);
  const name = getThreadName(thread);

  function describeActivity() {
    if (hasDraftContent(draft)) {
      const preview = describePreview(getMessagePreview({ text: draft.text, attachments: draft.files }));
      if (draft.failure) return { text: t('chat.failedPreview', { preview }), tone: 'error' };
      return { text: t('chat.draftPreview', { preview }), tone: 'accent' };
    }
    if (!lastMessage) return { text: t('chat.noMessages'), tone: 'muted' };
    const senderName = shortenName(getSenderName(sender, userId));
    const text = t('chat.preview', { name: senderName, preview: describePreview(lastMessage) });
    return { text, tone: unreadCount > 0 ? 'text' : 'muted' };
  }

  const activity = describeActivity();
  const time = useActivityTime(lastMessage);
  const summary = [name, time, activity.text].filter(Boolean).join('. ');
  const label = unreadCount > 0 ? t('state.withUnreadCount', { label: summary, count: unreadCount }) : summary;
  return (
    <PressableArea
      aria-label={isMuted ? `${label}. ${t('chat.muted')}` : label}
      onPress={() => openRoute('Thread', threadAddress)}
      style={[
        styles.row,
        isGeneral && [styles.card, { backgroundColor: palette.accentFill, boxShadow: palette.mediumShadow }],
      ]}
    >
      {isGeneral && <ActionGradient style={[StyleSheet.absoluteFill, styles.cardFill]} />}
      {isGeneral ? (
        <IconSquare iconName="people" tone="onFill" size={52} isRound />
      ) : (
        <IconSquare
          iconName={thread.isArchived ? 'archive' : 'chatbubble-ellipses'}
          tone={thread.isArchived ? 'muted' : 'blue'}
          size={52}
        />
      )}
      <View style={styles.textColumn}>
        <View style={styles.line}>
          <Typography variant="cardTitle" tone={selectTone('text')} numberOfLines={1} style={styles.lineText}>
            {name}
          </Typography>
          {lastMessage && (
            <Typography variant="metadata" tone={selectTone(unreadCount > 0 ? 'accent' : 'muted')} maxScale={1.15}>
              {time}
            </Typography>
          )}
        </View>
        <View style={styles.line}>
          <Typography
            variant={unreadCount > 0 ? 'chip' : 'secondary'}
            tone={selectTone(activity.tone)}
            numberOfLines={isGeneral ? 2 : 1}
            style={styles.lineText}
          >
            {activity.text}
          </Typography>
          {isMuted && <Icon name="notifications-off" size={16} tone={selectTone('muted')} />}
          {unreadCount > 0 && (
            <View style={isGeneral && [styles.badgeRing, { borderColor: palette.onFill }]}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </PressableArea>
  );
}

export default memo(ThreadRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.md },
  card: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.lg, borderRadius: RADII.bubble },
  cardFill: { borderRadius: RADII.bubble },
  textColumn: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  lineText: { flex: 1 },
  badgeRing: { borderWidth: 1.5, borderRadius: RADII.pill },
});
