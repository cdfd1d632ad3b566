import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  choreDefinition,
  membershipDefinition,
  notificationDefinition,
  redemptionDefinition,
  threadDefinition,
} from '@porchlight/common/collections';
import { DAY_MS, LIMITS } from '@porchlight/common/limits';
import { markThreadRead } from '../../store/chat/readMarks.js';
import { archiveNotifications, NOTIFICATION_HISTORY_SOURCE } from '../../store/notificationHistory.js';
import { getUnreadNotifications } from '../../store/notifications.js';
import { getView } from '../../store/views.js';
import { ownMembershipDefinition } from '../../sync/sources.js';
import { inboxCleanupTask } from './inboxCleanupTask.js';
import { createFakeDevice, START_TIME } from './testing/createFakeDevice.js';

const getIds = (documents) => documents.map(({ id }) => id);

function buildNotification(id, fields) {
  return { id, spaceId: 'home', moduleId: 'calendar', createdAt: START_TIME, readAt: null, params: {}, ...fields };
}

async function getRetainedIds(device, notifications) {
  await archiveNotifications(device.session, notifications);
  await device.refreshTask();
  return getIds(getView(device.session, NOTIFICATION_HISTORY_SOURCE).documents);
}

test('marks a notification read only if its message, chore, request or poll needs no further action', async (context) => {
  const device = createFakeDevice(context, inboxCleanupTask);
  const recentMessages = [2, 1].map((createdAt) => ({ id: `message${createdAt}`, createdAt }));
  device.setView('home', threadDefinition, [{ id: 'general', recentMessages }]);
  markThreadRead(device.session, { spaceId: 'home', threadId: 'general', readUntil: 1 });
  device.setView('home', choreDefinition, [{ id: 'open' }, { id: 'closed', closedAt: START_TIME }]);
  device.setView('home', redemptionDefinition, [{ id: 'open' }, { id: 'decided', decidedAt: START_TIME }]);
  const notifications = [
    ['readMessage', 'message', { threadId: 'general', messageId: 'message1' }],
    ['unreadMessage', 'message', { threadId: 'general', messageId: 'message2' }],
    ['uncachedMessage', 'message', { threadId: 'general', messageId: 'message3' }],
    ['closedChore', 'choreTurn', { choreId: 'closed' }],
    ['openChore', 'choreAssigned', { choreId: 'open' }],
    ['choreWithoutId', 'choreAssigned', {}],
    ['decidedRequest', 'rewardRequested', { redemptionId: 'decided' }],
    ['openRequest', 'rewardRequested', { redemptionId: 'open' }],
    ['closedPoll', 'pollCreated', { closesAt: START_TIME }],
    ['openPoll', 'pollCreated', { closesAt: START_TIME + 1 }],
  ].map(([id, type, params]) => buildNotification(id, { type, params }));
  device.setView(null, notificationDefinition, notifications);
  await device.refreshTask();
  assert.deepEqual(getIds(getUnreadNotifications(device.session)), [
    ...['unreadMessage', 'uncachedMessage', 'openChore'],
    ...['choreWithoutId', 'openRequest', 'openPoll'],
  ]);
});

test('erases the read notifications that have expired or that the user may no longer read', async (context) => {
  const device = createFakeDevice(context, inboxCleanupTask);
  device.setView('home', ownMembershipDefinition, [{ id: 'adult', role: 'guest', canViewMap: false }]);
  const retainedIds = await getRetainedIds(device, [
    buildNotification('recent', { createdAt: START_TIME - 29 * DAY_MS }),
    buildNotification('disabledModule', { moduleId: 'chat' }),
    buildNotification('noModule', { moduleId: null }),
    buildNotification('expired', { createdAt: START_TIME - 31 * DAY_MS }),
    buildNotification('deniedModule', { moduleId: 'map' }),
    buildNotification('formerSpace', { spaceId: 'team' }),
  ]);
  assert.deepEqual(retainedIds, ['recent', 'disabledModule', 'noModule']);
});

test('replaces the actorId of a former member in the read notifications', async (context) => {
  const device = createFakeDevice(context, inboxCleanupTask);
  device.setView('home', membershipDefinition, [{ id: 'current' }]);
  const notifications = ['current', 'former', null].map((actorId) => buildNotification(String(actorId), { actorId }));
  await archiveNotifications(device.session, notifications);
  await device.refreshTask();
  const actorIds = getView(device.session, NOTIFICATION_HISTORY_SOURCE).documents.map(({ actorId }) => actorId);
  assert.deepEqual(new Set(actorIds), new Set(['current', 'deleted-user', null]));
});

test("replaces a former member's userId in the id of a safe-zone alert once its read mark is sent", async (context) => {
  const device = createFakeDevice(context, inboxCleanupTask);
  device.setView('home', membershipDefinition, [{ id: 'current' }]);
  const alerts = ['current', 'former'].map((actorId) => buildNotification(`zone_school_${actorId}_1`, { actorId }));
  device.setView(null, notificationDefinition, alerts);
  assert.deepEqual(await getRetainedIds(device, alerts), getIds(alerts));
  device.setView(null, notificationDefinition, []);
  assert.deepEqual(await getRetainedIds(device, []), ['zone_school_current_1', 'zone_school_deleted-user_1']);
});

test('retains only the newest LIMITS.inboxSize read notifications', async (context) => {
  const notifications = Array.from({ length: LIMITS.inboxSize + 2 }, (_value, index) =>
    buildNotification(`id${index}`, { createdAt: START_TIME + index }),
  );
  const retainedIds = await getRetainedIds(createFakeDevice(context, inboxCleanupTask), notifications);
  assert.deepEqual(retainedIds, getIds(notifications.slice(2)));
});
