export function createNotificationServices() {
  return {};
}

export function registerBackgroundSyncTask() {}
