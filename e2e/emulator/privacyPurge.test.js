import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { PAGE_SIZE } from '@porchlight/backend/src/firestore/readPages.js';
import { getCollectionDefinition, parseDocument } from '@porchlight/common/collections';
import { DAY_MS, HOUR_MS } from '@porchlight/common/limits';
import { SPACE_CONTENT_DEFINITIONS } from '@porchlight/common/privacy';
import { WriteBatch } from 'firebase-admin/firestore';
import { createPrivacyFixture, runCleanupAfter } from '../support/createPrivacyFixture.js';
import { createIsolatedBackend, matchRejection } from '../support/emulators.js';
import { containsAnyText, findPathsContaining, scanDatabase } from '../support/scanDatabase.js';
import { sendMarkedMessage } from '../support/writeMarkedData.js';

/** A document of these collections outlives a user whom it names. */
const SHARED_COLLECTIONS = [
  ...['spaces', 'events', 'mealSlots', 'listItems', 'countdowns', 'checklists'],
  ...['polls', 'threads', 'chores', 'rewards', 'safeZones'],
];

const getCollectionName = (path) => path.split('/').at(-2);

/** Only the fields that held one of userTexts may differ, and only the user's own documents may be missing. */
function assertOtherDataUnchanged(previousDocuments, documents, userTexts) {
  for (const [path, previousDocument] of previousDocuments) {
    const collection = getCollectionName(path);
    const document = documents.get(path);
    // These expire during the purge delay.
    if (collection === 'rateLimits') continue;
    if (collection !== 'spaces' && !containsAnyText([path, previousDocument], userTexts)) {
      assert.deepEqual(document, previousDocument, path);
    } else if (SHARED_COLLECTIONS.includes(collection)) {
      assert.ok(parseDocument(getCollectionDefinition(collection), document), path);
      for (const [name, value] of Object.entries(previousDocument)) {
        const canDiffer = ['updatedAt', 'storageUsedBytes'].includes(name) || containsAnyText(value, userTexts);
        if (!canDiffer) assert.deepEqual(document[name], value, `${path} ${name}`);
      }
    }
  }
}

test('the purge leaves no marker, address or id of the user in any document, and changes no other data', async () => {
  const { backend, owner, user, spaceIds } = await createPrivacyFixture({ spaceCount: 2 });
  const userTexts = [user.marker, user.email, user.userId];
  await backend.callAs(user.userId, 'removeMember', { spaceId: spaceIds[1], userId: user.userId });
  const previousDocuments = await scanDatabase(backend);
  const markedCollections = new Set(findPathsContaining(previousDocuments, userTexts).map(getCollectionName));
  assert.deepEqual(
    SPACE_CONTENT_DEFINITIONS.map(({ collection }) => collection).filter((name) => !markedCollections.has(name)),
    ['rewards'],
    'writeMarkedData.js must name the user in every collection that a member can appear in',
  );

  const ownSpaceId = await backend.createSpace(user, { name: user.marker });
  await backend.createDocuments(user, ownSpaceId, 'rewards', [{ title: user.marker, cost: 1 }]);
  const childProfile = { spaceId: ownSpaceId, userId: randomUUID(), displayName: user.marker };
  await backend.callAs(user.userId, 'createChildProfile', childProfile);
  await backend.callAs(null, 'requestEmailCode', { email: user.email, purpose: 'signIn' });
  await backend.callAs(user.userId, 'requestAccountDeletion');
  await runCleanupAfter(backend);

  const documents = await scanDatabase(backend);
  assert.deepEqual(findPathsContaining(documents, [...userTexts, ownSpaceId, childProfile.userId]), []);
  assertOtherDataUnchanged(previousDocuments, documents, userTexts);
  assert.deepEqual(
    [...documents.keys()].filter((path) => !previousDocuments.has(path)),
    [],
  );
  assert.equal(documents.get(`spaces/${spaceIds[1]}`).storageUsedBytes, owner.marker.length);
  assert.deepEqual(
    (await backend.auth.listUsers()).users.map(({ uid }) => uid),
    [owner.userId],
  );
});

