export const ALL_ROLES = ['owner', 'adult', 'child', 'guest'];
export const ADULT_ROLES = ['owner', 'adult'];
export const INVITABLE_ROLES = ['adult', 'child', 'guest'];

export function isAdultRole(role) {
  return ADULT_ROLES.includes(role);
}

export function hasMapAccess(membership) {
  return membership.role !== 'guest' || membership.canViewMap;
}

/** Returns a copy of `memberships` in the order of ALL_ROLES, then of displayName. */
export function sortMembersByRole(memberships) {
  const { compare: compareNames } = new Intl.Collator();
  return [...memberships].sort(
    (left, right) =>
      ALL_ROLES.indexOf(left.role) - ALL_ROLES.indexOf(right.role) || compareNames(left.displayName, right.displayName),
  );
}
