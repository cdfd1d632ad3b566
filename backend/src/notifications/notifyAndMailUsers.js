import { mailPendingNotifications } from './mailPendingNotifications.js';
import { getNotificationDocumentId, notifyUsers } from './notifyUsers.js';

/**
 * Like notifyUsers, for an alert that cannot wait: those who opted in to its module's mail get it at once, and never
 * again in a batch. A mail that fails is left to the batch job. Its text is `line.{type}` in mailTexts.js.
 */
export async function notifyAndMailUsers(context, userIds, notification) {
  await notifyUsers(context, userIds, notification);
  const documentId = getNotificationDocumentId(notification);
  const selectAlert = (pendingNotifications) =>
    pendingNotifications.filter(({ id, mailAttemptCount }) => id === documentId && mailAttemptCount === 0);
  await Promise.all([...new Set(userIds)].map((userId) => mailPendingNotifications(context, userId, selectAlert)));
}
