import { isTombstone } from '../collections/documents.js';
import { MINUTE_MS } from '../limits/index.js';
import { getLocalDate } from '../time/index.js';
import { getMessageTime } from './messageOrder.js';
import { isUnreadMessage } from './readMarks.js';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Returns `{ message, separatorDate, isFirstUnread, isGroupStart }` for each of sortedMessages. separatorDate is
 * set on the first message of each day in timeZone. A group is a run of messages from one sender.
 */
export function buildTimelineRows(sortedMessages, { timeZone, userId, readUntil }) {
  const firstUnreadMessage = sortedMessages.find(
    (message) => !isTombstone(message) && isUnreadMessage(message, { userId, readUntil }),
  );
  let latestDate = '';
  return sortedMessages.map((message, index) => {
    const previousMessage = sortedMessages[index - 1];
    const date = getLocalDate(getMessageTime(message), timeZone);
    // An undelivered message sorts last even if it was typed on an earlier day.
    const separatorDate = date > latestDate ? date : null;
    latestDate = separatorDate ?? latestDate;
    const isFirstUnread = message === firstUnreadMessage;
    const isGroupStart =
      separatorDate !== null ||
      isFirstUnread ||
      previousMessage.senderId !== message.senderId ||
      getMessageTime(message) - getMessageTime(previousMessage) > MAX_GROUP_INTERVAL_MS;
    return { message, separatorDate, isFirstUnread, isGroupStart };
  });
}
