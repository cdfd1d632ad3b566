import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listItemDefinition } from '@porchlight/common/collections';
import { signInWithPassword, signOutUser } from '@porchlight/mobile/src/api/authentication.js';
import { createPersistedStore } from '@porchlight/mobile/src/store/createPersistedStore.js';
import { createSessionManager } from '@porchlight/mobile/src/store/createSessionManager.js';
import { buildCreateEdit, enqueueEdits } from '@porchlight/mobile/src/store/documents.js';
import { createScopedStorage } from '@porchlight/mobile/src/sync/createScopedStorage.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { createSessionServices, waitForSync } from '../support/openSession.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = createBackendDriver();

async function startManager({ sessionTasks = [], ...serviceOverrides } = {}) {
  const services = { ...(await createSessionServices()), ...serviceOverrides };
  const appStore = createPersistedStore(
    {},
    { name: 'app', storage: createScopedStorage(services.asyncStorage, 'app/') },
  );
  const manager = createSessionManager({ services, appStore, sessionTasks });
  await manager.start();

  async function signIn(user) {
    await manager.runAuthentication((firebase) => signInWithPassword(firebase, user));
    const session = await manager.waitForSession();
    await waitForSync(session);
    return session;
  }

  return { manager, appStore, signIn, getStoredKeys: () => [...services.asyncStorage.rows.keys()] };
}

test('keeps the queue of an expired token and sends it only when the same user signs in again', async () => {
  const [firstUser, secondUser] = await Promise.all([backend.createUser('First'), backend.createUser('Second')]);
  const spaceId = await backend.createSpace(firstUser, { members: { adult: secondUser } });
  const getAuthorIds = async () =>
    (await backend.getDocuments(`spaces/${spaceId}/listItems`)).map(({ createdBy }) => createdBy);
  const membershipRef = backend.firestore.doc(`spaces/${spaceId}/memberships/${firstUser.userId}`);
  const { manager, signIn, getStoredKeys } = await startManager();

  const session = await signIn(firstUser);
  await membershipRef.update({ tokensValidAfter: Number.MAX_SAFE_INTEGER });
  await enqueueEdits(session, [
    buildCreateEdit(listItemDefinition, { spaceId, id: 'eggs' }, { listId: 'shopping', position: 0, text: 'Eggs' }),
  ]);
  await waitUntil(async () => (await manager.waitForSession()) === null);
  assert.deepEqual(
    getStoredKeys().filter((key) => key.includes('/cache/')),
    [],
  );

  await signIn(secondUser);
  await manager.signOut();
  assert.deepEqual(await getAuthorIds(), []);

  await membershipRef.update({ tokensValidAfter: 0 });
  await signIn(firstUser);
  assert.deepEqual(await getAuthorIds(), [firstUser.userId]);
  await manager.signOut();
  assert.deepEqual(getStoredKeys(), ['app/app']);
});

test('erases the unsent edits and files of an expired session only once its account is deleted', async (context) => {
  const user = await backend.createUser('User');
  const eraseUnsentData = context.mock.fn();
  const { manager, appStore, signIn, getStoredKeys } = await startManager({ sessionTasks: [{ eraseUnsentData }] });
  const session = await signIn(user);
  await session.deviceStore.setState({ draft: 'Unsent' });
  eraseUnsentData.mock.resetCalls();
  await signOutUser(session.firebase);
  await manager.retrySession();
  assert.ok(getStoredKeys().includes(`porchlight/users/${user.userId}/device`));
  assert.equal(eraseUnsentData.mock.callCount(), 0);
  assert.equal(appStore.getState().signOutReason, 'sessionEnded');

  await backend.callAs(user.userId, 'requestAccountDeletion');
  await manager.retrySession();
  assert.deepEqual(getStoredKeys(), ['app/app']);
  assert.ok(eraseUnsentData.mock.callCount() > 0);
  assert.equal(appStore.getState().signOutReason, 'accountDeleted');

  await signIn(await backend.createUser('Other'));
  await manager.signOut();
  assert.equal(appStore.getState().signOutReason, null);
});

test('opens the session and reports the error when a session task throws', async () => {
  const errors = [];
  const { manager, signIn } = await startManager({
    sessionTasks: [{ start: () => assert.fail('Task failed') }],
    crashReporter: { reportError: ({ message }) => errors.push(message) },
  });
  await signIn(await backend.createUser('User'));
  assert.deepEqual([manager.sessionStore.getState().status, errors], ['signedIn', ['Task failed']]);
  await manager.signOut();
});
