import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatIcsFile, parseIcsFile } from '../ics/index.js';
import { addDaysToDate } from '../time/index.js';
import {
  createOccurrenceDraft,
  expandOccurrences,
  getChangedEventFields,
  getOccurrenceSeries,
  getSeriesWithFinalEnd,
  moveTimingStart,
  planEventCopy,
  planEventDeletion,
  planEventUpdate,
} from './index.js';
import {
  applyChanges,
  buildEvent,
  describeOccurrences,
  indexById,
  NEW_YORK,
  testInEachTimeZone,
} from './testing/calendarFixtures.js';

const RANGE = { startDate: '2027-01-01', endDate: '2028-01-01', timeZone: NEW_YORK };

const createSeries = (rrule = 'FREQ=WEEKLY;BYDAY=MO;COUNT=4', start = '2027-03-01T17:00') => [
  buildEvent({ start, rrule }),
];
const findOccurrence = (events, day) =>
  expandOccurrences(events, RANGE).find(({ startDate }) => startDate === `2027-${day}`);
const summarizeEvents = (events) =>
  describeOccurrences(events)
    .map((description) => description.slice(5))
    .join(', ');

let splitCount = 0;

/** Edits the occurrence on `day` (`MM-DD`) through the form's draft, on a device in another time zone. */
function editOccurrence(events, day, scope, { start, allDay, repeat, ...content }) {
  const occurrence = findOccurrence(events, day);
  const series = getOccurrenceSeries(occurrence, indexById(events));
  const formSeries = series && getSeriesWithFinalEnd(series, indexById(events));
  const draft = createOccurrenceDraft(occurrence, formSeries, 'Asia/Tokyo');
  const timing = start ? moveTimingStart(draft.values.timing, `2027-${start}`) : draft.values.timing;
  const values = {
    ...draft.values,
    ...content,
    timing: { ...timing, allDay: allDay ?? timing.allDay },
    repeat: { ...draft.values.repeat, ...repeat },
  };
  const edit = {
    occurrence,
    changedFields: getChangedEventFields(draft, values),
    scope,
    newSeriesId: `part${++splitCount}`,
  };
  return applyChanges(events, planEventUpdate(indexById(events), edit));
}

function deleteOccurrence(events, day, scope) {
  return applyChanges(events, planEventDeletion(indexById(events), { occurrence: findOccurrence(events, day), scope }));
}

testInEachTimeZone('edits this occurrence, this and the following ones, or all', () => {
  const editInScope = (scope) =>
    summarizeEvents(editOccurrence(createSeries(), '03-15', scope, { start: '03-16T20:30' }));
  assert.equal(editInScope('this'), '03-01T17:00 Swim, 03-08T17:00 Swim, 03-16T20:30 Swim, 03-22T17:00 Swim');
  assert.equal(editInScope('following'), '03-01T17:00 Swim, 03-08T17:00 Swim, 03-16T20:30 Swim, 03-23T20:30 Swim');
  assert.equal(editInScope('all'), '03-02T20:30 Swim, 03-09T20:30 Swim, 03-16T20:30 Swim, 03-23T20:30 Swim');
});

testInEachTimeZone('deletes this occurrence, this and the following ones, or all, with their exceptions', () => {
  const events = editOccurrence(createSeries(), '03-22', 'this', { title: 'Gala' });
  assert.equal(
    summarizeEvents(deleteOccurrence(events, '03-15', 'this')),
    '03-01T17:00 Swim, 03-08T17:00 Swim, 03-22T17:00 Gala',
  );
  assert.equal(
    summarizeEvents(deleteOccurrence(events, '03-22', 'this')),
    '03-01T17:00 Swim, 03-08T17:00 Swim, 03-15T17:00 Swim',
  );
  assert.equal(summarizeEvents(deleteOccurrence(events, '03-15', 'following')), '03-01T17:00 Swim, 03-08T17:00 Swim');
  assert.deepEqual(deleteOccurrence(events, '03-15', 'all'), []);
});

test('keeps cancellations and own values of exceptions when the whole series moves to another day', () => {
  let events = deleteOccurrence(createSeries(), '03-08', 'this');
  events = editOccurrence(events, '03-15', 'this', { title: 'Gala' });
  events = editOccurrence(events, '03-22', 'this', { start: '03-27T09:00' });
  events = editOccurrence(events, '03-01', 'all', { title: 'Dive', start: '03-03T18:00' });
  assert.equal(summarizeEvents(events), '03-03T18:00 Dive, 03-17T18:00 Gala, 03-27T09:00 Dive');
});

