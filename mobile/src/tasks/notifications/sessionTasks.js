import { getDeviceValue, selectDeviceValue } from '../../store/deviceValues.js';
import { archiveNotifications } from '../../store/notificationHistory.js';
import { refreshNotificationPermission } from '../../store/notificationPreferences.js';
import {
  listenToNotifications,
  NOTIFICATION_SOURCE,
  READ_NOTIFICATION_IDS_KEY,
  sendNotificationReadAt,
} from '../../store/notifications.js';
import { getView } from '../../store/views.js';
import { defineCoalescedTask } from '../defineCoalescedTask.js';
import { claimNewNotifications } from './claimNewNotifications.js';
import { dismissReadNotifications, displayNotifications } from './displayNotifications.js';
import { markHandledNotificationsRead } from './markHandledNotificationsRead.js';

export { inboxCleanupTask } from './inboxCleanupTask.js';

const selectReadIds = (deviceState) => selectDeviceValue(deviceState, READ_NOTIFICATION_IDS_KEY);

function createWorker(session, { requestRun, isStopped }) {
  const { createPushGateway, crashReporter } = session.services;
  const pushGateway = createPushGateway(session);
  const messagesById = new Map();
  const sentReadIds = new Set();
  let registration;

  const stopFunctions = [
    pushGateway.onMessage((notification) => {
      messagesById.set(notification.id, notification);
      requestRun();
    }),
    listenToNotifications(session, requestRun),
    session.deviceStore.subscribe((state, previousState) => {
      if (selectReadIds(state) !== selectReadIds(previousState)) requestRun();
    }),
  ];

  /** A notification leaves the unread view once its readAt is written, so it is copied to the history as well. */
  function commitReadMarks() {
    const readIds = new Set(getDeviceValue(session, READ_NOTIFICATION_IDS_KEY));
    const notifications = getView(session, NOTIFICATION_SOURCE).documents.filter(
      ({ id, readAt }) => readAt === null && readIds.has(id) && !sentReadIds.has(id),
    );
    for (const { id } of notifications) {
      sentReadIds.add(id);
      // Not awaited, because the write stays pending while offline.
      sendNotificationReadAt(session, id).catch(crashReporter.reportError);
    }
    return archiveNotifications(session, notifications);
  }

  return {
    async run() {
      markHandledNotificationsRead(session);
      await commitReadMarks();
      registration ??= pushGateway.register().catch(crashReporter.reportError);
      await registration;
      const permission = await refreshNotificationPermission(session);
      const messages = [...messagesById.values()];
      messagesById.clear();
      const newNotifications = await claimNewNotifications(session, messages);
      if (permission !== 'granted' || isStopped()) return;
      await displayNotifications(session, newNotifications, { isStopped });
      await dismissReadNotifications(session);
    },
    stop: () => stopFunctions.forEach((stopListening) => stopListening()),
  };
}

/** Displays each new notification once, and sends this device's read marks. */
export const notificationTask = defineCoalescedTask({
  delayMs: 300,
  maxDelayMs: 1000,
  createWorker,
  erase: ({ services }) =>
    Promise.all([services.localNotifications.dismissAll(), services.backgroundSync.unregister()]),
});
