import { getThreadKey } from '@porchlight/common/chat';
import { FieldValue } from 'firebase-admin/firestore';
import { addUpdatedAt } from '../firestore/documents.js';

async function removeThreadMutes(firestore, { spaceId, userId }) {
  const userSnapshot = await firestore.doc(`users/${userId}`).get();
  const keyPrefix = getThreadKey({ spaceId, threadId: '' });
  const threadKeys = (userSnapshot.get('mutedThreadKeys') ?? []).filter((key) => key.startsWith(keyPrefix));
  if (threadKeys.length === 0) return;
  await userSnapshot.ref.update(addUpdatedAt({ mutedThreadKeys: FieldValue.arrayRemove(...threadKeys) }));
}

/** A removed member's messages stay; their read marks and mutes are erased. Every role can chat. */
export async function handleChatAccessChange({ firestore }, { spaceId, userId, membership }) {
  if (membership) return;
  await Promise.all([
    firestore.doc(`spaces/${spaceId}/readReceipts/${userId}`).delete(),
    removeThreadMutes(firestore, { spaceId, userId }),
  ]);
}
