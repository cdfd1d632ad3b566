import { doc, serverTimestamp, setDoc } from 'firebase/firestore';

/** Stays pending while offline. Also resolves if the rules refuse the mark, as they do when a later one is stored. */
export async function writeReadMark({ firestore }, { spaceId, userId, threadId, readUntil }) {
  const fields = { userId, spaceId, readUntil: { [threadId]: readUntil }, lastThreadId: threadId };
  try {
    const receiptRef = doc(firestore, `spaces/${spaceId}/readReceipts/${userId}`);
    await setDoc(receiptRef, { ...fields, updatedAt: serverTimestamp() }, { merge: true });
  } catch (error) {
    if (error.code !== 'permission-denied') throw error;
  }
}
