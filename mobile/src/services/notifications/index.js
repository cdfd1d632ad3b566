import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';
import { createInboxPushGateway } from '../../tasks/notifications/createInboxPushGateway.js';
import { runBackgroundSync } from '../../tasks/notifications/runBackgroundSync.js';
import { createLocalNotifications } from './createLocalNotifications.js';
import { deviceCalendar } from './deviceCalendar.js';

const BACKGROUND_TASK_NAME = 'porchlight-background-sync';

/** The shortest interval that Android accepts. */
const MINIMUM_INTERVAL_MINUTES = 15;

export function createNotificationServices() {
  return {
    createPushGateway: createInboxPushGateway,
    localNotifications: createLocalNotifications(),
    deviceCalendar,
    backgroundSync: {
      register: () => registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES }),
      unregister: () => unregisterTaskAsync(BACKGROUND_TASK_NAME),
    },
    openSystemSettings: () => Linking.openSettings(),
  };
}

export function registerBackgroundSyncTask(runtime) {
  defineTask(BACKGROUND_TASK_NAME, async () =>
    (await runBackgroundSync(runtime)) ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed,
  );
}
