import { MINUTE_MS } from '@porchlight/common/limits';
import { isModuleAvailable } from '@porchlight/common/modules';
import { deleteLocationPoint } from '../../api/location.js';
import { getDeviceValue, setDeviceValue } from '../deviceValues.js';
import { selectOwnMembership, selectSpace, selectSpaceAccess } from '../spaces.js';

// A space's switch is the device value `{ isOn, switchedAt, revocationKey }`, with switchedAt in server time.
// It stays, with isOn=false, until the server has deleted the point.

const CLOCK_TOLERANCE_MS = MINUTE_MS;

export const getSharingKey = (spaceId) => ({ spaceId, name: 'locationSharing' });

export const getSharingSwitch = (session, spaceId) => getDeviceValue(session, getSharingKey(spaceId));

/** Returns each switch with its spaceId. */
export function listSharingSwitches(session) {
  return Object.keys(session.deviceStore.getState()).flatMap((spaceId) => {
    const sharingSwitch = getSharingSwitch(session, spaceId);
    return sharingSwitch ? [{ ...sharingSwitch, spaceId }] : [];
  });
}

/** Returns false if the space's switch has changed since listSharingSwitches returned this entry. */
export function isSwitchCurrent(session, { spaceId, isOn, switchedAt }) {
  const currentSwitch = getSharingSwitch(session, spaceId);
  return currentSwitch?.isOn === isOn && currentSwitch.switchedAt === switchedAt;
}

export function removeSharingSwitch(session, sharingSwitch) {
  if (isSwitchCurrent(session, sharingSwitch)) setDeviceValue(session, getSharingKey(sharingSwitch.spaceId), undefined);
}

/** Returns 'granted', 'denied' or 'loading'. */
export function selectMapAccess(state, spaceId) {
  const spaceAccess = selectSpaceAccess(state, spaceId);
  if (spaceAccess !== 'granted') return spaceAccess;
  const spaceContext = { space: selectSpace(state, spaceId), membership: selectOwnMembership(state, spaceId) };
  return isModuleAvailable('map', spaceContext) ? 'granted' : 'denied';
}

export const estimateServerTime = ({ sync }) => sync.estimateServerTime();

/** The member's own choice, which overrides an earlier one on any of their devices. */
export function setLocationSharing(session, spaceId, isOn) {
  const previousSwitch = getSharingSwitch(session, spaceId);
  return setDeviceValue(session, getSharingKey(spaceId), {
    isOn,
    switchedAt: Math.max(estimateServerTime(session), (previousSwitch?.switchedAt ?? 0) + 1),
    // Kept while the server may still hold a point under it.
    revocationKey: previousSwitch?.revocationKey ?? session.services.createId(),
  });
}

/** For a loss of permission or access. It keeps switchedAt, so another device that took over is not stopped. */
export function endDeviceSharing(session, { spaceId, ...sharingSwitch }) {
  setDeviceValue(session, getSharingKey(spaceId), { ...sharingSwitch, isOn: false });
}

export async function deleteOwnPoint(session, sharingSwitch) {
  // A device clock that was set forward offline gives a future switchedAt, which the rules would reject.
  const now = estimateServerTime(session);
  const switchedAt = sharingSwitch.switchedAt > now + CLOCK_TOLERANCE_MS ? now : sharingSwitch.switchedAt;
  const target = { spaceId: sharingSwitch.spaceId, userId: session.userId };
  await deleteLocationPoint(session.firebase, target, { ...sharingSwitch, switchedAt });
  removeSharingSwitch(session, sharingSwitch);
}
