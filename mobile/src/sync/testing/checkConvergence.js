import assert from 'node:assert/strict';
import { HOUR_MS } from '@porchlight/common/limits';
import fc from 'fast-check';
import { flushMicrotasks } from './createSimulatedDevice.js';
import { createSimulatedServer } from './createSimulatedServer.js';
import { createSimulatedUser } from './createSimulatedUser.js';
import { installTimers } from './installTimers.js';
import { computeExpectedItems } from './perFieldModel.js';

const DEVICE_COUNT = 3;
const ACTION_WEIGHTS = {
  createItem: 2,
  updateItem: 12,
  deleteItem: 2,
  undoDeletion: 3,
  runTasks: 10,
  runStorageTasks: 3,
  runAllTasks: 3,
  delaySnapshots: 2,
  disconnect: 2,
  reconnect: 3,
  loseResponses: 2,
  repeatDelivery: 2,
  killApp: 3,
  setClock: 1,
  setStorageFull: 1,
  advanceTime: 4,
};

const clockErrorArbitrary = fc.constantFrom(0, HOUR_MS, -HOUR_MS);
const actionArbitrary = fc.record({
  name: fc.oneof(...Object.entries(ACTION_WEIGHTS).map(([name, weight]) => ({ weight, arbitrary: fc.constant(name) }))),
  index: fc.nat(59),
  flag: fc.boolean(),
  clockErrorMs: clockErrorArbitrary,
  taskIndexes: fc.array(fc.nat(5), { minLength: 1, maxLength: 6 }),
});
// Races need several consecutive actions on one device, so a schedule is a list of such sequences.
const scheduleArbitrary = fc.record({
  clockErrorsMs: fc.array(clockErrorArbitrary, { minLength: DEVICE_COUNT, maxLength: DEVICE_COUNT }),
  sequences: fc.array(
    fc.record({
      deviceIndex: fc.nat(DEVICE_COUNT - 1),
      actions: fc.array(actionArbitrary, { minLength: 1, maxLength: 12 }),
    }),
    { minLength: 1, maxLength: 16, size: 'max' },
  ),
});

async function synchronizeAll(devices) {
  for (const device of devices) {
    device.asyncStorage.faults.capacity = Infinity;
    device.reconnect();
    await device.runAllTasks();
  }
  for (const device of devices) await device.runAllTasks();
}

function assertConverged(devices, expectedItems) {
  for (const device of devices) {
    const items = Object.fromEntries([...device.getItems()].map(([id, { text, qty }]) => [id, { text, qty }]));
    assert.deepEqual(items, expectedItems, `The items of ${device.userId} differ from the model`);
    assert.equal(device.status.pendingCount, 0);
    assert.notEqual(device.status.storageErrorCode, 'cache-corrupt');
    assert.deepEqual(device.errors, []);
  }
}

function assertEditDelivered(edit, { edits, deliveries }) {
  const { id, device, isStored, predecessor } = edit;
  const getDeliveries = (mutationId) => deliveries.filter(({ mutation }) => mutation.id === mutationId);
  const ownDeliveries = getDeliveries(id);
  if (ownDeliveries.length === 0) {
    const isUndone = edits.some((other) => other.operation === 'restore' && other.predecessor.id === id);
    assert.ok(!isStored || isUndone, `Stored edit id=${id} was never delivered`);
    return;
  }
  assert.notEqual(isStored, false, `Edit id=${id} was delivered after it was reported as not saved`);
  if (ownDeliveries.every(({ status }) => status === 'rejected')) {
    assert.ok(
      device.status.rejections.some((rejection) => rejection.id === id),
      `No rejection for id=${id}`,
    );
  }

  const [editedAt, ...otherTimes] = new Set(ownDeliveries.map(({ mutation }) => mutation.editedAt));
  assert.deepEqual(otherTimes, [], `editedAt of id=${id} changed between deliveries`);
  // Each edit can add 1 ms to the time of a later one.
  assert.ok(editedAt <= ownDeliveries[0].time + edits.length, `editedAt of id=${id} is ahead of the server`);
  if (edit.hasSteadyClock) {
    assert.ok(Math.abs(editedAt - edit.trueTime) <= edits.length, `editedAt of id=${id} is not the time of the edit`);
  }
  const replacedDelivery = getDeliveries(predecessor?.id).find(({ status }) => status === 'applied');
  assert.ok(!(editedAt <= replacedDelivery?.mutation.editedAt), `Edit id=${id} loses to the edit that it replaced`);
}

async function checkSchedule({ clockErrorsMs, sequences }, timers) {
  const server = createSimulatedServer(timers);
  const edits = [];
  const flickers = [];
  const users = clockErrorsMs.map((_errorMs, index) =>
    createSimulatedUser({ server, timers, userId: `user${index}`, edits, flickers }),
  );
  const devices = users.map(({ device }) => device);
  for (const [index, device] of devices.entries()) {
    server.addMember(device.userId);
    device.clockErrorMs = clockErrorsMs[index];
    await device.launch();
    await device.runAllTasks();
  }
  users[0].actions.createItem();
  for (const device of devices) await device.runAllTasks();

  for (const { deviceIndex, actions } of sequences) {
    for (const action of actions) {
      await users[deviceIndex].actions[action.name](action);
      await flushMicrotasks();
    }
  }

  await synchronizeAll(devices);
  const expectedItems = computeExpectedItems(server.deliveries.map(({ mutation }) => mutation));
  assertConverged(devices, expectedItems);
  for (const { actions } of users) await actions.killApp({ index: 0 });
  assertConverged(devices, expectedItems);
  edits.forEach((edit) => assertEditDelivered(edit, { edits, deliveries: server.deliveries }));
  assert.deepEqual(flickers, []);
}

/** Rejects with the smallest failing schedule that fast-check finds. */
export function checkConvergence({ seed, scheduleCount }) {
  const property = fc.asyncProperty(scheduleArbitrary, (schedule) => {
    const timers = installTimers();
    return checkSchedule(schedule, timers).finally(timers.uninstall);
  });
  return fc.assert(property, { seed, numRuns: scheduleCount, includeErrorInReport: true });
}
