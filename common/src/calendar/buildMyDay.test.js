import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildMyDay, findBusyAssignees, getEventRecipientIds } from './index.js';
import { buildEvent, NEW_YORK } from './testing/calendarFixtures.js';

const ROLES = ['owner', 'adult', 'child', 'guest'];
const memberships = ROLES.map((role) => ({ userId: role, role }));
const buildHourEvent = (title, time, fields) =>
  buildEvent({ id: title, title, start: `2027-03-08T${time}`, ...fields });

test('getEventRecipientIds returns the assignees, the adults too for a child, and everyone when no member is assigned', () => {
  const getRecipients = (assigneeIds) => getEventRecipientIds({ assigneeIds }, memberships);
  assert.deepEqual(getRecipients(['guest', 'adult']), ['adult', 'guest']);
  assert.deepEqual(getRecipients(['child']), ['owner', 'adult', 'child']);
  assert.deepEqual(getRecipients([]), ROLES);
  assert.deepEqual(getRecipients(['formerMember']), ROLES);
});

test("merges a user's events from all spaces and sets hasClash only for distinct timed events that overlap", () => {
  const homeEvents = [
    buildEvent({ title: 'Holiday', start: '2027-03-08' }),
    buildHourEvent('Piano', '16:00', { assigneeIds: ['child'] }),
    buildHourEvent('Yoga', '17:30', { assigneeIds: ['owner'] }),
    buildHourEvent('Party', '17:30'),
  ];
  const teamEvents = [
    buildHourEvent('Training', '16:30', { spaceId: 'team' }),
    buildHourEvent('Party', '17:30', { spaceId: 'team' }),
  ];
  const calendars = [homeEvents, teamEvents].map((events) => ({ events, memberships }));
  const entries = buildMyDay(calendars, { userId: 'adult', date: '2027-03-08', timeZone: NEW_YORK });
  assert.deepEqual(
    entries.map(({ occurrence, hasClash }) => `${occurrence.title}=${hasClash}`),
    ['Holiday=false', 'Piano=true', 'Training=true', 'Party=false', 'Party=false'],
  );
});

test('finds an assignee busy in a later week, but not during a holiday or the edited event itself', () => {
  const events = [
    buildEvent({ title: 'Holiday', start: '2027-03-08' }),
    buildHourEvent('Piano', '16:00', { assigneeIds: ['child'] }),
  ];
  const listBusyAssignees = (time, editedEventId) => {
    const draftEvent = buildEvent({
      start: `2027-03-01T${time}`,
      rrule: 'FREQ=WEEKLY',
      assigneeIds: ['adult', 'child'],
    });
    return findBusyAssignees(events, draftEvent, editedEventId).map(({ userId, occurrence }) => [
      userId,
      occurrence.title,
    ]);
  };
  assert.deepEqual(listBusyAssignees('16:30'), [['child', 'Piano']]);
  assert.deepEqual(listBusyAssignees('17:00'), []);
  assert.deepEqual(listBusyAssignees('16:30', 'Piano'), []);
});

test('finds an assignee busy on the last day of a single event, but not on the day after it', () => {
  const events = [buildHourEvent('Piano', '16:00', { assigneeIds: ['child'] })];
  const countBusyAssignees = (end) =>
    findBusyAssignees(events, buildEvent({ start: '2027-03-05', end, assigneeIds: ['child'] })).length;
  assert.deepEqual(['2027-03-07', '2027-03-08', '9999-12-31'].map(countBusyAssignees), [0, 1, 1]);
});
