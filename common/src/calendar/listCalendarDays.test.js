import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listCalendarDays } from './listCalendarDays.js';
import { buildEvent, NEW_YORK } from './testing/calendarFixtures.js';

const events = [
  buildEvent({ id: 'daily', start: '2027-03-01T23:30', rrule: 'FREQ=DAILY' }),
  buildEvent({ id: 'trip', start: '2027-03-02', end: '2027-03-12' }),
];
const OPTIONS = { startDate: '2027-03-01', endDate: '2027-06-01', timeZone: NEW_YORK, isIncluded: () => true };

test('returns a prefix of the whole range once it has minOccurrenceCount occurrences', () => {
  const allDays = listCalendarDays(events, OPTIONS);
  assert.equal(allDays.length, 92);
  assert.deepEqual(listCalendarDays(events, { ...OPTIONS, minOccurrenceCount: 20 }), allDays.slice(0, 26));
});

test('returns the whole range when fewer than minOccurrenceCount occurrences pass isIncluded', () => {
  const options = { ...OPTIONS, isIncluded: ({ event }) => event.id === 'trip' };
  assert.deepEqual(listCalendarDays(events, { ...options, minOccurrenceCount: 20 }), listCalendarDays(events, options));
});
