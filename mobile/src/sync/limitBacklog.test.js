import assert from 'node:assert/strict';
import { test } from 'node:test';
import { limitBacklog } from './limitBacklog.js';

const CHANGES = new Map([
  ['displaced', null],
  ['newest', { updatedAt: 3 }],
  ['firstOfCommit', { updatedAt: 2 }],
  ['secondOfCommit', { updatedAt: 2 }],
]);

function summarizeResult(backlogLimit) {
  const { changesById, hasGap } = limitBacklog(CHANGES, backlogLimit);
  return { ids: [...changesById.keys()], hasGap };
}

test('keeps removals when the read plan has no backlogLimit', () => {
  assert.deepEqual(summarizeResult(undefined), { ids: [...CHANGES.keys()], hasGap: false });
});

test('ignores a document that newer changes displaced from the result', () => {
  assert.deepEqual(summarizeResult(4), { ids: ['newest', 'firstOfCommit', 'secondOfCommit'], hasGap: false });
});

test('reports a gap and drops the oldest commit when the changes reach backlogLimit', () => {
  assert.deepEqual(summarizeResult(3), { ids: ['newest'], hasGap: true });
});
