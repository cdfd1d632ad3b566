import { createInboxPushGateway } from '@porchlight/mobile/src/tasks/notifications/createInboxPushGateway.js';
import { runBackgroundSync } from '@porchlight/mobile/src/tasks/notifications/runBackgroundSync.js';
import { createFakeDeviceCalendar } from './createFakeDeviceCalendar.js';
import { createFakeLocalNotifications } from './createFakeLocalNotifications.js';

/** Runs in a browser and under Node. A test can preset each fake's options in the global porchlightNotificationOptions. */
export function createNotificationServices() {
  const options = globalThis.porchlightNotificationOptions ?? {};
  const backgroundSync = {
    isRegistered: false,
    register: async () => (backgroundSync.isRegistered = true),
    unregister: async () => (backgroundSync.isRegistered = false),
  };
  return {
    createPushGateway: createInboxPushGateway,
    localNotifications: createFakeLocalNotifications(options.localNotifications),
    deviceCalendar: createFakeDeviceCalendar(options.deviceCalendar),
    backgroundSync,
    openSystemSettings: async () => console.info('A phone opens its Settings app here.'),
  };
}

/** A browser has no scheduler, so tests and the console run the task through this global. */
export function registerBackgroundSyncTask(runtime) {
  const { localNotifications, deviceCalendar } = runtime.services;
  globalThis.porchlightNotifications = {
    localNotifications,
    deviceCalendar,
    runBackgroundSync: () => runBackgroundSync(runtime),
  };
}
