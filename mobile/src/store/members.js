import * as membersApi from '../api/members.js';

// `member` is a membership. Each action needs a decision of the server, so none is queued.

/** Sends only the fields that differ from `member`. */
export async function updateMembership({ firebase }, member, newFields) {
  const changedEntries = Object.entries(newFields).filter(([name, value]) => value !== member[name]);
  if (changedEntries.length > 0)
    await membersApi.updateMembership(firebase, member, Object.fromEntries(changedEntries));
}

export function removeMember({ firebase }, member) {
  return membersApi.removeMember(firebase, member);
}

export function transferOwnership({ firebase }, member) {
  return membersApi.transferOwnership(firebase, member);
}

export function createChildProfile({ firebase }, profile) {
  return membersApi.createChildProfile(firebase, profile);
}

export function createPairingCode({ firebase }, member) {
  return membersApi.createPairingCode(firebase, member);
}

export function signOutChildDevices({ firebase }, member) {
  return membersApi.signOutChildDevices(firebase, member);
}
