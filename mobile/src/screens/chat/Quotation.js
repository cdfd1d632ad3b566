import { getMessagePreview } from '@porchlight/common/chat';
import { isTombstone } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createQuotedMessageDefinition } from '../../store/chat/messages.js';
import { RADII, SIZES, SPACING } from '../../theme/index.js';
import { describePreview, getSenderName } from './describeChat.js';
import { useInsetColor } from './useInsetColor.js';

function QuotationBox({ message, placeholder, isOnFill = false, onPress, style }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const backgroundColor = useInsetColor(isOnFill);
  const { spaceId, membership } = useSpace();
  const { membersById } = useMembers(spaceId);
  const isReadable = Boolean(message) && !isTombstone(message);
  const pressProps = isReadable && onPress && { onPress: () => onPress(message) };
  const Container = pressProps ? PressableArea : View;
  const accentTone = isOnFill ? 'onFill' : 'accent';
  return (
    <Container style={[styles.box, { backgroundColor }, style]} {...pressProps}>
      <View style={[styles.bar, { backgroundColor: palette[accentTone] }]} />
      <View style={styles.textColumn}>
        {message && (
          <Typography variant="chip" tone={accentTone} numberOfLines={1}>
            {getSenderName(membersById.get(message.senderId), membership.userId)}
          </Typography>
        )}
        <Typography
          variant="secondary"
          tone={isOnFill ? 'onFill' : 'muted'}
          numberOfLines={1}
          style={!isReadable && styles.placeholder}
        >
          {isReadable ? describePreview(getMessagePreview(message)) : (placeholder ?? t('chat.deletedMessage'))}
        </Typography>
      </View>
    </Container>
  );
}

function RemoteQuotation({ messageId, ...boxProps }) {
  const { t } = useTranslation();
  const definition = useMemo(() => createQuotedMessageDefinition(messageId), [messageId]);
  const { documents, tombstones, loadState } = useCollection(useSpace().spaceId, definition);
  const placeholder = loadState === 'ready' ? undefined : t('chat.earlierMessage');
  return <QuotationBox {...boxProps} message={documents[0] ?? tombstones[0]} placeholder={placeholder} />;
}

/** Shows the message that a reply refers to. Without `message`, it listens to messageId on the server. */
export default function Quotation({ messageId, message, ...boxProps }) {
  return message ? (
    <QuotationBox message={message} {...boxProps} />
  ) : (
    <RemoteQuotation messageId={messageId} {...boxProps} />
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: 6,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
    borderRadius: RADII.md,
  },
  bar: { width: 3, marginVertical: 2, borderRadius: RADII.pill },
  textColumn: { flexShrink: 1, justifyContent: 'center' },
  placeholder: { fontStyle: 'italic' },
});
