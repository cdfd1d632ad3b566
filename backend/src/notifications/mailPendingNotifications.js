import { MINUTE_MS } from '@porchlight/common/limits';
import { FieldValue } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { composeNotificationMail } from './composeNotificationMail.js';
import { acceptsNotification } from './notifyUsers.js';

/** Longer than a function can run, so a leased notification is due again only after its attempt has ended. */
export const MAIL_LEASE_MS = 20 * MINUTE_MS;
export const MAX_MAIL_ATTEMPTS = 5;

/** Returns the pending notifications that selectNotifications chooses, and postpones their mailDueAt atomically. */
function leaseNotifications({ firestore, clock }, userId, selectNotifications) {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(firestore.collection(`users/${userId}/notifications`).orderBy('mailDueAt'));
    const notifications = selectNotifications(
      docs.map((snapshot) => ({ mailAttemptCount: 0, ...snapshot.data(), id: snapshot.id, ref: snapshot.ref })),
    );
    for (const { ref, mailAttemptCount } of notifications) {
      transaction.update(ref, { mailDueAt: clock.now() + MAIL_LEASE_MS, mailAttemptCount: mailAttemptCount + 1 });
    }
    return notifications;
  });
}

/** A removal can delete a notification while its mail is being sent. */
function clearMailDueAt(firestore, notifications) {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...notifications.map(({ ref }) => ref));
    for (const { exists, ref } of snapshots) if (exists) transaction.update(ref, { mailDueAt: FieldValue.delete() });
  });
}

async function getSpacesById(firestore, notifications) {
  const spaceIds = [...new Set(notifications.map(({ spaceId }) => spaceId))];
  const snapshots = await firestore.getAll(...spaceIds.map((spaceId) => firestore.doc(`spaces/${spaceId}`)));
  return new Map(snapshots.map((snapshot) => [snapshot.id, snapshot.data()]));
}

/** Preferences, membership, modules and the address are read now, because each can change while a notification waits. */
async function sendMail(context, userId, notifications) {
  const { firestore, auth, mailTransport } = context;
  const user = (await firestore.doc(`users/${userId}`).get()).data();
  const spacesById = await getSpacesById(firestore, notifications);
  const mailedNotifications = notifications.filter(
    (notification) =>
      notification.readAt === null &&
      notification.mailAttemptCount < MAX_MAIL_ATTEMPTS &&
      acceptsNotification(user, notification) &&
      spacesById.get(notification.spaceId)?.enabledModules.includes(notification.moduleId) &&
      user.emailModuleIds.includes(notification.moduleId),
  );
  if (mailedNotifications.length === 0) return;
  const { email, emailVerified } = await auth.getUser(userId);
  if (!email || !emailVerified) return;
  const content = await composeNotificationMail(context, mailedNotifications, user.language);
  await mailTransport.sendMail({ to: email, headers: { 'Auto-Submitted': 'auto-generated' }, ...content });
}

/**
 * Sends userId one mail about `selectNotifications(pendingNotifications)`; a notification is pending while it has
 * mailDueAt. A failure is logged, and the notifications become due again when their lease expires.
 */
export async function mailPendingNotifications(context, userId, selectNotifications) {
  try {
    const notifications = await leaseNotifications(context, userId, selectNotifications);
    if (notifications.length === 0) return;
    await sendMail(context, userId, notifications);
    await clearMailDueAt(context.firestore, notifications);
  } catch (error) {
    // The message of an SMTP error can contain the address.
    logger.warn('Notification mail failed', { userId, errorName: error.name, errorCode: error.code });
  }
}
