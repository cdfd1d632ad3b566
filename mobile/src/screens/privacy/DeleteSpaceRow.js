import { hasOtherAccountHolders, SPACE_DELETION_GRACE_DAYS } from '@porchlight/common/privacy';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { requestSpaceDeletion } from '../../store/privacy.js';
import { useConfirmedAction } from '../members/useConfirmedAction.js';
import EraseRemovedChildMessagesRow from './EraseRemovedChildMessagesRow.js';
import SpaceDeletionNotice from './SpaceDeletionNotice.js';

export default function DeleteSpaceRow() {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, space, membership } = useSpace();
  const { members, loadState } = useMembers(spaceId);
  const [handleDelete, isDeleting] = useConfirmedAction(
    {
      title: t('spaceDeletion.confirmTitle', { spaceName: space.name }),
      message: hasOtherAccountHolders(members)
        ? t('spaceDeletion.delayedMessage', { dayCount: SPACE_DELETION_GRACE_DAYS })
        : t('spaceDeletion.immediateMessage'),
      confirmLabel: t('action.delete'),
      iconName: 'trash-outline',
    },
    () => requestSpaceDeletion(session, spaceId),
  );
  if (space.purgeAt) return <SpaceDeletionNotice />;
  if (membership.role !== 'owner') return null;

  return (
    <RowGroup>
      {space.removedChildIds?.length > 0 && <EraseRemovedChildMessagesRow spaceId={spaceId} />}
      <ListRow
        iconName="trash"
        iconTone="error"
        titleTone="error"
        title={t('spaceDeletion.title')}
        subtitle={t('spaceDeletion.hint')}
        isDisabled={isDeleting || loadState === 'loading'}
        onPress={handleDelete}
      />
    </RowGroup>
  );
}
