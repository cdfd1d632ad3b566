import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { LIMITS } from '@porchlight/common/limits';
import { createIsolatedBackend, matchRejection } from '../support/emulators.js';

const createJpegBase64 = (sizeBytes) => Buffer.alloc(sizeBytes, Buffer.from([0xff, 0xd8, 0xff])).toString('base64');
const JPEG_BASE64 = createJpegBase64(LIMITS.avatarSizeBytes);

async function createProfileFixture() {
  const backend = createIsolatedBackend();
  const [parent, coach, outsider] = await Promise.all(
    ['Parent', 'Coach', 'Outsider'].map((name) => backend.createUser(name)),
  );
  const homeSpaceId = await backend.createSpace(parent);
  const teamSpaceId = await backend.createSpace(coach, { type: 'team', members: { guest: parent } });
  return {
    backend,
    parent,
    coach,
    outsider,
    homeSpaceId,
    teamSpaceId,
    getParentMemberships: () =>
      Promise.all(
        [homeSpaceId, teamSpaceId].map((spaceId) =>
          backend.getDocument(`spaces/${spaceId}/memberships/${parent.userId}`),
        ),
      ),
    setAvatar: (caller, { userId }, jpegBase64 = JPEG_BASE64) =>
      backend.callAs(caller.userId, 'setAvatar', { userId, jpegBase64 }),
    getAvatar: async (caller, { userId }) => (await backend.callAs(caller.userId, 'getAvatar', { userId })).jpegBase64,
  };
}

test('copies the newest displayName to every membership when an older event arrives last', async () => {
  const { backend, parent, getParentMemberships } = await createProfileFixture();
  const userRef = backend.firestore.doc(`users/${parent.userId}`);
  const before = await userRef.get();
  await userRef.update({ displayName: 'Older name' });
  const after = await userRef.get();
  await userRef.update({ displayName: 'Newest name' });
  await backend.functions.propagateDisplayName.run({ data: { before, after }, params: { userId: parent.userId } });
  assert.deepEqual(
    (await getParentMemberships()).map(({ displayName }) => displayName),
    ['Newest name', 'Newest name'],
  );
});

test('stores neither the address nor another spaceId in a membership', async () => {
  const { parent, homeSpaceId, getParentMemberships, setAvatar } = await createProfileFixture();
  await setAvatar(parent, parent);
  const [, teamMembership] = await getParentMemberships();
  assert.doesNotMatch(JSON.stringify(teamMembership), new RegExp(`@|${homeSpaceId}`));
});

test('returns a photo only while the caller shares a space with its owner', async () => {
  const { backend, parent, coach, outsider, teamSpaceId, setAvatar, getAvatar } = await createProfileFixture();
  await setAvatar(parent, parent);
  assert.equal(await getAvatar(coach, parent), JPEG_BASE64);
  await assert.rejects(getAvatar(outsider, parent), matchRejection('not-a-member'));
  await backend.callAs(parent.userId, 'removeMember', { spaceId: teamSpaceId, userId: parent.userId });
  await assert.rejects(getAvatar(coach, parent), matchRejection('not-a-member'));
});

test('sets and clears avatarUrl in every membership', async () => {
  const { parent, getParentMemberships, setAvatar, getAvatar } = await createProfileFixture();
  await setAvatar(parent, parent);
  for (const { avatarUrl } of await getParentMemberships()) assert.match(avatarUrl, /^avatar:/);
  await setAvatar(parent, parent, null);
  for (const { avatarUrl } of await getParentMemberships()) assert.equal(avatarUrl, null);
  assert.equal(await getAvatar(parent, parent), null);
});

test('rejects a photo that is too large or is not a JPEG', async () => {
  const { parent, setAvatar } = await createProfileFixture();
  await assert.rejects(
    setAvatar(parent, parent, createJpegBase64(LIMITS.avatarSizeBytes + 1)),
    matchRejection('avatar-too-large'),
  );
  await assert.rejects(setAvatar(parent, parent, btoa('<svg/>')), matchRejection('invalid-argument'));
});

test('lets the space owner set the photo of a child profile, and of no other member', async () => {
  const { backend, parent, coach, homeSpaceId, setAvatar, getAvatar } = await createProfileFixture();
  const child = await backend.callAs(parent.userId, 'createChildProfile', {
    spaceId: homeSpaceId,
    userId: randomUUID(),
    displayName: 'Leo',
  });
  await setAvatar(parent, child);
  assert.equal(await getAvatar(child, child), JPEG_BASE64);
  for (const [caller, target] of [
    [coach, parent],
    [coach, child],
    [child, child],
  ]) {
    await assert.rejects(setAvatar(caller, target), matchRejection('role-not-permitted'));
  }
});
