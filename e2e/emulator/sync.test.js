import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listItemDefinition } from '@porchlight/common/collections';
import { HOUR_MS } from '@porchlight/common/limits';
import { createDocument, deleteDocuments, updateDocument } from '@porchlight/mobile/src/store/documents.js';
import { createBackendDriver } from '../../dev/server/createBackendDriver.js';
import {
  disconnectSession,
  killSession,
  openSession,
  restoreConnection,
  waitForSync,
  watchCollection,
} from '../support/openSession.js';
import { waitUntil } from '../support/waitUntil.js';

const backend = createBackendDriver();
const createItemFields = (text) => ({ listId: 'shopping', position: 0, text });

async function createSharedList(testContext) {
  const [author, partner] = await Promise.all([backend.createUser('Author'), backend.createUser('Partner')]);
  const spaceId = await backend.createSpace(partner, { members: { adult: author } });
  await backend.createDocuments(author, spaceId, 'listItems', [{ id: 'milk', ...createItemFields('Milk') }]);
  const fetchSpy = testContext.mock.method(globalThis, 'fetch');

  async function openList(user, options = {}) {
    const session = await openSession(user, options);
    testContext.after(() => killSession(session));
    const getItems = await watchCollection(session, spaceId, listItemDefinition);
    if (!options.isOffline) await waitForSync(session);
    const getMilk = () => getItems().documentsById.get('milk');
    return {
      session,
      getItems,
      getMilk,
      getStatus: session.syncStatusStore.getState,
      addItem: (text) => createDocument(session, listItemDefinition, spaceId, createItemFields(text)),
      updateMilk: (fields) => updateDocument(session, listItemDefinition, getMilk(), fields),
      deleteMilk: () => deleteDocuments(session, listItemDefinition, [getMilk()]),
      async restartOffline() {
        await session.sync.enqueueMutations([]);
        await killSession(session);
        return openList(user, { ...options, asyncStorage: session.services.asyncStorage, isOffline: true });
      },
    };
  }

  return {
    users: { author, partner },
    spaceId,
    openList,
    getServerMilk: () => backend.getDocument(`spaces/${spaceId}/listItems/milk`),
    getCallCount: () =>
      fetchSpy.mock.calls.filter((call) => String(call.arguments[0]).endsWith('/commitMutations')).length,
  };
}

// The author of an item writes it directly; every other member's edit goes through commitMutations.
const TRANSPORTS = [
  { transport: 'a direct write', offlineName: 'author', onlineName: 'partner', expectedCallCount: 0 },
  { transport: 'commitMutations', offlineName: 'partner', onlineName: 'author', expectedCallCount: 1 },
];

for (const { transport, offlineName, onlineName, expectedCallCount } of TRANSPORTS) {
  async function openBothLists(testContext, offlineOptions) {
    const fixture = await createSharedList(testContext);
    const [offlineList, onlineList] = await Promise.all([
      fixture.openList(fixture.users[offlineName], offlineOptions),
      fixture.openList(fixture.users[onlineName]),
    ]);
    await disconnectSession(offlineList.session);
    return { ...fixture, offlineList, onlineList };
  }

  test(`keeps a tick and an offline rename that survives a restart and arrives by ${transport}`, async (testContext) => {
    const { offlineList, onlineList, getCallCount } = await openBothLists(testContext);
    offlineList.updateMilk({ text: 'Oat milk' });
    const restartedList = await offlineList.restartOffline();
    assert.equal(restartedList.getMilk().text, 'Oat milk');
    onlineList.updateMilk({ checked: true });
    await waitForSync(onlineList.session);

    const previousCallCount = getCallCount();
    const shownTexts = new Set();
    restartedList.session.documentStore.subscribe(() => shownTexts.add(restartedList.getMilk()?.text));
    await restoreConnection(restartedList.session);
    for (const { getMilk } of [restartedList, onlineList])
      await waitUntil(() => getMilk().checked && getMilk().text === 'Oat milk');
    assert.deepEqual([...shownTexts], ['Oat milk']);
    assert.equal(getCallCount() - previousCallCount, expectedCallCount);
  });

  test(`discards an older edit from a clock that is an hour ahead when it arrives last by ${transport}`, async (testContext) => {
    const clock = { now: () => Date.now() + HOUR_MS, getMonotonicTime: () => performance.now() };
    const { offlineList, onlineList, getServerMilk } = await openBothLists(testContext, { clock });
    offlineList.updateMilk({ text: 'Older' });
    await waitUntil(() => onlineList.session.sync.estimateServerTime() > offlineList.getMilk().editedAt);
    onlineList.updateMilk({ text: 'Newer' });
    await waitForSync(onlineList.session);
    await restoreConnection(offlineList.session);
    assert.deepEqual([(await getServerMilk()).text, offlineList.getMilk().text], ['Newer', 'Newer']);
    assert.deepEqual(offlineList.getStatus().rejections, []);
  });

  test(`never revives an item whose offline deletion arrives by ${transport}`, async (testContext) => {
    const { offlineList, onlineList, getServerMilk } = await openBothLists(testContext);
    offlineList.deleteMilk();
    onlineList.updateMilk({ checked: true });
    await waitForSync(onlineList.session);
    await disconnectSession(onlineList.session);
    onlineList.updateMilk({ text: 'Oat milk' });
    await restoreConnection(offlineList.session);
    await restoreConnection(onlineList.session);
    await waitUntil(() => !onlineList.getMilk());
    assert.equal((await offlineList.restartOffline()).getMilk(), undefined);
    assert.equal((await getServerMilk()).text, undefined);
    const [{ errorCode, typedText }] = onlineList.getStatus().rejections;
    assert.deepEqual([errorCode, typedText], ['document-deleted', 'Oat milk']);
  });

  test(`reports one rejection and erases the cache when a removed member's edit would go by ${transport}`, async (testContext) => {
    const { offlineList, spaceId, users, getServerMilk } = await openBothLists(testContext);
    offlineList.updateMilk({ checked: true });
    ['Eggs', 'Jam'].forEach(offlineList.addItem);
    await backend.firestore.doc(`spaces/${spaceId}/memberships/${users[offlineName].userId}`).delete();
    await restoreConnection(offlineList.session);
    assert.deepEqual(
      offlineList
        .getStatus()
        .rejections.map(({ errorCode, params, typedText }) => [errorCode, params.spaceName, typedText]),
      [['removed-from-space', 'Home', 'Eggs\nJam']],
    );
    assert.deepEqual(offlineList.getItems().documents, []);
    await waitUntil(() => ![...offlineList.session.services.asyncStorage.rows.values()].join().includes('Milk'));
    assert.equal((await getServerMilk()).checked, false);
  });
}

test('drains 1,000 edits that were queued before a restart', async (testContext) => {
  const { users, spaceId, openList, getServerMilk, getCallCount } = await createSharedList(testContext);
  const list = await openList(users.author);
  await disconnectSession(list.session);
  for (let index = 1; index <= 500; index += 1) {
    list.addItem(`Item ${index}`);
    list.updateMilk({ text: `Milk ${index}` });
  }
  const restartedList = await list.restartOffline();
  assert.equal(restartedList.getStatus().pendingCount, 1000);
  await restoreConnection(restartedList.session);
  assert.equal((await backend.getDocuments(`spaces/${spaceId}/listItems`)).length, 501);
  assert.equal((await getServerMilk()).text, 'Milk 500');
  assert.deepEqual([restartedList.getItems().documents.length, restartedList.getStatus().rejections], [501, []]);
  testContext.diagnostic(`callCount=${getCallCount()}`);
});
