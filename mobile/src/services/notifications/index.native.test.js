import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('./deviceCalendar.js', () => ({}));
jest.mock('../../tasks/notifications/createInboxPushGateway.js', () => ({}));
jest.mock('../../tasks/notifications/runBackgroundSync.js', () => ({
  runBackgroundSync: async ({ isOnline }) => isOnline,
}));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: jest.requireActual('expo-background-task').BackgroundTaskResult,
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const nativeModule = {
  removeListeners: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
};

// Only the native modules are replaced, so the calls pass through the JavaScript of expo-notifications.
Object.assign(globalThis.expo.modules, {
  ExpoNotificationChannelGroupManager: nativeModule,
  ExpoNotificationChannelManager: nativeModule,
  ExpoNotificationScheduler: nativeModule,
  ExpoNotificationPermissionsModule: nativeModule,
  ExpoNotificationPresenter: nativeModule,
  ExpoNotificationsEmitter: nativeModule,
});
const { createNotificationServices, registerBackgroundSyncTask } = jest.requireActual('./index.js');

const { localNotifications, backgroundSync } = createNotificationServices();
const CONTENT = { title: 'Swim', body: 'Today, 17:00', data: { linkPath: 'notifications' } };

test('displays at once, on the Android channel', async () => {
  await localNotifications.display({ identifier: 'id', channelId: 'updates', ...CONTENT });
  const expectedTrigger = Platform.select({ ios: null, android: { type: 'channel', channelId: 'updates' } });
  expect(nativeModule.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    'id',
    { ...CONTENT, sound: true },
    expectedTrigger,
  );
});

test('creates high-importance channels on Android only', async () => {
  jest.spyOn(console, 'debug').mockImplementationOnce(() => {});
  await localNotifications.createChannels({ reminders: 'Event reminders' });
  const expectedCalls = Platform.select({
    ios: [],
    android: [['reminders', { name: 'Event reminders', importance: 6 }]],
  });
  expect(nativeModule.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
});

test('schedules with a date trigger at fireAt', async () => {
  await localNotifications.schedule({ identifier: 'id', channelId: 'reminders', fireAt: 5000, ...CONTENT });
  const expectedTrigger = { type: 'date', timestamp: 5000, channelId: 'reminders' };
  expect(nativeModule.scheduleNotificationAsync).toHaveBeenLastCalledWith(
    'id',
    { ...CONTENT, sound: true },
    expectedTrigger,
  );
});

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission response %j to %s', async (response, expectedPermission) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(response);
  expect(await localNotifications.getPermission()).toBe(expectedPermission);
});

test('lists displayed notifications whose data is a JSON string or missing', async () => {
  nativeModule.getPresentedNotificationsAsync.mockResolvedValue([
    { request: { identifier: 'own', content: { dataString: '{"spaceId":"home"}' } } },
    { request: { identifier: 'foreign', content: { data: null } } },
  ]);
  expect(await localNotifications.listDisplayed()).toEqual([
    { identifier: 'own', data: { spaceId: 'home' } },
    { identifier: 'foreign', data: {} },
  ]);
});

test('delivers the tap that launched the app and clears it', () => {
  nativeModule.getLastNotificationResponse.mockReturnValue({ notification: { request: { content: CONTENT } } });
  const handleTap = jest.fn();
  localNotifications.onTap(handleTap)();
  expect(handleTap.mock.calls).toEqual([[CONTENT.data]]);
  expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

test('registers the task that it defines, and reports its outcome to the system', async () => {
  const runtime = { isOnline: true };
  registerBackgroundSyncTask(runtime);
  const [[taskName, runTask]] = defineTask.mock.calls;
  await Promise.all([backgroundSync.register(), backgroundSync.unregister()]);
  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  expect(await runTask()).toBe(BackgroundTaskResult.Success);
  runtime.isOnline = false;
  expect(await runTask()).toBe(BackgroundTaskResult.Failed);
});
