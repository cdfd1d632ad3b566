import { getDocumentPath, notificationDefinition } from '@porchlight/common/collections';
import { doc, updateDoc } from 'firebase/firestore';

/** The rules deny an update of a missing document, so both codes mean that the notification was deleted. */
const DELETED_ERROR_CODES = ['not-found', 'permission-denied'];

/** Stays pending while offline. */
export async function writeNotificationReadAt({ auth, firestore }, { userId, notificationId, readAt }) {
  await auth.authStateReady();
  const path = getDocumentPath(notificationDefinition, { userId, documentId: notificationId });
  try {
    await updateDoc(doc(firestore, path), { readAt });
  } catch (error) {
    if (!DELETED_ERROR_CODES.includes(error.code)) throw error;
  }
}
