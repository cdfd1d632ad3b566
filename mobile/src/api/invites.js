import { callFunction } from './callFunction.js';

export function createInvite(firebase, { spaceId, role }) {
  return callFunction(firebase, 'createInvite', { spaceId, role });
}

export function redeemInvite(firebase, { code }) {
  return callFunction(firebase, 'redeemInvite', { code });
}
