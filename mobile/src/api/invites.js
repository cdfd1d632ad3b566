import { callFunction } from './callFunction.js';

export function createInvite({ firebase }, { spaceId, role }) {
  return callFunction(firebase, 'createInvite', { spaceId, role });
}

export function createLabeledInvites({ firebase }, { spaceId, batchId, role, labels }) {
  return callFunction(firebase, 'createLabeledInvites', { spaceId, batchId, role, labels });
}

export function revokeInvite({ firebase }, { spaceId, code }) {
  return callFunction(firebase, 'revokeInvite', { spaceId, code, shouldReissue: false });
}

export function reissueInvite({ firebase }, { spaceId, code }) {
  return callFunction(firebase, 'revokeInvite', { spaceId, code, shouldReissue: true });
}

export function redeemInvite({ firebase }, { code }) {
  return callFunction(firebase, 'redeemInvite', { code });
}
