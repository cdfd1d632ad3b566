import { notificationDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { writeNotificationReadAt } from '../api/notifications.js';
import { getDeviceValue, setDeviceValue } from './deviceValues.js';
import { selectSpace } from './spaces.js';
import { selectView } from './views.js';

export const NOTIFICATION_SOURCE = { spaceId: null, definition: notificationDefinition };

/** The ids marked read on this device. They outlive a restart, which a pending updateDoc does not. */
export const READ_NOTIFICATION_IDS_KEY = { name: 'readNotificationIds' };

const MAX_READ_ID_COUNT = 2 * LIMITS.inboxSize;

export function filterUnreadNotifications(notifications, readIds = []) {
  const readIdSet = new Set(readIds);
  return notifications.filter(({ id, readAt }) => readAt === null && !readIdSet.has(id));
}

/** A notification is hidden while its module is off. `space` is undefined until it has loaded. */
export function isNotificationHidden({ moduleId }, space) {
  return Boolean(moduleId && space) && !space.enabledModules.includes(moduleId);
}

export function getUnreadNotifications(session) {
  const state = session.documentStore.getState();
  const notifications = selectView(state, NOTIFICATION_SOURCE).documents.filter(
    (notification) => !isNotificationHidden(notification, selectSpace(state, notification.spaceId)),
  );
  return filterUnreadNotifications(notifications, getDeviceValue(session, READ_NOTIFICATION_IDS_KEY));
}

export function listenToNotifications({ documentStore }, onChange) {
  return documentStore.subscribe((state, previousState) => {
    const view = selectView(state, NOTIFICATION_SOURCE);
    const hasSpaceChanged = ({ spaceId }) => selectSpace(state, spaceId) !== selectSpace(previousState, spaceId);
    if (view !== selectView(previousState, NOTIFICATION_SOURCE) || view.documents.some(hasSpaceChanged)) onChange();
  });
}

/** Takes effect on this device at once; the notification task sends `readAt` to the server. */
function addReadIds(session, newIds) {
  if (newIds.length === 0) return;
  const readIds = new Set([...(getDeviceValue(session, READ_NOTIFICATION_IDS_KEY) ?? []), ...newIds]);
  setDeviceValue(session, READ_NOTIFICATION_IDS_KEY, [...readIds].slice(-MAX_READ_ID_COUNT));
}

/** Works before the inbox is loaded, as after a tap that starts the app. */
export function markNotificationRead(session, notificationId) {
  addReadIds(session, [notificationId]);
}

export function markNotificationsRead(session, isSelected = () => true) {
  const selectedNotifications = getUnreadNotifications(session).filter(isSelected);
  addReadIds(
    session,
    selectedNotifications.map(({ id }) => id),
  );
}

export function sendNotificationReadAt({ firebase, userId, sync }, notificationId) {
  return writeNotificationReadAt(firebase, { userId, notificationId, readAt: sync.estimateServerTime() });
}

/**
 * Marks notifications with linkPath read whenever the app is active, until the returned function is called. This
 * runs synchronously with their arrival, and only unread notifications are displayed.
 */
export function suppressNotifications(session, linkPath) {
  const { lifecycle } = session.services;
  function markMatchesRead() {
    if (lifecycle.isActive()) markNotificationsRead(session, (notification) => notification.linkPath === linkPath);
  }
  const stopFunctions = [listenToNotifications(session, markMatchesRead), lifecycle.onActiveChange(markMatchesRead)];
  markMatchesRead();
  return () => stopFunctions.forEach((stopListening) => stopListening());
}
