import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ITEMS_PATH } from './testing/createSimulatedServer.js';
import { createItemFields, startSimulation } from './testing/startSimulation.js';

const INDEX_KEY = 'cache/space1/listItems/index';
const SHARD_KEY = 'cache/space1/listItems/1-0';

// Literal rows as devices hold them. A new format must keep loading these; do not update them.
const FORMAT_1_ROWS = {
  'queue/m1':
    '{"id":"m1","mutation":{"id":"m1","spaceId":"space1","collection":"listItems","documentId":"eggs","operation":"create","fields":{"listId":"shopping","position":0,"text":"Eggs"},"editedAt":1798761500000},"orderingKey":"space1/eggs","label":"Eggs","clockTime":1798761500000,"seenEditedAt":0,"sequenceNumber":1,"isSealed":true,"formatVersion":1}',
  'queue/m2':
    '{"id":"m2","mutation":{"id":"m2","spaceId":"space1","collection":"listItems","documentId":"eggs","operation":"update","fields":{"text":"Duck eggs"},"editedAt":1798761500001},"orderingKey":"space1/eggs","label":"Duck eggs","clockTime":1798761500000,"seenEditedAt":0,"sequenceNumber":2,"formatVersion":1}',
  'queue/m3':
    '{"id":"m3","sequenceNumber":3,"rejection":{"errorCode":"document-deleted","spaceId":"space1","label":"Jam","typedText":"Jam"},"formatVersion":1}',
};

test('loads and delivers queue rows stored with formatVersion=1', async (testContext) => {
  const { server, device, getRejections } = await startSimulation(testContext);
  await device.asyncStorage.multiSet(Object.entries(FORMAT_1_ROWS).reverse());
  await device.launch();
  assert.deepEqual(device.getTexts(), ['Duck eggs', 'Milk']);
  await device.runAllTasks();
  assert.equal(server.getDocument(`${ITEMS_PATH}/eggs`).text, 'Duck eggs');
  assert.deepEqual(getRejections(), [['document-deleted', 'Jam']]);
});

test('keeps a queue row with a later formatVersion without loading it', async (testContext) => {
  const { device, getRejections } = await startSimulation(testContext);
  device.asyncStorage.rows.set('queue/later', '{"formatVersion":2}');
  await device.launch();
  await device.runAllTasks();
  assert.deepEqual(getRejections(), []);
  assert.ok(device.asyncStorage.rows.has('queue/later'));
});

const QUEUE_CORRUPTIONS = {
  'is truncated': ({ rows }, key) => rows.set(key, rows.get(key).slice(0, 40)),
  'fails multiGet': ({ faults }, key) => faults.unreadableKeys.add(key),
  'has an id that differs from its key': ({ rows }, key) => rows.set(key, rows.get(key).replace('ana-1', 'ana-9')),
};

for (const [description, corruptRow] of Object.entries(QUEUE_CORRUPTIONS)) {
  test(`reports queue-corrupt and delivers the other edits when a queue row ${description}`, async (testContext) => {
    const { device, getRejections, reconnectDevice } = await startSimulation(testContext);
    device.disconnect();
    ['Eggs', 'Jam'].forEach((text) => device.editItem(text, 'create', createItemFields(text)));
    await device.runAllTasks();
    corruptRow(device.asyncStorage, 'queue/ana-1');
    await device.launch();
    await reconnectDevice();
    assert.deepEqual(getRejections(), [['queue-corrupt', undefined]]);
    device.engine.dismissRejections(['ana-1']);
    await device.runAllTasks();
    await device.launch();
    assert.deepEqual([device.getTexts(), device.status.pendingCount, getRejections()], [['Jam', 'Milk'], 0, []]);
  });
}

