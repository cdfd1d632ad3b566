export { retryAccessChange } from './accessChanges.js';
export { createChildProfile } from './createChildProfile.js';
export { createSpace } from './createSpace.js';
export { removeMember, transferSpaceOwnership } from './membershipCallables.js';
export { createPairingCode, redeemPairingCode, signOutChildDevices } from './pairingCallables.js';
export { updateMembership } from './updateMembership.js';
