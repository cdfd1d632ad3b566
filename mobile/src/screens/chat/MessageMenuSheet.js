import { getMessageTime, getReaderIds } from '@porchlight/common/chat';
import { readReceiptDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card.js';
import ActionSheet from '../../components/overlays/ActionSheet.js';
import Typography from '../../components/Typography.js';
import { useCurrentMinute, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import { formatInstant } from '../../i18n/formatDates.js';
import { SPACING } from '../../theme/index.js';
import { getSenderName } from './describeChat.js';
import { useCloseOnDeletion } from './useCloseOnDeletion.js';
import { useMessageActions } from './useMessageActions.js';

export default function MessageMenuSheet({ message, onReply }) {
  const { t } = useTranslation();
  const { userId } = useSession();
  const { membersById } = useMembers(message.spaceId);
  const { documents: receipts } = useCollection(message.spaceId, readReceiptDefinition);
  const now = useCurrentMinute();
  const timeZone = useDeviceTimeZone();
  const actions = useMessageActions(message, { onReply });
  useCloseOnDeletion(message);
  const names = getReaderIds(message, receipts).flatMap((readerId) => membersById.get(readerId)?.displayName ?? []);
  const senderName = getSenderName(membersById.get(message.senderId), userId);

  return (
    <ActionSheet title={t('chat.message')} actions={actions}>
      <Card style={styles.details}>
        <Typography variant="chip" tone="accent">
          {[senderName, formatInstant(getMessageTime(message), { now, timeZone })].join(' · ')}
        </Typography>
        {message.text !== '' && (
          <Typography variant="message" selectable>
            {message.text}
          </Typography>
        )}
        <Typography variant="secondary" tone="muted">
          {names.length > 0 ? t('chat.readBy', { names: names.join(', ') }) : t('chat.notReadYet')}
        </Typography>
      </Card>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({ details: { gap: SPACING.xs } });
