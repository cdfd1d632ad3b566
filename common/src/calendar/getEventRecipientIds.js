import { isAdultRole } from '../spaces/index.js';

/** Returns the assignees, plus the adults if a child is assigned, or everyone if no current member is assigned. */
export function getEventRecipientIds({ assigneeIds }, memberships) {
  const assignees = memberships.filter(({ userId }) => assigneeIds.includes(userId));
  const hasChildAssignee = assignees.some(({ role }) => role === 'child');
  const isRecipient = (membership) =>
    assignees.length === 0 || assignees.includes(membership) || (hasChildAssignee && isAdultRole(membership.role));
  return memberships.filter(isRecipient).map(({ userId }) => userId);
}
