export { createInvite } from './createInvite.js';
export { createLabeledInvites } from './createLabeledInvites.js';
export { redeemInvite } from './redeemInvite.js';
export { revokeInvite } from './revokeInvite.js';
