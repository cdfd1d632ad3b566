import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useToday } from '../../hooks/useClock.js';
import { formatRelativeDate } from '../../i18n/formatDates.js';
import { RADII, SPACING } from '../../theme/index.js';
import Bubble from './Bubble.js';
import UploadStatus from './UploadStatus.js';

const AVATAR_SIZE = 32;

function DaySeparator({ date, timeZone }) {
  const palette = usePalette();
  const today = useToday(timeZone);
  return (
    <View style={[styles.dayPill, { backgroundColor: palette.divider }]}>
      <Typography role="heading" aria-level={2} variant="label" tone="muted">
        {formatRelativeDate(date, today)}
      </Typography>
    </View>
  );
}

function UnreadSeparator() {
  const { t } = useTranslation();
  const ruleStyle = [styles.rule, { backgroundColor: usePalette().accentBorder }];
  return (
    <View style={styles.unreadSeparator}>
      <View style={ruleStyle} />
      <Typography role="heading" aria-level={2} variant="label" tone="accent">
        {t('chat.newMessages')}
      </Typography>
      <View style={ruleStyle} />
    </View>
  );
}

/** deliveryStatus is null for another member's message. */
function MessageRow({ separatorDate, isFirstUnread, isGroupStart, ...bubbleProps }) {
  const { message, membersById, deliveryStatus, timeZone } = bubbleProps;
  const isOwn = deliveryStatus !== null;
  return (
    <>
      {separatorDate && <DaySeparator date={separatorDate} timeZone={timeZone} />}
      {isFirstUnread && <UnreadSeparator />}
      <View role="article" style={[styles.row, isOwn && styles.ownRow, isGroupStart && styles.groupStart]}>
        {!isOwn && (
          <View style={styles.avatarColumn}>
            {isGroupStart && <Avatar member={membersById.get(message.senderId)} size={AVATAR_SIZE} />}
          </View>
        )}
        <View style={[styles.bubbleColumn, message.attachments?.length > 0 && styles.attachmentColumn]}>
          <Bubble {...bubbleProps} showsSender={isGroupStart && !isOwn} />
          {message.files?.length > 0 && <UploadStatus message={message} />}
        </View>
      </View>
    </>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  dayPill: {
    alignSelf: 'center',
    marginTop: SPACING.lg,
    paddingVertical: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  unreadSeparator: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.md },
  rule: { flex: 1, height: 1 },
  row: { flexDirection: 'row', gap: SPACING.sm, paddingTop: 3 },
  ownRow: { justifyContent: 'flex-end' },
  groupStart: { paddingTop: SPACING.md },
  avatarColumn: { width: AVATAR_SIZE },
  bubbleColumn: { maxWidth: '80%' },
  attachmentColumn: { width: 270 },
});
