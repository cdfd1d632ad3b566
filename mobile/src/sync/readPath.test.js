import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS, LIMITS } from '@porchlight/common/limits';
import { ITEMS_PATH } from './testing/createSimulatedServer.js';
import { createItemFields, startSimulation } from './testing/startSimulation.js';

const getStoredText = ({ asyncStorage }) => [...asyncStorage.rows.values()].join();

/** Leaves the device with a delta listener whose cursor is later than every existing document. */
async function advanceCursor({ device, advanceTime }) {
  await advanceTime(HOUR_MS);
  for (let launchIndex = 0; launchIndex < 2; launchIndex += 1) {
    await device.launch();
    await device.runAllTasks();
  }
}

const MALFORMED_FIELDS = [
  { text: 7 },
  { deletedAt: 'yesterday' },
  { createdAt: {} },
  { fieldEditedAt: { text: 'now' } },
  { deletedAt: 1, fieldEditedAt: null },
];

for (const fields of MALFORMED_FIELDS) {
  test(`skips only the document that has ${JSON.stringify(fields)}`, async (testContext) => {
    const { server, device } = await startSimulation(testContext);
    server.setDocument(`${ITEMS_PATH}/eggs`, { ...createItemFields('Eggs'), ...fields });
    await device.runAllTasks();
    assert.deepEqual(device.getTexts(), ['Milk']);
    assert.deepEqual(device.errors, ['Skipped a malformed document in collection=listItems']);
  });
}

for (const [operation, fields] of [['delete'], ['update', { checked: true }]]) {
  test(`drops a document that was removed without a tombstone when its ${operation} finds it missing`, async (testContext) => {
    const simulation = await startSimulation(testContext);
    const { server, device } = simulation;
    await advanceCursor(simulation);
    server.setDocument(`${ITEMS_PATH}/milk`, null);
    await device.runAllTasks();
    device.editItem('milk', operation, fields);
    await device.runAllTasks();
    assert.deepEqual(device.getTexts(), []);
  });
}

test('listens only after the cursor once a full download ends, and misses no edit in between', async (testContext) => {
  const { server, device, editAsPartner, advanceTime } = await startSimulation(testContext);
  await advanceTime(HOUR_MS);
  for (let stepCount = 0, hasMoreSteps = true; hasMoreSteps; stepCount += 1) {
    device.asyncStorage.rows.clear();
    await device.launch();
    for (let index = 0; index < stepCount; index += 1) hasMoreSteps = await device.runTask(0, []);
    editAsPartner('eggs', 'create', createItemFields(`Eggs ${stepCount}`));
    await device.runAllTasks();
    assert.deepEqual(device.getTexts().sort(), [`Eggs ${stepCount}`, 'Milk']);
    assert.equal(device.status.isCatchingUp, false);
  }

  const { mock } = testContext.mock.method(server, 'queryDocuments');
  editAsPartner('eggs', 'update', { checked: true });
  assert.deepEqual(
    mock.calls.map(({ result }) => result.map(({ id }) => id)),
    [['eggs']],
  );
});

test('reloads a source whose cursor is older than the tombstone retention', async (testContext) => {
  const { server, device, timers } = await startSimulation(testContext);
  device.engine.stop();
  server.setDocument(`${ITEMS_PATH}/milk`, null);
  timers.tick(LIMITS.tombstoneRetentionMs);
  await device.launch();
  assert.deepEqual(device.getTexts(), ['Milk']);
  await device.runAllTasks();
  assert.deepEqual(device.getTexts(), []);
});

for (const role of ['guest', null]) {
  test(`caches no document from a response that arrives after a change to role=${role}`, async (testContext) => {
    const { server, device } = await startSimulation(testContext);
    device.editItem('milk', 'update', { checked: true });
    await device.runAllTasks(['response']);
    // Stands in for a document that the new role may not read.
    server.setDocument(`${ITEMS_PATH}/milk`, null);
    server.setRole('ana', role);
    await device.runAllTasks(['response']);
    await device.runAllTasks();
    assert.deepEqual([device.getTexts(), device.status.pendingCount], [[], 0]);
    assert.doesNotMatch(getStoredText(device), /Milk/);
  });
}

test('leaves one rejection and no cached document when the app is killed at any step of a removal', async (testContext) => {
  const { server, device, reconnectDevice } = await startSimulation(testContext);
  device.disconnect();
  device.editItem('milk', 'update', { checked: true });
  ['Eggs', 'Jam'].forEach((text) => device.editItem(text, 'create', createItemFields(text)));
  await device.runAllTasks();
  server.setRole('ana', null);
  const offlineRows = [...device.asyncStorage.rows];

  for (let stepCount = 0, hasMoreSteps = true; hasMoreSteps; stepCount += 1) {
    device.asyncStorage.rows.clear();
    await device.asyncStorage.multiSet(offlineRows);
    await device.launch();
    for (let index = 0; index < stepCount; index += 1) hasMoreSteps = await device.runTask(0, []);
    await device.launch({ writtenRowCount: 1 });
    await reconnectDevice();
    assert.deepEqual(
      device.status.rejections.map(({ typedText }) => typedText),
      ['Eggs\nJam'],
      `stepCount=${stepCount}`,
    );
    assert.doesNotMatch(getStoredText(device), /Milk/, `stepCount=${stepCount}`);
  }
});
