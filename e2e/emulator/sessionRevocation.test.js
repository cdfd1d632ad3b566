import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { revokeSessions } from '@porchlight/backend/src/accounts/sessions.js';
import {
  createUserWithEmailAndPassword,
  EmailAuthProvider,
  linkWithCredential,
  signInWithCustomToken,
} from 'firebase/auth';
import { LOOPBACK_HOST, PROJECT_ID } from '../../dev/project.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { fetchCodeMail } from '../support/emailCodes.js';
import { createClient, getEmulators, matchRejection } from '../support/emulators.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = createBackendDriver();
const FULL_ACCESS = [200, 200, 'accepted'];
const NO_ACCESS = [403, 403, 'session-expired'];

// Both resolve to `{ token, claims }`.
const signInByPassword = async (user) => (await createClient(user)).auth.currentUser.getIdTokenResult();
const signInByToken = async ({ customToken }) =>
  (await signInWithCustomToken((await createClient()).auth, customToken)).user.getIdTokenResult();

const callWithToken = ({ claims }, functionName, args) =>
  backend.callAs(claims.sub, functionName, args, { token: claims });

/** Resolves to the HTTP status of reading the user and the space under the rules, and the outcome of a callable. */
function getAccess(idToken, spaceId) {
  const userId = idToken.claims.sub;
  const baseUrl = `http://${LOOPBACK_HOST}:${getEmulators().firestore.port}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const fetchStatus = async (path) =>
    (await fetch(`${baseUrl}/${path}`, { headers: { Authorization: `Bearer ${idToken.token}` } })).status;
  return Promise.all([
    fetchStatus(`users/${userId}`),
    fetchStatus(`spaces/${spaceId}`),
    callWithToken(idToken, 'getAvatar', { userId }).then(
      () => 'accepted',
      (error) => error.details.errorCode,
    ),
  ]);
}

async function proveAddress(email, { callerId = null, ...args } = {}) {
  await backend.callAs(callerId, 'requestEmailCode', { email, purpose: 'signIn' });
  return backend.callAs(callerId, 'redeemEmailCode', { email, code: (await fetchCodeMail(email)).code, ...args });
}

async function createAccountFixture(options) {
  const user = await backend.createUser('Adult', options);
  return { user, spaceId: await backend.createSpace(user), earlierToken: await signInByPassword(user) };
}

async function createChildProfileFixture() {
  const owner = await backend.createUser('Owner');
  const key = { spaceId: await backend.createSpace(owner), userId: randomUUID() };
  await backend.callAs(owner.userId, 'createChildProfile', { ...key, displayName: 'Child' });
  async function redeemNewCode() {
    const { code } = await backend.callAs(owner.userId, 'createPairingCode', key);
    return backend.callAs(null, 'redeemPairingCode', { code });
  }
  return { owner, key, redeemNewCode };
}

test('revokes the password and sessions of an unverified address when a signed-out user proves it', async () => {
  const { user, spaceId, earlierToken } = await createAccountFixture();
  assert.deepEqual(await getAccess(earlierToken, spaceId), FULL_ACCESS);
  const result = await proveAddress(user.email);
  assert.equal(result.needsNewPassword, true);
  assert.deepEqual(await getAccess(await signInByToken(result), spaceId), FULL_ACCESS);
  assert.deepEqual(await getAccess(earlierToken, spaceId), NO_ACCESS);
  await assert.rejects(signInByPassword(user), { code: 'auth/wrong-password' });
});

test('revokes the session of an unverified account that has no user document yet', async () => {
  const email = `${randomUUID()}@porchlight.test`;
  const { user } = await createUserWithEmailAndPassword((await createClient()).auth, email, 'a long password');
  const earlierToken = await user.getIdTokenResult();
  const idToken = await signInByToken(await proveAddress(email));
  await assert.rejects(
    callWithToken(earlierToken, 'createProfile', { displayName: 'Other' }),
    matchRejection('session-expired'),
  );
  await callWithToken(idToken, 'createProfile', { displayName: 'Adult' });
  const spaceId = await backend.createSpace({ userId: user.uid });
  assert.deepEqual(await getAccess(idToken, spaceId), FULL_ACCESS);
  assert.deepEqual(await getAccess(earlierToken, spaceId), NO_ACCESS);
});

for (const [condition, emailVerified] of [
  ['a signed-in user verifies their address', false],
  ['a verified address signs in by code', true],
]) {
  test(`keeps the password and sessions when ${condition}`, async () => {
    const { user, spaceId, earlierToken } = await createAccountFixture({ emailVerified });
    const { needsNewPassword } = await proveAddress(user.email, { callerId: emailVerified ? null : user.userId });
    assert.equal(needsNewPassword, false);
    assert.deepEqual(await getAccess(earlierToken, spaceId), FULL_ACCESS);
    assert.equal((await signInByPassword(user)).claims.email_verified, true);
  });
}

test('replaces the password and revokes earlier sessions when newPassword is given', async () => {
  const { user, spaceId, earlierToken } = await createAccountFixture({ emailVerified: true });
  await proveAddress(user.email, { newPassword: 'a new password' });
  assert.deepEqual(await getAccess(earlierToken, spaceId), NO_ACCESS);
  assert.deepEqual(
    await getAccess(await signInByPassword({ ...user, password: 'a new password' }), spaceId),
    FULL_ACCESS,
  );
});

test('changePassword revokes earlier sessions at once and keeps the ID token of the caller valid', async () => {
  const { user, spaceId, earlierToken } = await createAccountFixture();
  await waitUntil(() => Math.floor(Date.now() / 1000) > earlierToken.claims.auth_time);
  const callerToken = await signInByPassword(user);
  const result = await callWithToken(callerToken, 'changePassword', { newPassword: 'a new password' });
  assert.deepEqual(await getAccess(earlierToken, spaceId), NO_ACCESS);
  await assert.rejects(
    callWithToken(earlierToken, 'changePassword', { newPassword: 'another password' }),
    matchRejection('session-expired'),
  );
  await assert.rejects(signInByPassword(user), { code: 'auth/wrong-password' });
  const newTokens = [await signInByToken(result), await signInByPassword({ ...user, password: 'a new password' })];
  for (const idToken of [callerToken, ...newTokens]) assert.deepEqual(await getAccess(idToken, spaceId), FULL_ACCESS);
});

test('changePassword rejects a sign-in older than 5 minutes, and a child profile', async () => {
  const { user, spaceId, earlierToken } = await createAccountFixture();
  const args = { newPassword: 'a new password' };
  await assert.rejects(
    backend.callAs(user.userId, 'changePassword', args, { token: { auth_time: earlierToken.claims.auth_time - 301 } }),
    matchRejection('recent-sign-in-required'),
  );
  assert.deepEqual(await getAccess(await signInByPassword(user), spaceId), FULL_ACCESS);

  const { key } = await createChildProfileFixture();
  await assert.rejects(backend.callAs(key.userId, 'changePassword', args), matchRejection('child-profile-restricted'));
});

test('revokeSessions never lowers tokensValidAfter', async () => {
  const { user, spaceId, earlierToken } = await createAccountFixture();
  await revokeSessions(backend, user.userId);
  await revokeSessions(backend, user.userId, earlierToken.claims.auth_time * 1000);
  assert.deepEqual(await getAccess(earlierToken, spaceId), NO_ACCESS);
});

test('signOutChildDevices removes a password that a paired device has linked to the profile', async () => {
  const { owner, key, redeemNewCode } = await createChildProfileFixture();
  const { user } = await signInWithCustomToken((await createClient()).auth, (await redeemNewCode()).customToken);
  const credentials = { email: `${randomUUID()}@porchlight.test`, password: 'a long password' };
  await linkWithCredential(user, EmailAuthProvider.credential(credentials.email, credentials.password));
  assert.equal((await signInByPassword(credentials)).claims.sub, key.userId);

  await backend.callAs(owner.userId, 'signOutChildDevices', key);
  await assert.rejects(signInByPassword(credentials), { code: 'auth/user-not-found' });
  assert.deepEqual(await getAccess(await signInByToken(await redeemNewCode()), key.spaceId), FULL_ACCESS);
});

test('refuses the ID token of a child profile after signOutChildDevices, and accepts a new pairing', async () => {
  const { owner, key, redeemNewCode } = await createChildProfileFixture();
  const { spaceId } = key;
  const pairDevice = async () => signInByToken(await redeemNewCode());

  const earlierToken = await pairDevice();
  assert.deepEqual(await getAccess(earlierToken, spaceId), FULL_ACCESS);
  await backend.callAs(owner.userId, 'signOutChildDevices', key);
  const idToken = await pairDevice();
  assert.deepEqual(await getAccess(earlierToken, spaceId), NO_ACCESS);
  await assert.rejects(callWithToken(earlierToken, 'removeMember', key), matchRejection('session-expired'));
  assert.deepEqual(await getAccess(idToken, spaceId), FULL_ACCESS);

  await backend.callAs(owner.userId, 'removeMember', key);
  assert.deepEqual(await getAccess(idToken, spaceId), [404, 403, 'session-expired']);
  await assert.rejects(
    callWithToken(idToken, 'createProfile', { displayName: 'Child' }),
    matchRejection('session-expired'),
  );
});
