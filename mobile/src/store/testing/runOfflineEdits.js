import assert from 'node:assert/strict';
import { mealSlotDefinition } from '@porchlight/common/collections';
import { createStore } from 'zustand/vanilla';
import { createSimulatedDevice } from '../../sync/testing/createSimulatedDevice.js';
import { SPACE_ID } from '../../sync/testing/createSimulatedServer.js';
import { startSimulation } from '../../sync/testing/startSimulation.js';

export const SLOT_SOURCE = { spaceId: SPACE_ID, definition: mealSlotDefinition };

/**
 * Runs each of two editFunctions on its own offline device, in order, then reconnects them. Both devices first receive
 * the edits of prepareData. Resolves to the sessions, and fails if a mutation is rejected.
 */
export async function runOfflineEdits(testContext, editFunctions, { prepareData } = {}) {
  const { server, timers, device: firstDevice } = await startSimulation(testContext);
  const devices = [firstDevice, createSimulatedDevice({ server, timers, userId: 'ben' })];
  await devices[1].launch();
  const sessions = devices.map((device) => ({
    device,
    sync: device.engine,
    documentStore: { getState: () => device.views },
    deviceStore: createStore(() => ({})),
  }));
  prepareData?.(sessions[0]);
  for (const [index, device] of devices.entries()) {
    device.engine.subscribeToSource(SLOT_SOURCE);
    await device.runAllTasks();
    device.disconnect();
    timers.tick(10);
    editFunctions[index](sessions[index]);
  }
  devices.forEach((device) => device.reconnect());
  for (const device of [...devices, firstDevice]) await device.runAllTasks();
  for (const device of devices) assert.deepEqual([device.status.pendingCount, device.status.rejections], [0, []]);
  return sessions;
}