test('the purge completes when the request is killed after its first commit, and each run after a few', async (testContext) => {
  const { backend, user } = await createPrivacyFixture({ spaceCount: 1 });
  const previousDocuments = await scanDatabase(backend);
  let remainingCommitCount = 1;
  for (const [target, methodName] of [
    [WriteBatch.prototype, 'commit'],
    [backend.firestore, 'runTransaction'],
    [backend.firestore, 'recursiveDelete'],
  ]) {
    const originalMethod = target[methodName];
    testContext.mock.method(target, methodName, function commitUnlessKilled(...args) {
      remainingCommitCount -= 1;
      return remainingCommitCount < 0 ? Promise.reject(new Error('Killed')) : originalMethod.apply(this, args);
    });
  }
  await backend.callAs(user.userId, 'requestAccountDeletion');
  backend.advanceTime(HOUR_MS);

  let killedRunCount = 0;
  while (await backend.getDocument(`accountDeletions/${user.userId}`)) {
    remainingCommitCount = 1 + Math.floor(killedRunCount / 6);
    await backend.runJob('runCleanup').catch(({ errors }) => {
      assert.deepEqual([...new Set(errors.map(({ message }) => message))], ['Killed']);
      killedRunCount += 1;
    });
  }
  assert.ok(killedRunCount > 10, `killedRunCount=${killedRunCount}`);
  const documents = await scanDatabase(backend);
  assert.deepEqual(findPathsContaining(documents, [user.marker, user.userId]), []);
  assertOtherDataUnchanged(previousDocuments, documents, [user.marker, user.userId]);
});

test('the purge resumes a collection of several pages at its stored cursor', async (testContext) => {
  const backend = createIsolatedBackend();
  const [owner, adult] = await Promise.all([backend.createUser('Owner'), backend.createUser('Adult')]);
  const spaceId = await backend.createSpace(owner, { members: { adult } });
  const items = Array.from({ length: PAGE_SIZE + 1 }, () => ({ listId: 'shopping', text: 'Milk', position: 0 }));
  const itemIds = await backend.createDocuments(adult, spaceId, 'listItems', items);
  await backend.callAs(adult.userId, 'requestAccountDeletion');
  const runTransaction = backend.firestore.runTransaction.bind(backend.firestore);
  const { mock } = testContext.mock.method(backend.firestore, 'runTransaction', async (writeChanges) => {
    if ((await backend.getDocument(`accountDeletions/${adult.userId}`)).cursor) throw new Error('Killed');
    return runTransaction(writeChanges);
  });
  await assert.rejects(runCleanupAfter(backend), AggregateError);
  const { cursor } = await backend.getDocument(`accountDeletions/${adult.userId}`);
  assert.deepEqual(cursor, { collection: 'listItems', documentId: itemIds.sort().at(-2) });
  mock.restore();
  await runCleanupAfter(backend);
  const storedItems = await backend.getDocuments(`spaces/${spaceId}/listItems`);
  assert.equal(storedItems.filter(({ createdBy }) => createdBy === 'deleted-user').length, PAGE_SIZE + 1);
});

test('a deleted space stays for 14 days, then leaves no document, code or child profile', async () => {
  const { backend, owner, user, spaceIds } = await createPrivacyFixture({ spaceCount: 2 });
  const [spaceId, keptSpaceId] = spaceIds;
  const childKey = { spaceId, userId: randomUUID() };
  await backend.callAs(owner.userId, 'createChildProfile', { ...childKey, displayName: 'Leo' });
  const formerMember = await backend.createUser('Former');
  const { code } = await backend.callAs(owner.userId, 'createInvite', { spaceId, role: 'guest' });
  await backend.callAs(formerMember.userId, 'redeemInvite', { code });
  await backend.callAs(owner.userId, 'removeMember', { spaceId, userId: formerMember.userId });
  await backend.callAs(owner.userId, 'requestSpaceDeletion', { spaceId });
  const selectSpaceEntries = (documents, id) => [...documents].filter(([path]) => path.startsWith(`spaces/${id}`));
  const previousDocuments = await scanDatabase(backend);

  await runCleanupAfter(backend, 14 * DAY_MS - 1);
  assert.equal((await backend.getDocuments(`spaces/${spaceId}/memberships`)).length, 3);
  await runCleanupAfter(backend, 1);
  assert.deepEqual((await backend.getDocument(`users/${user.userId}`)).spaceIds, [keptSpaceId]);
  await backend.firestore.doc(`spaces/${spaceId}/attachments/lateUpload/chunks/0`).set({ bytes: Buffer.from('a') });
  await runCleanupAfter(backend);

  const documents = await scanDatabase(backend);
  assert.deepEqual(findPathsContaining(documents, [spaceId, childKey.userId]), []);
  assert.deepEqual(selectSpaceEntries(documents, keptSpaceId), selectSpaceEntries(previousDocuments, keptSpaceId));
  await assert.rejects(backend.auth.getUser(childKey.userId), { code: 'auth/user-not-found' });
});

