import * as invitesApi from '../api/invites.js';

export function createInvite({ firebase }, { spaceId, role }) {
  return invitesApi.createInvite(firebase, { spaceId, role });
}

export function redeemInvite({ firebase }, { code }) {
  return invitesApi.redeemInvite(firebase, { code });
}
