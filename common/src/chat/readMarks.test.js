import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countUnreadMessages, getDeliveryStatus, getOthersReadUntil, getReaderIds } from './readMarks.js';

const THREAD = {
  id: 'general',
  recentMessages: [
    { senderId: 'other', createdAt: 40 },
    { senderId: 'reader', createdAt: 30 },
    { senderId: 'other', createdAt: 20 },
    { senderId: 'other', createdAt: 10 },
  ],
};

test("counts other members' messages after the latest of the receipt, the device's mark and joinedAt", () => {
  const countUnread = (readState) => countUnreadMessages(THREAD, { userId: 'reader', ...readState });
  assert.equal(countUnread({}), 3);
  assert.equal(countUnread({ joinedAt: 15 }), 2);
  assert.equal(
    countUnread({ receipt: { readUntil: { general: 20 } }, deviceMarks: { general: { readUntil: 10 } } }),
    1,
  );
  assert.equal(
    countUnread({ receipt: { readUntil: { general: 20 } }, deviceMarks: { general: { readUntil: 40 } } }),
    0,
  );
  assert.equal(countUnread({ receipt: { readUntil: { anotherThread: 99 } } }), 3);
});

test("derives a message's status and readers from the receipts of the other members", () => {
  const receipts = [
    { userId: 'sender', readUntil: { general: 99 } },
    { userId: 'first', readUntil: { general: 20 } },
    { userId: 'second', readUntil: { general: 19, anotherThread: 99 } },
  ];
  const othersReadUntil = getOthersReadUntil(receipts, { threadId: 'general', userId: 'sender' });
  const messages = [{ isPending: true }, {}, { createdAt: 21 }, { createdAt: 20 }];
  assert.deepEqual(
    messages.map((message) => getDeliveryStatus(message, othersReadUntil)),
    ['sending', 'sent', 'sent', 'read'],
  );
  assert.deepEqual(getReaderIds({ threadId: 'general', senderId: 'sender', createdAt: 20 }, receipts), ['first']);
});
