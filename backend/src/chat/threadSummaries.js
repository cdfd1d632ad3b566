import { getMessagePreview, NEWEST_FIRST_ORDER, RECENT_MESSAGE_COUNT } from '@porchlight/common/chat';
import { isTombstone } from '@porchlight/common/collections';
import { Timestamp } from 'firebase-admin/firestore';
import { retryOnContention } from '../firestore/contention.js';
import { addUpdatedAt, serializeDocument } from '../firestore/documents.js';

// A summary is always derived from a query, never from an event, so repeated and reordered events cannot corrupt it.

const createRecentEntry = ({ id, senderId, createdAt }) => ({ id, senderId, createdAt });

async function fetchNewestMessages(threadRef, startTime) {
  const filteredQuery = threadRef.parent.parent
    .collection('messages')
    .where('threadId', '==', threadRef.id)
    .where('deletedAt', '==', null)
    .where('createdAt', '>=', Timestamp.fromMillis(startTime));
  const orderedQuery = NEWEST_FIRST_ORDER.reduce((query, order) => query.orderBy(...order), filteredQuery);
  const { docs } = await orderedQuery.limit(RECENT_MESSAGE_COUNT).get();
  return docs.map((snapshot) => ({ ...serializeDocument(snapshot.data()), id: snapshot.id }));
}

/** Reads the messages from startTime on and keeps the earlier entries. */
async function buildSummary(threadSnapshot, startTime) {
  const messages = await fetchNewestMessages(threadSnapshot.ref, startTime);
  const fetchedIds = new Set(messages.map(({ id }) => id));
  const remainingEntries = threadSnapshot.get('recentMessages').filter(({ id }) => !fetchedIds.has(id));
  const keptEntries = remainingEntries.filter(({ createdAt }) => createdAt < startTime);
  // A deleted entry leaves room for a message that is older than every listed one.
  if (keptEntries.length < remainingEntries.length && startTime > 0) return buildSummary(threadSnapshot, 0);
  return {
    lastMessage: messages.length > 0 ? { ...createRecentEntry(messages[0]), ...getMessagePreview(messages[0]) } : null,
    recentMessages: [...messages.map(createRecentEntry), ...keptEntries].slice(0, RECENT_MESSAGE_COUNT),
  };
}

/**
 * `getStartTime(threadSnapshot)` returns null if the summary needs no write. A precondition takes no lock, so senders
 * never wait for it, and one successful write covers a whole burst of messages.
 */
function writeSummary(threadRef, getStartTime) {
  return retryOnContention(async () => {
    const threadSnapshot = await threadRef.get();
    if (!threadSnapshot.exists) return false;
    const startTime = getStartTime(threadSnapshot);
    if (startTime === null) return true;
    const summary = await buildSummary(threadSnapshot, startTime);
    await threadRef.update(addUpdatedAt(summary), { lastUpdateTime: threadSnapshot.updateTime });
    return true;
  });
}

function getStartTimeForMessage(threadSnapshot, message) {
  const { recentMessages, updatedAt } = serializeDocument(threadSnapshot.data());
  const isListed = recentMessages.some(({ id }) => id === message.id);
  // Until the thread is written after a deletion, a concurrent call that read the message earlier can still list it.
  if (isTombstone(message)) return isListed || updatedAt <= message.updatedAt ? 0 : null;
  const isTooOld = message.createdAt < recentMessages[RECENT_MESSAGE_COUNT - 1]?.createdAt;
  if (isListed || isTooOld) return null;
  return Math.floor(Math.min(message.createdAt, recentMessages[0]?.createdAt ?? 0));
}

/** Makes the summary of a message's thread reflect its creation or deletion. Resolves to whether the thread exists. */
export function updateThreadSummary({ firestore }, message) {
  const threadRef = firestore.doc(`spaces/${message.spaceId}/threads/${message.threadId}`);
  return writeSummary(threadRef, (threadSnapshot) => getStartTimeForMessage(threadSnapshot, message));
}

export function rebuildThreadSummary({ firestore }, { spaceId, threadId }) {
  return writeSummary(firestore.doc(`spaces/${spaceId}/threads/${threadId}`), () => 0);
}
