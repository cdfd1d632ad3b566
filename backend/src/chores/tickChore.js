import {
  buildSuccessor,
  getChoreTickFields,
  getCompletionErrorCode,
  getTickTime,
  isTickOnTime,
  settleChore,
} from '@porchlight/common/chores';
import { isAdultRole } from '@porchlight/common/spaces';
import { getLocalDate } from '@porchlight/common/time';
import { addUpdatedAt } from '../firestore/documents.js';
import { addPointEntry } from '../rewards/addPointEntry.js';
import {
  applyMemberships,
  createInstance,
  readUntouchedSuccessor,
  reconcileChore,
  withdrawInstance,
  writeSettledChore,
} from './choreDocuments.js';
import { fetchDayContext, getTickPermissionErrorCode, isLiveDocument, readSnapshot } from './storedDocuments.js';

/** Creates the instance that a device derived and ticked before the rollover ran, or that downtime skipped. */
async function createDerivedInstance(firestore, reference, { mutation, dayContext }) {
  const source = await reconcileChore(firestore, reference.parent.doc(mutation.fields.sourceChoreId), dayContext);
  const tickDate = getLocalDate(getTickTime(mutation), dayContext.timeZone);
  if (!source?.rrule || tickDate <= source.dueDate || !isTickOnTime(mutation, tickDate, dayContext)) return;
  const instance = { ...buildSuccessor(source, tickDate), nextDueDate: source.nextDueDate };
  if (instance.id !== reference.id || !source.nextDueDate || instance.dueDate >= source.nextDueDate) return;
  await firestore.runTransaction((transaction) => createInstance(transaction, reference.parent, instance));
}

/** Resolves to `{ errorCode }`, or to the chore's new `fields` and the pointEntry to add, if any. */
async function planCompletion({ spaceRef, chore, mutation, membership, dayContext }) {
  const tickTime = getTickTime(mutation);
  const tick = { mutation, isAdult: isAdultRole(membership.role) };
  const errorCode = getCompletionErrorCode(settleChore(chore, dayContext).chore, tick, dayContext);
  if (errorCode || chore.points === 0) return { errorCode };
  const { assigneeId: userId, title, points } = chore;
  if (!(await spaceRef.collection('memberships').doc(userId).get()).exists) return {};
  const pointEntry = { id: `${chore.id}_${tickTime}`, kind: 'chore', userId, title, points, occurredAt: tickTime };
  return { fields: { pointEntryId: pointEntry.id }, pointEntry };
}

/** Reverses the award, whatever the chore's points and assignee are now. A former member's award is a tombstone. */
async function planRefund({ transaction, spaceRef, chore, mutation }) {
  const readDocument = async (collection, id) =>
    readSnapshot(await transaction.get(spaceRef.collection(collection).doc(id)));
  const award = chore.pointEntryId && (await readDocument('pointEntries', chore.pointEntryId));
  const awardee = isLiveDocument(award) && (await readDocument('memberships', award.userId));
  if (!awardee) return {};
  if (awardee.points < award.points) return { errorCode: 'points-already-spent' };
  const { id, userId, title, points } = award;
  return {
    pointEntry: { id: `${id}_undo`, kind: 'undo', userId, title, points: -points, occurredAt: getTickTime(mutation) },
  };
}

/** Like planCompletion. The next instance is withdrawn if nobody has edited or ticked it and this one is open again. */
async function planUndo(request) {
  const { transaction, spaceRef, chore, dayContext } = request;
  const refund = await planRefund(request);
  const canWithdraw = chore.nextDueDate && chore.dueDate >= dayContext.today;
  const successor = canWithdraw && (await readUntouchedSuccessor(transaction, spaceRef.collection('chores'), chore));
  if (!successor) return { ...refund, fields: { pointEntryId: null } };
  return { ...refund, fields: { pointEntryId: null, nextDueDate: null }, withdrawnSnapshot: successor };
}

/** Handles the commands completeChore and reopenChore. */
export async function tickChore(mutation, context) {
  const { firestore, membership } = context;
  const spaceRef = firestore.doc(`spaces/${mutation.spaceId}`);
  const reference = spaceRef.collection('chores').doc(mutation.documentId);
  const dayContext = await fetchDayContext(context, mutation.spaceId, 'chores');
  if (mutation.fields.sourceChoreId) await createDerivedInstance(firestore, reference, { mutation, dayContext });

  return firestore.runTransaction(async (transaction) => {
    const storedChore = readSnapshot(await transaction.get(reference));
    const permissionErrorCode = getTickPermissionErrorCode(storedChore, 'assigneeId', membership);
    if (permissionErrorCode) return { status: 'rejected', errorCode: permissionErrorCode };
    const tickFields = getChoreTickFields(storedChore, mutation);
    if (!tickFields) return { status: 'superseded', document: storedChore };

    const { unsettledAwardCount, ...changedFields } = tickFields;
    if (!unsettledAwardCount) {
      // The time of a redundant tick still has to supersede an earlier, opposite tick that arrives after it.
      transaction.update(reference, addUpdatedAt(changedFields));
      return { status: 'superseded', document: { ...storedChore, ...changedFields } };
    }

    const chore = await applyMemberships(firestore, storedChore);
    const planTick = mutation.operation === 'completeChore' ? planCompletion : planUndo;
    const plan = await planTick({ transaction, spaceRef, chore, mutation, membership, dayContext });
    if (plan.errorCode) return { status: 'rejected', errorCode: plan.errorCode };

    const tickedChore = { ...chore, ...changedFields, ...plan.fields };
    const document = await writeSettledChore(transaction, reference, { storedChore, chore: tickedChore, dayContext });
    if (plan.pointEntry) addPointEntry(transaction, spaceRef, plan.pointEntry);
    if (plan.withdrawnSnapshot) withdrawInstance(transaction, plan.withdrawnSnapshot, dayContext.now);
    return { status: 'applied', document: { ...document, unsettledAwardCount } };
  });
}
