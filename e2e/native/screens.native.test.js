// Boots the production entry point under the iOS and Android presets, with only Firebase's requests replaced.
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { FEATURES } from '../../mobile/src/navigation/features/index.js';
import { getScreenPath, SCREEN_CASES } from '../support/screenCases.js';
import { createSnapshotTransport } from './createSnapshotTransport.js';

const seed = JSON.parse(execFileSync(process.execPath, [join(__dirname, 'printSeed.js')], { maxBuffer: Infinity }));
const mockTransport = createSnapshotTransport(seed.documentsByPath);
const mockAuth = { currentUser: null, authStateReady: async () => {} };
const mockAuthListeners = new Set();
const mockSendRequest = () => new Promise(() => {});

function mockListenToAuth(_auth, listener) {
  mockAuthListeners.add(listener);
  return () => mockAuthListeners.delete(listener);
}

jest.mock('../../mobile/src/api/createSyncTransport.js', () => ({ createSyncTransport: () => mockTransport }));
jest.mock('firebase/auth', () => ({
  ...jest.requireActual('firebase/auth'),
  initializeAuth: () => mockAuth,
  onAuthStateChanged: mockListenToAuth,
  onIdTokenChanged: mockListenToAuth,
}));
jest.mock('firebase/functions', () => ({ getFunctions: () => ({}), httpsCallable: () => mockSendRequest }));
jest.mock('firebase/firestore', () => ({
  ...jest.requireActual('firebase/firestore'),
  setDoc: async () => {},
  updateDoc: async () => {},
  runTransaction: async () => {},
  writeBatch: () => ({ update() {}, async commit() {} }),
}));

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(500));

async function signInAs(user) {
  mockAuth.currentUser = user
    ? { uid: user.userId, email: user.email, emailVerified: true, getIdToken: mockSendRequest }
    : null;
  mockAuthListeners.forEach((listener) => listener(mockAuth.currentUser));
  await advanceTime();
}

let App;
beforeAll(async () => {
  jest.useFakeTimers();
  require('../../mobile/index.js');
  [[App]] = registerRootComponent.mock.calls;
  await advanceTime();
});

test('has a screen case for every route', () => {
  const routeNames = FEATURES.flatMap(({ routes }) => routes.map(({ name }) => name));
  expect(new Set(SCREEN_CASES.map(({ route }) => route))).toEqual(new Set(routeNames));
});

test.each(SCREEN_CASES)('renders $route with data and no error for user=$user', async (screenCase) => {
  const consoleError = jest.spyOn(console, 'error').mockClear();
  await signInAs(seed.users[screenCase.user]);
  Linking.getInitialURL.mockResolvedValue(`porchlight://${getScreenPath(screenCase, seed.ids)}`);
  render(<App />);
  expect(await screen.findAllByText(screenCase.text, {}, { timeout: 5000, interval: 250 })).not.toHaveLength(0);
  expect(consoleError).not.toHaveBeenCalled();
});
