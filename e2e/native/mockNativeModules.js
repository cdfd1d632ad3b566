// Replaces the native code that jest-expo does not mock. The app and the libraries' JavaScript run unchanged.
// A test imports this file first.

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  registerRootComponent: jest.fn(),
  isRunningInExpoGo: () => false,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// Metro bundles the library's source. The worklets of its CommonJS build capture the whole react-native module.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/src'));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: {
    expoConfig: {
      extra: {
        hasAndroidMapsKey: true,
        settings: { FIREBASE_API_KEY: 'key', FIREBASE_PROJECT_ID: 'demo-porchlight', FIREBASE_APP_ID: 'app' },
      },
    },
  },
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-android-widget', () => ({ registerWidgetTaskHandler() {}, async requestWidgetUpdate() {} }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-font', () => ({ useFonts: () => [true] }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US' }],
  getCalendars: () => [{ timeZone: 'UTC', uses24hourClock: false, firstWeekday: 1 }],
}));
jest.mock('expo-widgets', () => ({ createWidget: () => ({ updateTimeline() {}, getTimeline: async () => [] }) }));
jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
  getBackgroundPermissionsAsync: async () => ({ status: 'undetermined', granted: false, canAskAgain: true }),
  hasServicesEnabledAsync: async () => true,
}));
jest.mock('expo-text-extractor', () => ({}));
jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: {},
  getCalendarPermissions: async () => ({ granted: false, canAskAgain: true }),
}));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 56 }),
}));

const notificationModule = {
  addListener: () => ({ remove() {} }),
  removeListeners() {},
  getPermissionsAsync: async () => ({ status: 'granted', granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  async scheduleNotificationAsync() {},
  async cancelAllScheduledNotificationsAsync() {},
  async dismissNotificationAsync() {},
  async dismissAllNotificationsAsync() {},
  async setNotificationChannelAsync() {},
};
for (const suffix of [
  'ChannelGroupManager',
  'ChannelManager',
  'Scheduler',
  'PermissionsModule',
  'Presenter',
  'sEmitter',
]) {
  globalThis.expo.modules[`ExpoNotification${suffix}`] = notificationModule;
}

// React Native defines these in Libraries/Core/setUpTimers.js, which its Jest preset does not run.
globalThis.requestIdleCallback = (runCallback) => setTimeout(runCallback);
globalThis.cancelIdleCallback = (callbackId) => clearTimeout(callbackId);
