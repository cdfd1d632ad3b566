import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildThreadRows } from './threadRows.js';

function createThread(id, activityTime, fields) {
  const lastMessage = { id: `${id}Summary`, createdAt: activityTime, text: 'summary', photoCount: 0 };
  return { id, isArchived: false, createdAt: 0, lastMessage, recentMessages: [], ...fields };
}

const buildRows = (threads, state) =>
  buildThreadRows(threads, { messages: [], tombstones: [], readState: null, ...state });

test('lists the general thread, then active threads by latest activity, then archived threads', () => {
  const threads = [
    createThread('general', 1),
    createThread('pending', 0, { createdAt: undefined, lastMessage: null }),
    createThread('recent', 8),
    createThread('old', 5),
    createThread('archived', 9, { isArchived: true }),
  ];
  assert.deepEqual(
    buildRows(threads.toReversed()).map(({ thread }) => thread),
    threads,
  );
});

test("previews the device's message when it is newer than the summary or the summary's message is deleted", () => {
  const getPreviewText = (createdAt, tombstones = []) => {
    const messages = [{ id: 'cached', threadId: 'general', createdAt, text: 'two\n lines', attachments: [] }];
    return buildRows([createThread('general', 10)], { messages, tombstones })[0].lastMessage.text;
  };
  assert.equal(getPreviewText(5), 'summary');
  assert.equal(getPreviewText(undefined), 'two lines');
  assert.equal(getPreviewText(5, [{ id: 'generalSummary' }]), 'two lines');
});
