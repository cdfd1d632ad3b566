// A record at spaces/{spaceId}/attachments/{attachmentId} is private to the server, and its sizeBytes counts towards
// the space's storageUsedBytes for as long as it exists.
// - status is 'uploading', 'stored' or 'deleting'.
// - messageId is null until a message of uploaderId refers to the file.
// - expiresAt is when purgeAbandonedAttachments removes the file; null while a message refers to it.

export function getAttachmentRef(firestore, { spaceId, attachmentId }) {
  return firestore.doc(`spaces/${spaceId}/attachments/${attachmentId}`);
}

export function getSpaceRef(attachmentRef) {
  return attachmentRef.parent.parent;
}

/** Assigns the sender's own unassigned files to a message, which exempts them from the purge. */
export function claimAttachments({ firestore }, { spaceId, attachmentIds, messageId, senderId }) {
  if (attachmentIds.length === 0) return Promise.resolve();
  const recordRefs = attachmentIds.map((attachmentId) => getAttachmentRef(firestore, { spaceId, attachmentId }));
  return firestore.runTransaction(async (transaction) => {
    for (const snapshot of await transaction.getAll(...recordRefs)) {
      const record = snapshot.data();
      const isClaimable = record?.uploaderId === senderId && record.messageId === null && record.status === 'stored';
      if (isClaimable) transaction.update(snapshot.ref, { messageId, expiresAt: null });
    }
  });
}
