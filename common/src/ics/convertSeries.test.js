import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testInEachTimeZone } from '../calendar/testing/calendarFixtures.js';
import { readVevents } from './testing/icsFixtures.js';

// Mondays at 00:30 in Berlin are Sundays at 23:30 in UTC.
const SERIES = 'UID:a|SUMMARY:A|DTSTART;TZID=Europe/Berlin:20270301T003000|RRULE:FREQ=WEEKLY;BYDAY=MO;COUNT=4';
const [FIRST, SECOND, THIRD, FOURTH] = ['02-28', '03-07', '03-14', '03-21'].map((day) => `${day}T23:30 A`);

testInEachTimeZone('excludes an occurrence however its EXDATE is written', () => {
  const spellings = [
    ':20270307T233000Z',
    ';TZID=Europe/Berlin:20270308T003000',
    ';VALUE=DATE:20270308',
    ':20270308T003000',
    ':20270308T000000Z',
  ];
  for (const spelling of spellings)
    assert.deepEqual(readVevents(`${SERIES}|EXDATE${spelling}`).occurrences, [FIRST, THIRD, FOURTH], spelling);
  assert.deepEqual(readVevents(`${SERIES}|EXDATE:20270228T233000Z,20270314T233000Z,20270308T120000Z`).occurrences, [
    SECOND,
    FOURTH,
  ]);
});

testInEachTimeZone('applies the latest override of an occurrence, wherever it is in the file', () => {
  const { occurrences } = readVevents(
    'UID:a|SEQUENCE:2|RECURRENCE-ID:20270307T233000Z|DTSTART:20270310T120000Z',
    SERIES,
    'UID:a|SEQUENCE:1|SUMMARY:Old|RECURRENCE-ID;TZID=Europe/Berlin:20270308T003000|DTSTART:20270309T120000Z',
    'UID:a|RECURRENCE-ID:20270314T233000Z|STATUS:CANCELLED',
  );
  assert.deepEqual(occurrences, [FIRST, '03-10T12:00 A', FOURTH]);
});

test("reads Exchange's local midnights as the days of an all-day series", () => {
  const { occurrences } = readVevents(
    'UID:a|SUMMARY:A|DTSTART;VALUE=DATE:20270603|RRULE:FREQ=WEEKLY;UNTIL=20270623T230000Z|EXDATE:20270609T230000Z|X-MICROSOFT-CDO-ALLDAYEVENT:TRUE',
    'UID:a|SUMMARY:B|RECURRENCE-ID;TZID=GMT Standard Time:20270617T000000|DTSTART;VALUE=DATE:20270618',
  );
  assert.deepEqual(occurrences, ['06-03 A', '06-18 B', '06-24 A']);
});

test('adds each RDATE once, and lets it be excluded or overridden', () => {
  const { events, occurrences } = readVevents(
    'UID:a|SUMMARY:A|DTSTART:20270301T100000Z|RDATE:20270301T100000Z,20270301T150000Z,20270302T100000Z,20270303T100000Z|RDATE;VALUE=PERIOD:20270305T080000Z/PT3H|EXDATE:20270302T100000Z',
    'UID:a|SUMMARY:B|RECURRENCE-ID:20270303T100000Z|DTSTART:20270304T100000Z',
  );
  assert.deepEqual(occurrences, ['03-01T10:00 A', '03-01T15:00 A', '03-04T10:00 B', '03-05T08:00 A']);
  assert.equal(events.at(-1).end, '2027-03-05T11:00:00.000Z');
});

testInEachTimeZone('moves the later occurrences and their exclusions for RANGE=THISANDFUTURE', () => {
  const { occurrences } = readVevents(
    `${SERIES}|EXDATE:20270314T233000Z`,
    'UID:a|SUMMARY:B|RECURRENCE-ID;RANGE=THISANDFUTURE:20270307T233000Z|DTSTART:20270310T090000Z',
  );
  assert.deepEqual(occurrences, [FIRST, '03-10T09:00 B', '03-24T09:00 B']);
  assert.deepEqual(
    readVevents(SERIES, 'UID:a|RECURRENCE-ID;RANGE=THISANDFUTURE:20270314T233000Z|STATUS:CANCELLED').occurrences,
    [FIRST, SECOND],
  );
});

test('shows an override whose series or occurrence is missing', () => {
  const overrides = ['10', '15'].map(
    (hour) => `UID:a|SUMMARY:B|RECURRENCE-ID:20270401T${hour}0000Z|DTSTART:20270402T${hour}0000Z`,
  );
  assert.deepEqual(readVevents(...overrides).occurrences, ['04-02T10:00 B', '04-02T15:00 B']);
  assert.deepEqual(readVevents(SERIES, overrides[0]).occurrences, [FIRST, SECOND, THIRD, FOURTH, '04-02T10:00 B']);
});

test('reads loosely written rules', () => {
  const rules = [
    'freq=weekly; byday=mo, we; count=2;',
    'FREQ=WEEKLY;BYDAY=MO,WE;COUNT=-1;UNTIL=20270303',
    'FREQ=DAILY;INTERVAL=2;BYHOUR=20;BYMINUTE=0;UNTIL=2027-03-03T20:00:00',
  ];
  for (const rule of rules) {
    const { occurrences, codes } = readVevents(`SUMMARY:A|DTSTART:20270301T200000|RRULE:${rule}`);
    assert.deepEqual([occurrences, codes], [['03-02T01:00 A', '03-04T01:00 A'], []], rule);
  }
});
