import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Query } from 'firebase-admin/firestore';
import { createIsolatedBackend, matchRejection } from '../support/emulators.js';

const ADULT_COLLECTIONS = ['countdowns', 'checklists', 'polls', 'threads'];
const OWNER_COLLECTIONS = ['rewards', 'safeZones'];

async function createSpaceFixture() {
  const backend = createIsolatedBackend();
  const [owner, adult, guest] = await Promise.all(['Owner', 'Adult', 'Guest'].map((name) => backend.createUser(name)));
  const spaceId = await backend.createSpace(owner, { members: { adult, guest } });
  const getReference = (collection) => backend.firestore.doc(`spaces/${spaceId}/${collection}/sample`);
  return {
    backend,
    owner,
    adult,
    guest,
    spaceId,
    callOnMember: (caller, functionName, { userId }, args) =>
      backend.callAs(caller.userId, functionName, { spaceId, userId, ...args }),
    getMembership: ({ userId }) => backend.getDocument(`spaces/${spaceId}/memberships/${userId}`),
    createSamples: ({ userId }, collections) =>
      Promise.all(collections.map((collection) => getReference(collection).set({ createdBy: userId }))),
    getCreatorIds: async (collections) =>
      new Set(
        (await backend.firestore.getAll(...collections.map(getReference))).map((snapshot) => snapshot.get('createdBy')),
      ),
  };
}

test('rejects every membership change from a member who is not the owner', async () => {
  const { adult, guest, callOnMember } = await createSpaceFixture();
  const isRejected = matchRejection('role-not-permitted');
  await assert.rejects(callOnMember(guest, 'updateMembership', guest, { canViewMap: true }), isRejected);
  await assert.rejects(callOnMember(adult, 'updateMembership', guest, { role: 'adult' }), isRejected);
  await assert.rejects(callOnMember(adult, 'removeMember', guest), isRejected);
  await assert.rejects(callOnMember(adult, 'transferSpaceOwnership', adult), isRejected);
});

test('rejects each change that would leave a space without exactly one adult owner', async () => {
  const { owner, adult, guest, callOnMember } = await createSpaceFixture();
  await assert.rejects(callOnMember(owner, 'removeMember', owner), matchRejection('ownership-transfer-required'));
  await assert.rejects(
    callOnMember(owner, 'updateMembership', owner, { role: 'adult' }),
    matchRejection('ownership-transfer-required'),
  );
  await assert.rejects(
    callOnMember(owner, 'updateMembership', adult, { role: 'owner' }),
    matchRejection('invalid-argument'),
  );
  await assert.rejects(callOnMember(owner, 'transferSpaceOwnership', guest), matchRejection('new-owner-not-adult'));
});

test('keeps canViewMap through a color change and clears it at a role change', async () => {
  const { owner, guest, callOnMember, getMembership } = await createSpaceFixture();
  async function applyChange(fields) {
    await callOnMember(owner, 'updateMembership', guest, fields);
    const { role, color, canViewMap } = await getMembership(guest);
    return [role, color, canViewMap];
  }
  assert.deepEqual(await applyChange({ canViewMap: true }), ['guest', 'blue', true]);
  assert.deepEqual(await applyChange({ color: 'teal' }), ['guest', 'teal', true]);
  assert.deepEqual(await applyChange({ role: 'adult' }), ['adult', 'teal', false]);
  assert.deepEqual(await applyChange({ role: 'guest' }), ['guest', 'teal', false]);
});

for (const [condition, changeMembership] of [
  ['is removed', ({ owner, adult, callOnMember }) => callOnMember(owner, 'removeMember', adult)],
  ['leaves', ({ adult, callOnMember }) => callOnMember(adult, 'removeMember', adult)],
  [
    'becomes a guest',
    ({ owner, adult, callOnMember }) => callOnMember(owner, 'updateMembership', adult, { role: 'guest' }),
  ],
]) {
  test(`reassigns add-ons and threads, but no event, to the owner when an adult ${condition}`, async () => {
    const fixture = await createSpaceFixture();
    const { backend, owner, adult, spaceId, getMembership, createSamples, getCreatorIds } = fixture;
    await createSamples(adult, [...ADULT_COLLECTIONS, 'events']);
    await changeMembership(fixture);
    assert.deepEqual(await getCreatorIds(ADULT_COLLECTIONS), new Set([owner.userId]));
    assert.deepEqual(await getCreatorIds(['events']), new Set([adult.userId]));
    const isMember = condition === 'becomes a guest';
    assert.equal(Boolean(await getMembership(adult)), isMember);
    assert.deepEqual((await backend.getDocument(`users/${adult.userId}`)).spaceIds, isMember ? [spaceId] : []);
  });
}

test('swaps the roles and reassigns only rewards and safe zones at an ownership transfer', async () => {
  const { backend, owner, adult, spaceId, callOnMember, getMembership, createSamples, getCreatorIds } =
    await createSpaceFixture();
  await createSamples(owner, [...ADULT_COLLECTIONS, ...OWNER_COLLECTIONS]);
  await callOnMember(owner, 'transferSpaceOwnership', adult);
  assert.equal((await backend.getDocument(`spaces/${spaceId}`)).ownerId, adult.userId);
  assert.deepEqual([(await getMembership(owner)).role, (await getMembership(adult)).role], ['adult', 'owner']);
  assert.deepEqual(await getCreatorIds(OWNER_COLLECTIONS), new Set([adult.userId]));
  assert.deepEqual(await getCreatorIds(ADULT_COLLECTIONS), new Set([owner.userId]));
});

test('removes the member when the clean-up fails, and completes it in retryAccessChange', async ({ mock }) => {
  const { backend, owner, adult, callOnMember, getMembership, createSamples, getCreatorIds } =
    await createSpaceFixture();
  await createSamples(adult, ADULT_COLLECTIONS);
  mock.method(Query.prototype, 'get', () => Promise.reject(new Error('Injected failure')));
  await callOnMember(owner, 'removeMember', adult);
  mock.restoreAll();
  assert.equal(await getMembership(adult), undefined);
  assert.deepEqual(await getCreatorIds(ADULT_COLLECTIONS), new Set([adult.userId]));

  const [{ id: changeId }] = await backend.getDocuments('accessChanges');
  await backend.functions.retryAccessChange.run({ params: { changeId } });
  await backend.functions.retryAccessChange.run({ params: { changeId } });
  assert.deepEqual(await getCreatorIds(ADULT_COLLECTIONS), new Set([owner.userId]));
  assert.deepEqual(await backend.getDocuments('accessChanges'), []);
});

test("deletes a removed member's notifications for that space only", async () => {
  const { backend, owner, adult, spaceId, callOnMember } = await createSpaceFixture();
  await backend.pushGateway.send(adult.userId, { id: 'removedSpace', spaceId });
  await backend.pushGateway.send(adult.userId, { id: 'otherSpace', spaceId: await backend.createSpace(adult) });
  await callOnMember(owner, 'removeMember', adult);
  assert.deepEqual(
    (await backend.getDocuments(`users/${adult.userId}/notifications`)).map(({ id }) => id),
    ['otherSpace'],
  );
});
