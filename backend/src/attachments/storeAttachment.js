import { createHash } from 'node:crypto';
import { getAttachmentUrl } from '@porchlight/common/chat';
import { LIMITS, MEGABYTE_BYTES } from '@porchlight/common/limits';
import { addUpdatedAt, getRequiredDocument } from '../firestore/documents.js';
import { createRejection } from '../functions/createRejection.js';
import { getAttachmentRef, getSpaceRef } from './attachmentRecords.js';
import { deleteBytes, writeBytes } from './byteStore.js';

function validateSize(sizeBytes) {
  if (sizeBytes <= LIMITS.attachmentSizeBytes) return;
  const message = `sizeBytes=${sizeBytes} exceeds attachmentSizeBytes=${LIMITS.attachmentSizeBytes}`;
  const limit = LIMITS.attachmentSizeBytes / MEGABYTE_BYTES;
  throw createRejection('out-of-range', 'upload-too-large', message, { limit });
}

function validateQuota({ storageUsedBytes, storageQuotaBytes }, sizeBytes) {
  if (storageUsedBytes + sizeBytes <= storageQuotaBytes) return;
  const message = `sizeBytes=${sizeBytes} plus storageUsedBytes=${storageUsedBytes} exceeds storageQuotaBytes=${storageQuotaBytes}`;
  const limit = Math.round(storageQuotaBytes / MEGABYTE_BYTES);
  throw createRejection('resource-exhausted', 'storage-quota-exceeded', message, { limit });
}

/** Reserves the quota once for each record, and resolves to the record's status. */
function reserveRecord(firestore, recordRef, newRecord) {
  return firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    if (record) {
      const isRetry = record.uploaderId === newRecord.uploaderId && record.sha256 === newRecord.sha256;
      if (!isRetry || record.status === 'deleting')
        throw createRejection('already-exists', 'upload-failed', `attachmentId=${recordRef.id} is in use`);
      if (record.messageId === null) transaction.update(recordRef, { expiresAt: newRecord.expiresAt });
      return record.status;
    }
    const spaceRef = getSpaceRef(recordRef);
    const space = await getRequiredDocument(transaction, spaceRef);
    validateQuota(space, newRecord.sizeBytes);
    transaction.update(spaceRef, addUpdatedAt({ storageUsedBytes: space.storageUsedBytes + newRecord.sizeBytes }));
    transaction.create(recordRef, newRecord);
    return newRecord.status;
  });
}

/** Resolves to false if a deletion of the record began during the upload. */
function markRecordStored(firestore, recordRef) {
  return firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(recordRef)).data();
    if (!record || record.status === 'deleting') return false;
    transaction.update(recordRef, { status: 'stored' });
    return true;
  });
}

/** Resolves to `{ url, mime, sizeBytes }`. Repeating a call with the same attachmentId and bytes stores one file. */
export async function storeAttachment({ firestore, clock }, { spaceId, attachmentId, uploaderId, name, mime, bytes }) {
  const sizeBytes = bytes.length;
  validateSize(sizeBytes);
  const recordRef = getAttachmentRef(firestore, { spaceId, attachmentId });
  const status = await reserveRecord(firestore, recordRef, {
    uploaderId,
    name,
    mime,
    sizeBytes,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    status: 'uploading',
    messageId: null,
    expiresAt: clock.now() + LIMITS.unsentUploadLifetimeMs,
  });
  if (status === 'uploading') {
    await writeBytes(recordRef, bytes);
    if (!(await markRecordStored(firestore, recordRef))) {
      await deleteBytes(recordRef, sizeBytes);
      throw createRejection('aborted', 'upload-failed', `attachmentId=${attachmentId} was deleted during its upload`);
    }
  }
  return { url: getAttachmentUrl({ spaceId, attachmentId }), mime, sizeBytes };
}
