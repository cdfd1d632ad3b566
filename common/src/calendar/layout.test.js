import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addMonthsToDate,
  expandOccurrences,
  getMonthGridRange,
  groupOccurrencesByDay,
  layOutBars,
  layOutDayColumn,
} from './index.js';
import { buildEvent, NEW_YORK, testInEachTimeZone } from './testing/calendarFixtures.js';

function buildDays(ranges, startDate, endDate) {
  const range = { startDate, endDate, timeZone: NEW_YORK };
  const events = ranges.map(([start, end], index) => buildEvent({ id: `event${index}`, start, end }));
  return groupOccurrencesByDay(expandOccurrences(events, range), range);
}

testInEachTimeZone('covers a month with whole weeks from the first weekday', () => {
  assert.deepEqual(getMonthGridRange('2027-02-10', 1), { startDate: '2027-02-01', endDate: '2027-03-01' });
  assert.deepEqual(getMonthGridRange('2027-01-31', 0), { startDate: '2026-12-27', endDate: '2027-02-07' });
  assert.equal(addMonthsToDate('2027-12-31', 2), '2028-02-29');
});

test('clips bars to the week, reuses a free lane and leaves out those past maxLaneCount', () => {
  const ranges = [
    ['2027-03-25', '2027-03-30'],
    ['2027-03-29', '2027-04-09'],
    ['2027-03-30', '2027-03-31'],
    ['2027-03-31', '2027-04-01'],
  ];
  const { bars } = layOutBars(buildDays(ranges, '2027-03-28', '2027-04-04'), { isBar: () => true, maxLaneCount: 2 });
  assert.deepEqual(
    bars.map(({ from, to, laneIndex }) => `${from}-${to} lane ${laneIndex}`),
    ['0-3 lane 0', '1-7 lane 1', '3-5 lane 0'],
  );
});

testInEachTimeZone('puts overlapping events side by side at their clock times on a daylight-saving day', () => {
  const hours = [
    ['09:00', '11:00'],
    ['09:30', '10:00'],
    ['10:00', '10:30'],
    ['11:00', '11:20'],
    ['11:20', '12:00'],
  ];
  const ranges = [
    ['2027-03-13T22:00', '2027-03-14T01:00'],
    ...hours.map((times) => times.map((time) => `2027-03-14T${time}`)),
  ];
  const [day] = buildDays(ranges, '2027-03-14', '2027-03-15');
  const groups = layOutDayColumn(day, { timeZone: NEW_YORK, minimumBlockMinutes: 15, minimumGroupMinutes: 44 });
  assert.deepEqual(
    groups.map(({ blocks }) =>
      blocks.map(({ from, to, laneIndex, laneCount }) => `${from}-${to} ${laneIndex + 1}/${laneCount}`),
    ),
    [['0-60 1/1'], ['540-660 1/2', '570-600 2/2', '600-630 2/2'], ['660-680 1/1', '680-720 1/1']],
  );
});

test('counts the events that need too many lanes at their own times', () => {
  const ranges = ['08:00/17:00', '10:00/11:00', '10:15/11:00', '10:30/11:30', '15:00/16:00', '15:30/16:00'].map(
    (times) => times.split('/').map((time) => `2027-03-01T${time}`),
  );
  const [day] = buildDays(ranges, '2027-03-01', '2027-03-02');
  const options = { timeZone: NEW_YORK, minimumBlockMinutes: 15, minimumGroupMinutes: 44, maxLaneCount: 2 };
  const [group] = layOutDayColumn(day, options);
  assert.equal(group.blocks[0].laneCount, 2);
  assert.deepEqual(
    group.overflows.map(({ from, to, blocks }) => `${from}-${to} +${blocks.length}`),
    ['615-690 +2', '930-960 +1'],
  );
});

test('uses crowdedLaneCount only where more than a quarter of the overlapping events would not fit', () => {
  const ranges = [...Array(4).fill('10'), ...Array(5).fill('14')].map((hour) => [`2027-03-01T${hour}:00`]);
  const [day] = buildDays(ranges, '2027-03-01', '2027-03-02');
  const options = { timeZone: NEW_YORK, minimumBlockMinutes: 15, maxLaneCount: 3, crowdedLaneCount: 1 };
  assert.deepEqual(
    layOutDayColumn(day, options).map(
      ({ blocks, overflows }) => `${blocks[0].laneCount} +${overflows[0].blocks.length}`,
    ),
    ['3 +1', '1 +4'],
  );
});

test('gives consecutive sets of overlapping events one touch target, and a single event its own', () => {
  const ranges = ['10', '10', '11', '11', '12', '14', '14'].map((hour) => [`2027-03-01T${hour}:00`]);
  const [day] = buildDays(ranges, '2027-03-01', '2027-03-02');
  const groups = layOutDayColumn(day, { timeZone: NEW_YORK, minimumBlockMinutes: 15 });
  assert.deepEqual(
    groups.map(({ from, to }) => `${from / 60}-${to / 60}`),
    ['10-12', '12-13', '14-15'],
  );
});
