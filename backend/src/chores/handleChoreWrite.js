import { settleChore } from '@porchlight/common/chores';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { reconcileChore } from './choreDocuments.js';
import { fetchDayContext, isLiveDocument, readSnapshot } from './storedDocuments.js';

/** A further instance for the same assignee is no news; a turn in a rotation is. */
function notifyAssignee(context, chore, previousChore) {
  const { id, spaceId, assigneeId, title, dueDate } = chore;
  const assignedAt = chore.fieldEditedAt.assigneeId;
  const isAssignedByUser = assignedAt !== previousChore?.fieldEditedAt.assigneeId;
  const isPlainRepeat = !isAssignedByUser && !previousChore && chore.rotationIds.length === 0;
  if (assigneeId === previousChore?.assigneeId || isPlainRepeat || chore.closedAt || chore.nextDueDate) return null;
  return notifyUsers(context, [assigneeId], {
    id: `chore_${id}_${assignedAt ?? 0}`,
    type: isAssignedByUser ? 'choreAssigned' : 'choreTurn',
    moduleId: 'chores',
    spaceId,
    linkPath: `spaces/${spaceId}/chores`,
    params: { title, dueDate },
    actorId: isAssignedByUser ? chore.updatedBy : null,
  });
}

/** Notifies a new assignee, and brings the status into line with a new dueDate. */
export async function handleChoreWrite({ data: { before, after } }, context) {
  const { firestore } = context;
  const chore = readSnapshot(after);
  if (!isLiveDocument(chore)) return;
  const dayContext = await fetchDayContext(context, chore.spaceId, 'chores');
  if (!dayContext) return;
  if (settleChore(chore, dayContext).chore !== chore) {
    await reconcileChore(firestore, firestore.doc(after.ref.path), dayContext);
  }
  await notifyAssignee(context, chore, readSnapshot(before));
}
