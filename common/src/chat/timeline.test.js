import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildTimelineRows } from './timeline.js';

test('separates days in the given time zone, marks the first unread message and groups runs of one sender', () => {
  const createMessage = (senderId, instant) => ({ senderId, createdAt: Date.parse(instant), sentAt: 0 });
  const messages = [
    createMessage('other', '2027-03-02T04:58Z'),
    createMessage('other', '2027-03-02T04:59Z'),
    createMessage('other', '2027-03-02T05:00Z'),
    createMessage('other', '2027-03-02T05:01Z'),
    createMessage('other', '2027-03-02T05:30Z'),
    { senderId: 'reader', sentAt: Date.parse('2027-02-20T12:00Z'), isPending: true },
  ];
  const reader = { timeZone: 'America/New_York', userId: 'reader', readUntil: messages[2].createdAt };
  assert.deepEqual(
    buildTimelineRows(messages, reader).map((row) => [row.separatorDate, row.isFirstUnread, row.isGroupStart]),
    [
      ['2027-03-01', false, true],
      [null, false, false],
      ['2027-03-02', false, true],
      [null, true, true],
      [null, false, true],
      [null, false, true],
    ],
  );
});
