import { threadDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import Sheet from '../../components/overlays/Sheet.js';
import RowGroup from '../../components/RowGroup.js';
import SwitchRow from '../../components/SwitchRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { selectIsThreadMuted, setThreadMuted } from '../../store/chat/threads.js';
import { canWriteDocument, updateDocument } from '../../store/documents.js';
import { getThreadName } from './describeChat.js';
import ThreadFormSheet from './ThreadFormSheet.js';

export default function ThreadOptionsSheet({ thread }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, membership } = useSpace();
  const { openSheet } = useOverlays();
  const closeSheet = useCloseSheet();
  const threadAddress = { spaceId, threadId: thread.id };
  const isMuted = useDocumentState((state) => selectIsThreadMuted(state, threadAddress));
  const [changeMute] = useAction((value) => setThreadMuted(session, threadAddress, value));
  const canEdit = canWriteDocument(threadDefinition, membership, thread);

  function openRenameForm() {
    closeSheet();
    openSheet(ThreadFormSheet, { thread });
  }

  function toggleArchived() {
    updateDocument(session, threadDefinition, thread, { isArchived: !thread.isArchived });
    closeSheet();
  }

  return (
    <Sheet title={getThreadName(thread)}>
      <RowGroup>
        <SwitchRow
          iconName="notifications-off"
          label={t('chat.mute')}
          subtitle={t('chat.muteDescription')}
          value={isMuted}
          onChange={changeMute}
        />
      </RowGroup>
      {canEdit && (
        <RowGroup>
          <ListRow iconName="pencil" iconTone="blue" title={t('chat.renameThread')} onPress={openRenameForm} />
          <ListRow
            iconName="archive"
            iconTone="warning"
            title={thread.isArchived ? t('chat.unarchiveThread') : t('chat.archiveThread')}
            onPress={toggleArchived}
          />
        </RowGroup>
      )}
    </Sheet>
  );
}
