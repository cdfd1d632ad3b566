import { useEffect, useState } from 'react';
import { useSession } from '../../hooks/useSession.js';
import { removeSharingSwitch } from '../../store/location/sharing.js';

/** Whether ownPoint comes from a device that began to share after this one's last change. If so, this one stops. */
export function useIsSharedElsewhere(spaceId, sharingSwitch, ownPoint) {
  const session = useSession();
  // A switch is removed once its point is deleted, which the listener can report a moment later.
  const [lastSwitchedAt, setLastSwitchedAt] = useState(-1);
  if (sharingSwitch?.switchedAt > lastSwitchedAt) setLastSwitchedAt(sharingSwitch.switchedAt);
  const isSharedElsewhere = ownPoint?.sharingStartedAt > lastSwitchedAt;

  useEffect(() => {
    if (isSharedElsewhere && sharingSwitch) removeSharingSwitch(session, { ...sharingSwitch, spaceId });
  }, [isSharedElsewhere, session, sharingSwitch, spaceId]);
  return isSharedElsewhere;
}
