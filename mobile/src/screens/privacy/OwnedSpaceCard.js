import { hasOtherAccountHolders, selectSuccessor, SPACE_DELETION_GRACE_DAYS } from '@porchlight/common/privacy';
import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import SpaceAvatar from '../../components/SpaceAvatar.js';
import { useAction } from '../../hooks/useAction.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { updateMembership } from '../../store/members.js';
import GuestPickerSheet from './GuestPickerSheet.js';

function describeOutcome(t, { space, members, successor }) {
  if (members.length === 0) return t('accountDeletion.outcome.unknown');
  const context = space.purgeAt ? 'pending' : undefined;
  if (successor) return t('accountDeletion.outcome.transfer', { name: successor.displayName, context });
  if (!hasOtherAccountHolders(members)) return t('accountDeletion.outcome.immediate');
  return t('accountDeletion.outcome.delayed', { dayCount: SPACE_DELETION_GRACE_DAYS, context });
}

/** What the deletion of the owner's account does to `space`. */
export default function OwnedSpaceCard({ space }) {
  const { t } = useTranslation();
  const session = useSession();
  const { openSheet, requestConfirmation } = useOverlays();
  const { members } = useMembers(space.id);
  const successor = selectSuccessor(members);
  const guests = members.filter(({ role }) => role === 'guest');

  const [promoteGuest, isPromoting] = useAction(async (guest) => {
    const isConfirmed = await requestConfirmation({
      title: t('accountDeletion.promoteTitle', { name: guest.displayName }),
      message: t('accountDeletion.promoteMessage'),
      confirmLabel: t('accountDeletion.promoteConfirm'),
      iconName: 'key-outline',
    });
    if (isConfirmed) await updateMembership(session, guest, { role: 'adult' });
  });

  const openGuestSheet = () => openSheet(GuestPickerSheet, { spaceName: space.name, guests, onSelect: promoteGuest });

  return (
    <RowGroup role="group" aria-label={space.name}>
      <ListRow
        leading={<SpaceAvatar space={space} size={44} />}
        title={space.name}
        subtitle={describeOutcome(t, { space, members, successor })}
      />
      {!successor && guests.length > 0 && (
        <ListRow
          iconName="key"
          iconTone="warning"
          title={t('accountDeletion.promote')}
          subtitle={t('accountDeletion.promoteHint')}
          hasChevron
          isDisabled={isPromoting}
          onPress={openGuestSheet}
        />
      )}
    </RowGroup>
  );
}
