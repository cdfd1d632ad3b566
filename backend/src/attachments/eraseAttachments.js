import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';
import { getAttachmentRef, getSpaceRef } from './attachmentRecords.js';
import { deleteBytes } from './byteStore.js';

const QUERY_PAGE_SIZE = 100;

/**
 * Erases a file and releases its quota, if `canErase(record)` holds. The record expires first and is removed last,
 * so the purge job completes an interrupted call.
 */
async function eraseAttachment(firestore, recordRef, canErase) {
  const erasedRecord = await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    if (!record || !canErase(record)) return null;
    transaction.update(recordRef, { status: 'deleting', expiresAt: 0 });
    return record;
  });
  if (!erasedRecord) return;

  await deleteBytes(recordRef, erasedRecord.sizeBytes);
  await firestore.runTransaction(async (transaction) => {
    const [recordSnapshot, spaceSnapshot] = await transaction.getAll(recordRef, getSpaceRef(recordRef));
    if (recordSnapshot.get('status') !== 'deleting') return;
    transaction.delete(recordRef);
    const storageUsedBytes = FieldValue.increment(-erasedRecord.sizeBytes);
    if (spaceSnapshot.exists) transaction.update(spaceSnapshot.ref, addUpdatedAt({ storageUsedBytes }));
  });
}

/** Erases each result of `query` for which `canErase(record)`, the same condition, still holds. */
export async function eraseQueriedAttachments({ firestore }, query, canErase) {
  let snapshots;
  do {
    snapshots = (await query.limit(QUERY_PAGE_SIZE).get()).docs;
    for (const { ref } of snapshots) await eraseAttachment(firestore, ref, canErase);
  } while (snapshots.length === QUERY_PAGE_SIZE);
}

/** Erases those of attachmentIds that uploaderId uploaded and that belong to no message other than messageId. */
export async function eraseOwnAttachments({ firestore }, { spaceId, attachmentIds, uploaderId, messageId = null }) {
  const canErase = (record) => record.uploaderId === uploaderId && [null, messageId].includes(record.messageId);
  for (const attachmentId of attachmentIds) {
    await eraseAttachment(firestore, getAttachmentRef(firestore, { spaceId, attachmentId }), canErase);
  }
}

/** Erases every file that userId uploaded, in current and former spaces. */
export function eraseUserAttachments(context, userId) {
  const query = context.firestore.collectionGroup('attachments').where('uploaderId', '==', userId);
  return eraseQueriedAttachments(context, query, ({ uploaderId }) => uploaderId === userId);
}
