import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createEmailCode } from '@porchlight/backend/src/accounts/emailCodes.js';
import { revokeSessions } from '@porchlight/backend/src/accounts/sessions.js';
import { DAY_MS } from '@porchlight/common/limits';
import { doc, getDocFromServer, terminate } from 'firebase/firestore';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { runCleanupAfter } from '../support/createPrivacyFixture.js';
import { createClient, createIsolatedBackend, matchRejection } from '../support/emulators.js';

/** `members` join in the order of `roles`. */
async function createSpaceFixture(roles) {
  const backend = createIsolatedBackend();
  const [owner, ...members] = await Promise.all(['owner', ...roles].map((role) => backend.createUser(role)));
  const spaceId = await backend.createSpace(owner);
  const callAsOwner = (name, args) => backend.callAs(owner.userId, name, { spaceId, ...args });
  for (const [index, role] of roles.entries()) {
    backend.advanceTime(1);
    const { code } = await callAsOwner('createInvite', { role });
    await backend.callAs(members[index].userId, 'redeemInvite', { code });
  }
  return {
    ...{ backend, owner, members, spaceId, callAsOwner },
    getSpace: () => backend.getDocument(`spaces/${spaceId}`),
    deleteAccount: ({ userId }) => backend.callAs(userId, 'requestAccountDeletion'),
    getNotificationTypes: async ({ userId }) =>
      (await backend.getDocuments(`users/${userId}/notifications`)).map(({ type }) => type),
  };
}

test('the rules refuse an unexpired ID token as soon as deletion is requested', async () => {
  const backend = createBackendDriver();
  const [owner, adult] = await Promise.all([backend.createUser('Owner'), backend.createUser('Adult')]);
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  const { firestore } = await createClient(adult);
  const paths = [`users/${adult.userId}`, `spaces/${spaceId}`, `spaces/${spaceId}/threads/general`];
  for (const path of paths) assert.ok((await getDocFromServer(doc(firestore, path))).exists());
  await backend.callAs(adult.userId, 'requestAccountDeletion');
  for (const path of paths) await assert.rejects(getDocFromServer(doc(firestore, path)), { code: 'permission-denied' });
  await terminate(firestore);
});

test('deletes an account that has no profile, unless its token is revoked', async () => {
  const backend = createIsolatedBackend();
  const { uid: userId } = await backend.auth.createUser({ email: 'new@example.com' });
  const isExpired = matchRejection('session-expired');
  await revokeSessions(backend.context, userId, backend.clock.now() + DAY_MS);
  await assert.rejects(backend.callAs(userId, 'requestAccountDeletion'), isExpired);

  backend.advanceTime(DAY_MS);
  await backend.callAs(userId, 'requestAccountDeletion');
  await assert.rejects(backend.auth.getUser(userId), { code: 'auth/user-not-found' });
  await assert.rejects(backend.createSpace({ userId }), isExpired);
  await runCleanupAfter(backend);
  assert.deepEqual(await backend.firestore.listCollections(), []);
});

test('getAccountStatus reveals a deletion only to a caller with the statusKey of the account', async () => {
  const backend = createIsolatedBackend();
  const { userId } = await backend.createUser('User');
  const statusKeys = [(await backend.getDocument(`users/${userId}`)).statusKey, randomUUID()];
  const fetchStatuses = () =>
    Promise.all(statusKeys.map((statusKey) => backend.callAs(null, 'getAccountStatus', { userId, statusKey })));
  assert.deepEqual(await fetchStatuses(), [{ isDeleted: false }, { isDeleted: true }]);
  await backend.callAs(userId, 'requestAccountDeletion');
  assert.deepEqual(await fetchStatuses(), [{ isDeleted: true }, { isDeleted: true }]);
  await runCleanupAfter(backend);
  assert.deepEqual(await fetchStatuses(), [{ isDeleted: true }, { isDeleted: true }]);
});

test('records the request, deletes the location and passes ownership to the adult who joined earliest', async () => {
  const fixture = await createSpaceFixture(['guest', 'child', 'adult', 'adult']);
  const { backend, owner, spaceId } = fixture;
  const successor = fixture.members[2];
  const pointPath = `spaces/${spaceId}/locationPoints/${owner.userId}`;
  await backend.firestore.doc(pointPath).set({ userId: owner.userId });
  await backend.createDocuments(owner, spaceId, 'rewards', [{ id: 'cinema', title: 'Cinema', cost: 1 }]);
  await fixture.deleteAccount(owner);
  assert.equal((await backend.getDocument(`users/${owner.userId}`)).deletionRequestedAt, backend.clock.now());
  assert.equal(await backend.getDocument(pointPath), undefined);
  const { ownerId, purgeAt } = await fixture.getSpace();
  assert.deepEqual([ownerId, purgeAt], [successor.userId, null]);
  assert.equal((await backend.getDocument(`spaces/${spaceId}/memberships/${ownerId}`)).role, 'owner');
  assert.equal((await backend.getDocument(`spaces/${spaceId}/rewards/cinema`)).createdBy, ownerId);
  assert.deepEqual(await fixture.getNotificationTypes(successor), ['ownershipInherited']);
});

