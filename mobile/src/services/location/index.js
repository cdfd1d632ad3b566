import Constants from 'expo-constants';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { handleBackgroundReadings } from '../../tasks/location/locationTask.js';
import { watchRevocations } from '../../tasks/location/watchRevocations.js';
import { convertLocation, deviceLocation, LOCATION_TASK_NAME } from './deviceLocation.js';
import NativeMapView from './NativeMapView.js';

export function createLocationServices() {
  // Android crashes when a map mounts without an API key.
  const canShowMap = Platform.OS !== 'android' || Constants.expoConfig.extra.hasAndroidMapsKey;
  return { location: deviceLocation, MapView: canShowMap ? NativeMapView : null };
}

export function registerLocationTask(runtime) {
  // An error, such as a lost signal or a revoked permission, has no locations. The handler checks the permission.
  defineTask(LOCATION_TASK_NAME, ({ data }) =>
    handleBackgroundReadings(runtime, data?.locations?.map(convertLocation) ?? []).catch(
      runtime.services.crashReporter.reportError,
    ),
  );
  watchRevocations(runtime);
}
