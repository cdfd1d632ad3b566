import { isSwitchSuperseded, ownSwitchDefinition } from '@porchlight/common/location';
import { useEffect, useState } from 'react';
import { useCollection } from '../../hooks/useCollection.js';
import { useSession } from '../../hooks/useSession.js';
import { removeSharingSwitch } from '../../store/location/sharing.js';

/**
 * Returns 'sharing' if another device reports for the user, 'stopping' until the server has received this device's later
 * change, else 'none'. It also removes sharingSwitch, this device's, once it is superseded.
 */
export function useOtherDeviceStatus(spaceId, sharingSwitch) {
  const session = useSession();
  const [storedSwitch] = useCollection(spaceId, ownSwitchDefinition).documents;
  // sharingSwitch is removed once the server has stored "off", which the listener can report a moment later.
  const [lastSwitch, setLastSwitch] = useState(sharingSwitch);
  if (sharingSwitch && sharingSwitch !== lastSwitch) setLastSwitch(sharingSwitch);

  useEffect(() => {
    if (sharingSwitch?.isOn && isSwitchSuperseded(sharingSwitch, storedSwitch))
      removeSharingSwitch(session, { ...sharingSwitch, spaceId });
  }, [session, sharingSwitch, spaceId, storedSwitch]);

  if (!storedSwitch?.revocationKey || storedSwitch.revocationKey === lastSwitch?.revocationKey) return 'none';
  return storedSwitch.switchedAt <= lastSwitch?.switchedAt ? 'stopping' : 'sharing';
}
