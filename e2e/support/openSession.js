import { randomUUID } from 'node:crypto';
import { createSyncTransport } from '@porchlight/mobile/src/api/createSyncTransport.js';
import { createSession } from '@porchlight/mobile/src/store/createSession.js';
import { selectSyncPhase } from '@porchlight/mobile/src/store/syncStatus.js';
import { getView, subscribeToSource } from '@porchlight/mobile/src/store/views.js';
import { createMemoryStorage } from '@porchlight/mobile/src/sync/testing/createMemoryStorage.js';
import { disableNetwork, enableNetwork, terminate } from 'firebase/firestore';
import { PROJECT_ID } from '../../dev/project.js';
import { createClient } from './emulators.js';
import { preventListenerRace } from './preventListenerRace.js';
import { waitUntil } from './waitUntil.js';

/** The services that the sync layer needs. Without a user, `firebase` is signed out. */
export async function createSessionServices(user) {
  return {
    asyncStorage: createMemoryStorage(),
    clock: { now: () => Date.now(), getMonotonicTime: () => performance.now() },
    createId: randomUUID,
    // An unhandled rejection fails the running test.
    crashReporter: { reportError: (error) => Promise.reject(error) },
    firebase: await createClient(user),
  };
}

/**
 * Opens the app's real session for `user` against the emulators, with in-memory storage and no session tasks.
 * To restart a device, close its session and pass its `services.asyncStorage`. Other options replace services.
 */
export async function openSession(user, { isOffline = false, ...serviceOverrides } = {}) {
  const services = { ...(await createSessionServices(user)), ...serviceOverrides };
  const session = await createSession({
    userId: user.userId,
    services,
    transport: preventListenerRace(createSyncTransport(services.firebase, user.userId), {
      isAnyListenerWaiting: () => session.syncStatusStore.getState().isCatchingUp,
    }),
    onSessionExpired: () => session.sync.stop(),
  });
  if (isOffline) await disconnectSession(session);
  return session;
}

/**
 * The emulator answers UNKNOWN to a commit that overlaps the end of a Listen stream. This sends commits that change
 * nothing until one succeeds, so that the test's next write does not overlap it.
 */
function waitUntilStreamClosed() {
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const request = { method: 'DELETE', headers: { Authorization: 'Bearer owner' } };
  return waitUntil(async () => (await fetch(`${documentsUrl}/missing/${randomUUID()}`, request)).ok);
}

/** Stops the session as a killed app does: its storage keeps what has been written so far. */
export async function killSession({ sync, firebase }) {
  sync.stop();
  await terminate(firebase.firestore);
  await waitUntilStreamClosed();
}

/** Fails the session's requests to Firestore and Cloud Functions until restoreConnection is called. */
export async function disconnectSession({ sync, firebase }) {
  // The Functions SDK has no disableNetwork; without an instance, each call fails before it is sent.
  firebase.connectedFunctions ??= firebase.functions;
  firebase.functions = null;
  sync.markOffline();
  await disableNetwork(firebase.firestore);
  await waitUntilStreamClosed();
}

export async function restoreConnection(session) {
  const { sync, firebase } = session;
  firebase.functions = firebase.connectedFunctions;
  await enableNetwork(firebase.firestore);
  await sync.reconnect();
  await waitForSync(session);
}

/** Resolves once the queue is empty and every listener has a server snapshot. */
export function waitForSync({ syncStatusStore }) {
  return waitUntil(() => selectSyncPhase(syncStatusStore.getState()) === 'synced');
}

/** Subscribes to a collection, and resolves to a function that returns its current view once it is loaded. */
export async function watchCollection(session, spaceId, definition) {
  const source = { spaceId, definition };
  subscribeToSource(session, source);
  await session.sync.loadSource(source);
  return () => getView(session, source);
}
