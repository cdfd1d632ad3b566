import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { eraseRemovedChildMessages } from '../../store/privacy.js';
import { useConfirmedAction } from '../members/useConfirmedAction.js';

export default function EraseRemovedChildMessagesRow({ spaceId }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();
  const [handleErase, isErasing] = useConfirmedAction(
    {
      title: t('removedChildMessages.confirmTitle'),
      message: t('removedChildMessages.confirmMessage'),
      confirmLabel: t('action.delete'),
      iconName: 'trash-outline',
    },
    async () => {
      await eraseRemovedChildMessages(session, spaceId);
      showToast(t('removedChildMessages.requested'));
    },
  );

  return (
    <ListRow
      iconName="chatbubbles"
      iconTone="error"
      titleTone="error"
      title={t('removedChildMessages.title')}
      subtitle={t('removedChildMessages.hint')}
      isDisabled={isErasing}
      onPress={handleErase}
    />
  );
}
