import { sendMembershipChanges } from '../api/members.js';

// Each action needs a decision of the server, so none is queued.
export {
  createChildProfile,
  createPairingCode,
  removeMember,
  signOutChildDevices,
  transferOwnership,
} from '../api/members.js';

/** Sends only the fields that differ from `member`, a membership. */
export async function updateMembership(session, member, newFields) {
  const changedEntries = Object.entries(newFields).filter(([name, value]) => value !== member[name]);
  if (changedEntries.length > 0) await sendMembershipChanges(session, member, Object.fromEntries(changedEntries));
}
