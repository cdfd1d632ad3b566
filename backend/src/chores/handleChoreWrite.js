import { settleChore } from '@porchlight/common/chores';
import { notifyUsers } from '../notifications/notifyUsers.js';
import { reconcileChore, replaceSuccessor } from './choreDocuments.js';
import { fetchDayContext, isLiveDocument, readSnapshot } from './storedDocuments.js';

/** A further instance notifies its assignee only if the chore has rotationIds. */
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
    params: { choreId: id, title, dueDate },
    actorId: isAssignedByUser ? chore.updatedBy : null,
  });
}

/** Whether `chore` has an edit or deletion that was made while it was open, but arrived after its next instance. */
function hasLateEdit(chore, previousChore) {
  if (!chore || !isLiveDocument(previousChore) || !previousChore.nextDueDate) return false;
  return chore.editedAt !== previousChore.editedAt && chore.editedAt < previousChore.closedAt;
}

/** Notifies a new assignee, updates the status for a new dueDate, and copies a late edit to the next instance. */
export async function handleChoreWrite({ data: { before, after } }, context) {
  const { firestore } = context;
  const [previousChore, chore] = [before, after].map(readSnapshot);
  const isLateEdit = hasLateEdit(chore, previousChore);
  if (!isLateEdit && !isLiveDocument(chore)) return;
  const dayContext = await fetchDayContext(context, chore.spaceId, 'chores');
  if (!dayContext) return;
  const reference = firestore.doc(after.ref.path);
  if (isLateEdit) await replaceSuccessor(firestore, reference, { previousChore, dayContext });
  if (!isLiveDocument(chore)) return;
  if (settleChore(chore, dayContext).chore !== chore) await reconcileChore(firestore, reference, dayContext);
  await notifyAssignee(context, chore, previousChore);
}
