import { callFunction } from './callFunction.js';

export function sendMembershipChanges({ firebase }, { spaceId, userId }, changedFields) {
  return callFunction(firebase, 'updateMembership', { spaceId, userId, ...changedFields });
}

export function removeMember({ firebase }, { spaceId, userId }) {
  return callFunction(firebase, 'removeMember', { spaceId, userId });
}

export function transferOwnership({ firebase }, { spaceId, userId }) {
  return callFunction(firebase, 'transferSpaceOwnership', { spaceId, userId });
}

export function createChildProfile({ firebase }, { spaceId, userId, displayName }) {
  return callFunction(firebase, 'createChildProfile', { spaceId, userId, displayName });
}

export function createPairingCode({ firebase }, { spaceId, userId }) {
  return callFunction(firebase, 'createPairingCode', { spaceId, userId });
}

export function signOutChildDevices({ firebase }, { spaceId, userId }) {
  return callFunction(firebase, 'signOutChildDevices', { spaceId, userId });
}
