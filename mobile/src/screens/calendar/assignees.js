/** Leaves out former members, so an event whose assignees have all left is for everyone. */
export function listAssignees({ assigneeIds }, members) {
  return members.filter(({ userId }) => assigneeIds.includes(userId));
}

const MAX_COLOR_COUNT = 4;

/** Returns the assignees' colors, or one neutral color for an event that is for everyone. */
export function getEventColors(event, members, palette) {
  const colors = listAssignees(event, members)
    .slice(0, MAX_COLOR_COUNT)
    .map(({ color }) => palette.members[color]);
  return colors.length > 0 ? colors : [palette.outline];
}
