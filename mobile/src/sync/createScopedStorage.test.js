import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createScopedStorage } from './createScopedStorage.js';
import { createMemoryStorage } from './testing/createMemoryStorage.js';

test('shares one multiGet between consecutive reads, and keeps each read on its side of a write', async (testContext) => {
  const asyncStorage = createMemoryStorage();
  const { mock } = testContext.mock.method(asyncStorage, 'multiGet');
  const storage = createScopedStorage(asyncStorage, 'user/');
  await storage.writeRows([['first', '1']]);

  const results = await Promise.all([
    storage.readRows(['first']),
    storage.readRows(['second', 'first']),
    storage.writeRows([['second', '2']]),
    storage.readRows(['second']),
  ]);

  assert.deepEqual(results, [[1], [undefined, 1], undefined, [2]]);
  assert.equal(mock.callCount(), 2);
});
