import { getLocalDate } from '@porchlight/common/time';

function convertToMessageGroup(notification, messageCount) {
  return { ...notification, type: 'messageGroup', params: { ...notification.params, messageCount } };
}

/**
 * Returns the list rows for `notifications` (newest first), with a header before each day. The messages of one thread
 * and day share one row if they are unread and one if they are read, at the index of the newest.
 */
export function buildInboxRows(notifications, { unreadIds, timeZone }) {
  const rowsByKey = new Map();
  for (const notification of notifications) {
    const { id, type, linkPath, createdAt } = notification;
    const date = getLocalDate(createdAt, timeZone);
    rowsByKey.set(date, { key: date, type: 'day', date });
    const key = type === 'message' ? [date, linkPath, unreadIds.has(id)].join('/') : id;
    const row = rowsByKey.get(key);
    if (row)
      row.notification = convertToMessageGroup(row.notification, (row.notification.params.messageCount ?? 1) + 1);
    else rowsByKey.set(key, { key, type: 'notification', notification });
  }
  return [...rowsByKey.values()];
}
