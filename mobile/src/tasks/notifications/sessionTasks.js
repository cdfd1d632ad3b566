import { getDeviceValue, selectDeviceValue } from '../../store/deviceValues.js';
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

  /** The writes are not awaited, because they stay pending while offline. */
  function sendReadTimes() {
    const { documentsById } = getView(session, NOTIFICATION_SOURCE);
    for (const id of getDeviceValue(session, READ_NOTIFICATION_IDS_KEY) ?? []) {
      if (documentsById.get(id)?.readAt !== null || sentReadIds.has(id)) continue;
      sentReadIds.add(id);
      sendNotificationReadAt(session, id).catch(crashReporter.reportError);
    }
  }

  return {
    async run() {
      sendReadTimes();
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
