import assert from 'node:assert/strict';
import { test } from 'node:test';
import { eventDefinition } from '@porchlight/common/collections';
import { buildEvent, createFakeDevice } from '../notifications/testing/createFakeDevice.js';
import { reminderTask } from './sessionTasks.js';

async function getRefreshedSchedule(device) {
  await device.refreshTask();
  const requests = await device.localNotifications.listScheduled();
  return requests.map(({ title, fireAt }) => `${new Date(fireAt).toISOString().slice(0, 16)} ${title}`);
}

test('reminds the user of unassigned events, their own and those of a child', async (context) => {
  const device = createFakeDevice(context, reminderTask);
  device.setEvents([
    buildEvent('everyone', '2027-03-02T10:00Z', { location: 'Pool', reminderMinutes: 1440 }),
    buildEvent('own', '2027-03-02T11:00Z', { assigneeIds: ['adult'], reminderMinutes: 0 }),
    buildEvent('child', '2027-03-02T12:00Z', { assigneeIds: ['child'] }),
    buildEvent('otherAdult', '2027-03-02T13:00Z', { assigneeIds: ['owner'] }),
    buildEvent('noReminder', '2027-03-02T14:00Z', { reminderMinutes: null }),
    buildEvent('overdue', '2027-03-01T08:20Z'),
  ]);
  assert.deepEqual(await getRefreshedSchedule(device), [
    '2027-03-01T10:00 everyone',
    '2027-03-02T11:00 own',
    '2027-03-02T11:30 child',
  ]);
  const [{ body, data }] = await device.localNotifications.listScheduled();
  assert.equal(body, 'Tomorrow, 10:00 · Pool · Home');
  assert.equal(data.linkPath, 'spaces/home/calendar?date=2027-03-02&eventId=everyone');
});

test('reminds of an all-day event at 09:00 local time, also across a daylight-saving change', async (context) => {
  const device = createFakeDevice(context, reminderTask);
  device.setEvents([
    buildEvent('sameDay', '2027-03-28', { reminderMinutes: 0 }),
    buildEvent('weekBefore', '2027-03-30', { reminderMinutes: 7 * 1440 }),
    buildEvent('hoursBefore', '2027-03-10', { reminderMinutes: 900 }),
  ]);
  assert.deepEqual(await getRefreshedSchedule(device), [
    '2027-03-09T18:00 hoursBefore',
    '2027-03-23T09:00 weekBefore',
    '2027-03-28T08:00 sameDay',
  ]);
});

test('follows moved, cancelled and deleted occurrences, and reschedules nothing else', async (context) => {
  const device = createFakeDevice(context, reminderTask);
  const series = buildEvent('swim', '2027-03-15T17:00Z', { rrule: 'FREQ=WEEKLY;COUNT=3' });
  device.setEvents([series]);
  assert.deepEqual(await getRefreshedSchedule(device), [
    '2027-03-15T16:30 swim',
    '2027-03-22T16:30 swim',
    '2027-03-29T15:30 swim',
  ]);
  const scheduleSpy = context.mock.method(device.localNotifications, 'schedule');
  device.setEvents([
    series,
    buildEvent('moved', '2027-03-16T18:00Z', { seriesId: 'swim', recurrenceId: '2027-03-15' }),
    buildEvent('cancelled', '2027-03-22T17:00Z', {
      seriesId: 'swim',
      recurrenceId: '2027-03-22',
      isCancelled: true,
      reminderMinutes: null,
    }),
  ]);
  assert.deepEqual(await getRefreshedSchedule(device), ['2027-03-16T17:30 moved', '2027-03-29T15:30 swim']);
  assert.equal(scheduleSpy.mock.callCount(), 1);
  device.setEvents([]);
  assert.deepEqual(await getRefreshedSchedule(device), []);
});

test('schedules the soonest 60 reminders of all spaces, by reminder time', async (context) => {
  const device = createFakeDevice(context, reminderTask);
  device.setSpace('team');
  device.setEvents([buildEvent('daily', '2027-03-01T12:00Z', { rrule: 'FREQ=DAILY' })]);
  const fields = { spaceId: 'team', rrule: 'FREQ=DAILY', timeZone: 'UTC', reminderMinutes: 28 * 1440 };
  device.setEvents([buildEvent('longLead', '2027-03-29T09:00Z', fields)], 'team');
  const schedule = await getRefreshedSchedule(device);
  assert.deepEqual(
    [schedule.length, schedule[0], schedule.at(-1)],
    [60, '2027-03-01T09:00 longLead', '2027-03-30T10:30 daily'],
  );
});

test('keeps an overdue reminder that the system has not fired, and does not repeat a fired one', async (context) => {
  const device = createFakeDevice(context, reminderTask);
  device.setEvents([buildEvent('dentist', '2027-03-01T09:00Z')]);
  await device.refreshTask();
  device.setTime(Date.parse('2027-03-01T08:35Z'));
  assert.deepEqual(await getRefreshedSchedule(device), ['2027-03-01T08:30 dentist']);
  await device.localNotifications.cancelAll();
  assert.deepEqual(await getRefreshedSchedule(device), []);
});

test('keeps the reminders of a space while its cache is being downloaded again', async (context) => {
  const device = createFakeDevice(context, reminderTask);
  device.setEvents([buildEvent('dentist', '2027-03-02T09:00Z')]);
  await device.refreshTask();
  device.setView('home', eventDefinition, [], { isSynced: false });
  assert.deepEqual(await getRefreshedSchedule(device), ['2027-03-02T08:30 dentist']);
});
