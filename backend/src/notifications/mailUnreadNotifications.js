import { readPages } from '../firestore/readPages.js';
import { defineJob } from '../functions/defineJob.js';
import { mailPendingNotifications } from './mailPendingNotifications.js';

const PAGE_SIZE = 20;

/** Once one notification is due, the newer ones join it, so that a conversation gives one mail and not several. */
function selectBatch(pendingNotifications, now) {
  const isDue = ({ mailDueAt }) => mailDueAt <= now;
  const hasDueUnread = pendingNotifications.some((notification) => isDue(notification) && notification.readAt === null);
  return pendingNotifications.filter(
    (notification) => isDue(notification) || (hasDueUnread && notification.mailAttemptCount === 0),
  );
}

/** Sends each user who opted in one mail about their notifications that have stayed unread. */
export const mailUnreadNotifications = defineJob({ schedule: 'every 30 minutes', sendsMail: true }, async (context) => {
  const now = context.clock.now();
  const dueQuery = context.firestore
    .collectionGroup('notifications')
    .where('mailDueAt', '<=', now)
    .orderBy('mailDueAt');
  for await (const snapshots of readPages(dueQuery, PAGE_SIZE)) {
    const userIds = new Set(snapshots.map(({ ref }) => ref.parent.parent.id));
    await Promise.all(
      [...userIds].map((userId) => mailPendingNotifications(context, userId, (pending) => selectBatch(pending, now))),
    );
  }
});
