import { i18n } from '../../i18n/index.js';
import { getDeviceValue, setDeviceValue } from '../../store/deviceValues.js';
import { listenToNotifications, NOTIFICATION_SOURCE } from '../../store/notifications.js';
import { getView, subscribeToSource } from '../../store/views.js';

/** The newest createdAt in the first snapshot after sign-in. Nothing that old is a new message. */
const BASELINE_KEY = { name: 'notificationBaselineAt' };

/** The client half of PushGateway. With no push vendor it listens to the collection that the server's `send` writes. */
export function createInboxPushGateway(session) {
  return {
    /** Lets the system display notifications and wake the closed app. */
    async register() {
      const { localNotifications, backgroundSync } = session.services;
      await Promise.all([
        localNotifications.createChannels({
          updates: i18n.t('notifications.channelName'),
          reminders: i18n.t('reminders.channelName'),
        }),
        backgroundSync.register(),
      ]);
    },

    /** Calls handleMessage at least once for each notification, until the returned function is called. */
    onMessage(handleMessage) {
      const stopListening = listenToNotifications(session, () => {
        const { documents, isSynced } = getView(session, NOTIFICATION_SOURCE);
        if (!isSynced) return;
        const baselineAt = getDeviceValue(session, BASELINE_KEY);
        if (baselineAt === undefined) {
          setDeviceValue(session, BASELINE_KEY, Math.max(0, ...documents.map(({ createdAt }) => createdAt)));
          return;
        }
        for (const notification of documents) if (notification.createdAt > baselineAt) handleMessage(notification);
      });
      const unsubscribe = subscribeToSource(session, NOTIFICATION_SOURCE);
      return () => {
        stopListening();
        unsubscribe();
      };
    },
  };
}
