import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@porchlight/common/limits';
import { signInWithCustomToken } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import { createSyncTransport } from '../../mobile/src/api/createSyncTransport.js';
import { createClient, createIsolatedBackend, matchRejection } from '../support/emulators.js';

async function createChildFixture(backend = createIsolatedBackend()) {
  const [owner, adult] = await Promise.all(['Owner', 'Adult'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  const userId = randomUUID();
  const callAsOwner = (functionName, args) => backend.callAs(owner.userId, functionName, { spaceId, userId, ...args });
  await callAsOwner('createChildProfile', { displayName: 'Leo' });
  const createCode = async () => (await callAsOwner('createPairingCode')).code;
  const redeemCode = (code, options) => backend.callAs(null, 'redeemPairingCode', { code }, options);
  return { backend, adult, spaceId, userId, callAsOwner, createCode, redeemCode };
}

test('creates one membership with role=child when createChildProfile is repeated', async () => {
  const { backend, spaceId, callAsOwner } = await createChildFixture();
  await callAsOwner('createChildProfile', { displayName: 'Leo' });
  const profiles = (await backend.getDocuments(`spaces/${spaceId}/memberships`)).filter(
    ({ isChildProfile }) => isChildProfile,
  );
  assert.deepEqual(
    profiles.map(({ displayName, role }) => [displayName, role]),
    [['Leo', 'child']],
  );
});

test('keeps a child profile in its one space, with role=child', async () => {
  const { backend, adult, spaceId, userId, callAsOwner } = await createChildFixture();
  const otherSpaceId = await backend.createSpace(adult);
  const { code } = await backend.callAs(adult.userId, 'createInvite', { spaceId: otherSpaceId, role: 'child' });
  await assert.rejects(backend.callAs(userId, 'redeemInvite', { code }), matchRejection('child-profile-restricted'));
  await assert.rejects(backend.createSpace({ userId }), matchRejection('child-profile-restricted'));
  await assert.rejects(
    backend.callAs(userId, 'removeMember', { spaceId, userId }),
    matchRejection('role-not-permitted'),
  );
  await assert.rejects(callAsOwner('updateMembership', { role: 'adult' }), matchRejection('child-profile-role'));
  await assert.rejects(callAsOwner('transferSpaceOwnership'), matchRejection('new-owner-not-adult'));
  await assert.rejects(
    backend.callAs(adult.userId, 'createChildProfile', { spaceId: otherSpaceId, userId, displayName: 'Leo' }),
    matchRejection('invalid-argument'),
  );
});

test('pairs and signs out only a child profile, for the owner of its space', async () => {
  const { backend, adult, spaceId, userId, callAsOwner } = await createChildFixture();
  const otherSpaceId = await backend.createSpace(adult);
  const isRejected = matchRejection('role-not-permitted');
  for (const functionName of ['createPairingCode', 'signOutChildDevices']) {
    await assert.rejects(callAsOwner(functionName, { userId: adult.userId }), isRejected);
    await assert.rejects(backend.callAs(adult.userId, functionName, { spaceId, userId }), isRejected);
    await assert.rejects(backend.callAs(adult.userId, functionName, { spaceId: otherSpaceId, userId }), isRejected);
  }
});

test('lets only the owner rename a child profile, and no other member', async () => {
  const { backend, adult, spaceId, userId, callAsOwner } = await createChildFixture();
  const edit = { spaceId: null, collection: 'users', documentId: userId, operation: 'update' };
  const [result] = await backend.commitAs(userId, [{ ...edit, fields: { displayName: 'Dinosaur' } }]);
  assert.equal(result.errorCode, 'role-not-permitted');
  await callAsOwner('updateMembership', { displayName: 'Leon' });
  for (const path of [`users/${userId}`, `spaces/${spaceId}/memberships/${userId}`])
    assert.equal((await backend.getDocument(path)).displayName, 'Leon');
  await assert.rejects(
    callAsOwner('updateMembership', { userId: adult.userId, displayName: 'Leon' }),
    matchRejection('role-not-permitted'),
  );
});

test('rejects a pairing code that is replaced, used, signed out or 10 minutes old', async () => {
  const { backend, callAsOwner, createCode, redeemCode } = await createChildFixture();
  const assertInvalidCode = (code) => assert.rejects(redeemCode(code), matchRejection('pairing-code-invalid'));
  const [replacedCode, code] = [await createCode(), await createCode()];
  assert.doesNotMatch(JSON.stringify(await backend.getDocuments('pairingCodes')), new RegExp(code));
  await assertInvalidCode(replacedCode);
  backend.advanceTime(10 * MINUTE_MS);
  await assertInvalidCode(code);
  backend.advanceTime(-1);
  assert.ok((await redeemCode(code.toLowerCase())).customToken);
  await assertInvalidCode(code);

  const signedOutCode = await createCode();
  await callAsOwner('signOutChildDevices');
  await assertInvalidCode(signedOutCode);
});

test('rejects a valid pairing code from an IP address with 50 failed attempts', async () => {
  const { createCode, redeemCode } = await createChildFixture();
  const options = { ipAddress: randomUUID() };
  for (let index = 0; index < 50; index += 1)
    await assert.rejects(redeemCode('OOOOOO', options), matchRejection('pairing-code-invalid'));
  const code = await createCode();
  await assert.rejects(redeemCode(code, options), matchRejection('too-many-attempts'));
  assert.ok((await redeemCode(code)).customToken);
});

test('the rules let a child profile write its language but not its displayName', async () => {
  const { userId, createCode, redeemCode } = await createChildFixture(createBackendDriver());
  const client = await createClient();
  await signInWithCustomToken(client.auth, (await redeemCode(await createCode())).customToken);
  const mutation = {
    id: 'mutation',
    spaceId: null,
    collection: 'users',
    documentId: userId,
    operation: 'update',
    editedAt: Date.now(),
  };
  const writeFields = (fields) => createSyncTransport(client, userId).writeOwnDocument({ ...mutation, fields });
  assert.equal((await writeFields({ language: 'es' })).status, 'applied');
  assert.equal(await writeFields({ displayName: 'Dinosaur' }), null);
  await terminate(client.firestore);
});
