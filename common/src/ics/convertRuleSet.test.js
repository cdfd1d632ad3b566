import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyChanges, indexById } from '../calendar/testing/calendarFixtures.js';
import { formatIcsFile, planIcsImport } from './index.js';
import { readCalendar, readVevents } from './testing/icsFixtures.js';

// 1 March 2027 is a Monday.
const EVENT = 'UID:a|SUMMARY:A|DTSTART;TZID=Europe/London:20270301T170000';
const TWO_RULES = `${EVENT}|RRULE:FREQ=WEEKLY;COUNT=3|RRULE:FREQ=DAILY;INTERVAL=2;UNTIL=20270318`;

const listDays = ({ occurrences }) => occurrences.map((description) => Number(description.slice(3, 5)));

for (const [properties, expectedDays] of [
  ['RRULE:FREQ=DAILY;COUNT=9|EXRULE:FREQ=WEEKLY;BYDAY=SA,SU', [1, 2, 3, 4, 5, 8, 9]],
  ['RRULE:FREQ=DAILY;COUNT=5|EXRULE:FREQ=DAILY;INTERVAL=2;COUNT=2', [2, 4, 5]],
  ['RRULE:FREQ=DAILY;COUNT=5|EXRULE:FREQ=WEEKLY;BYDAY=TU,WE,TH;COUNT=2', [1, 4, 5]],
  ['RDATE:20270302T170000Z,20270303T170000Z|EXRULE:FREQ=WEEKLY;BYDAY=TU', [1, 3]],
  ['RRULE:FREQ=DAILY;COUNT=3|RRULE:FREQ=DAILY;COUNT=2', [1, 2, 3]],
]) {
  test(`gives the days ${expectedDays} for ${properties}`, () => {
    const result = readVevents(`${EVENT}|${properties}`);
    assert.deepEqual([listDays(result), result.codes], [expectedDays, []]);
  });
}

test('gives each date of two overlapping rules once, also after an export or a second import', () => {
  const result = readVevents(TWO_RULES);
  assert.deepEqual([listDays(result), result.codes], [[1, 3, 5, 7, 8, 9, 11, 13, 15, 17], []]);
  const exportedText = formatIcsFile(result.events, { calendarName: 'Home', now: Date.parse('2027-01-01') });
  assert.deepEqual(readCalendar(exportedText).occurrences, result.occurrences);
  const storedEvents = applyChanges([], planIcsImport(new Map(), result).changes);
  assert.deepEqual(planIcsImport(indexById(storedEvents), result).changes, []);
});

test('applies an EXDATE, an RDATE and an override to whichever rule has the date', () => {
  const result = readVevents(
    `${TWO_RULES}|EXDATE:20270305T170000Z,20270315T170000Z|RDATE:20270307T170000Z,20270320T170000Z`,
    'UID:a|RECURRENCE-ID:20270303T170000Z|DTSTART:20270304T170000Z',
  );
  assert.deepEqual(listDays(result), [1, 4, 7, 8, 9, 11, 13, 17, 20]);
});

test('converts two endless rules without a common date to two series', () => {
  const { events, occurrences } = readVevents(`${EVENT}|RRULE:FREQ=WEEKLY;BYDAY=MO|RRULE:FREQ=WEEKLY;BYDAY=TH`);
  assert.equal(events.length, 2);
  assert.deepEqual(occurrences.slice(-2), ['12-27T17:00 A', '12-30T17:00 A']);
});

test('skips an event whose further rules are invalid or exclude dates without end', () => {
  for (const property of ['EXRULE:FREQ=YEARLY;BYMONTH=8;BYDAY=1MO', 'RRULE:FREQ=MONTHLY', 'EXRULE:FREQ=HOURLY']) {
    const { events, warnings } = readVevents(`${EVENT}|RRULE:FREQ=WEEKLY|${property}`);
    assert.deepEqual([events, warnings[0].code, warnings[0].isSkipped], [[], 'repeat-too-complex', true], property);
  }
});

test('skips the events with several rules that exceed the rule limit of a file', () => {
  const rules = 'RRULE:FREQ=DAILY;COUNT=1|RRULE:FREQ=WEEKLY;COUNT=1';
  const contents = Array.from({ length: 51 }, (_, index) => `UID:${index}|DTSTART:20270301|${rules}`);
  const { events, codes } = readVevents(...contents);
  assert.deepEqual([events.length, codes], [50, ['repeat-too-complex']]);
});
