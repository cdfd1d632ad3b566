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
  const obsoleteNotifications = [...documents].sort(compareNewestFirst).filter(isObsolete);
  const changesById = new Map([
    ...documents
      .filter((notification) => hasFormerActor(state, notification))
      .map((notification) => [notification.id, { ...notification, actorId: DELETED_USER_ID }]),
    ...obsoleteNotifications.map(({ id }) => [id, null]),
  ]);
  await session.sync.updateCache(NOTIFICATION_HISTORY_SOURCE, changesById);
}
