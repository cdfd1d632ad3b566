import { membershipDefinition, notificationDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { isModuleAvailable, MODULE_IDS } from '@porchlight/common/modules';
import { NOTIFICATION_RETENTION_MS } from '@porchlight/common/notifications';
import { DELETED_USER_ID } from '@porchlight/common/privacy';
import { selectOwnMembership, selectSpaceAccess } from './spaces.js';
import { loadView, selectView } from './views.js';

/**
 * The notifications that have been read. Only the Inbox screen listens to this source, and each time the server's
 * result replaces the device's copy. In between, archiveNotifications and pruneNotificationHistory maintain that copy.
 */
export const notificationHistoryDefinition = {
  ...notificationDefinition,
  cacheName: 'notificationHistory',
  getReadPlan: () => ({ mode: 'whole', orderBy: [['createdAt', 'desc']], limit: LIMITS.inboxSize }),
  selectStoredDocuments: filterReadNotifications,
};

export const NOTIFICATION_HISTORY_SOURCE = { spaceId: null, definition: notificationHistoryDefinition };

export function filterReadNotifications(notifications) {
  return notifications.filter(({ readAt }) => readAt !== null);
}

export function compareNewestFirst(left, right) {
  return right.createdAt - left.createdAt;
}

/** Copies notifications that were read on this device to the history, without a server read. */
export function archiveNotifications({ sync }, notifications) {
  const readAt = sync.estimateServerTime();
  const changesById = new Map(notifications.map((notification) => [notification.id, { ...notification, readAt }]));
  return sync.updateCache(NOTIFICATION_HISTORY_SOURCE, changesById);
}

function hasLostAccess(state, { spaceId, moduleId }) {
  const membership = selectOwnMembership(state, spaceId);
  if (!membership) return selectSpaceAccess(state, spaceId) === 'denied';
  const access = { space: { enabledModules: MODULE_IDS }, membership };
  return MODULE_IDS.includes(moduleId) && !isModuleAvailable(moduleId, access);
}

function hasFormerActor(state, { spaceId, actorId }) {
  const { isSynced, documentsById } = selectView(state, { spaceId, definition: membershipDefinition });
  return Boolean(actorId) && actorId !== DELETED_USER_ID && isSynced && !documentsById.has(actorId);
}

/** The id of a safe-zone alert contains its actorId. */
function replaceActorId({ id, actorId, ...fields }) {
  return { ...fields, id: id.replace(actorId, DELETED_USER_ID), actorId: DELETED_USER_ID };
}

/**
 * Erases the notifications that have expired, exceed LIMITS.inboxSize, or that the user may no longer read. It also
 * replaces the actorId of a former member, since no listener reports the purge of their account.
 */
export async function pruneNotificationHistory(session) {
  const { documents } = await loadView(session, NOTIFICATION_HISTORY_SOURCE);
  const state = session.documentStore.getState();
  const oldestCreatedAt = session.sync.estimateServerTime() - NOTIFICATION_RETENTION_MS;
  const isObsolete = (notification, index) =>
    index >= LIMITS.inboxSize || notification.createdAt < oldestCreatedAt || hasLostAccess(state, notification);
  // The inbox matches the two copies of a notification by id until its read mark has reached the server.
  const unreadView = selectView(state, { spaceId: null, definition: notificationDefinition });
  const changesById = new Map();
  for (const [index, notification] of [...documents].sort(compareNewestFirst).entries()) {
    if (isObsolete(notification, index)) changesById.set(notification.id, null);
    else if (!unreadView.documentsById.has(notification.id) && hasFormerActor(state, notification)) {
      const anonymousNotification = replaceActorId(notification);
      changesById.set(notification.id, null).set(anonymousNotification.id, anonymousNotification);
    }
  }
  await session.sync.updateCache(NOTIFICATION_HISTORY_SOURCE, changesById);
}
