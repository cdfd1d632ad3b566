import * as Notifications from 'expo-notifications';
import { convertPermission } from './convertPermission.js';

const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/** On Android the list includes notifications of other libraries, which have no data. */
const convertRequest = ({ identifier, content }) => ({ identifier, data: content.data ?? {} });

function submitRequest({ identifier, title, body, data }, trigger) {
  return Notifications.scheduleNotificationAsync({ identifier, content: { title, body, data, sound: true }, trigger });
}

/** A request is `{ identifier, channelId, title, body, data }`, plus `fireAt` (epoch milliseconds) for `schedule`. */
export function createLocalNotifications() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    createChannels: (namesByChannelId) =>
      Promise.all(
        Object.entries(namesByChannelId).map(([channelId, name]) =>
          Notifications.setNotificationChannelAsync(channelId, {
            name,
            importance: Notifications.AndroidImportance.HIGH,
          }),
        ),
      ),
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () => convertPermission(await Notifications.requestPermissionsAsync()),

    display: (request) => submitRequest(request, { channelId: request.channelId }),
    listDisplayed: async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => convertRequest(request)),
    dismiss: Notifications.dismissNotificationAsync,
    dismissAll: Notifications.dismissAllNotificationsAsync,

    schedule: (request) =>
      submitRequest(request, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: request.fireAt,
        channelId: request.channelId,
      }),
    listScheduled: async () => (await Notifications.getAllScheduledNotificationsAsync()).map(convertRequest),
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,

    /** Calls handleTap(data) for each tap, starting with the one that launched the app. Returns a stop function. */
    onTap(handleTap) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        handleTap(convertRequest(response.notification.request).data);
      }
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
