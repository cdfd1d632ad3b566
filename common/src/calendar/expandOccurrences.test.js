import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import rrulePackage from 'rrule';
import { addDaysToDate } from '../time/index.js';
import { expandOccurrences, findLinkedOccurrence, getEventLinkParams, getEventLinkPath } from './index.js';
import {
  buildEvent,
  describeOccurrences,
  indexById,
  listStarts,
  NEW_YORK,
  testInEachTimeZone,
} from './testing/calendarFixtures.js';

const MARCH = { startDate: '2027-03-01', endDate: '2027-04-01', timeZone: NEW_YORK };
const listRanges = (event) => expandOccurrences([event], MARCH).map(({ start, end }) => `${start}/${end}`);

testInEachTimeZone('keeps 17:00 weekly at 17:00 across a daylight-saving change', () => {
  const event = buildEvent({ start: '2027-03-08T17:00', rrule: 'FREQ=WEEKLY;COUNT=2' });
  assert.deepEqual(listRanges(event), [
    '2027-03-08T22:00:00.000Z/2027-03-08T23:00:00.000Z',
    '2027-03-15T21:00:00.000Z/2027-03-15T22:00:00.000Z',
  ]);
});

testInEachTimeZone('keeps a Monday 20:30 repeat on Mondays in New York, which are Tuesdays in Berlin', () => {
  const events = [buildEvent({ start: '2027-03-08T20:30', rrule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270316T003000Z' })];
  assert.deepEqual(listStarts(events), ['2027-03-08T20:30', '2027-03-15T20:30']);
  assert.deepEqual(listStarts(events, { startDate: '2027-03-16', endDate: '2027-03-17', timeZone: 'Europe/Berlin' }), [
    '2027-03-16T01:30',
  ]);
});

testInEachTimeZone('shows a birthday on the same date in every time zone', () => {
  const events = [buildEvent({ start: '1984-06-01', rrule: 'FREQ=YEARLY' })];
  for (const timeZone of ['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago']) {
    assert.deepEqual(listStarts(events, { startDate: '2027-06-01', endDate: '2027-06-02', timeZone }), ['2027-06-01']);
    assert.deepEqual(listStarts(events, { startDate: '2027-05-01', endDate: '2027-06-01', timeZone }), []);
  }
});

testInEachTimeZone('moves a skipped local time forward and keeps its duration', () => {
  const event = buildEvent({ start: '2027-03-13T02:30', end: '2027-03-13T03:00', rrule: 'FREQ=DAILY;COUNT=2' });
  assert.equal(listRanges(event)[1], '2027-03-14T07:30:00.000Z/2027-03-14T08:00:00.000Z');
});

testInEachTimeZone('keeps the exact duration of an occurrence that spans a daylight-saving change', () => {
  const event = buildEvent({ start: '2027-03-05T18:00', end: '2027-03-07T18:00', rrule: 'FREQ=WEEKLY;COUNT=2' });
  assert.equal(listRanges(event)[1], '2027-03-12T23:00:00.000Z/2027-03-14T23:00:00.000Z');
});

testInEachTimeZone('includes an occurrence that overlaps the range, but not one that is adjacent to it', () => {
  const events = [
    buildEvent({ id: 'a', start: '2027-01-25', end: '2027-01-29', rrule: 'FREQ=MONTHLY;COUNT=2' }),
    buildEvent({ id: 'b', start: '2027-02-28T23:00', end: '2027-03-01T00:00' }),
    buildEvent({ id: 'c', start: '2027-03-01T00:00', end: '2027-03-01T00:00' }),
    buildEvent({ id: 'd', start: '2027-04-01T00:00' }),
    buildEvent({ id: 'e', start: '2020-01-01', end: '9999-12-31' }),
  ];
  assert.deepEqual(listStarts(events, MARCH), ['2020-01-01', '2027-02-25', '2027-03-01T00:00']);
});

test('counts a start that the rule omits as the first occurrence', () => {
  const listStartsForCount = (count) =>
    listStarts([buildEvent({ start: '2027-03-02', rrule: `FREQ=WEEKLY;BYDAY=FR;COUNT=${count}` })]);
  assert.deepEqual(listStartsForCount(1), ['2027-03-02']);
  assert.deepEqual(listStartsForCount(2), ['2027-03-02', '2027-03-05']);
});

test('yields only the start when a rule never matches, is finer than daily or is invalid', () => {
  const rules = [
    'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30',
    'FREQ=DAILY;BYMONTH=4;BYMONTHDAY=31;COUNT=5',
    'FREQ=MONTHLY;BYDAY=MO;BYSETPOS=9',
    'FREQ=SECONDLY',
    'FREQ=DAILY;INTERVAL=0',
    'nonsense',
  ];
  for (const rrule of rules) {
    const events = [buildEvent({ start: '1700-01-05', rrule })];
    assert.deepEqual(listStarts(events), [], rrule);
    assert.deepEqual(listStarts(events, { startDate: '1700-01-01', endDate: '1703-01-01' }), ['1700-01-05'], rrule);
  }
});

const series = buildEvent({ start: '2027-03-01T17:00', rrule: 'FREQ=WEEKLY;COUNT=4' });
const buildException = (recurrenceId, fields) =>
  buildEvent({
    id: `event1_${recurrenceId}`,
    seriesId: 'event1',
    recurrenceId,
    start: `${recurrenceId}T17:00`,
    ...fields,
  });
const eventsWithExceptions = [
  series,
  buildException('2027-03-08', { isCancelled: true }),
  buildException('2027-03-15', { title: 'Gala', start: '2027-04-02T10:00' }),
];

testInEachTimeZone('omits a cancelled occurrence and shows a moved one only on its new date', () => {
  assert.deepEqual(listStarts(eventsWithExceptions, MARCH), ['2027-03-01T17:00', '2027-03-22T17:00']);
  assert.deepEqual(describeOccurrences(eventsWithExceptions, { startDate: '2027-04-01' }), ['2027-04-02T10:00 Gala']);
});

test("applies no exception to another space's series with the same id", () => {
  const events = [{ ...series, spaceId: 'space2' }, buildException('2027-03-08', { isCancelled: true })];
  assert.equal(listStarts(events).length, 4);
});

test('keeps the key of an edited occurrence and the identity of an unchanged one', () => {
  const originalOccurrences = expandOccurrences([series], MARCH);
  const editedOccurrences = expandOccurrences([series, buildException('2027-03-08', { title: 'Gala' })], MARCH);
  assert.equal(editedOccurrences[0], originalOccurrences[0]);
  assert.equal(editedOccurrences[1].key, originalOccurrences[1].key);
});

test('resolves a link to its occurrence, to the exception that replaced it, or to null', () => {
  const occurrences = expandOccurrences([series], MARCH);
  assert.equal(getEventLinkPath(occurrences[3]), 'spaces/space1/calendar?date=2027-03-22&eventId=event1');
  const findStart = (params) => findLinkedOccurrence(indexById(eventsWithExceptions), params, NEW_YORK)?.start ?? null;
  assert.deepEqual(occurrences.map(getEventLinkParams).map(findStart), [
    series.start,
    null,
    '2027-04-02T14:00:00.000Z',
    '2027-03-22T21:00:00.000Z',
  ]);
  assert.equal(findStart({ eventId: 'event1', date: 'invalid' }), series.start);
  assert.equal(findStart({ eventId: 'unknown', date: '2027-03-01' }), null);
});

test('agrees with the rrule package on generated rules', () => {
  const patterns = [
    'DAILY',
    'WEEKLY',
    'WEEKLY;BYDAY=SU,WE',
    'WEEKLY;BYDAY=SU,MO;WKST=SU',
    'MONTHLY',
    'MONTHLY;BYDAY=-1FR',
    'MONTHLY;BYDAY=2TU',
    'MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1',
    'YEARLY',
    'YEARLY;BYMONTH=11;BYDAY=4TH',
  ];
  const property = fc.property(
    fc.constantFrom(...patterns),
    fc.integer({ min: 1, max: 4 }),
    fc.nat(1400),
    (pattern, interval, dayOffset) => {
      const start = addDaysToDate('2023-01-01', dayOffset);
      const rrule = `FREQ=${pattern};INTERVAL=${interval}`;
      const expectedDates = rrulePackage
        .rrulestr(`DTSTART:${start.replaceAll('-', '')}T000000Z\nRRULE:${rrule}`)
        .between(new Date('2027-01-01'), new Date('2027-12-31'), true)
        .map((date) => `${date.toISOString().slice(0, 10)}T21:00`);
      assert.deepEqual(listStarts([buildEvent({ start: `${start}T21:00`, rrule })]), expectedDates);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 100 });
});
