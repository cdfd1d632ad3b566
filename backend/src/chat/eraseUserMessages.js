import { getThreadKey } from '@porchlight/common/chat';
import { messageDefinition } from '@porchlight/common/collections';
import { applyMutation, getFieldEditedAt } from '@porchlight/common/mutations';
import { DELETED_USER_ID } from '@porchlight/common/privacy';
import { eraseUserAttachments } from '../attachments/eraseAttachments.js';
import { addUpdatedAt } from '../firestore/documents.js';
import { readPages } from '../firestore/readPages.js';
import { rebuildThreadSummary } from './threadSummaries.js';

export const QUERY_PAGE_SIZE = 2000;
const WRITE_BATCH_SIZE = 500;

function createTombstone(message, now) {
  const editedAt = Math.max(now, getFieldEditedAt(message, 'deletedAt') + 1);
  const mutation = { operation: 'delete', fields: {}, editedAt };
  const { document } = applyMutation(messageDefinition, message, mutation, { userId: DELETED_USER_ID });
  return { ...document, senderId: DELETED_USER_ID };
}

async function writeTombstones({ firestore, clock }, snapshots) {
  for (let startIndex = 0; startIndex < snapshots.length; startIndex += WRITE_BATCH_SIZE) {
    const batch = firestore.batch();
    for (const snapshot of snapshots.slice(startIndex, startIndex + WRITE_BATCH_SIZE)) {
      batch.set(snapshot.ref, addUpdatedAt(createTombstone(snapshot.data(), clock.now())));
    }
    await batch.commit();
  }
}

/**
 * Replaces every message of userId, in current and former spaces, with a tombstone, which also erases it from other
 * members' caches, and erases the user's files. The tombstones do not name userId, so a repeated call resumes.
 */
export async function eraseUserMessages(context, userId) {
  await eraseUserAttachments(context, userId);
  const query = context.firestore.collectionGroup('messages').where('senderId', '==', userId);
  const threadsByKey = new Map();
  for await (const snapshots of readPages(query, QUERY_PAGE_SIZE)) {
    await writeTombstones(context, snapshots);
    for (const snapshot of snapshots) {
      const thread = { spaceId: snapshot.get('spaceId'), threadId: snapshot.get('threadId') };
      threadsByKey.set(getThreadKey(thread), thread);
    }
  }
  for (const thread of threadsByKey.values()) await rebuildThreadSummary(context, thread);
}
