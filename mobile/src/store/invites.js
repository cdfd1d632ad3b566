import { buildAppLink } from '@porchlight/common/accounts';

export { createInvite, createLabeledInvites, redeemInvite, reissueInvite, revokeInvite } from '../api/invites.js';

export function getInviteLink({ services }, { code }) {
  return buildAppLink(services.links.appLinkUrl, { action: 'join', code });
}

/** Returns the unused invites without a label, newest first, then all labeled invites by label. */
export function selectListedInvites(invites) {
  return invites
    .filter(({ label, usedBy }) => label || !usedBy)
    .sort((left, right) => (left.label ?? '').localeCompare(right.label ?? '') || right.expiresAt - left.expiresAt);
}
