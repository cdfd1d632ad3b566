import { removeFormerAssignees, settleChore } from '@porchlight/common/chores';
import { addSyncFields } from '../firestore/documents.js';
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

/** Reads, then writes an instance unless it exists. It replaces the tombstone that an undo left. */
export async function createInstance(transaction, choresRef, { id, ...fields }) {
  const reference = choresRef.doc(id);
  if (isLiveDocument(readSnapshot(await transaction.get(reference)))) return;
  transaction.set(reference, addSyncFields({ ...fields, editedAt: 0, updatedBy: null }));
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
