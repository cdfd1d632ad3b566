import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { defineCoalescedTask } from './defineCoalescedTask.js';
import { createFakeDevice } from './notifications/testing/createFakeDevice.js';

function createFixture(context, runWork = async () => {}) {
  context.mock.timers.enable({ apis: ['setTimeout'] });
  const fixture = { run: context.mock.fn(runWork), erase: context.mock.fn() };
  const createWorker = (_session, { requestRun }) => {
    fixture.requestRun = requestRun;
    return { run: fixture.run, stop() {} };
  };
  const task = defineCoalescedTask({ delayMs: 100, maxDelayMs: 500, createWorker, erase: fixture.erase });
  const device = createFakeDevice(context, task);
  async function countRunsAfter(durationMs) {
    context.mock.timers.tick(durationMs);
    await flushPromises();
    return fixture.run.mock.callCount();
  }
  return { ...fixture, device, countRunsAfter };
}

test('runs once, after delayMs, for the start and a burst of requests', async (context) => {
  const { requestRun, countRunsAfter } = createFixture(context);
  for (let index = 0; index < 1000; index += 1) requestRun();
  assert.deepEqual([await countRunsAfter(99), await countRunsAfter(1), await countRunsAfter(1000)], [0, 1, 1]);
});

test('runs after maxDelayMs when requests never pause', async (context) => {
  const { requestRun, countRunsAfter } = createFixture(context);
  const runCounts = [];
  for (let index = 0; index < 6; index += 1) {
    requestRun();
    runCounts.push(await countRunsAfter(90));
  }
  assert.deepEqual(runCounts, [0, 0, 0, 0, 0, 1]);
});

test('runs a requested refresh at once when the app becomes inactive', async (context) => {
  const { device, countRunsAfter } = createFixture(context);
  device.setActive(false);
  assert.equal(await countRunsAfter(0), 1);
});

test('erases only after the run in progress, and drops the queued run', async (context) => {
  let finishRun;
  const { device, erase, countRunsAfter } = createFixture(
    context,
    () => new Promise((resolve) => (finishRun = resolve)),
  );
  await countRunsAfter(100);
  device.refreshTask();
  const signOutPromise = device.signOut();
  await flushPromises();
  assert.equal(erase.mock.callCount(), 0);
  finishRun();
  await signOutPromise;
  assert.deepEqual([await countRunsAfter(1000), erase.mock.callCount()], [1, 1]);
});
