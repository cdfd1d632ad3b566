import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import {
  buildEventSchedule,
  buildEventTimeFields,
  createEventDraft,
  createEventFormSchema,
  createEventTiming,
  findSeriesRepeat,
  moveTimingStart,
} from './index.js';
import { buildEvent, listStarts, NEW_YORK, testInEachTimeZone } from './testing/calendarFixtures.js';

const CONTEXT = { now: Date.parse('2027-01-07T19:20Z'), timeZone: NEW_YORK };

function fillForm(start, repeatValues, otherValues = {}) {
  const draft = createEventDraft({ title: 'Swim' }, CONTEXT);
  const repeat = { ...draft.values.repeat, endMode: 'count', count: '3', ...repeatValues };
  return { draft, values: { ...draft.values, timing: createEventTiming({ start }), repeat, ...otherValues } };
}

const REPEAT_CASES = [
  ['2027-01-30', { frequency: 'DAILY', interval: ' 2 ' }, ['2027-01-30', '2027-02-01', '2027-02-03']],
  ['2027-01-12', { frequency: 'WEEKLY', interval: '2' }, ['2027-01-12', '2027-01-26', '2027-02-09']],
  [
    '2027-01-07',
    { frequency: 'WEEKLY', weekdays: [1, 3], startWeekday: null },
    ['2027-01-11', '2027-01-13', '2027-01-18'],
  ],
  [
    '2027-01-07',
    { frequency: 'WEEKLY', interval: '2', weekdays: [1], startWeekday: null },
    ['2027-01-11', '2027-01-25', '2027-02-08'],
  ],
  ['2027-01-12', { frequency: 'MONTHLY', dayPattern: 'weekday' }, ['2027-01-12', '2027-02-09', '2027-03-09']],
  ['2027-01-29', { frequency: 'MONTHLY', dayPattern: 'lastWeekday' }, ['2027-01-29', '2027-02-26', '2027-03-26']],
  ['2027-01-30', { frequency: 'MONTHLY' }, ['2027-01-30', '2027-02-28', '2027-03-30']],
  ['2027-01-31', { frequency: 'MONTHLY' }, ['2027-01-31', '2027-02-28', '2027-03-31']],
  ['2027-01-31', { frequency: 'MONTHLY', dayPattern: 'dateOrSkip' }, ['2027-01-31', '2027-03-31', '2027-05-31']],
  ['2028-02-29', { frequency: 'YEARLY' }, ['2028-02-29', '2029-02-28', '2030-02-28']],
  ['2028-02-29', { frequency: 'YEARLY', dayPattern: 'leapDay' }, ['2028-02-29', '2032-02-29', '2036-02-29']],
  [
    '2027-01-07T23:30',
    { frequency: 'DAILY', endMode: 'until', untilDate: '2027-01-08' },
    ['2027-01-07T23:30', '2027-01-08T23:30'],
  ],
];

testInEachTimeZone('gives the dates that each repeat option names, and reads it back from any occurrence', () => {
  for (const [start, repeatValues, expectedStarts] of REPEAT_CASES) {
    const { draft, values } = fillForm(start, repeatValues);
    const series = { id: 'event1', title: 'Swim', ...buildEventSchedule(draft, values) };
    assert.deepEqual(listStarts([series], { endDate: '2040-01-01' }), expectedStarts, series.rrule);
    for (const expectedStart of expectedStarts) {
      assert.equal(findSeriesRepeat(series, expectedStart.slice(0, 10)).repeat.frequency, repeatValues.frequency);
    }
  }
});

test('reads equivalent spellings of a rule as options, and keeps any other rule as it is', () => {
  const readRepeat = (rrule) => findSeriesRepeat(buildEvent({ start: '2027-01-12', rrule }), '2027-01-12').repeat;
  assert.equal(readRepeat('FREQ=MONTHLY;INTERVAL=1;BYDAY=TU;BYSETPOS=2;WKST=SU').dayPattern, 'weekday');
  assert.deepEqual(readRepeat('FREQ=WEEKLY;BYDAY=TH,TU').weekdays, [2, 4]);
  assert.deepEqual(readRepeat('FREQ=MONTHLY;BYDAY=2TU,4TU;COUNT=6').customParts, { FREQ: 'MONTHLY', BYDAY: '2TU,4TU' });
});

test('names the cause of each invalid value', () => {
  const getMessage = ({ draft, values }) => v.safeParse(createEventFormSchema(draft), values).issues?.[0].message;
  const timing = { allDay: false, start: '2027-01-07T10:00', end: '2027-01-07T09:00' };
  assert.equal(getMessage(fillForm('2027-01-07', {}, { timing })), 'endBeforeStart');
  assert.equal(getMessage(fillForm('2027-01-07', {}, { timing: { ...timing, allDay: true } })), undefined);
  assert.equal(getMessage(fillForm('2027-01-07', { frequency: 'DAILY', interval: '0' })), 'repeatInterval');
  assert.equal(getMessage(fillForm('2027-01-07', { frequency: 'DAILY', count: '1.5' })), 'repeatCount');
  assert.equal(getMessage(fillForm('2027-01-07', { frequency: 'WEEKLY', weekdays: [] })), 'repeatWeekdays');
  const endsBeforeMonday = { frequency: 'WEEKLY', weekdays: [1], endMode: 'until', untilDate: '2027-01-10' };
  assert.equal(getMessage(fillForm('2027-01-07', endsBeforeMonday)), 'repeatUntil');
});

testInEachTimeZone('keeps the duration when the start moves', () => {
  const timing = { allDay: false, start: '2027-01-07T10:00', end: '2027-01-07T11:30' };
  assert.equal(moveTimingStart(timing, '2027-03-13T23:00').end, '2027-03-14T00:30');
});

testInEachTimeZone('starts a new event at the next full hour today, and at 09:00 on another day', () => {
  const getStart = (initialValues) => createEventDraft(initialValues, CONTEXT).values.timing.start;
  assert.equal(getStart({}), '2027-01-07T15:00');
  assert.equal(getStart({ date: '2027-01-09' }), '2027-01-09T09:00');
  assert.equal(getStart({ date: '2027-01-07', time: '08:00' }), '2027-01-07T08:00');
});

testInEachTimeZone('converts local times to instants and leaves dates as they are', () => {
  assert.deepEqual(buildEventTimeFields({ start: '2027-10-04T15:00' }, NEW_YORK), {
    start: '2027-10-04T19:00:00.000Z',
    end: '2027-10-04T20:00:00.000Z',
    allDay: false,
    timeZone: NEW_YORK,
  });
  assert.deepEqual(buildEventTimeFields({ start: '2027-10-04', end: null }, NEW_YORK), {
    start: '2027-10-04',
    end: '2027-10-04',
    allDay: true,
    timeZone: NEW_YORK,
  });
});