test('moves no date when all are renamed from a moved occurrence', () => {
  const events = editOccurrence(createSeries('FREQ=WEEKLY;COUNT=2'), '03-08', 'this', { start: '03-10T09:00' });
  assert.equal(
    summarizeEvents(editOccurrence(events, '03-10', 'all', { title: 'Dive' })),
    '03-01T17:00 Dive, 03-10T09:00 Dive',
  );
});

test('moves only the edited weekday of a series on several weekdays', () => {
  const events = editOccurrence(createSeries('FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,WE;COUNT=4'), '03-17', 'all', {
    start: '03-16T17:00',
  });
  assert.equal(summarizeEvents(events), '03-01T17:00 Swim, 03-02T17:00 Swim, 03-15T17:00 Swim, 03-16T17:00 Swim');
});

test('moves a monthly series from the second Tuesday to the first Friday, with its cancellation', () => {
  const events = deleteOccurrence(createSeries('FREQ=MONTHLY;BYDAY=2TU;COUNT=3', '2027-03-09T17:00'), '05-11', 'this');
  assert.equal(
    summarizeEvents(editOccurrence(events, '04-13', 'all', { start: '04-02T17:00' })),
    '03-05T17:00 Swim, 04-02T17:00 Swim',
  );
});

test('keeps day 30 when the time of all is changed from 28 February', () => {
  const events = createSeries('FREQ=MONTHLY;BYMONTHDAY=28,29,30;BYSETPOS=-1;COUNT=3', '2027-01-30T17:00');
  assert.equal(
    summarizeEvents(editOccurrence(events, '02-28', 'all', { start: '02-28T08:00' })),
    '01-30T08:00 Swim, 02-28T08:00 Swim, 03-30T08:00 Swim',
  );
});

testInEachTimeZone('keeps the last date when a series starts later in the day or becomes all-day', () => {
  const events = createSeries('FREQ=DAILY;UNTIL=20270303T013000Z', '2027-03-01T20:30');
  assert.equal(
    summarizeEvents(editOccurrence(events, '03-01', 'all', { start: '03-01T22:00' })),
    '03-01T22:00 Swim, 03-02T22:00 Swim',
  );
  assert.equal(summarizeEvents(editOccurrence(events, '03-02', 'all', { allDay: true })), '03-01 Swim, 03-02 Swim');
});

test('leaves only the edited occurrence when the repeat is removed', () => {
  const removeRepeat = (scope) =>
    summarizeEvents(editOccurrence(createSeries(), '03-08', scope, { repeat: { frequency: null } }));
  assert.equal(removeRepeat('all'), '03-08T17:00 Swim');
  assert.equal(removeRepeat('following'), '03-01T17:00 Swim, 03-08T17:00 Swim');
});

test('starts a single event on the first date of a repeat that is added to it', () => {
  const repeat = { frequency: 'WEEKLY', weekdays: [5], startWeekday: null, endMode: 'count', count: '2' };
  assert.equal(
    summarizeEvents(editOccurrence(createSeries(null, '2027-03-01'), '03-01', 'this', { repeat })),
    '03-05 Swim, 03-12 Swim',
  );
});

test('applies an edit or deletion to each part of a split series that is in its scope', () => {
  const events = editOccurrence(createSeries(), '03-15', 'following', { start: '03-16T17:00' });
  assert.equal(
    summarizeEvents(editOccurrence(events, '03-23', 'all', { title: 'Dive', start: '03-23T08:00' })),
    '03-01T08:00 Dive, 03-08T08:00 Dive, 03-16T08:00 Dive, 03-23T08:00 Dive',
  );
  assert.equal(summarizeEvents(deleteOccurrence(events, '03-08', 'following')), '03-01T17:00 Swim');
  assert.equal(summarizeEvents(deleteOccurrence(events, '03-16', 'following')), '03-01T17:00 Swim, 03-08T17:00 Swim');
  assert.deepEqual(deleteOccurrence(events, '03-23', 'all'), []);
});

const summarizeDays = (events) => summarizeEvents(events).replaceAll('T17:00', '');
const splitSeries = (rrule, edit = { title: 'Dive' }) =>
  editOccurrence(createSeries(rrule), '03-15', 'following', edit);

