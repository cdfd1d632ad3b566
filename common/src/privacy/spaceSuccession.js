import { DAY_MS } from '../limits/index.js';

export const SPACE_DELETION_GRACE_DAYS = 14;

const compareJoinOrder = (left, right) => left.joinedAt - right.joinedAt || (left.userId < right.userId ? -1 : 1);

/** Returns the membership of the adult who joined earliest, or undefined. The owner has its own role. */
export function selectSuccessor(memberships) {
  return memberships.filter(({ role }) => role === 'adult').sort(compareJoinOrder)[0];
}

export function hasOtherAccountHolders(memberships) {
  return memberships.some(({ role, isChildProfile }) => role !== 'owner' && !isChildProfile);
}

/** Returns purgeAt for a space whose deletion is requested at `now`. A repeated request never postpones it. */
export function getSpacePurgeTime(space, memberships, now) {
  const gracePeriodMs = hasOtherAccountHolders(memberships) ? SPACE_DELETION_GRACE_DAYS * DAY_MS : 0;
  return Math.min(space.purgeAt ?? Infinity, now + gracePeriodMs);
}
