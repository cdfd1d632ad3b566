import { compareMessages } from './messageOrder.js';
import { countUnreadMessages } from './readMarks.js';
import { GENERAL_THREAD_ID, getMessagePreview } from './threads.js';

function getNewestMessagesByThreadId(messages) {
  const messagesByThreadId = new Map();
  for (const message of messages) {
    const newestMessage = messagesByThreadId.get(message.threadId);
    if (!newestMessage || compareMessages(message, newestMessage) > 0)
      messagesByThreadId.set(message.threadId, message);
  }
  return messagesByThreadId;
}

/** The device can know of a new or deleted message before the server's summary does. */
function selectLastMessage(summaryMessage, cachedMessage, deletedIds) {
  const isSummaryUsable = summaryMessage && !deletedIds.has(summaryMessage.id);
  if (isSummaryUsable && (!cachedMessage || cachedMessage.createdAt < summaryMessage.createdAt)) return summaryMessage;
  return cachedMessage ? { ...cachedMessage, ...getMessagePreview(cachedMessage) } : null;
}

const getSectionIndex = ({ thread }) => (thread.id === GENERAL_THREAD_ID ? 0 : 1 + Number(thread.isArchived));
const getActivityTime = ({ thread, lastMessage }) => (lastMessage ?? thread).createdAt ?? Number.MAX_SAFE_INTEGER;

/**
 * Returns `{ thread, lastMessage, unreadCount }` for the general thread, then the named threads, then the archived
 * ones, with the latest activity first. `messages` are those on the device; readState is null while unknown.
 */
export function buildThreadRows(threads, { messages, tombstones, readState }) {
  const messagesByThreadId = getNewestMessagesByThreadId(messages);
  const deletedIds = new Set(tombstones.map(({ id }) => id));
  return threads
    .map((thread) => ({
      thread,
      lastMessage: selectLastMessage(thread.lastMessage, messagesByThreadId.get(thread.id), deletedIds),
      unreadCount: readState ? countUnreadMessages(thread, readState) : 0,
    }))
    .sort(
      (left, right) => getSectionIndex(left) - getSectionIndex(right) || getActivityTime(right) - getActivityTime(left),
    );
}
