import assert from 'node:assert/strict';
import { test } from 'node:test';
import { replaceUserId } from './replaceUserId.js';

test('replaces userId at any depth, and keeps one placeholder in a list', () => {
  const document = {
    createdBy: 'user1',
    assigneeIds: ['deleted-user', 'user2', 'user1'],
    entries: [{ senderId: 'user1' }],
    countsByUserId: { user1: 1, user2: 2 },
  };
  assert.deepEqual(replaceUserId(document, 'user1'), {
    createdBy: 'deleted-user',
    assigneeIds: ['deleted-user', 'user2'],
    entries: [{ senderId: 'deleted-user' }],
    countsByUserId: { user2: 2 },
  });
});

test('keeps repeated elements, longer strings and class instances', () => {
  const document = { results: [1, 1, 0], createdBy: 'user12', note: null, createdAt: new Date(5) };
  assert.deepEqual(replaceUserId(document, 'user1'), document);
});
