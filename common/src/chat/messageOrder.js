import { isTombstone } from '../collections/documents.js';

export const MESSAGE_PAGE_SIZE = 50;

/** The query order that is the reverse of compareMessages. */
export const NEWEST_FIRST_ORDER = [
  ['createdAt', 'desc'],
  ['sentAt', 'desc'],
  ['__name__', 'desc'],
];

const compareValues = (left, right) => Number(left > right) - Number(left < right);

/**
 * Orders by server receipt time, with undelivered messages last. Messages of one commit share createdAt, and
 * sentAt increases strictly among them.
 */
export function compareMessages(left, right) {
  return (
    compareValues(left.createdAt ?? Infinity, right.createdAt ?? Infinity) ||
    compareValues(left.sentAt, right.sentAt) ||
    compareValues(left.id, right.id)
  );
}

/** The time that is shown: the server's once it is known, since a sender can set sentAt freely. */
export function getMessageTime({ createdAt, sentAt }) {
  return createdAt ?? sentAt;
}

/** Returns the newest MESSAGE_PAGE_SIZE messages of each thread. */
export function selectLatestPages(messages) {
  const countsByThreadId = new Map();
  return [...messages]
    .sort((left, right) => compareMessages(right, left))
    .filter(({ threadId }) => {
      const count = (countsByThreadId.get(threadId) ?? 0) + 1;
      countsByThreadId.set(threadId, count);
      return count <= MESSAGE_PAGE_SIZE;
    });
}

/** A message that was written again, or acknowledged after a retry, can enter the cache from any page. */
function isInContiguousRange(message) {
  const { createdAt, updatedAt, acknowledgedAt, isPending } = message;
  if (isTombstone(message) && !isPending) return false;
  return createdAt !== undefined && updatedAt === createdAt && acknowledgedAt === undefined;
}

/**
 * Returns the oldest message after which the cache of a thread has no gap, or undefined if there is none.
 * oldestFetchedMessage is the last result of the previous page query, if any.
 */
export function findHistoryBoundary(sortedMessages, oldestFetchedMessage) {
  return [sortedMessages.find(isInContiguousRange), oldestFetchedMessage].filter(Boolean).sort(compareMessages)[0];
}

/** Leaves out the cached messages that a gap separates from `boundary`. */
export function selectContiguousMessages(sortedMessages, boundary) {
  return sortedMessages.filter((message) =>
    boundary ? compareMessages(message, boundary) >= 0 : !isTombstone(message),
  );
}

/** Returns the query for the page before `boundary`, or for the latest page without one. */
export function getMessagePageQuery(threadId, boundary) {
  return {
    filters: [['threadId', '==', threadId]],
    orderBy: NEWEST_FIRST_ORDER,
    startAfter: boundary && [boundary.createdAt, boundary.sentAt, boundary.id],
    limit: MESSAGE_PAGE_SIZE,
  };
}
