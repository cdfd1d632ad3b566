import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildInboxRows } from './buildInboxRows.js';

function createNotification([id, type, linkPath, time]) {
  return { id, type, linkPath, params: {}, createdAt: Date.parse(`2027-03-02T${time}Z`) };
}

function summarizeRow({ date, notification }) {
  return date ?? [notification.id, notification.type, notification.params.messageCount].filter(Boolean).join(' ');
}

test('groups messages by thread, local day and read state, and groups no other type', () => {
  const notifications = [
    ['unread3', 'message', 'general', '12:00'],
    ['move2', 'eventMoved', 'dentist', '11:30'],
    ['move1', 'eventMoved', 'dentist', '11:20'],
    ['unread2', 'message', 'general', '11:00'],
    ['unreadOther', 'message', 'holiday', '10:30'],
    ['unread1', 'message', 'general', '10:00'],
    ['read2', 'message', 'general', '09:00'],
    ['read1', 'message', 'general', '04:00'],
  ].map(createNotification);
  const unreadIds = new Set(['unread1', 'unread2', 'unread3', 'unreadOther']);
  assert.deepEqual(buildInboxRows(notifications, { unreadIds, timeZone: 'America/New_York' }).map(summarizeRow), [
    '2027-03-02',
    'unread3 messageGroup 3',
    'move2 eventMoved',
    'move1 eventMoved',
    'unreadOther message',
    'read2 message',
    '2027-03-01',
    'read1 message',
  ]);
});
