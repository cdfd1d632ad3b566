import './mockNativeModules.js';
import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { SCREEN_CASES } from '../support/screenCases.js';
import { bootApp, renderScreen, WAIT_OPTIONS } from './bootApp.js';

beforeAll(() => {
  Constants.expoConfig.extra.hasAndroidMapsKey = false;
  return bootApp();
});

test('shows the lists, and mounts no map on Android, when hasAndroidMapsKey=false', async () => {
  const consoleError = jest.spyOn(console, 'error');
  await renderScreen(SCREEN_CASES.find(({ route }) => route === 'Map'));
  await screen.findByText(/^At School/, {}, WAIT_OPTIONS);
  for (const text of ['Share my location', /^Last seen/, 'Not sharing', 'Riverside pitch'])
    expect(screen.queryAllByText(text)).not.toHaveLength(0);

  expect(screen.queryAllByRole('button', { name: 'Edit School' })).toHaveLength(1);
  expect(screen.UNSAFE_queryAllByType(MapView)).toHaveLength(Platform.OS === 'android' ? 0 : 1);
  expect(consoleError).not.toHaveBeenCalled();
});
