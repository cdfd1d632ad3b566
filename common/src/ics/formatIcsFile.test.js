import assert from 'node:assert/strict';
import { test } from 'node:test';
import ICAL from 'ical.js';
import { expandOccurrences, pickEventContent } from '../calendar/index.js';
import { buildEvent, indexById, NEW_YORK, testInEachTimeZone } from '../calendar/testing/calendarFixtures.js';
import { formatIcsFile, parseIcsFile, planIcsImport } from './index.js';

const OPTIONS = { calendarName: 'Home\r\nBEGIN:VEVENT', now: Date.parse('2027-01-07') };
const RANGE = { startDate: '2000-01-01', endDate: '2050-01-01', timeZone: 'UTC' };

const buildException = (recurrenceId, fields) =>
  buildEvent({
    id: `event1_${recurrenceId}`,
    seriesId: 'event1',
    recurrenceId,
    start: `${recurrenceId}T20:30`,
    ...fields,
  });

const EVENTS = [
  buildEvent({ start: '2027-03-01T20:30', rrule: 'FREQ=WEEKLY;BYDAY=MO;UNTIL=20270329T035959Z', reminderMinutes: 30 }),
  buildException('2027-03-08', { isCancelled: true }),
  buildException('2027-03-15', { title: 'Gala', start: '2027-03-20' }),
  buildEvent({ id: 'part2', previousSeriesId: 'event1', start: '2027-03-29T19:00', rrule: 'FREQ=WEEKLY;COUNT=4' }),
  buildException('2027-04-05', { isCancelled: true }),
  buildException('2027-04-12', { title: 'Edited before the split arrived' }),
  buildEvent({
    id: 'birthday',
    start: '2028-02-29',
    rrule: 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1;UNTIL=20330101',
    reminderMinutes: 1440,
  }),
  buildEvent({
    id: 'trip',
    start: '2027-07-30',
    end: '2027-08-02',
    title: 'A; b, c\\n "d"',
    location: 'C:\\new',
    note: `${'ñ🏊 '.repeat(60)}\nEND:VEVENT\nBEGIN:VEVENT`,
  }),
];

const listContents = (events) =>
  expandOccurrences(events, RANGE).map(({ start, end, event }) => ({ start, end, ...pickEventContent(event) }));

testInEachTimeZone('gives the same occurrences and text after an export and an import', () => {
  const result = parseIcsFile(formatIcsFile(EVENTS, OPTIONS), { timeZone: 'Asia/Tokyo' });
  assert.deepEqual(result.warnings, []);
  assert.deepEqual(listContents(result.events), listContents(EVENTS));
});

test('adds and removes nothing when an export is imported into its own space', () => {
  const events = EVENTS.filter(({ recurrenceId }) => !recurrenceId?.startsWith('2027-04'));
  const result = parseIcsFile(formatIcsFile(events, OPTIONS), { timeZone: 'Asia/Tokyo' });
  assert.deepEqual(planIcsImport(indexById(events), result).changes, []);
});

test('writes plain rules, CRLF lines of at most 75 bytes, and no member id', () => {
  const text = formatIcsFile(
    EVENTS.map((event) => ({ ...event, assigneeIds: ['member1'], createdBy: 'member1' })),
    OPTIONS,
  );
  assert.match(text, /\r\nRRULE:FREQ=WEEKLY;BYDAY=MO;UNTIL=20270329T035959Z\r\n/);
  assert.doesNotMatch(text, /member1|[^\r]\n/);
  assert.deepEqual(
    text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75),
    [],
  );
});

test('defines each time zone so that ical.js computes the same instants', () => {
  for (const timeZone of [NEW_YORK, 'Europe/London', 'Australia/Lord_Howe', 'America/Sao_Paulo', 'Asia/Kolkata']) {
    const events = [buildEvent({ start: '2005-01-03T17:00', timeZone, rrule: 'FREQ=WEEKLY;INTERVAL=9;COUNT=230' })];
    const calendar = new ICAL.Component(ICAL.parse(formatIcsFile(events, OPTIONS)));
    const iterator = new ICAL.Event(calendar.getFirstSubcomponent('vevent')).iterator();
    for (const { startMs, start } of expandOccurrences(events, RANGE))
      assert.equal(iterator.next().toUnixTime() * 1000, startMs, `${timeZone} ${start}`);
  }
});
