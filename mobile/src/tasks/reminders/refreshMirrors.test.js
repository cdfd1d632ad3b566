import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  disableCalendarMirror,
  enableCalendarMirror,
  FAILED_MIRROR_SPACE_IDS_KEY,
} from '../../store/calendarMirror.js';
import { getDeviceValue } from '../../store/deviceValues.js';
import { buildEvent, createFakeDevice } from '../notifications/testing/createFakeDevice.js';
import { reminderTask } from './sessionTasks.js';

const SWIM = buildEvent('swim', '2027-03-02T17:00Z', { rrule: 'FREQ=WEEKLY;COUNT=2' });
const YOGA = buildEvent('yoga', '2027-03-03T18:00Z', { assigneeIds: ['owner'] });
const PERSONAL_EVENT = { title: 'private', start: '2027-03-02', end: '2027-03-02', notes: '', alarmMinutes: null };
const PERSONAL_CALENDAR = ['Home (Porchlight)', ['private 2027-03-02 null']];
const MIRROR_CALENDAR = ['Home (Porchlight)', ['swim 2027-03-02 30', 'swim 2027-03-09 30', 'yoga 2027-03-03 null']];

/** The device starts with a calendar of the user's own that has the same title as the mirror. */
async function createMirrorDevice(context) {
  const device = createFakeDevice(context, reminderTask);
  await (await device.deviceCalendar.createCalendar('Home (Porchlight)')).createEvent(PERSONAL_EVENT);
  device.setEvents([SWIM, YOGA]);
  return device;
}

async function getDeviceState({ deviceCalendar, localNotifications }) {
  const formatEvent = ({ title, start, alarmMinutes }) => `${title} ${start.slice(0, 10)} ${alarmMinutes}`;
  return {
    calendars: (await deviceCalendar.listCalendars()).map(({ title, events }) => [
      title,
      events.map(formatEvent).sort(),
    ]),
    reminderCount: (await localNotifications.listScheduled()).length,
  };
}

async function enableMirror(device) {
  await enableCalendarMirror(device.session, 'home');
  await device.refreshTask();
  return (await device.deviceCalendar.listCalendars()).at(-1);
}

const MIRRORED_STATE = { calendars: [PERSONAL_CALENDAR, MIRROR_CALENDAR], reminderCount: 0 };
const UNMIRRORED_STATE = { calendars: [PERSONAL_CALENDAR], reminderCount: 2 };

test("replaces reminders with alarms on the user's own events while the mirror is on", async (context) => {
  const device = await createMirrorDevice(context);
  await device.refreshTask();
  assert.deepEqual(await getDeviceState(device), UNMIRRORED_STATE);
  await enableMirror(device);
  assert.deepEqual(await getDeviceState(device), MIRRORED_STATE);
  disableCalendarMirror(device.session, 'home');
  await device.refreshTask();
  assert.deepEqual(await getDeviceState(device), UNMIRRORED_STATE);
});

test('rewrites only the edited event, follows a renamed space and keeps an event that the user added', async (context) => {
  const device = await createMirrorDevice(context);
  const mirror = await enableMirror(device);
  await mirror.createEvent(PERSONAL_EVENT);
  const createSpy = context.mock.method(mirror, 'createEvent');
  device.setEvents([SWIM, { ...YOGA, title: 'pilates' }]);
  device.setSpace('home', { name: 'Maple Street' });
  await device.refreshTask();
  assert.deepEqual(
    [mirror.title, createSpy.mock.callCount(), mirror.events.map(({ title }) => title)],
    ['Maple Street (Porchlight)', 1, ['swim', 'swim', 'private', 'pilates']],
  );
});

const DISRUPTIONS = {
  'a restart': (device) => device.restartTask(),
  'a reinstallation': (device) => device.session.deviceStore.setState({}, true),
  'an interrupted refresh': (_device, mirror) => mirror.events.pop(),
  'a duplicated event': (_device, mirror) => mirror.events.push({ ...mirror.events[0] }),
  'the deletion of the mirror in the calendar app': (_device, mirror) => mirror.delete(),
};
for (const [description, applyDisruption] of Object.entries(DISRUPTIONS)) {
  test(`mirrors each occurrence exactly once after ${description}`, async (context) => {
    const device = await createMirrorDevice(context);
    await applyDisruption(device, await enableMirror(device));
    await enableMirror(device);
    assert.deepEqual(await getDeviceState(device), MIRRORED_STATE);
  });
}

const ACCESS_LOSSES = {
  'the user is removed': (device) => device.removeSpace('home'),
  'the calendar module is off': (device) => device.setSpace('home', { enabledModules: [] }),
  'the user signs out': (device) => device.signOut(),
};
for (const [description, revokeAccess] of Object.entries(ACCESS_LOSSES)) {
  for (const isMirrored of [false, true]) {
    test(`deletes the ${isMirrored ? 'mirror' : 'reminders'} when ${description}`, async (context) => {
      const device = await createMirrorDevice(context);
      await (isMirrored ? enableMirror(device) : device.refreshTask());
      await revokeAccess(device);
      await device.refreshTask();
      assert.deepEqual(await getDeviceState(device), { calendars: [PERSONAL_CALENDAR], reminderCount: 0 });
    });
  }
}

test('schedules reminders again and flags the mirror when calendar access is revoked', async (context) => {
  const device = await createMirrorDevice(context);
  await enableMirror(device);
  device.deviceCalendar.permission = 'blocked';
  await device.refreshTask();
  assert.equal((await getDeviceState(device)).reminderCount, 2);
  assert.deepEqual(getDeviceValue(device.session, FAILED_MIRROR_SPACE_IDS_KEY), ['home']);
});

test('writes no duplicates and schedules reminders while the mirror is hidden in the calendar app', async (context) => {
  const device = await createMirrorDevice(context);
  const mirror = await enableMirror(device);
  mirror.isHidden = true;
  await device.refreshTask();
  assert.deepEqual(await getDeviceState(device), { ...MIRRORED_STATE, reminderCount: 2 });
  mirror.isHidden = false;
  await device.refreshTask();
  assert.deepEqual(await getDeviceState(device), MIRRORED_STATE);
});

test("deletes a removed user's mirror once calendar access returns, also after a restart", async (context) => {
  const device = await createMirrorDevice(context);
  await enableMirror(device);
  device.deviceCalendar.permission = 'blocked';
  device.removeSpace('home');
  await device.refreshTask();
  device.restartTask();
  device.deviceCalendar.permission = 'granted';
  await device.refreshTask();
  assert.deepEqual(await getDeviceState(device), { calendars: [PERSONAL_CALENDAR], reminderCount: 0 });
});

test("deletes a mirror that was being written at the removal, and keeps another space's reminders", async (context) => {
  const device = await createMirrorDevice(context);
  device.setSpace('team');
  device.setEvents([buildEvent('match', '2027-03-06T10:00Z', { spaceId: 'team' })], 'team');
  const mirror = await enableMirror(device);
  context.mock.method(mirror, 'createEvent', async () => device.removeSpace('home'));
  device.setEvents([{ ...SWIM, title: 'dive' }]);
  await device.refreshTask();
  await device.refreshTask();
  assert.deepEqual(await getDeviceState(device), { calendars: [PERSONAL_CALENDAR], reminderCount: 1 });
});
