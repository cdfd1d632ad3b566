import { hasMapAccess } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import SwitchRow from '../../components/SwitchRow.js';
import { useAction } from '../../hooks/useAction.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { requireForegroundPermission } from '../../store/location/permission.js';
import { getSharingKey, setLocationSharing } from '../../store/location/sharing.js';
import { formatNames } from './describeLocations.js';
import SharingStatusNotice from './SharingStatusNotice.js';
import { useBackgroundPermissionRequest } from './useBackgroundPermissionRequest.js';

/** With textContext='settings' the label names the space, since Settings lists one switch for each. */
export default function SharingSwitch({ space, textContext }) {
  const { t } = useTranslation();
  const session = useSession();
  const { members } = useMembers(space.id);
  const sharingSwitch = useDeviceValue(getSharingKey(space.id));
  const askForBackgroundPermission = useBackgroundPermissionRequest();
  const viewerNames = members
    .filter((member) => member.userId !== session.userId && hasMapAccess(member))
    .map(({ displayName }) => displayName);
  const textOptions = { context: textContext, spaceName: space.name };

  const [handleChange] = useAction(async (shouldShare) => {
    const permission = shouldShare ? await requireForegroundPermission(session) : null;
    await setLocationSharing(session, space.id, shouldShare);
    if (shouldShare && !permission.isBackgroundAllowed) await askForBackgroundPermission();
  });

  return (
    <>
      <SwitchRow
        label={t('location.share', textOptions)}
        subtitle={
          viewerNames.length > 0
            ? t('location.viewers', { ...textOptions, names: formatNames(viewerNames) })
            : t('location.unnamedViewers', textOptions)
        }
        value={sharingSwitch?.isOn ?? false}
        onChange={handleChange}
      />
      <SharingStatusNotice spaceId={space.id} sharingSwitch={sharingSwitch} />
    </>
  );
}
