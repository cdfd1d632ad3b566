import { buildAppLink } from '@porchlight/common/accounts';
import * as invitesApi from '../api/invites.js';

export function createInvite({ firebase }, { spaceId, role }) {
  return invitesApi.createInvite(firebase, { spaceId, role });
}

export function createLabeledInvites({ firebase }, batch) {
  return invitesApi.createLabeledInvites(firebase, batch);
}

export function revokeInvite({ firebase }, invite) {
  return invitesApi.revokeInvite(firebase, { ...invite, shouldReissue: false });
}

export function reissueInvite({ firebase }, invite) {
  return invitesApi.revokeInvite(firebase, { ...invite, shouldReissue: true });
}

export function redeemInvite({ firebase }, { code }) {
  return invitesApi.redeemInvite(firebase, { code });
}

export function getInviteLink({ services }, { code }) {
  return buildAppLink(services.links.appLinkUrl, { action: 'join', code });
}

/** Returns the unused invites without a label, newest first, then all labeled invites by label. */
export function selectListedInvites(invites) {
  return invites
    .filter(({ label, usedBy }) => label || !usedBy)
    .sort((left, right) => (left.label ?? '').localeCompare(right.label ?? '') || right.expiresAt - left.expiresAt);
}
