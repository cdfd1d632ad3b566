export { createInvite } from './createInvite.js';
export { redeemInvite } from './redeemInvite.js';