test('applies the scope "following" to the last part after a second split at an earlier date', () => {
  const events = editOccurrence(splitSeries(), '03-08', 'following', { title: 'Gala' });
  assert.equal(summarizeDays(deleteOccurrence(events, '03-08', 'following')), '03-01 Swim');
  assert.equal(
    summarizeDays(editOccurrence(events, '03-08', 'following', { title: 'Polo' })),
    '03-01 Swim, 03-08 Polo, 03-15 Polo, 03-22 Polo',
  );
});

testInEachTimeZone('moves every part of a split series to the new day, from whichever part is opened', () => {
  const cases = [
    ['03-01', '03-03', '03-03 Swim, 03-10 Swim, 03-17 Dive, 03-24 Dive'],
    ['03-22', '03-24', '03-03 Swim, 03-10 Swim, 03-17 Dive, 03-24 Dive'],
    ['03-15', '03-13', '02-27 Swim, 03-06 Swim, 03-13 Dive, 03-20 Dive'],
    ['03-08', '03-06', '02-27 Swim, 03-06 Swim, 03-13 Dive, 03-20 Dive'],
  ];
  for (const [day, newDay, expectedDays] of cases) {
    assert.equal(summarizeDays(editOccurrence(splitSeries(), day, 'all', { start: `${newDay}T17:00` })), expectedDays);
  }
  assert.equal(
    summarizeDays(editOccurrence(splitSeries(), '03-08', 'following', { start: '03-10T17:00' })),
    '03-01 Swim, 03-10 Swim, 03-17 Dive, 03-24 Dive',
  );
});

test('moves a part on another weekday with its cancellation, and keeps a pause between parts', () => {
  const moveAll = (events) => summarizeDays(editOccurrence(events, '03-01', 'all', { start: '03-03T17:00' }));
  const events = splitSeries(undefined, { title: 'Dive', start: '03-18T17:00' });
  assert.equal(moveAll(deleteOccurrence(events, '03-25', 'this')), '03-03 Swim, 03-10 Swim, 03-17 Dive');
  assert.equal(
    moveAll(splitSeries(undefined, { title: 'Dive', start: '04-05T17:00' })),
    '03-03 Swim, 03-10 Swim, 04-07 Dive, 04-14 Dive',
  );
});

test('applies a new repeat or end to the whole of a split series', () => {
  const cases = [
    [{ interval: '2' }, '03-01 Swim, 03-15 Dive'],
    [{ weekdays: [1, 5] }, '03-01 Swim, 03-05 Swim, 03-08 Swim, 03-12 Swim, 03-15 Dive, 03-19 Dive, 03-22 Dive'],
    [{ untilDate: '2027-03-29' }, '03-01 Swim, 03-08 Swim, 03-15 Dive, 03-22 Dive, 03-29 Dive'],
    [{ untilDate: '2027-03-10' }, '03-01 Swim, 03-08 Swim'],
    [{ endMode: 'count', count: '3' }, '03-01 Swim, 03-08 Swim, 03-15 Dive'],
    [{ frequency: null }, '03-01 Swim'],
  ];
  const events = splitSeries('FREQ=WEEKLY;UNTIL=20270323T000000Z');
  for (const [repeat, expectedDays] of cases) {
    assert.equal(summarizeDays(editOccurrence(events, '03-01', 'all', { repeat })), expectedDays);
  }
  assert.equal(
    describeOccurrences(editOccurrence(events, '03-01', 'all', { repeat: { endMode: 'never' } })).length,
    44,
  );
  assert.equal(summarizeEvents(editOccurrence(events, '03-01', 'all', { allDay: true })), summarizeDays(events));
});

test('keeps the outer parts linked when a new repeat leaves the middle one without a date', () => {
  let events = editOccurrence(splitSeries(), '03-22', 'following', { title: 'Gala' });
  events = editOccurrence(events, '03-01', 'all', { repeat: { frequency: 'MONTHLY', count: '2' } });
  assert.equal(summarizeDays(events), '03-01 Swim, 04-01 Gala');
  assert.deepEqual(deleteOccurrence(events, '04-01', 'all'), []);
});

