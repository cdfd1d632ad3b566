import { getMessageFiles, getStoredFileIds } from '@porchlight/common/chat';
import { isTombstone, messageDefinition, parseDocument } from '@porchlight/common/collections';
import { DELETED_USER_ID } from '@porchlight/common/privacy';
import { onDocumentWritten } from 'firebase-functions/firestore';
import { claimAttachments } from '../attachments/attachmentRecords.js';
import { eraseOwnAttachments } from '../attachments/eraseAttachments.js';
import { serializeDocument } from '../firestore/documents.js';
import { defineTrigger } from '../functions/defineTrigger.js';
import { getNotificationDocumentId, notifyUsers } from '../notifications/notifyUsers.js';
import { getMemberships } from '../spaces/getMemberships.js';
import { updateThreadSummary } from './threadSummaries.js';

const getAttachmentIds = (message) => getMessageFiles(message).flatMap(getStoredFileIds);
const getNotificationId = (messageId) => `message_${messageId}`;

function readMessage(snapshot) {
  if (!snapshot.exists) return null;
  return parseDocument(messageDefinition, { ...serializeDocument(snapshot.data()), id: snapshot.id });
}

async function notifyMembers(context, { id: messageId, spaceId, threadId, senderId, createdAt }) {
  const { firestore } = context;
  const [memberships, [spaceSnapshot, messageSnapshot]] = await Promise.all([
    getMemberships(firestore, spaceId),
    firestore.getAll(firestore.doc(`spaces/${spaceId}`), firestore.doc(`spaces/${spaceId}/messages/${messageId}`)),
  ]);
  if (!spaceSnapshot.get('enabledModules')?.includes('chat') || messageSnapshot.get('deletedAt') !== null) return;
  const recipientIds = memberships.filter(({ joinedAt }) => joinedAt <= createdAt).map(({ userId }) => userId);
  await notifyUsers(context, recipientIds, {
    id: getNotificationId(messageId),
    type: 'message',
    moduleId: 'chat',
    spaceId,
    actorId: senderId,
    linkPath: `spaces/${spaceId}/threads/${threadId}`,
    params: { threadId, messageId },
  });
}

async function deleteMessageNotifications({ firestore }, { id: messageId, spaceId }) {
  const documentId = getNotificationDocumentId({ spaceId, id: getNotificationId(messageId) });
  const batch = firestore.batch();
  for (const { userId } of await getMemberships(firestore, spaceId))
    batch.delete(firestore.doc(`users/${userId}/notifications/${documentId}`));
  await batch.commit();
}

async function processCreation(context, message) {
  const { id: messageId, spaceId, senderId } = message;
  const [hasThread] = await Promise.all([
    updateThreadSummary(context, message),
    claimAttachments(context, { spaceId, attachmentIds: getAttachmentIds(message), messageId, senderId }),
  ]);
  if (!hasThread) return;
  await notifyMembers(context, message);
  // The trigger of a concurrent deletion can finish before the notifications exist.
  const snapshot = await context.firestore.doc(`spaces/${spaceId}/messages/${messageId}`).get();
  if (snapshot.get('deletedAt') !== null) await deleteMessageNotifications(context, message);
}

async function processDeletion(context, message, tombstone) {
  const { id: messageId, spaceId, senderId: uploaderId } = message;
  await Promise.all([
    updateThreadSummary(context, tombstone),
    deleteMessageNotifications(context, message),
    eraseOwnAttachments(context, { spaceId, attachmentIds: getAttachmentIds(message), uploaderId, messageId }),
  ]);
}

export const processMessageWrite = defineTrigger(
  onDocumentWritten,
  { document: 'spaces/{spaceId}/messages/{messageId}', timeoutSeconds: 300 },
  async ({ data }, context) => {
    const previousMessage = readMessage(data.before);
    const message = readMessage(data.after);
    if (!message || isTombstone(previousMessage)) return;
    // The account purge erases the files, summaries and notifications of its tombstones in bulk.
    if (message.senderId === DELETED_USER_ID) return;
    if (!previousMessage && !isTombstone(message)) await processCreation(context, message);
    if (previousMessage && isTombstone(message)) await processDeletion(context, previousMessage, message);
  },
);
