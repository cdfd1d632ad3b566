import assert from 'node:assert/strict';
import { test } from 'node:test';
import { layOutBars } from './layout.js';
import { listCalendarDays } from './listCalendarDays.js';
import { buildEvent, NEW_YORK } from './testing/calendarFixtures.js';

const events = [
  buildEvent({ id: 'daily', start: '2027-03-01T23:30', rrule: 'FREQ=DAILY' }),
  buildEvent({ id: 'trip', start: '2027-03-02', end: '2027-03-12' }),
];
const OPTIONS = { startDate: '2027-03-01', endDate: '2027-06-01', timeZone: NEW_YORK };

test('returns a prefix of the whole range once it has minOccurrenceCount occurrences', () => {
  const allDays = listCalendarDays(events, OPTIONS);
  assert.equal(allDays.length, 92);
  assert.deepEqual(listCalendarDays(events, { ...OPTIONS, minOccurrenceCount: 20 }), allDays.slice(0, 8));
});

test('returns the whole range when fewer than minOccurrenceCount occurrences pass isIncluded', () => {
  const options = { ...OPTIONS, isIncluded: ({ event }) => event.id === 'trip' };
  assert.deepEqual(listCalendarDays(events, { ...options, minOccurrenceCount: 20 }), listCalendarDays(events, options));
});

test('returns the cached days for a range inside an earlier one, equal to those of a new expansion', () => {
  const weekOptions = { ...OPTIONS, startDate: '2027-03-08', endDate: '2027-03-15' };
  const cachedEvents = [...events];
  const allDays = listCalendarDays(cachedEvents, OPTIONS);
  const weekDays = listCalendarDays(cachedEvents, weekOptions);
  assert.equal(weekDays[0], allDays[7]);
  assert.deepEqual(weekDays, listCalendarDays([...events], weekOptions));
});

test('returns no cached day for another time zone, filter or list of events', () => {
  const dayOptions = { ...OPTIONS, endDate: '2027-03-02' };
  const countOccurrences = (eventList, options) =>
    listCalendarDays(eventList, { ...dayOptions, ...options })[0].occurrences.length;
  assert.equal(countOccurrences(events, { isIncluded: () => false }), 0);
  assert.equal(countOccurrences(events), 1);
  assert.equal(countOccurrences(events, { timeZone: 'Europe/London' }), 0);
  assert.equal(countOccurrences(events.slice(1)), 0);
});

test('yields one bar for an occurrence whose cached days come from two expansions', () => {
  const cachedEvents = [...events];
  const weekOptions = { ...OPTIONS, endDate: '2027-03-08' };
  listCalendarDays(cachedEvents, weekOptions);
  listCalendarDays(cachedEvents, { ...OPTIONS, startDate: '2027-03-05' });
  const { bars } = layOutBars(listCalendarDays(cachedEvents, weekOptions), {
    isBar: ({ allDay }) => allDay,
    maxLaneCount: 3,
  });
  assert.deepEqual(
    bars.map(({ from, to }) => [from, to]),
    [[1, 7]],
  );
});
