import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addDaysToDate, getWeekdayIndex } from '../time/index.js';
import { addPause, createDayContext, endPause, getRoutineDayId, settleChore, settleRoutine } from './index.js';

const ROUTINE = {
  id: 'routine',
  steps: [{ id: 'dress' }, { id: 'brush' }],
  days: [0, 1, 2, 3, 4, 5, 6],
  pauses: [],
  streak: 0,
  lastCompletedDate: null,
  history: null,
};

function createContext(now, timeZone = 'UTC') {
  return createDayContext({ timeZone, enabledModules: ['routines'], moduleDisabledRanges: [] }, 'routines', now);
}

function createRoutineDays(date, doneStepIds, isComplete = false) {
  return new Map([[getRoutineDayId(ROUTINE.id, date), { doneStepIds, isComplete }]]);
}

// The Auckland and Los Angeles dates are the 23-hour and 25-hour days of 2027.
for (const [timeZone, date, dayEnd] of [
  ['America/Los_Angeles', '2027-03-14', '2027-03-15T07:00Z'],
  ['America/Los_Angeles', '2027-11-07', '2027-11-08T08:00Z'],
  ['Pacific/Auckland', '2027-04-04', '2027-04-04T12:00Z'],
  ['Pacific/Auckland', '2027-09-26', '2027-09-26T11:00Z'],
  ['Asia/Kathmandu', '2027-12-31', '2027-12-31T18:15Z'],
]) {
  test(`misses a chore and resets a streak exactly when ${date} ends in ${timeZone}`, () => {
    const routine = { ...ROUTINE, streak: 4, lastCompletedDate: addDaysToDate(date, -1) };
    const results = [Date.parse(dayEnd) - 1, Date.parse(dayEnd)].map((now) => [
      settleChore({ status: 'open', dueDate: date }, createContext(now, timeZone)).chore.status,
      settleRoutine(routine, createRoutineDays(date, ['dress']), createContext(now, timeZone)).streak,
    ]);
    assert.deepEqual(results, [
      ['open', 4],
      ['missed', 0],
    ]);
  });
}

test('matches a day-by-day model over 600 days with edits, pauses and skipped rollovers', () => {
  let seed = 8;
  const drawFraction = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  let routine = ROUTINE;
  let expectedStreak = 0;
  let longestStreak = 0;
  for (let dayIndex = 0; dayIndex < 600; dayIndex += 1) {
    const today = addDaysToDate('2027-01-01', dayIndex);
    const settleToday = (days = new Map()) => ({
      ...routine,
      ...settleRoutine(routine, days, createContext(Date.parse(today))),
    });
    if (drawFraction() < 0.05) {
      routine = { ...settleToday(), days: ROUTINE.days.filter(() => drawFraction() < 0.8), steps: [{ id: today }] };
    }
    const isPaused = drawFraction() < 0.05;
    if (isPaused)
      routine = { ...routine, pauses: addPause(routine.pauses, { startDate: today, endDate: today }, today) };
    const isScheduled = !isPaused && routine.days.includes(getWeekdayIndex(today));
    const isTicked = drawFraction() < (isScheduled ? 0.97 : 0.3);
    if (isTicked)
      routine = settleToday(
        createRoutineDays(
          today,
          routine.steps.map(({ id }) => id),
        ),
      );
    if (isScheduled && isTicked) expectedStreak += 1;
    assert.equal(settleToday().streak, expectedStreak, today);
    longestStreak = Math.max(longestStreak, expectedStreak);
    if (isScheduled && !isTicked) expectedStreak = 0;
  }
  assert.ok(longestStreak > 31, 'a streak outlasts history.days');
});

test('keeps today complete when a step is added or the day is unscheduled afterwards', () => {
  const routine = { ...ROUTINE, days: [5], steps: [...ROUTINE.steps, { id: 'shoes' }] };
  const routineDays = createRoutineDays('2027-03-01', ['dress', 'brush'], true);
  assert.equal(settleRoutine(routine, routineDays, createContext(Date.parse('2027-03-01'))).streak, 1);
});

test('reopens the day when the space moves to a time zone in which it has not ended', () => {
  const now = Date.parse('2027-03-02T20:00Z');
  const routine = { ...ROUTINE, streak: 4, lastCompletedDate: '2027-03-01' };
  const resetRoutine = { ...routine, ...settleRoutine(routine, new Map(), createContext(now, 'Pacific/Auckland')) };
  assert.equal(resetRoutine.streak, 0);
  assert.equal(settleRoutine(resetRoutine, new Map(), createContext(now, 'America/Los_Angeles')).streak, 4);
});

test('keeps the past days of a pause that is ended early', () => {
  const pauses = ['2027-03-01/2027-03-10', '2027-04-01/2027-04-02'];
  assert.deepEqual(endPause(pauses, pauses[0], '2027-03-04'), ['2027-03-01/2027-03-03', pauses[1]]);
  assert.deepEqual(endPause(pauses, pauses[1], '2027-03-04'), [pauses[0]]);
});
