import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR_MS } from '@porchlight/common/limits';
import { setLastSpaceId } from '../store/spaces.js';
import { createFakeDevice, START_TIME } from './notifications/testing/createFakeDevice.js';
import { prefetchTask } from './prefetchTask.js';

function createFixture(context) {
  const device = createFakeDevice(context, prefetchTask);
  const requestedKeys = [];
  const subscribedKeys = new Set();
  device.session.sync.subscribeToSource = ({ spaceId, definition }) => {
    const key = `${spaceId}/${definition.collection}`;
    requestedKeys.push(key);
    subscribedKeys.add(key);
    return () => subscribedKeys.delete(key);
  };
  device.setSpace('home', { enabledModules: ['shopping', 'rewards'] });
  setLastSpaceId(device.session, 'home');
  const finishSync = () => device.session.syncStatusStore.setState({ connectionStatus: 'online', pendingCount: 0 });
  return { device, requestedKeys, subscribedKeys, finishSync };
}

test('listens to the lists of the open space only, once the app is active and synchronized', (context) => {
  const { device, requestedKeys, subscribedKeys, finishSync } = createFixture(context);
  device.setActive(false);
  finishSync();
  assert.deepEqual(requestedKeys, []);
  device.setActive(true);
  finishSync();
  assert.deepEqual([...subscribedKeys], ['home/listItems']);

  device.setSpace('team', { enabledModules: ['checklists'] });
  setLastSpaceId(device.session, 'team');
  assert.deepEqual([...subscribedKeys], ['team/checklists', 'team/listItems']);
});

test('downloads the periodic sources at most once in four hours, also across a restart', (context) => {
  const { device, requestedKeys, finishSync } = createFixture(context);
  const downloadCounts = [0, 3.9, 4, 5].map((hourCount) => {
    device.setTime(START_TIME + hourCount * HOUR_MS);
    device.restartTask();
    finishSync();
    return requestedKeys.filter((key) => key === 'home/rewards').length;
  });
  assert.deepEqual(downloadCounts, [1, 1, 2, 2]);
});
