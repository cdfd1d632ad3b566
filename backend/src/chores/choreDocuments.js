import { getSuccessorId, isWithdrawnInstance, removeFormerAssignees, settleChore } from '@porchlight/common/chores';
import { choreDefinition } from '@porchlight/common/collections';
import { applyMutation } from '@porchlight/common/mutations';
import { addSyncFields, addUpdatedAt } from '../firestore/documents.js';
import { isLiveDocument, readSnapshot, updateChangedFields } from './storedDocuments.js';

/** Reads the memberships outside any transaction, so that concurrent awards to one member do not contend. */
export async function applyMemberships(firestore, chore) {
  const userIds = [...new Set([chore.assigneeId, ...chore.rotationIds])];
  const snapshots = await firestore.getAll(
    ...userIds.map((userId) => firestore.doc(`spaces/${chore.spaceId}/memberships/${userId}`)),
  );
  return removeFormerAssignees(
    chore,
    snapshots.filter(({ exists }) => exists).map(({ id }) => id),
  );
}

function writeInstance(transaction, choresRef, { id, ...fields }) {
  transaction.set(choresRef.doc(id), addSyncFields({ ...fields, editedAt: 0, updatedBy: null }));
}

/** Reads, then writes an instance unless it exists or a user has deleted it. */
export async function createInstance(transaction, choresRef, instance) {
  const storedInstance = readSnapshot(await transaction.get(choresRef.doc(instance.id)));
  if (!storedInstance || isWithdrawnInstance(storedInstance)) writeInstance(transaction, choresRef, instance);
}

export function withdrawInstance(transaction, snapshot, now) {
  const deletion = { operation: 'delete', fields: {}, editedAt: now };
  const { document } = applyMutation(choreDefinition, snapshot.data(), deletion, { userId: null });
  transaction.set(snapshot.ref, addUpdatedAt(document));
}

/** Resolves to the snapshot of the next instance, or to null if that has been edited, ticked, deleted or missed. */
export async function readUntouchedSuccessor(transaction, choresRef, chore) {
  const snapshot = await transaction.get(choresRef.doc(getSuccessorId(chore, chore.nextDueDate)));
  return snapshot.get('status') === 'open' && Object.keys(snapshot.get('fieldEditedAt')).length === 0 ? snapshot : null;
}

/** Stores `chore` as it stands today, with its next instance if that is due. Call it before any other write. */
export async function writeSettledChore(transaction, reference, { storedChore, chore, dayContext }) {
  const { chore: settledChore, successor } = settleChore(chore, dayContext);
  if (successor) await createInstance(transaction, reference.parent, successor);
  updateChangedFields(transaction, reference, storedChore, settledChore);
  return settledChore;
}

/** Brings one stored chore up to date, and resolves to it, or to null if it is deleted. It is idempotent. */
export function reconcileChore(firestore, reference, dayContext) {
  return firestore.runTransaction(async (transaction) => {
    const storedChore = readSnapshot(await transaction.get(reference));
    if (!isLiveDocument(storedChore)) return null;
    const chore = await applyMemberships(firestore, storedChore);
    return writeSettledChore(transaction, reference, { storedChore, chore, dayContext });
  });
}

/** Derives the untouched next instance of previousChore again from the stored chore, or withdraws it. It is idempotent. */
export function replaceSuccessor(firestore, reference, { previousChore, dayContext }) {
  return firestore.runTransaction(async (transaction) => {
    const storedChore = readSnapshot(await transaction.get(reference));
    const staleSnapshot = await readUntouchedSuccessor(transaction, reference.parent, previousChore);
    if (!staleSnapshot || storedChore?.nextDueDate !== previousChore.nextDueDate) return;
    const unlinkedChore = { ...storedChore, nextDueDate: null };
    const { chore, successor } = isLiveDocument(storedChore)
      ? settleChore(unlinkedChore, dayContext)
      : { chore: unlinkedChore };
    const instance = successor && (await applyMemberships(firestore, successor));
    if (instance?.id === staleSnapshot.id) {
      writeInstance(transaction, reference.parent, instance);
    } else {
      if (instance) await createInstance(transaction, reference.parent, instance);
      withdrawInstance(transaction, staleSnapshot, dayContext.now);
    }
    updateChangedFields(transaction, reference, storedChore, chore);
  });
}
