import { callFunction } from './callFunction.js';

export function createInvite(firebase, { spaceId, role }) {
  return callFunction(firebase, 'createInvite', { spaceId, role });
}

export function createLabeledInvites(firebase, { spaceId, batchId, role, labels }) {
  return callFunction(firebase, 'createLabeledInvites', { spaceId, batchId, role, labels });
}

export function revokeInvite(firebase, { spaceId, code, shouldReissue }) {
  return callFunction(firebase, 'revokeInvite', { spaceId, code, shouldReissue });
}

export function redeemInvite(firebase, { code }) {
  return callFunction(firebase, 'redeemInvite', { code });
}