const CACHE_CORRUPTIONS = {
  'a shard is not JSON': ({ rows }) => rows.set(SHARD_KEY, '[{"id'),
  'a shard is missing': ({ rows }) => rows.delete(SHARD_KEY),
  'a shard fails multiGet': ({ faults }) => faults.unreadableKeys.add(SHARD_KEY),
  'a stored document has a field of the wrong type': ({ rows }) => rows.set(SHARD_KEY, '[{"id":"milk","text":{}}]'),
  'the index is not JSON': ({ rows }) => rows.set(INDEX_KEY, '{'),
  'the cursor is a string': ({ rows }) =>
    rows.set(INDEX_KEY, rows.get(INDEX_KEY).replace(/"cursor":\d+/, '"cursor":"x"')),
};

for (const [description, corruptCache] of Object.entries(CACHE_CORRUPTIONS)) {
  test(`reports cache-corrupt once and reloads when ${description}`, async (testContext) => {
    const { device } = await startSimulation(testContext);
    corruptCache(device.asyncStorage);
    await device.launch();
    assert.deepEqual([device.status.storageErrorCode, device.getTexts()], ['cache-corrupt', []]);
    await device.runAllTasks();
    await device.launch();
    assert.deepEqual([device.status.storageErrorCode, device.getTexts()], [null, ['Milk']]);
  });
}

test('fails to start, and keeps the queue, while the whole store is unreadable', async (testContext) => {
  const { device } = await startSimulation(testContext);
  device.editItem('eggs', 'create', createItemFields('Eggs'));
  await device.runStorageTasks();
  device.asyncStorage.faults.isLocked = true;
  await assert.rejects(device.launch(), /Read failed/);
  device.asyncStorage.faults.isLocked = false;
  await device.launch();
  assert.deepEqual(device.getTexts(), ['Eggs', 'Milk']);
});

test('returns the typed text and never sends an edit that cannot be stored', async (testContext) => {
  const { server, device, getRejections, advanceTime } = await startSimulation(testContext);
  device.asyncStorage.faults.capacity = 0;
  const storing = device.editItem('eggs', 'create', createItemFields('Eggs'));
  await device.runAllTasks();
  device.asyncStorage.faults.capacity = Infinity;
  await advanceTime(60_000);
  assert.equal(await storing, false);
  assert.deepEqual([getRejections(), device.getTexts()], [[['storage-full', 'Eggs']], ['Milk']]);
  assert.equal(server.getDocument(`${ITEMS_PATH}/eggs`), undefined);
});

test('erases the cache to store an edit, reports it, and stores the cache again after the queue drains', async (testContext) => {
  const { device } = await startSimulation(testContext);
  device.asyncStorage.faults.capacity = device.asyncStorage.getUsedLength() + 100;
  const storing = device.editItem('milk', 'update', { text: 'Soya' });
  await device.runAllTasks();
  assert.deepEqual([await storing, device.status.storageErrorCode], [true, 'cache-not-stored']);
  await device.launch();
  assert.deepEqual(device.getTexts(), ['Soya']);
});

test('drains stored edits when no write to storage succeeds', async (testContext) => {
  const { server, device, reconnectDevice } = await startSimulation(testContext);
  device.disconnect();
  device.editItem('eggs', 'create', createItemFields('Eggs'));
  await device.runAllTasks();
  device.asyncStorage.multiSet = () => Promise.reject(new Error('Disk full'));
  await reconnectDevice();
  assert.equal(server.getDocument(`${ITEMS_PATH}/eggs`).text, 'Eggs');
});

test('stores 2,000 long items in rows under 512 KB and loads them offline', async (testContext) => {
  const { device, editAsPartner } = await startSimulation(testContext);
  device.engine.stop();
  for (let index = 0; index < 2000; index += 1)
    editAsPartner(`item${index}`, 'create', createItemFields('語'.repeat(300)));
  await device.launch();
  await device.runAllTasks();
  assert.ok([...device.asyncStorage.rows.values()].every((text) => Buffer.byteLength(text) < 512 * 1024));
  await device.launch();
  assert.equal(device.getItems().size, 2001);
});