test('gives a split series the dates of an unsplit one after the same move or choice of weekdays', () => {
  const rules = [
    'FREQ=DAILY;COUNT=12',
    'FREQ=WEEKLY',
    'FREQ=WEEKLY;BYDAY=MO,TH;UNTIL=20270501T000000Z',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO;UNTIL=20270901T000000Z',
    'FREQ=MONTHLY;BYDAY=1MO;COUNT=9',
  ];
  const editArbitrary = fc.oneof(
    fc.record({ dayCount: fc.integer({ min: -2, max: 2 }) }),
    fc.record({ dayCount: fc.constant(0), repeat: fc.constant({ weekdays: [1, 2, 6] }) }),
  );
  const arbitraries = [fc.constantFrom(...rules), fc.integer({ min: 1, max: 7 }), fc.nat(7), editArbitrary];
  const listDays = (events) => describeOccurrences(events).map((description) => description.slice(5, 10));
  const property = fc.property(...arbitraries, (rrule, splitIndex, editIndex, { dayCount, repeat }) => {
    const events = createSeries(rrule);
    const days = listDays(events);
    const edit = { repeat, start: `${addDaysToDate(`2027-${days[editIndex]}`, dayCount).slice(5)}T17:00` };
    const splitEvents = editOccurrence(events, days[splitIndex], 'following', { title: 'Dive' });
    assert.deepEqual(
      listDays(editOccurrence(splitEvents, days[editIndex], 'all', edit)),
      listDays(editOccurrence(events, days[editIndex], 'all', edit)),
    );
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('copies every part of a split series', () => {
  const events = splitSeries();
  const copy = { occurrence: findOccurrence(events, '03-01'), newEventId: 'copy1', memberIds: [] };
  const copies = applyChanges([], planEventCopy(indexById(events), copy));
  assert.equal(summarizeEvents(copies), summarizeEvents(events));
  assert.deepEqual(deleteOccurrence(copies, '03-22', 'all'), []);
});

test('copies a series with its exceptions and without assignees from outside the target space', () => {
  const events = deleteOccurrence(
    editOccurrence(createSeries(), '03-01', 'all', { assigneeIds: ['ana', 'ben'] }),
    '03-08',
    'this',
  );
  const copy = { occurrence: findOccurrence(events, '03-15'), newEventId: 'copy1', memberIds: ['ana'] };
  const copies = applyChanges([], planEventCopy(indexById(events), copy));
  assert.equal(summarizeEvents(copies), summarizeEvents(events));
  assert.deepEqual(copies[0].assigneeIds, ['ana']);
  assert.doesNotMatch(JSON.stringify(copies), /ben|event1/);
});

test('matches a plain list of occurrences after any renames and deletions, and exports the same', () => {
  const stepArbitrary = fc.record({
    rowIndex: fc.nat(20),
    scope: fc.constantFrom('this', 'this', 'following'),
    isDeletion: fc.boolean(),
  });
  const rules = [
    'FREQ=DAILY;COUNT=20',
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=MO,SU;UNTIL=20270801T000000Z',
    'FREQ=MONTHLY;BYDAY=1MO;COUNT=9',
  ];
  const property = fc.property(fc.constantFrom(...rules), fc.array(stepArbitrary, { maxLength: 6 }), (rrule, steps) => {
    let events = createSeries(rrule, '2027-03-01T20:30');
    let expectedRows = describeOccurrences(events).map((description) => ({
      start: description.slice(5, 16),
      title: 'Swim',
    }));
    for (const [stepIndex, { rowIndex, scope, isDeletion }] of steps.entries()) {
      const target = expectedRows[rowIndex % expectedRows.length];
      if (!target) break;
      const [day, title] = [target.start.slice(0, 5), `Title${stepIndex}`];
      const isInScope = (row) => row === target || (scope === 'following' && row.start > target.start);
      const renameRow = (row) =>
        row === target || (isInScope(row) && !row.hasOwnTitle) ? { ...row, title, hasOwnTitle: scope === 'this' } : row;
      events = isDeletion ? deleteOccurrence(events, day, scope) : editOccurrence(events, day, scope, { title });
      expectedRows = isDeletion ? expectedRows.filter((row) => !isInScope(row)) : expectedRows.map(renameRow);
    }
    assert.equal(summarizeEvents(events), expectedRows.map(({ start, title }) => `${start} ${title}`).join(', '));
    const text = formatIcsFile(events, { calendarName: 'Home', now: Date.parse('2027-01-01') });
    assert.equal(summarizeEvents(parseIcsFile(text, { timeZone: 'UTC' }).events), summarizeEvents(events));
  });
  fc.assert(property, { seed: 1, numRuns: 100 });
});
