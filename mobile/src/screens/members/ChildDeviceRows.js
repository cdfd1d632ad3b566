import { useTranslation } from 'react-i18next';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { signOutChildDevices } from '../../store/members.js';
import PairingSheet from './PairingSheet.js';
import { useConfirmedAction } from './useConfirmedAction.js';

export default function ChildDeviceRows({ member }) {
  const { t } = useTranslation();
  const session = useSession();
  const { openSheet, showToast } = useOverlays();
  const name = member.displayName;
  const [handleSignOut, isSigningOut] = useConfirmedAction(
    {
      title: t('childProfile.signOutTitle', { name }),
      message: t('childProfile.signOutMessage'),
      confirmLabel: t('settings.signOut'),
      iconName: 'log-out-outline',
    },
    async () => {
      await signOutChildDevices(session, member);
      showToast(t('childProfile.signedOut', { name }));
    },
  );

  return (
    <RowGroup>
      <ListRow
        iconName="tablet-portrait"
        iconTone="blue"
        title={t('childProfile.pair')}
        hasChevron
        onPress={() => openSheet(PairingSheet, { member })}
      />
      {member.pairedAt !== null && (
        <ListRow
          iconName="log-out-outline"
          iconTone="warning"
          title={t('childProfile.signOut')}
          isDisabled={isSigningOut}
          onPress={handleSignOut}
        />
      )}
    </RowGroup>
  );
}
