import { isSwitchSuperseded, ownSwitchDefinition } from '@porchlight/common/location';
import { useEffect, useState } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useSession } from '../../hooks/useSession.js';
import { removeSharingSwitch } from '../../store/location/sharing.js';

/** Whether another device reports for the user. It also removes sharingSwitch, this device's, once it is superseded. */
export function useIsSharedElsewhere(spaceId, sharingSwitch) {
  const session = useSession();
  const [storedSwitch] = useCollection(spaceId, ownSwitchDefinition).documents;
  // sharingSwitch is removed once the server has stored "off", which the listener can report a moment later.
  const [lastSwitchedAt, setLastSwitchedAt] = useState(-1);
  if (sharingSwitch?.switchedAt > lastSwitchedAt) setLastSwitchedAt(sharingSwitch.switchedAt);

  useEffect(() => {
    if (sharingSwitch?.isOn && isSwitchSuperseded(sharingSwitch, storedSwitch))
      removeSharingSwitch(session, { ...sharingSwitch, spaceId });
  }, [session, sharingSwitch, spaceId, storedSwitch]);
  return Boolean(storedSwitch?.revocationKey) && storedSwitch.switchedAt > lastSwitchedAt;
}
