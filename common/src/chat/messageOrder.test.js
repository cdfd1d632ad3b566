import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareMessages, findHistoryBoundary, selectContiguousMessages, selectLatestPages } from './messageOrder.js';

const getIds = (messages) => messages.map(({ id }) => id);

function createMessage(id, createdAt, fields) {
  return { id, threadId: 'general', createdAt, updatedAt: createdAt, sentAt: 0, deletedAt: null, ...fields };
}

test('orders by receipt time, then by sentAt within a commit, with undelivered messages last', () => {
  const messages = [
    createMessage('online', 10, { sentAt: 9 }),
    createMessage('z-firstOfBatch', 20, { sentAt: 1 }),
    createMessage('a-secondOfBatch', 20, { sentAt: 2 }),
    createMessage('z-firstPending', undefined, { sentAt: 3 }),
    createMessage('a-secondPending', undefined, { sentAt: 4 }),
  ];
  assert.deepEqual(messages.toReversed().sort(compareMessages), messages);
});

test('stores the newest 50 messages of each thread', () => {
  const busyThread = Array.from({ length: 120 }, (_value, index) => createMessage(`busy${index}`, 100 + index));
  const storedMessages = selectLatestPages([createMessage('quiet', 1, { threadId: 'other' }), ...busyThread]);
  assert.deepEqual(getIds(storedMessages).reverse(), ['quiet', ...getIds(busyThread.slice(70))]);
});

test('hides the messages that entered the cache from older pages until paging reaches them', () => {
  const messages = [
    createMessage('deleted', 1, { deletedAt: 90, updatedAt: 90 }),
    createMessage('rewritten', 2, { updatedAt: 91 }),
    createMessage('acknowledged', 3, { acknowledgedAt: 92 }),
    createMessage('oldestContiguous', 50),
    createMessage('recentlyDeleted', 51, { deletedAt: 93, updatedAt: 93 }),
    createMessage('pending', undefined, { isPending: true }),
  ];
  const selectMessages = (fetchedMessage) =>
    selectContiguousMessages(messages, findHistoryBoundary(messages, fetchedMessage));
  assert.deepEqual(selectMessages(undefined), messages.slice(3));
  assert.deepEqual(selectMessages(messages[0]), messages);
});
