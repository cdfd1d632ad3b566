import { getMessageTime } from '@porchlight/common/chat';
import { isTombstone } from '@porchlight/common/collections';
import { getLocalTime } from '@porchlight/common/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import ActionGradient from '../../components/ActionGradient.js';
import Icon from '../../components/Icon.js';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useSession } from '../../hooks/useSession.js';
import { formatTime } from '../../i18n/formatDates.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import { getSenderName } from './describeChat.js';
import MessageAttachments from './MessageAttachments.js';
import MessageText from './MessageText.js';
import Quotation from './Quotation.js';

const STATUS_ICON_NAMES = { sending: 'time-outline', sent: 'checkmark', read: 'checkmark-done' };

function DeletedBubble() {
  const { t } = useTranslation();
  return (
    <View style={[styles.deletedBubble, { borderColor: usePalette().border }]}>
      <Icon name="ban-outline" size={14} tone="muted" />
      <Typography variant="secondary" tone="muted" style={styles.deletedText}>
        {t('chat.deletedMessage')}
      </Typography>
    </View>
  );
}

function MessageStamp({ time, deliveryStatus, statusLabel }) {
  const isSending = deliveryStatus === 'sending';
  return (
    <View style={[styles.stamp, styles.passive]}>
      <Typography variant="badge" tone={deliveryStatus ? 'onFill' : 'muted'} style={styles.time}>
        {isSending ? statusLabel : time}
      </Typography>
      {deliveryStatus && (
        <View accessible role="img" aria-hidden={isSending} aria-label={statusLabel}>
          <Icon name={STATUS_ICON_NAMES[deliveryStatus]} size={14} tone="onFill" />
        </View>
      )}
    </View>
  );
}

/** The menu button lies beneath the content, so links, quotations and attachments are its siblings. */
export default function Bubble(props) {
  const { message, membersById, quotedMessage, deliveryStatus, timeZone, showsSender, onOpenMenu } = props;
  const { t } = useTranslation();
  const palette = usePalette();
  const { userId } = useSession();
  const [isPressed, setIsPressed] = useState(false);
  if (isTombstone(message)) return <DeletedBubble />;

  const isOwn = deliveryStatus !== null;
  const name = getSenderName(membersById.get(message.senderId), userId);
  const time = formatTime(getLocalTime(getMessageTime(message), timeZone));
  const openMenu = () => onOpenMenu(message);
  const colors = isOwn
    ? { backgroundColor: palette.ownMessageGradient[0] }
    : { backgroundColor: palette.card, borderColor: palette.divider };

  return (
    <View style={[styles.bubble, isOwn ? styles.ownBubble : styles.otherBubble, colors, isPressed && styles.pressed]}>
      {isOwn && <ActionGradient colors={palette.ownMessageGradient} style={StyleSheet.absoluteFill} />}
      <PressableArea
        aria-label={t('chat.messageOptions', { name, time })}
        onPress={openMenu}
        onLongPress={openMenu}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        style={StyleSheet.absoluteFill}
      />
      {showsSender && (
        <View style={[styles.senderLine, styles.passive]}>
          <Typography variant="chip" tone="accent" numberOfLines={1}>
            {name}
          </Typography>
        </View>
      )}
      {message.replyToId && (
        <Quotation
          messageId={message.replyToId}
          message={quotedMessage}
          isOnFill={isOwn}
          onPress={props.onShowQuotedMessage}
        />
      )}
      {message.attachments.length > 0 && (
        <MessageAttachments message={message} isOnFill={isOwn} onLongPress={openMenu} />
      )}
      <View style={styles.textLine}>
        {message.text !== '' && <MessageText text={message.text} isOnFill={isOwn} onLongPress={openMenu} />}
        <MessageStamp
          time={time}
          deliveryStatus={deliveryStatus}
          statusLabel={isOwn && t(`chat.status.${deliveryStatus}`)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    gap: 3,
    padding: 6,
    borderRadius: RADII.bubble,
    overflow: 'hidden',
  },
  ownBubble: { borderBottomRightRadius: RADII.xs },
  otherBubble: { borderTopLeftRadius: RADII.xs, borderWidth: 1, minHeight: SIZES.touchTarget + 2 },
  pressed: { opacity: 0.7 },
  passive: { pointerEvents: 'none' },
  senderLine: { paddingHorizontal: SPACING.sm, paddingTop: 2 },
  textLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: 2,
    pointerEvents: 'box-none',
  },
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 3, marginLeft: 'auto' },
  time: { fontWeight: '500' },
  deletedBubble: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.bubble,
    borderWidth: 1,
  },
  deletedText: { flexShrink: 1, fontStyle: 'italic' },
});
