export const SPACE_TYPES = ['household', 'coparent', 'class', 'team', 'club', 'other'];
export const GROUP_SPACE_TYPES = ['class', 'team', 'club'];

export function getDefaultInviteRole(spaceType) {
  return GROUP_SPACE_TYPES.includes(spaceType) ? 'guest' : 'adult';
}
