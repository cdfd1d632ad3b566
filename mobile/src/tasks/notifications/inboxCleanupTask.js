import { pruneNotificationHistory } from '../../store/notificationHistory.js';
import { defineCoalescedTask } from '../defineCoalescedTask.js';
import { markHandledNotificationsRead } from './markHandledNotificationsRead.js';

export const inboxCleanupTask = defineCoalescedTask({
  delayMs: 1000,
  maxDelayMs: 5000,
  createWorker: (session, { requestRun }) => ({
    run() {
      markHandledNotificationsRead(session);
      return pruneNotificationHistory(session);
    },
    stop: session.documentStore.subscribe(requestRun),
  }),
});
