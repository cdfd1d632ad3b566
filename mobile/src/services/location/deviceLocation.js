import { READING_INTERVAL_MS } from '@porchlight/common/location';
import * as Location from 'expo-location';

export const LOCATION_TASK_NAME = 'porchlight-location';

// The default distance filter would withhold the second reading of a phone that has arrived.
const UPDATE_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 0, timeInterval: READING_INTERVAL_MS };

/** iOS marks an invalid position with a negative accuracy, and Android an unknown accuracy with 0. */
export function convertLocation({ coords: { latitude, longitude, accuracy }, timestamp }) {
  return { lat: latitude, lng: longitude, accuracyM: accuracy > 0 ? accuracy : null, timestamp };
}

export const deviceLocation = {
  async getPermission() {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      status: foreground.status,
      isBackgroundAllowed: background.granted,
      isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isServiceEnabled,
    };
  },

  requestForegroundPermission: () => Location.requestForegroundPermissionsAsync(),
  requestBackgroundPermission: () => Location.requestBackgroundPermissionsAsync(),

  getCurrentReading: async () =>
    convertLocation(await Location.getCurrentPositionAsync({ accuracy: UPDATE_OPTIONS.accuracy })),

  async watchReadings(onReading) {
    const subscription = await Location.watchPositionAsync(UPDATE_OPTIONS, (location) =>
      onReading(convertLocation(location)),
    );
    return () => subscription.remove();
  },

  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...UPDATE_OPTIONS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    }),

  async stopBackgroundUpdates() {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME))
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
  },
};
