import { GrpcStatus } from 'firebase-admin/firestore';
import { addSyncFields } from '../firestore/documents.js';

/** The server half of PushGateway. With no push vendor, `send` writes to the collection that the app listens to. */
export function createInboxPushGateway(firestore) {
  return {
    /** Resolves to false if the user already has a notification with payload.id. */
    async send(userId, { id, ...payload }) {
      try {
        await firestore.doc(`users/${userId}/notifications/${id}`).create(addSyncFields({ ...payload, readAt: null }));
        return true;
      } catch (error) {
        if (error.code === GrpcStatus.ALREADY_EXISTS) return false;
        throw error;
      }
    },
  };
}
