import { buildAppLink } from '@porchlight/common/accounts';

export { createInvite, createLabeledInvites, redeemInvite, reissueInvite, revokeInvite } from '../api/invites.js';

export function getInviteLink({ services }, { code }) {
  return buildAppLink(services.links.appLinkUrl, { action: 'join', code });
}

/** Returns the unused invites without a label, newest first, then the labeled ones by label, with the used ones last. */
export function selectListedInvites(invites) {
  return invites
    .filter(({ label, usedBy }) => label || !usedBy)
    .sort(
      (left, right) =>
        Boolean(left.usedBy) - Boolean(right.usedBy) ||
        (left.label ?? '').localeCompare(right.label ?? '') ||
        right.expiresAt - left.expiresAt,
    );
}
