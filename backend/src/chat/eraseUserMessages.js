import { getThreadKey } from '@porchlight/common/chat';
import { messageDefinition } from '@porchlight/common/collections';
import { applyMutation, getFieldEditedAt } from '@porchlight/common/mutations';
import { DELETED_USER_ID } from '@porchlight/common/privacy';
import { eraseUserAttachments } from '../attachments/eraseAttachments.js';
import { addUpdatedAt } from '../firestore/documents.js';
import { rebuildThreadSummary } from './threadSummaries.js';

const QUERY_PAGE_SIZE = 200;

function createTombstone(message, now) {
  const editedAt = Math.max(now, getFieldEditedAt(message, 'deletedAt') + 1);
  const mutation = { operation: 'delete', fields: {}, editedAt };
  const { document } = applyMutation(messageDefinition, message, mutation, { userId: DELETED_USER_ID });
  return { ...document, senderId: DELETED_USER_ID };
}

async function erasePage(context, snapshots) {
  const batch = context.firestore.batch();
  const messagesByThreadKey = new Map();
  for (const snapshot of snapshots) {
    const message = snapshot.data();
    batch.set(snapshot.ref, addUpdatedAt(createTombstone(message, context.clock.now())));
    messagesByThreadKey.set(getThreadKey(message), message);
  }
  await batch.commit();
  await Promise.all([...messagesByThreadKey.values()].map((message) => rebuildThreadSummary(context, message)));
}

/**
 * Replaces every message of userId, in current and former spaces, with a tombstone, which also erases it from other
 * members' caches, and erases the user's files. The tombstones do not name userId, so a repeated call resumes.
 */
export async function eraseUserMessages(context, userId) {
  await eraseUserAttachments(context, userId);
  const query = context.firestore.collectionGroup('messages').where('senderId', '==', userId).limit(QUERY_PAGE_SIZE);
  let snapshots = (await query.get()).docs;
  while (snapshots.length > 0) {
    await erasePage(context, snapshots);
    snapshots = (await query.startAfter(snapshots.at(-1)).get()).docs;
  }
}