test('schedules the space for deletion when its owner and its only adult request deletion concurrently', async () => {
  const { backend, owner, members, ...fixture } = await createSpaceFixture(['adult', 'guest']);
  await Promise.all([owner, members[0]].map(fixture.deleteAccount));
  const { ownerId, purgeAt } = await fixture.getSpace();
  assert.deepEqual([ownerId, purgeAt], [null, backend.clock.now() + 14 * DAY_MS]);
  await runCleanupAfter(backend);
  assert.deepEqual(await fixture.getNotificationTypes(members[1]), ['spaceDeletionScheduled']);
});

test('no sign-in, password reset or createProfile revives an account whose request was interrupted', async (testContext) => {
  const { backend, owner, deleteAccount } = await createSpaceFixture([]);
  const { userId, email } = owner;
  const isExpired = matchRejection('session-expired');
  testContext.mock.method(backend.auth, 'deleteUser', () => Promise.reject(new Error('Killed')), { times: 1 });
  await deleteAccount(owner);
  await revokeSessions(backend, userId);
  backend.advanceTime(5000);
  await backend.callAs(userId, 'createProfile', { displayName: 'Again' });
  await assert.rejects(backend.createSpace(owner), isExpired);

  await backend.functions.retryAccountClosure.run({ params: { userId } });
  await backend.callAs(null, 'redeemEmailCode', { email, code: await createEmailCode(backend, email) });
  await runCleanupAfter(backend);
  assert.notEqual((await backend.auth.getUserByEmail(email)).uid, userId);
  await assert.rejects(backend.callAs(userId, 'createProfile', { displayName: 'Again' }), isExpired);
});

test('only the owner deletes a space or cancels, and a child profile cannot delete itself', async () => {
  const { backend, members, spaceId, callAsOwner, deleteAccount } = await createSpaceFixture(['adult']);
  const isRejected = matchRejection('role-not-permitted');
  for (const name of ['requestSpaceDeletion', 'cancelSpaceDeletion']) {
    await assert.rejects(backend.callAs(members[0].userId, name, { spaceId }), isRejected);
  }
  const childProfile = { userId: randomUUID(), displayName: 'Leo' };
  await callAsOwner('createChildProfile', childProfile);
  await assert.rejects(deleteAccount(childProfile), isRejected);
});

test('a pending space notifies once and admits nobody, until the owner cancels', async () => {
  const { backend, members, spaceId, callAsOwner, getNotificationTypes } = await createSpaceFixture(['guest']);
  const invitee = await backend.createUser('Invitee');
  const { code } = await callAsOwner('createInvite', { role: 'adult' });
  const { purgeAt } = await callAsOwner('requestSpaceDeletion');
  backend.advanceTime(DAY_MS);
  assert.deepEqual(await callAsOwner('requestSpaceDeletion'), { purgeAt });
  const isPending = matchRejection('space-deletion-pending');
  await assert.rejects(backend.callAs(invitee.userId, 'redeemInvite', { code }), isPending);
  await assert.rejects(callAsOwner('createInvite', { role: 'adult' }), isPending);

  await callAsOwner('cancelSpaceDeletion');
  await backend.callAs(invitee.userId, 'redeemInvite', { code });
  await runCleanupAfter(backend, 15 * DAY_MS);
  assert.equal((await backend.getDocuments(`spaces/${spaceId}/memberships`)).length, 3);
  assert.deepEqual(await getNotificationTypes(members[0]), ['spaceDeletionCancelled', 'spaceDeletionScheduled']);
});

test('the trigger announces an interrupted space deletion, which cannot be cancelled at purgeAt', async (testContext) => {
  const { backend, members, spaceId, callAsOwner, getNotificationTypes } = await createSpaceFixture(['adult']);
  const spaceRef = backend.firestore.doc(`spaces/${spaceId}`);
  const before = await spaceRef.get();
  testContext.mock.method(backend.pushGateway, 'send', () => Promise.reject(new Error('Killed')), { times: 1 });
  await assert.rejects(callAsOwner('requestSpaceDeletion'), /Killed/);
  const event = { params: { spaceId }, data: { before, after: await spaceRef.get() } };
  await backend.functions.retrySpaceDeletionChange.run(event);
  assert.deepEqual(await getNotificationTypes(members[0]), ['spaceDeletionScheduled']);
  backend.advanceTime(14 * DAY_MS);
  await assert.rejects(callAsOwner('cancelSpaceDeletion'), matchRejection('space-deletion-final'));
});
