import assert from 'node:assert/strict';
import { test } from 'node:test';
import { notificationDefinition } from '@porchlight/common/collections';
import { HOUR_MS } from '@porchlight/common/limits';
import { getUnreadNotifications, markNotificationRead, suppressNotifications } from '../../store/notifications.js';
import { notificationTask } from './sessionTasks.js';
import { createFakeDevice, START_TIME } from './testing/createFakeDevice.js';

function buildNotification(id, offsetMs = 0, fields = {}) {
  const defaults = { type: 'eventsImported', spaceId: 'home', linkPath: 'spaces/home/calendar', actorId: 'owner' };
  return { id, createdAt: START_TIME + offsetMs, params: {}, readAt: null, ...defaults, ...fields };
}

async function createInboxDevice(context, initialNotifications = []) {
  const device = createFakeDevice(context, notificationTask);
  /** Resolves to the identifiers displayed so far. */
  async function receiveInbox(notifications) {
    device.setView(null, notificationDefinition, notifications);
    await device.refreshTask();
    return device.localNotifications.displayLog.map(({ identifier }) => identifier);
  }
  await receiveInbox(initialNotifications);
  return { ...device, receiveInbox };
}

test("displays names and times in the reader's time zone, and a user's text verbatim", async (context) => {
  const device = await createInboxDevice(context);
  const params = {
    title: '$t(app.name) {{actorName}}',
    oldStartAt: Date.parse('2027-07-01T16:00Z'),
    startDate: '2028-01-03',
  };
  await device.receiveInbox([
    buildNotification('moved', 0, { type: 'eventMoved', params }),
    buildNotification('unknown', 1, { type: 'typeOfLaterRelease' }),
  ]);
  assert.deepEqual(
    device.localNotifications.displayLog.map(({ title, body }) => [title, body]),
    [
      ['Moved: $t(app.name) {{actorName}}', 'Maya moved it from Thu 1 Jul, 17:00 to 3 Jan 2028'],
      ['Something new in Home', 'Tap to take a look'],
    ],
  );
});

test('displays each notification once across snapshots, restarts and out-of-order arrival', async (context) => {
  const [first, second, third] = [0, HOUR_MS - 1, HOUR_MS].map((offsetMs, index) =>
    buildNotification(`id${index}`, offsetMs),
  );
  const device = await createInboxDevice(context);
  await device.receiveInbox([first]);
  await device.receiveInbox([third]);
  device.restartTask();
  assert.deepEqual(await device.receiveInbox([first, second, third]), ['id0', 'id2', 'id1']);
  device.restartTask();
  assert.deepEqual(await device.receiveInbox([first, second, third]), ['id0', 'id2', 'id1']);
});

test('displays nothing that predates the sign-in, is already read or belongs to a lost space', async (context) => {
  const earlierNotification = buildNotification('earlier');
  const device = await createInboxDevice(context, [earlierNotification]);
  const displayedIds = await device.receiveInbox([
    earlierNotification,
    buildNotification('read', 1, { readAt: START_TIME }),
    buildNotification('lost', 2, { spaceId: 'team' }),
    buildNotification('new', 3),
  ]);
  assert.deepEqual(displayedIds, ['new']);
});

test('dismisses and withholds the notifications of a module that is turned off', async (context) => {
  const device = await createInboxDevice(context);
  const inbox = ['before', 'after'].map((id, index) => buildNotification(id, index, { moduleId: 'calendar' }));
  await device.receiveInbox([inbox[0]]);
  device.setSpace('home', { enabledModules: [] });
  assert.deepEqual(await device.receiveInbox(inbox), ['before']);
  assert.deepEqual(await device.localNotifications.listDisplayed(), []);
});

test('displays the newest five of a burst and one summary', async (context) => {
  const device = await createInboxDevice(context);
  const burst = Array.from({ length: 40 }, (_, index) => buildNotification(`id${index}`, index));
  assert.deepEqual(await device.receiveInbox(burst), ['summary', 'id35', 'id36', 'id37', 'id38', 'id39']);
  assert.equal(device.localNotifications.displayLog[0].title, '35 more notifications');
});

test('suppresses the open linkPath only while the app is active', async (context) => {
  const device = await createInboxDevice(context);
  const linkPath = 'spaces/home/threads/general';
  context.after(suppressNotifications(device.session, linkPath));
  const inbox = [buildNotification('whileActive', 0, { linkPath }), buildNotification('otherPath', 1)];
  assert.deepEqual(await device.receiveInbox(inbox), ['otherPath']);
  device.setActive(false);
  const laterInbox = [...inbox, buildNotification('whileInactive', 2, { linkPath })];
  assert.deepEqual(await device.receiveInbox(laterInbox), ['otherPath', 'whileInactive']);
  device.setActive(true);
  assert.deepEqual(getUnreadNotifications(device.session), [inbox[1]]);
});

test('dismisses a notification that is read here, read elsewhere or deleted, and all at sign-out', async (context) => {
  const device = await createInboxDevice(context);
  const inbox = ['readHere', 'readElsewhere', 'deleted', 'unread'].map((id) => buildNotification(id));
  await device.receiveInbox(inbox);
  markNotificationRead(device.session, 'readHere');
  await device.receiveInbox([inbox[0], { ...inbox[1], readAt: START_TIME }, inbox[3]]);
  assert.deepEqual(
    (await device.localNotifications.listDisplayed()).map(({ identifier }) => identifier),
    ['unread'],
  );
  assert.equal(device.backgroundSync.isRegistered, true);
  await device.signOut();
  assert.deepEqual([await device.localNotifications.listDisplayed(), device.backgroundSync.isRegistered], [[], false]);
});

test('reports a failure to register once and still displays notifications', async (context) => {
  const device = await createInboxDevice(context);
  const expectedError = new Error('Registration failed');
  device.backgroundSync.register = () => Promise.reject(expectedError);
  device.restartTask();
  await device.refreshTask();
  assert.deepEqual(await device.receiveInbox([buildNotification('new')]), ['new']);
  assert.deepEqual(device.errors.splice(0), [expectedError]);
});
