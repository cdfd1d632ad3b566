import { act, render } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import MapView, { Circle, Marker } from 'react-native-maps';
import { AppearanceContext } from '../../context/contexts.js';
import { handleBackgroundReadings } from '../../tasks/location/locationTask.js';
import { PALETTES } from '../../theme/index.js';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapsKey: true } } }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('../../tasks/location/locationTask.js', () => ({ handleBackgroundReadings: jest.fn(async () => {}) }));
jest.mock('../../tasks/location/watchRevocations.js', () => ({ watchRevocations: jest.fn() }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ children }) => children),
  Circle: jest.fn(() => null),
  Marker: jest.fn(() => null),
}));

const NATIVE_LOCATION = { coords: { latitude: 60, longitude: 10, accuracy: 12, speed: 3 }, timestamp: 5000 };
const READING = { lat: 60, lng: 10, accuracyM: 12, timestamp: 5000 };

const nativeModule = {
  addListener: jest.fn(() => ({ remove: jest.fn() })),
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ granted: false }),
  hasServicesEnabledAsync: async () => true,
  hasStartedLocationUpdatesAsync: jest.fn(),
  removeWatchAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
  watchPositionImplAsync: jest.fn(),
};

// Only the native module is replaced, so the calls pass through the JavaScript of expo-location.
jest.spyOn(require('expo-modules-core'), 'requireNativeModule').mockReturnValue(nativeModule);
jest.doMock('expo', () => ({ isRunningInExpoGo: () => false, createPermissionHook: jest.fn() }));
const { createLocationServices, registerLocationTask } = require('./index.js');
const { location, MapView: NativeMapView } = createLocationServices();

test('reports an approximate, foreground-only grant', async () => {
  const details = { [Platform.OS]: { accuracy: Platform.select({ ios: 'reduced', android: 'coarse' }) } };
  nativeModule.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted', ...details });
  expect(await location.getPermission()).toEqual({
    status: 'granted',
    isBackgroundAllowed: false,
    isPrecise: false,
    isServiceEnabled: true,
  });
});

test('starts the defined task without a distance filter or pauses, and passes on its readings', async () => {
  const runtime = { services: { crashReporter: {} } };
  registerLocationTask(runtime);
  const [taskName, runTask] = defineTask.mock.lastCall;
  await location.startBackgroundUpdates({ title: 'Title', body: 'Body' });
  expect(nativeModule.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
    taskName,
    {
      accuracy: 4,
      distanceInterval: 0,
      timeInterval: 15_000,
      pausesUpdatesAutomatically: false,
      foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
    },
  ]);
  await runTask({ data: { locations: [NATIVE_LOCATION] }, error: null });
  await runTask({ data: null, error: { code: 1 } });
  expect(handleBackgroundReadings.mock.calls).toEqual([
    [runtime, [READING]],
    [runtime, []],
  ]);
});

test('stops background updates only if they have started', async () => {
  nativeModule.hasStartedLocationUpdatesAsync.mockResolvedValueOnce(false).mockResolvedValueOnce(true);
  await location.stopBackgroundUpdates();
  expect(nativeModule.stopLocationUpdatesAsync).not.toHaveBeenCalled();
  await location.stopBackgroundUpdates();
  expect(nativeModule.stopLocationUpdatesAsync).toHaveBeenCalledTimes(1);
});

test('delivers foreground readings until the watch is stopped', async () => {
  const onReading = jest.fn();
  const stopWatching = await location.watchReadings(onReading);
  const [watchId] = nativeModule.watchPositionImplAsync.mock.lastCall;
  nativeModule.addListener.mock.lastCall[1]({ watchId, location: NATIVE_LOCATION });
  stopWatching();
  expect(onReading.mock.calls).toEqual([[READING]]);
  expect(nativeModule.removeWatchAsync).toHaveBeenCalledWith(watchId);
});

test('offers no map on Android without a maps key', () => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  expect(createLocationServices().MapView).toBe(Platform.OS === 'android' ? null : NativeMapView);
});

test('translates the camera, shapes and presses of the map', () => {
  const [onPressPosition, onSpanChange, onPress, animateToRegion] = [jest.fn(), jest.fn(), jest.fn(), jest.fn()];
  const [position, coordinate] = [
    { lat: 60, lng: 10 },
    { latitude: 60, longitude: 10 },
  ];
  render(
    <AppearanceContext value={{ palette: PALETTES.dark }}>
      <NativeMapView
        camera={{ ...position, spanM: 111_195 }}
        circles={[{ id: 'zone', ...position, radiusM: 100 }]}
        markers={[{ id: 'member', ...position, label: 'Zoe', onPress }]}
        onSpanChange={onSpanChange}
        onPressPosition={onPressPosition}
      />
    </AppearanceContext>,
  );
  const [mapProps] = MapView.mock.lastCall;
  mapProps.ref.current = { animateToRegion };
  act(mapProps.onMapReady);
  mapProps.onPress({ nativeEvent: { coordinate } });
  expect(animateToRegion.mock.lastCall[0]).toEqual({
    ...coordinate,
    latitudeDelta: expect.closeTo(1),
    longitudeDelta: expect.closeTo(2),
  });
  expect(Circle.mock.lastCall[0]).toMatchObject({ center: coordinate, radius: 100 });
  expect(Marker.mock.lastCall[0]).toMatchObject({ coordinate, accessibilityLabel: 'Zoe', onPress });
  expect(onPressPosition).toHaveBeenCalledWith(position);
  mapProps.onRegionChangeComplete({ ...coordinate, latitudeDelta: 2, longitudeDelta: 5 }, { isGesture: true });
  expect(onSpanChange).toHaveBeenCalledWith(expect.closeTo(222_390, 0));
});
