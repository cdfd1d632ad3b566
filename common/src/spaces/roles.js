export const ALL_ROLES = ['owner', 'adult', 'child', 'guest'];
export const ADULT_ROLES = ['owner', 'adult'];
export const INVITABLE_ROLES = ['adult', 'child', 'guest'];

export function isAdultRole(role) {
  return ADULT_ROLES.includes(role);
}

export function hasMapAccess(membership) {
  return membership.role !== 'guest' || membership.canViewMap;
}
