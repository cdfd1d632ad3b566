import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@porchlight/common/limits';
import { ITEMS_PATH } from './testing/createSimulatedServer.js';
import { startSimulation } from './testing/startSimulation.js';

test('reports offline 15 s after an edit when the connection hangs, and keeps the view', async (testContext) => {
  const { server, device, advanceTime, reconnectDevice } = await startSimulation(testContext);
  device.disconnect({ isReported: false });
  device.editItem('milk', 'update', { text: 'Oat milk' });
  await advanceTime(5000);
  await advanceTime(10_000);
  assert.deepEqual([device.status.connectionStatus, device.getTexts()], ['offline', ['Oat milk']]);
  await reconnectDevice();
  assert.equal(server.getDocument(`${ITEMS_PATH}/milk`).text, 'Oat milk');
  assert.deepEqual([device.status.connectionStatus, device.status.pendingCount], ['online', 0]);
});

test('reports offline after 35 s when probes succeed and only the listeners hang', async (testContext) => {
  const { device, advanceTime, reconnectDevice } = await startSimulation(testContext);
  device.blockedKinds = ['snapshot'];
  await device.launch();
  for (const durationMs of [5000, 10_000, 20_000]) await advanceTime(durationMs);
  assert.deepEqual([device.status.connectionStatus, device.getTexts()], ['offline', ['Milk']]);
  await reconnectDevice();
  assert.equal(device.status.connectionStatus, 'online');
});

test('sets no timer while it is synchronized', async (testContext) => {
  const { timers } = await startSimulation(testContext);
  assert.equal(timers.countTimers(), 0);
});

test('stores the time of the last snapshot as lastOnlineAt, not that of the launch or the disconnection', async (testContext) => {
  const { timers, device, advanceTime, editAsPartner } = await startSimulation(testContext);
  await advanceTime(HOUR_MS);
  editAsPartner('milk', 'update', { checked: true });
  const snapshotTime = timers.now;
  await advanceTime(HOUR_MS);
  device.disconnect();
  await device.runAllTasks();
  await device.launch();
  assert.equal(device.status.lastOnlineAt, snapshotTime);
});

test('keeps the true edit time when the device clock is set back while offline', async (testContext) => {
  const { timers, device, editAsPartner, reconnectDevice } = await startSimulation(testContext);
  device.disconnect();
  timers.tick(1000);
  editAsPartner('milk', 'update', { text: 'Earlier' });
  timers.tick(1000);
  device.clockErrorMs = -HOUR_MS;
  device.editItem('milk', 'update', { text: 'Later' });
  await reconnectDevice();
  assert.deepEqual(device.getTexts(), ['Later']);
});

test('applies the second of two edits in one millisecond when the first is settled before it is sealed', async (testContext) => {
  const { device, reconnectDevice } = await startSimulation(testContext);
  device.editItem('milk', 'update', { text: 'First' });
  await device.runStorageTasks();
  device.engine.markOffline();
  device.editItem('milk', 'update', { text: 'Second' });
  await device.runAllTasks();
  await reconnectDevice();
  assert.deepEqual(device.getTexts(), ['Second']);
});

test('reports no rejection when an update and a deletion are sent again after a lost response', async (testContext) => {
  const { device, getRejections, reconnectDevice } = await startSimulation(testContext);
  device.editItem('milk', 'update', { checked: true });
  device.editItem('milk', 'delete');
  await device.runAllTasks(['response']);
  device.dropResponses();
  await reconnectDevice();
  assert.deepEqual([getRejections(), device.getTexts(), device.status.pendingCount], [[], [], 0]);
});

test("keeps another member's edit when a deletion is undone offline", async (testContext) => {
  const { device, editAsPartner, reconnectDevice } = await startSimulation(testContext);
  device.disconnect();
  editAsPartner('milk', 'update', { text: 'Oat milk' });
  device.editItem('milk', 'delete');
  device.editItem('milk', 'restore', { listId: 'shopping', position: 0, text: 'Milk' });
  await reconnectDevice();
  assert.deepEqual(device.getTexts(), ['Oat milk']);
});
