// Boots the production entry point under the iOS and Android presets, with only Firebase's requests replaced.
import { readFileSync } from 'node:fs';
import { act, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { Linking } from 'react-native';
import { getScreenPath } from '../support/screenCases.js';
import { createSnapshotTransport } from './createSnapshotTransport.js';

const seed = JSON.parse(readFileSync(process.env.PORCHLIGHT_SEED_PATH, 'utf8'));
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

export const WAIT_OPTIONS = { timeout: 5000, interval: 250 };

export async function bootApp() {
  jest.useFakeTimers();
  require('../../mobile/index.js');
  await advanceTime();
}

export async function renderScreen(screenCase) {
  await signInAs(seed.users[screenCase.user]);
  Linking.getInitialURL.mockResolvedValue(`porchlight://${getScreenPath(screenCase, seed.ids)}`);
  const [[App]] = registerRootComponent.mock.calls;
  render(<App />);
}