async function createChildFixture() {
  const backend = createIsolatedBackend();
  const [owner, adult] = await Promise.all([backend.createUser('Owner'), backend.createUser('Adult')]);
  const childKey = { spaceId: await backend.createSpace(owner, { members: { adult } }), userId: randomUUID() };
  const createProfile = () =>
    backend.callAs(owner.userId, 'createChildProfile', { ...childKey, displayName: 'nameMarker' });
  await createProfile();
  await sendMarkedMessage(backend, childKey.spaceId, { ...childKey, marker: 'messageMarker' });
  return { backend, owner, adult, childKey, createProfile };
}

test('deleting a child profile purges its messages and files, and reserves its id until then', async () => {
  const { backend, owner, adult, childKey, createProfile } = await createChildFixture();
  const deleteProfile = (caller, key) => backend.callAs(caller.userId, 'deleteChildProfile', key);
  const isRejected = matchRejection('role-not-permitted');
  await assert.rejects(deleteProfile(adult, childKey), isRejected);
  await assert.rejects(deleteProfile(owner, { ...childKey, userId: adult.userId }), isRejected);
  await deleteProfile(owner, childKey);
  await deleteProfile(owner, childKey);
  await assert.rejects(createProfile(), { code: 'already-exists' });
  await runCleanupAfter(backend);
  const childTexts = ['nameMarker', 'messageMarker', childKey.userId];
  assert.deepEqual(findPathsContaining(await scanDatabase(backend), childTexts), []);
});

test('removing a child profile purges its name, keeps its messages and files, and reserves its id', async () => {
  const { backend, owner, adult, childKey, createProfile } = await createChildFixture();
  const selectChatEntries = (documents) => [...documents].filter(([path]) => /\/(messages|attachments)\//.test(path));
  const expectedEntries = selectChatEntries(await scanDatabase(backend));
  assert.ok(containsAnyText(expectedEntries, ['messageMarker']));
  await backend.callAs(owner.userId, 'removeMember', childKey);
  await runCleanupAfter(backend);
  const documents = await scanDatabase(backend);
  assert.deepEqual(selectChatEntries(documents), expectedEntries);
  assert.deepEqual(findPathsContaining(documents, ['nameMarker', 'accountDeletions']), []);
  await assert.rejects(createProfile(), { code: 'already-exists' });
  const otherProfile = { ...childKey, spaceId: await backend.createSpace(adult), displayName: 'Other' };
  await assert.rejects(backend.callAs(adult.userId, 'createChildProfile', otherProfile), { code: 'already-exists' });
});

for (const requestTime of ['before', 'during', 'after']) {
  test(`erases a removed child profile's messages at the owner's request ${requestTime} its purge`, async ({
    mock,
  }) => {
    const { backend, owner, adult, childKey } = await createChildFixture();
    const requestErasure = ({ userId }) =>
      backend.callAs(userId, 'eraseRemovedChildMessages', { spaceId: childKey.spaceId });
    await backend.callAs(owner.userId, 'removeMember', childKey);
    await assert.rejects(requestErasure(adult), matchRejection('role-not-permitted'));
    if (requestTime === 'during') mock.method(backend.auth, 'deleteUser', () => requestErasure(owner), { times: 1 });
    if (requestTime !== 'before') await runCleanupAfter(backend);
    if (requestTime !== 'during') await requestErasure(owner);
    await runCleanupAfter(backend);
    assert.deepEqual(findPathsContaining(await scanDatabase(backend), ['messageMarker', childKey.userId]), []);
  });
}

test('removes a tombstone 30 days after the server received it, whatever its edit time', async () => {
  const backend = createIsolatedBackend(Date.now() - 20 * DAY_MS);
  const owner = await backend.createUser('Owner');
  const spaceId = await backend.createSpace(owner);
  const [documentId, keptId] = await backend.createDocuments(owner, spaceId, 'checklists', [
    { name: 'A' },
    { name: 'B' },
  ]);
  backend.advanceTime(1);
  await backend.commitAs(owner.userId, [{ spaceId, collection: 'checklists', documentId, operation: 'delete' }]);
  const getStoredIds = async () => (await backend.getDocuments(`spaces/${spaceId}/checklists`)).map(({ id }) => id);
  await runCleanupAfter(backend, 49 * DAY_MS);
  assert.equal((await getStoredIds()).length, 2);
  await runCleanupAfter(backend, 2 * DAY_MS);
  assert.deepEqual(await getStoredIds(), [keptId]);
});
