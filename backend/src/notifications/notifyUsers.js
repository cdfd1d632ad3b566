import { getThreadKey } from '@porchlight/common/chat';
import { MINUTE_MS } from '@porchlight/common/limits';

/** How long a notification stays unread before it is mailed. */
export const MAIL_DELAY_MS = 15 * MINUTE_MS;

export function acceptsNotification(user, { spaceId, moduleId, params }) {
  if (!user || user.deletionRequestedAt || !user.spaceIds.includes(spaceId)) return false;
  const threadKey = getThreadKey({ spaceId, threadId: params.threadId });
  return !user.mutedModuleIds.includes(moduleId) && !user.mutedThreadKeys.includes(threadKey);
}

export function getNotificationDocumentId({ spaceId, id }) {
  return `${spaceId}_${id}`;
}

/**
 * Sends a notification (see notificationDefinition) to each of userIds who is not actorId, is still a member and has
 * not muted it. `id` must be derived from the cause, so that a repeated trigger sends nothing twice.
 * With includesActor, actorId is a recipient like any other.
 */
export async function notifyUsers(
  { firestore, pushGateway, clock },
  userIds,
  { params = {}, actorId = null, includesActor = false, ...fields },
) {
  const payload = { ...fields, id: getNotificationDocumentId(fields), params, actorId };
  const recipientIds = [...new Set(userIds)].filter((userId) => includesActor || userId !== actorId);
  if (recipientIds.length === 0) return;
  const snapshots = await firestore.getAll(...recipientIds.map((userId) => firestore.doc(`users/${userId}`)));
  const recipients = snapshots.filter((snapshot) => acceptsNotification(snapshot.data(), payload));
  await Promise.all(
    recipients.map((recipient) => {
      const isMailed = recipient.get('emailModuleIds').includes(payload.moduleId);
      return pushGateway.send(
        recipient.id,
        isMailed ? { ...payload, mailDueAt: clock.now() + MAIL_DELAY_MS } : payload,
      );
    }),
  );
}
