import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createStore } from 'zustand/vanilla';
import { createMemoryStorage } from '../sync/testing/createMemoryStorage.js';
import { createAvatarCache, getAvatarKey } from './createAvatarCache.js';
import { AppError } from './errors.js';

const MEMBER = { spaceId: 'home', userId: 'ana', avatarUrl: 'avatar:1' };

const createUserView = (spaceIds) => ({ '_user/users': { documents: [{ spaceIds }] } });
const createMembershipView = (members) => ({
  'home/memberships': { isSynced: true, documentsById: new Map(members.map((member) => [member.userId, member])) },
});

function createCacheFixture({ asyncStorage = createMemoryStorage(), connectionStatus = 'online', views } = {}) {
  const fetchAvatar = mock.fn(async () => '/9j/');
  const session = {
    userId: 'bo',
    services: { asyncStorage, crashReporter: { reportError: assert.ifError } },
    sync: { reportStorageError: assert.ifError },
    documentStore: createStore(() => ({ ...createUserView(['home']), ...views })),
    syncStatusStore: createStore(() => ({ connectionStatus })),
  };
  const cache = createAvatarCache(session, fetchAvatar);
  async function loadJpeg() {
    await Promise.all([cache.loadAvatar(MEMBER), cache.loadAvatar(MEMBER)]);
    await cache.loadStoredKeys();
    return cache.jpegStore.getState()[getAvatarKey(MEMBER)];
  }
  return { asyncStorage, fetchAvatar, cache, loadJpeg };
}

test('downloads a photo once for concurrent loads, and reads it offline after a restart', async () => {
  const { asyncStorage, fetchAvatar, loadJpeg } = createCacheFixture();
  assert.equal(await loadJpeg(), '/9j/');
  assert.equal(fetchAvatar.mock.callCount(), 1);
  assert.equal(await createCacheFixture({ asyncStorage, connectionStatus: 'offline' }).loadJpeg(), '/9j/');
});

test('downloads a photo again after a network error', async () => {
  const { fetchAvatar, loadJpeg } = createCacheFixture();
  fetchAvatar.mock.mockImplementationOnce(() => Promise.reject(new AppError('network')));
  assert.deepEqual([await loadJpeg(), await loadJpeg()], [undefined, '/9j/']);
});

for (const [condition, views, expectedRowCount] of [
  ['the membership is unchanged', createMembershipView([MEMBER]), 1],
  ['the photo is replaced', createMembershipView([{ ...MEMBER, avatarUrl: 'avatar:2' }]), 0],
  ['the member is removed', createMembershipView([]), 0],
  ['the user loses the space', createUserView([]), 0],
]) {
  test(`keeps ${expectedRowCount} stored photos when ${condition}`, async () => {
    const { asyncStorage, loadJpeg } = createCacheFixture();
    await loadJpeg();
    await createCacheFixture({ asyncStorage, views }).cache.loadStoredKeys();
    assert.equal(asyncStorage.rows.size, expectedRowCount);
  });
}

test('stores nothing when a download ends after eraseAvatars', async () => {
  const { asyncStorage, cache, loadJpeg } = createCacheFixture();
  await Promise.all([loadJpeg(), cache.eraseAvatars()]);
  assert.equal(asyncStorage.rows.size, 0);
});
