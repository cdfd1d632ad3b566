import { GrpcStatus } from 'firebase-admin/firestore';
import { addSyncFields } from '../firestore/documents.js';

/** The server half of PushGateway. With no push vendor, `send` writes to the collection that the app listens to. */
export function createInboxPushGateway(firestore) {
  let openBatch = null;
  let batchCommit;

  /** Sends that start together, as those to a space's members do, share one commit. */
  function createInBatch(reference, notification) {
    if (!openBatch) {
      const batch = (openBatch = firestore.batch());
      batchCommit = Promise.resolve().then(() => {
        openBatch = null;
        return batch.commit();
      });
    }
    openBatch.create(reference, notification);
    return batchCommit;
  }

  return {
    /** Resolves to false if the user already has a notification with payload.id. */
    async send(userId, { id, ...payload }) {
      const reference = firestore.doc(`users/${userId}/notifications/${id}`);
      const notification = addSyncFields({ ...payload, readAt: null });
      try {
        // One existing notification fails its whole batch.
        await createInBatch(reference, notification).catch(() => reference.create(notification));
        return true;
      } catch (error) {
        if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
        throw error;
      }
    },
  };
}
