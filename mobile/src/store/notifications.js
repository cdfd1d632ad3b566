import { notificationDefinition } from '@porchlight/common/collections';
import { writeNotificationReadAt } from '../api/notifications.js';
import { getDeviceValue, setDeviceValue } from './deviceValues.js';
import { getView, selectView } from './views.js';

export const NOTIFICATION_SOURCE = { spaceId: null, definition: notificationDefinition };

/** The ids marked read on this device. They outlive a restart, which a pending updateDoc does not. */
export const READ_NOTIFICATION_IDS_KEY = { name: 'readNotificationIds' };

export function filterUnreadNotifications(notifications, readIds = []) {
  const readIdSet = new Set(readIds);
  return notifications.filter(({ id, readAt }) => readAt === null && !readIdSet.has(id));
}

export function getUnreadNotifications(session) {
  const { documents } = getView(session, NOTIFICATION_SOURCE);
  return filterUnreadNotifications(documents, getDeviceValue(session, READ_NOTIFICATION_IDS_KEY));
}

export function listenToNotifications({ documentStore }, onChange) {
  return documentStore.subscribe((state, previousState) => {
    if (selectView(state, NOTIFICATION_SOURCE) !== selectView(previousState, NOTIFICATION_SOURCE)) onChange();
  });
}

/** Takes effect on this device at once; the notification task sends `readAt` to the server. */
export function markNotificationsRead(session, isSelected = () => true) {
  const newIds = getUnreadNotifications(session)
    .filter(isSelected)
    .map(({ id }) => id);
  if (newIds.length === 0) return;
  const { documentsById } = getView(session, NOTIFICATION_SOURCE);
  const keptIds = (getDeviceValue(session, READ_NOTIFICATION_IDS_KEY) ?? []).filter((id) => documentsById.has(id));
  setDeviceValue(session, READ_NOTIFICATION_IDS_KEY, [...keptIds, ...newIds]);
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
