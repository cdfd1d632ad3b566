import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { removeMember, transferOwnership } from '../../store/members.js';
import DeleteChildProfileRow from '../privacy/DeleteChildProfileRow.js';
import { useConfirmedAction } from './useConfirmedAction.js';

export default function MemberActionRows({ member }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showToast } = useOverlays();
  const closeSheet = useCloseSheet();
  const name = member.displayName;

  const [handleTransfer, isTransferring] = useConfirmedAction(
    {
      title: t('members.transferTitle', { name }),
      message: t('members.transferMessage'),
      confirmLabel: t('members.transferConfirm'),
      iconName: 'key-outline',
    },
    async () => {
      await transferOwnership(session, member);
      closeSheet();
      showToast(t('members.transferred', { name }));
    },
  );
  const [handleRemove, isRemoving] = useConfirmedAction(
    {
      title: t('members.removeTitle', { name }),
      message: member.isChildProfile ? t('childProfile.removeMessage') : t('members.removeMessage'),
      confirmLabel: t('members.removeConfirm'),
      iconName: 'person-remove-outline',
    },
    async () => {
      await removeMember(session, member);
      closeSheet();
    },
  );

  return (
    <RowGroup>
      {member.role === 'adult' && (
        <ListRow
          iconName="key"
          iconTone="warning"
          title={t('members.transfer')}
          isDisabled={isTransferring}
          onPress={handleTransfer}
        />
      )}
      <ListRow
        iconName="person-remove"
        iconTone="error"
        titleTone="error"
        title={t('members.remove')}
        subtitle={member.isChildProfile ? t('childProfile.removeHint') : undefined}
        isDisabled={isRemoving}
        onPress={handleRemove}
      />
      {member.isChildProfile && <DeleteChildProfileRow member={member} isDisabled={isRemoving} />}
    </RowGroup>
  );
}
